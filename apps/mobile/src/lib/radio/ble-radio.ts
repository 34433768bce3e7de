import type { Radio, RadioState } from './types';
import { SECOND } from '@scent/core';
import { ADVERTISED_NAME_PREFIX, characteristicOf, PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { base64 } from '@scure/base';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';

const ANDROID_12 = 31;
const CONNECT_TIMEOUT_MS = 15 * SECOND;
/** Only a wish, and only on Android. A smaller one makes pairing slower, no more. */
const WANTED_MTU = 512;

/** Android's default mode listens a tenth of the time, and iOS's reports each machine once. */
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };

const STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

/** Any other error means `busy`. Android's limit of five scans in 30 s has no code of its own. */
const SCAN_ERRORS: Partial<Record<BleErrorCode, RadioState>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

function ignore() {}

// Made on first use, as making it shows iOS's permission prompt. The library keeps one instance.
const manager = () => new BleManager();

/** Android 12 has Bluetooth permissions of its own. Before it, a scan needs precise location instead. */
async function askAndroid(): Promise<RadioState> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const modern = Number(Platform.Version) >= ANDROID_12;
  const needed = modern
    ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
    : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (Object.values(answers).some(answer => answer !== RESULTS.GRANTED))
    return modern ? 'denied' : 'location_denied';
  return modern || await Location.hasServicesEnabledAsync() ? 'ready' : 'location_off';
}

/** iOS says Unknown until the adapter is up and the user has answered its prompt. */
function settledState(): Promise<RadioState> {
  return new Promise((resolve) => {
    const subscription = manager().onStateChange((state) => {
      const settled = STATES[state];
      if (settled) {
        subscription.remove();
        resolve(settled);
      }
    }, true);
  });
}

export const bleRadio: Radio = {
  async prepare() {
    const permitted = Platform.OS === 'android' ? await askAndroid() : 'ready';
    const state = permitted === 'ready' ? await settledState() : permitted;
    // For the machine's place. Saying no blocks nothing.
    if (state === 'ready')
      await Location.requestForegroundPermissionsAsync().catch(ignore);
    return state;
  },

  scan(onFound, onBlocked) {
    const fail = ({ errorCode }: { errorCode: BleErrorCode }) => onBlocked(SCAN_ERRORS[errorCode] ?? 'busy');
    // A scan ends without a word when Bluetooth is switched off.
    const subscription = manager().onStateChange((state) => {
      if (state !== State.PoweredOn)
        onBlocked(STATES[state] ?? 'off');
    });
    manager().startDeviceScan([PAIRING_SERVICE_UUID], SCAN_OPTIONS, (error, device) => {
      // `name` can be one that the phone remembers. `localName` is what is advertised now.
      const name = device?.localName ?? device?.name;
      if (error)
        fail(error);
      else if (device && name?.startsWith(ADVERTISED_NAME_PREFIX))
        onFound({ id: device.id, ending: name.slice(ADVERTISED_NAME_PREFIX.length), rssi: device.rssi ?? -100 });
    }).catch(fail);
    return () => {
      subscription.remove();
      manager().stopDeviceScan().catch(ignore);
    };
  },

  async connect(id) {
    const close = () => void manager().cancelDeviceConnection(id).catch(ignore);
    try {
      const device = await manager().connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
      // Asked for apart: as an option of connecting, a refusal would fail the connection.
      await device.requestMTU(WANTED_MTU).catch(ignore);
      await device.discoverAllServicesAndCharacteristics();
      return {
        close,
        // One write is one message, so it must never be split here. With a response, the system
        // turns it into a long write of up to 512 bytes at any MTU; without one it would be cut.
        async exchange(endpoint, request) {
          const address = [PAIRING_SERVICE_UUID, characteristicOf(endpoint)] as const;
          await device.writeCharacteristicWithResponseForService(...address, base64.encode(request));
          const { value } = await device.readCharacteristicForService(...address);
          return base64.decode(value ?? '');
        },
      };
    }
    catch (error) {
      close();
      throw error;
    }
  },
};
