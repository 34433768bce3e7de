import type { Radio, RadioState } from './types';
import { SECOND } from '@scent/core';
import { ADVERTISED_NAME_PREFIX, characteristicOf, PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { base64 } from '@scure/base';
import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';

const ANDROID_12 = 31;
const CONNECT_TIMEOUT_MS = 15 * SECOND;
/** Only a wish, and only on Android. A smaller one makes pairing slower, no more. */
const WANTED_MTU = 512;

const STATES: Partial<Record<State, RadioState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

const SCAN_ERRORS: Partial<Record<BleErrorCode, RadioState>> = {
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
  const answers = await PermissionsAndroid.requestMultiple(modern ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT] : [PERMISSIONS.ACCESS_FINE_LOCATION]);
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
    const fail = ({ errorCode }: { errorCode: BleErrorCode }) => onBlocked(SCAN_ERRORS[errorCode] ?? 'off');
    // A scan ends without a word when Bluetooth is switched off.
    const subscription = manager().onStateChange(state => state !== State.PoweredOn && onBlocked(STATES[state] ?? 'off'));
    manager().startDeviceScan([PAIRING_SERVICE_UUID], { allowDuplicates: true }, (error, device) => {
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
      const device = await manager().connectToDevice(id, { requestMTU: WANTED_MTU, timeout: CONNECT_TIMEOUT_MS });
      await device.discoverAllServicesAndCharacteristics();
      return {
        close,
        // One write is one message, so it must never be split here. With a response, the system
        // turns it into a long write of up to 512 bytes at any MTU; without one it would be cut.
        async exchange(endpoint, request) {
          await device.writeCharacteristicWithResponseForService(PAIRING_SERVICE_UUID, characteristicOf(endpoint), base64.encode(request));
          const { value } = await device.readCharacteristicForService(PAIRING_SERVICE_UUID, characteristicOf(endpoint));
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
