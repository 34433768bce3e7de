import { Buffer } from 'node:buffer';
import { characteristicOf, ENDPOINTS, PAIRING_SERVICE_UUID } from '@scent/core/provisioning';

const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;

/**
 * Stands in for ble-plx's BleManager, after its documentation: values are base64, services must be
 * discovered first, and only a write with a response can be longer than the MTU.
 */
export const ble = {
  reset({ state = 'PoweredOn', mtu = 185, refusesMtu = false, peer } = {}) {
    Object.assign(ble, { state, mtu, refusesMtu, peer, connected: false, inRange: true, onScan: undefined });
    Object.assign(ble, { stateListeners: new Set(), overTheAir: [] });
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

  async startDeviceScan(services, options, listener) {
    Object.assign(ble, { scannedFor: services, scanOptions: options, onScan: listener });
  },
  stopDeviceScan: async () => ble.onScan = undefined,
  cancelDeviceConnection: async () => ble.connected = false,

  async connectToDevice(_id, options) {
    async function requestMTU() {
      if (ble.refusesMtu)
        throw new Error('MTU change failed');
    }
    if (!ble.inRange)
      throw new Error('Operation was cancelled');
    // As on Android, where the option is a step of connecting.
    if (options.requestMTU)
      await requestMTU();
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
      requestMTU,
      discoverAllServicesAndCharacteristics: async () => discovered = true,
      writeCharacteristicWithResponseForService: write(MAX_ATTRIBUTE_BYTES),
      writeCharacteristicWithoutResponseForService: write(ble.mtu - ATT_HEADER_BYTES),
      async readCharacteristicForService(service, characteristic) {
        endpointAt(service, characteristic);
        return { value: Buffer.from(answers.get(characteristic)).toString('base64') };
      },
    };
  },
};
