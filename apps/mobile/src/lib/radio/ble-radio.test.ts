import { serialOf } from '@scent/core';
import { PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { getRandomBytes } from 'expo-crypto';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode } from 'react-native-ble-plx';
import { pairMachine } from '@/features/add-machine/pair-machine';
import { ble } from '@/testing/fake-ble';
import { FakeClock } from '../../../../../packages/core/src/testing/fake-clock';
import { PairingPeer } from '../../../../../packages/simulator/src/pairing-peer';
import { bleRadio } from './ble-radio';

jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn(() => require('@/testing/fake-ble').ble) }));
jest.mock('expo-location', () => ({ hasServicesEnabledAsync: jest.fn(), requestForegroundPermissionsAsync: async () => ({ granted: false }) }));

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
    const request = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation(async names => Object.fromEntries(names.map(name => [name, answer])));
    expect(await bleRadio.prepare()).toBe(state);
    expect(request).toHaveBeenCalledWith(asked.map(name => `android.permission.${name}`));
  });

  it.each([['PoweredOn', 'ready'], ['PoweredOff', 'off'], ['Unauthorized', 'denied'], ['Unsupported', 'unsupported']])('iOS waits through Unknown for %s', async (reported, state) => {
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
  ble.onScan(null, { id: 'a', name: 'Remembered', localName: 'SCENT_3F9A', rssi: -52 });
  ble.onScan(null, { id: 'b', name: null, localName: null, rssi: -40 });
  expect(onFound.mock.calls).toEqual([[{ id: 'a', ending: '3F9A', rssi: -52 }]]);

  ble.onScan({ errorCode: BleErrorCode.LocationServicesDisabled }, null);
  ble.setState('PoweredOff');
  expect(onBlocked.mock.calls).toEqual([['location_off'], ['off']]);
  stop();
  expect([ble.onScan, ble.stateListeners.size]).toEqual([undefined, 0]);
});

describe('pairing over it', () => {
  const wifi = { ssid: 'Café’s 2.4G ', password: '#,=+"\\'.repeat(11).slice(0, 63) };
  const binding = { broker: `mqtts://${'long-name.'.repeat(18)}example:8883`, claim: 'c'.repeat(43) };

  async function pair({ mtu, onStage = () => {}, claim = async () => binding }) {
    const clock = new FakeClock();
    const got = {};
    const peer = new PairingPeer({ secret: 'secret', clock, tryWifi: tried => Object.assign(got, { wifi: tried }) && 'joined', onJoined: bound => got.binding = bound });
    ble.reset({ mtu, peer });
    const server = { claim, register: async ({ serial }) => (got.binding ? { serial } : Promise.reject(Object.assign(new Error('Not yet'), { code: 'not_joined' }))) };
    const outcome = pairMachine({ radio: bleRadio, clock, randomBytes: getRandomBytes, server }, { radioId: 'a', wifi, timeZone: 'UTC', onStage, signal: new AbortController().signal })
      .catch(failure => failure.reason);
    await clock.advance(3000);
    return { outcome: await outcome, got };
  }

  it.each([23, 185, 512])('27: at an MTU of %i every message arrives whole, and none in clear', async (mtu) => {
    expect(await pair({ mtu })).toEqual({ outcome: { serial: serialOf('secret') }, got: { wifi, binding } });
    expect(ble.overTheAir.filter(bytes => bytes.includes(wifi.password.slice(0, 8)) || bytes.includes('cccccccc'))).toEqual([]);
    expect(ble.connected).toBe(false);
  });

  it('fails as "not found" if the link drops before the settings are sent', async () => {
    const claim = async () => Object.assign(ble, { connected: false }) && binding;
    expect(await pair({ claim })).toEqual({ outcome: 'machine_not_found', got: {} });
  });

  it('carries on through the server if the link drops while the machine joins', async () => {
    const { outcome } = await pair({ onStage: stage => stage === 'joining' && ble.cancelDeviceConnection() });
    expect(outcome).toEqual({ serial: serialOf('secret') });
  });
});
