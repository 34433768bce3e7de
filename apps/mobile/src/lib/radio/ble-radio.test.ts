import { serialOf } from '@scent/core';
import { PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { getRandomBytes } from 'expo-crypto';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';
import { pairMachine } from '@/features/add-machine/pair-machine';
import { ble } from '@/testing/fake-ble';
import { FakeClock } from '../../../../../packages/core/src/testing/fake-clock';
import { PairingPeer } from '../../../../../packages/simulator/src/pairing-peer';
import { bleRadio } from './ble-radio';

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => require('@/testing/fake-ble').ble),
}));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

beforeEach(() => ble.reset());
afterEach(() => jest.restoreAllMocks());

describe('permissions', () => {
  it.each([
    [33, 'granted', false, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'ready'],
    [31, 'never_ask_again', true, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], 'denied'],
    [30, 'granted', true, ['ACCESS_FINE_LOCATION'], 'ready'],
    [30, 'denied', true, ['ACCESS_FINE_LOCATION'], 'location_denied'],
    [28, 'granted', false, ['ACCESS_FINE_LOCATION'], 'location_off'],
  ])('android API %i, answered %s, location on: %s', async (...[version, answer, locationOn, asked, state]) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    Location.hasServicesEnabledAsync.mockResolvedValue(locationOn);
    const answerAll = async names => Object.fromEntries(names.map(name => [name, answer]));
    const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(answerAll);
    expect(await bleRadio.prepare()).toBe(state);
    expect(request).toHaveBeenCalledWith(asked.map(name => `android.permission.${name}`));
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
  ])('iOS waits through Unknown for %s', async (reported, state) => {
    ble.state = 'Unknown';
    const prepared = bleRadio.prepare();
    await new Promise(resolve => setTimeout(resolve));
    ble.setState(reported);
    expect(await prepared).toBe(state);
    expect(ble.stateListeners.size).toBe(0);
  });
});

it('scans for diffusers alone, and says why a scan ends', () => {
  const [onFound, onBlocked] = [jest.fn(), jest.fn()];
  const stop = bleRadio.scan(onFound, onBlocked);
  expect(ble.scannedFor).toEqual([PAIRING_SERVICE_UUID]);
  expect(ble.scanOptions).toEqual({ scanMode: ScanMode.LowLatency, allowDuplicates: true });
  ble.onScan(null, { id: 'a', name: 'Remembered', localName: 'SCENT_3F9A', rssi: -52 });
  ble.onScan(null, { id: 'b', name: null, localName: null, rssi: -40 });
  expect(onFound.mock.calls).toEqual([[{ id: 'a', ending: '3F9A', rssi: -52 }]]);

  ble.onScan({ errorCode: BleErrorCode.LocationServicesDisabled }, null);
  ble.onScan({ errorCode: BleErrorCode.ScanStartFailed }, null);
  ble.onScan({ errorCode: BleErrorCode.BluetoothPoweredOff }, null);
  ble.setState('PoweredOff');
  expect(onBlocked.mock.calls.flat()).toEqual(['location_off', 'busy', 'off', 'off']);
  stop();
  expect([ble.onScan, ble.stateListeners.size]).toEqual([undefined, 0]);
});

describe('pairing over it', () => {
  const wifi = { ssid: 'Café’s 2.4G ', password: '#,=+"\\'.repeat(11).slice(0, 63) };
  const binding = { broker: `mqtts://${'long-name.'.repeat(18)}example:8883`, claim: 'c'.repeat(43) };

  const paired = { serial: serialOf('secret') };
  const refusal = code => Promise.reject(Object.assign(new Error(code), { code }));

  /** A machine in pairing mode, and a server that registers it once it has joined. */
  function scene({ joins = 'joined', ...link } = {}) {
    const clock = new FakeClock();
    const got = {};
    function tryWifi(tried) {
      got.wifi = tried;
      return joins;
    }
    const peer = new PairingPeer({ secret: 'secret', clock, tryWifi, onJoined: bound => got.binding = bound });
    ble.reset({ ...link, peer });
    const server = {
      claim: async () => binding,
      register: async ({ serial }) => (got.binding ? { serial } : refusal('not_joined')),
    };

    /** Gives the machine, the failure's reason, or undefined if it has not ended in that time. */
    async function pair(request, withinMs = 3000) {
      let outcome;
      const parts = { radio: bleRadio, clock, randomBytes: getRandomBytes, server };
      pairMachine(parts, { radioId: 'a', wifi, onStage: () => {}, signal: new AbortController().signal, ...request })
        .then(machine => outcome = machine, failure => outcome = failure.reason);
      await clock.advance(withinMs);
      return outcome;
    }
    return { pair, server, got };
  }

  function dropWhileJoining({ inRange }) {
    return { onStage: stage => stage === 'joining' && Object.assign(ble, { connected: false, inRange }) };
  }

  it.each([23, 185, 512])('at an MTU of %i every message arrives whole, and none in clear', async (mtu) => {
    const { pair, got } = scene({ mtu });
    expect(await pair()).toEqual(paired);
    expect(got).toEqual({ wifi, binding });
    const isReadable = bytes => bytes.includes(wifi.password.slice(0, 8)) || bytes.includes('cccccccc');
    expect(ble.overTheAir.filter(isReadable)).toEqual([]);
    expect(ble.connected).toBe(false);
  });

  it('works when a larger MTU is refused', async () => {
    expect(await scene({ mtu: 23, refusesMtu: true }).pair()).toEqual(paired);
  });

  it('fails as "not found" if the link drops before the settings are sent', async () => {
    const { pair, server, got } = scene();
    server.claim = async () => Object.assign(ble, { connected: false }) && binding;
    expect(await pair()).toBe('machine_not_found');
    expect(got).toEqual({});
  });

  it('carries on through the server if the link drops for good while the machine joins', async () => {
    expect(await scene().pair(dropWhileJoining({ inRange: false }))).toEqual(paired);
  });

  it('reconnects to learn of a wrong password if the link drops while the machine joins', async () => {
    const { pair } = scene({ joins: 'wrong_password' });
    expect(await pair(dropWhileJoining({ inRange: true }))).toBe('wrong_password');
    expect(ble.connected).toBe(false);
  });

  it('blames the connection when the server\'s answers are lost, and a retry finishes without the radio', async () => {
    const { pair, server } = scene();
    const { register } = server;
    server.register = () => refusal('network');
    let earlier;
    expect(await pair({ onClaimed: claimed => earlier = { claimed, wifi } }, 90_000)).toBe('unconfirmed');

    ble.inRange = false;
    server.register = register;
    expect(await pair({ earlier })).toEqual(paired);
  });
});
