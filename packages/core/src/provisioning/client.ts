import type { Claim } from '../contracts/machine';
import type { Endpoint, Exchange, Wifi } from './endpoints';
import type { ConfigMessage, ControlMessage, SessionMessage } from './messages';
import type { Cipher, RandomBytes } from './security1';
import { equalBytes } from '@noble/ciphers/utils.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { boundSchema, bytesToJson, identitySchema, jsonToBytes } from './endpoints';
import {
  CONFIG_STEP,
  configMessage,
  CONTROL_STEP,
  controlMessage,
  SECURITY_SCHEME_1,
  SESSION_STEP,
  sessionMessage,
  STATUS,
  WIFI_FAILURE,
  WIFI_STATE,
} from './messages';
import { newKeyExchange } from './security1';

export type WifiStatus = 'joining' | 'joined' | 'wrong_password' | 'network_not_found';

function expectSuccess<Answer extends { status: number }>(answer: Answer | undefined, step: string): Answer {
  if (answer?.status !== STATUS.success)
    throw new Error(`The machine refused ${step}`);
  return answer;
}

async function handshake(exchange: Exchange, randomBytes: RandomBytes): Promise<Cipher> {
  async function send(sec1: SessionMessage['sec1']) {
    const request = sessionMessage.toBinary({ secVer: SECURITY_SCHEME_1, sec1 });
    return sessionMessage.fromBinary(await exchange('prov-session', request)).sec1;
  }
  const keys = newKeyExchange(randomBytes);
  const greeting = await send({ msg: SESSION_STEP.command0, sc0: { clientPubkey: keys.publicKey } });
  const device = expectSuccess(greeting?.sr0, 'the key exchange');
  const cipher = keys.cipherWith(device.devicePubkey, device.deviceRandom);
  const verified = await send({ msg: SESSION_STEP.command1, sc1: { clientVerifyData: cipher(device.devicePubkey) } });
  const proof = expectSuccess(verified?.sr1, 'our proof');
  if (!equalBytes(cipher(proof.deviceVerifyData), keys.publicKey))
    throw new Error('The machine\'s proof is wrong');
  return cipher;
}

/** The phone's side of pairing. Calls must come one at a time, as they share a key stream. */
export async function openPairingSession(exchange: Exchange, randomBytes: RandomBytes) {
  const cipher = await handshake(exchange, randomBytes);
  const secure = async (endpoint: Endpoint, request: Uint8Array) => cipher(await exchange(endpoint, cipher(request)));
  const custom = async (request: object) => bytesToJson(await secure('custom-data', jsonToBytes(request)));
  const config = async (request: ConfigMessage) =>
    configMessage.fromBinary(await secure('prov-config', configMessage.toBinary(request)));
  async function control(request: Omit<ControlMessage, 'status'>) {
    const bytes = controlMessage.toBinary({ ...request, status: STATUS.success });
    return controlMessage.fromBinary(await secure('prov-ctrl', bytes));
  }

  return {
    identify: async () => identitySchema.parse(await custom({ op: 'identify' })),

    bind: async ({ broker, claim }: Claim) => void boundSchema.parse(await custom({ op: 'bind', broker, claim })),

    /** A machine takes Wi-Fi settings once. A reset undoes a failed try; any other needs reprovisioning. */
    async startOver(): Promise<void> {
      if ((await control({ msg: CONTROL_STEP.reset, reset: {} })).status !== STATUS.success)
        expectSuccess(await control({ msg: CONTROL_STEP.reprovision, reprovision: {} }), 'to start over');
    },

    async sendWifi({ ssid, password }: Wifi): Promise<void> {
      const set = { ssid: utf8ToBytes(ssid), passphrase: utf8ToBytes(password) };
      expectSuccess((await config({ msg: CONFIG_STEP.set, set })).setDone, 'the Wi-Fi settings');
      expectSuccess((await config({ msg: CONFIG_STEP.apply, apply: {} })).applyDone, 'to apply the Wi-Fi settings');
    },

    async wifiStatus(): Promise<WifiStatus> {
      const { status } = await config({ msg: CONFIG_STEP.getStatus, getStatus: {} });
      const { state, failReason } = expectSuccess(status, 'to give its status');
      if (state === WIFI_STATE.failed)
        return failReason === WIFI_FAILURE.networkNotFound ? 'network_not_found' : 'wrong_password';
      return state === WIFI_STATE.connected ? 'joined' : 'joining';
    },
  };
}
