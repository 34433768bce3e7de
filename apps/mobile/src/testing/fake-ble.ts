import { Buffer } from 'node:buffer';
import { characteristicOf, ENDPOINTS, PAIRING_SERVICE_UUID } from '@scent/core/provisioning';

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

/**
 * Stands in for ble-plx's BleManager, after its documentation: values are base64, services must be
 * discovered first, and only a write with a response can be longer than the MTU.
 */
export const ble = {
  reset({ state = 'PoweredOn', mtu = 185, peer } = {}) {
    Object.assign(ble, { state, mtu, peer, connected: false, onScan: undefined, stateListeners: new Set(), overTheAir: [] });
  },

  setState(state) {
    ble.state = state;
    ble.stateListeners.forEach(listener => listener(state));
  },

  onStateChange(listener, emitCurrentState) {
    ble.stateListeners.add(listener);
    if (emitCurrentState)
      void Promise.resolve().then(() => listener(ble.state));
    return { remove: () => ble.stateListeners.delete(listener) };
  },

  startDeviceScan: async (services, _options, listener) => void Object.assign(ble, { scannedFor: services, onScan: listener }),
  stopDeviceScan: async () => ble.onScan = undefined,
  cancelDeviceConnection: async () => ble.connected = false,

  async connectToDevice() {
    ble.connected = true;
    const answers = new Map();
    let discovered = false;
    function endpointAt(service, characteristic) {
      const endpoint = ENDPOINTS.find(name => characteristicOf(name) === characteristic);
      if (!ble.connected || !discovered || service !== PAIRING_SERVICE_UUID || !endpoint)
        throw new Error(ble.connected ? 'Characteristic not found' : 'Device was disconnected');
      return endpoint;
    }
    const write = maxBytes => async (service, characteristic, value) => {
      const bytes = Buffer.from(value, 'base64').subarray(0, maxBytes);
      ble.overTheAir.push(bytes);
      answers.set(characteristic, ble.peer.exchange(endpointAt(service, characteristic), new Uint8Array(bytes)));
    };
    return {
      discoverAllServicesAndCharacteristics: async () => discovered = true,
      writeCharacteristicWithResponseForService: write(MAX_ATTRIBUTE_BYTES),
      writeCharacteristicWithoutResponseForService: write(ble.mtu - ATT_HEADER_BYTES),
      readCharacteristicForService: async (service, characteristic) => endpointAt(service, characteristic) && { value: Buffer.from(answers.get(characteristic)).toString('base64') },
    };
  },
};
