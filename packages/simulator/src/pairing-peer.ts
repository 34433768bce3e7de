import type { Claim, Clock } from '@scent/core';
import type {
  Cipher,
  ConfigMessage,
  ControlMessage,
  Endpoint,
  SessionMessage,
  Wifi,
  WifiStatus,
} from '@scent/core/provisioning';
import { randomBytes } from 'node:crypto';
import { SECOND, serialOf } from '@scent/core';
import {
  bytesToJson,
  CONFIG_STEP,
  configMessage,
  CONTROL_STEP,
  controlMessage,
  customRequestSchema,
  jsonToBytes,
  newKeyExchange,
  SECURITY_SCHEME_1,
  SESSION_STEP,
  sessionMessage,
  STATUS,
  WIFI_FAILURE,
  WIFI_STATE,
} from '@scent/core/provisioning';

const JOINING_TAKES_MS = SECOND;

export type PairingPeerOptions = {
  secret: string;
  clock: Clock;
  /** How joining this network ends. `joining` means that it never does. */
  tryWifi: (wifi: Wifi) => WifiStatus;
  /** The new binding takes effect only now, so a failed try leaves the old one as it was. */
  onJoined: (binding: Claim | undefined) => void;
};

/** The machine's side of pairing, with the states of Espressif's provisioning manager. */
export class PairingPeer {
  private handshake: { cipher: Cipher; ownKey: Uint8Array; theirKey: Uint8Array } | undefined;
  private cipher: Cipher | undefined;
  private binding: Claim | undefined;
  private wifi: Wifi | undefined;
  private state: 'started' | WifiStatus = 'started';
  private cancelJoining: (() => void) | undefined;

  constructor(private readonly options: PairingPeerOptions) {}

  /** Throws where a real machine would drop the connection. */
  exchange(endpoint: Endpoint, request: Uint8Array): Uint8Array {
    if (endpoint === 'proto-ver')
      return jsonToBytes({ prov: { ver: 'netprov-v1.2', sec_ver: SECURITY_SCHEME_1, cap: ['no_pop', 'wifi_prov'] } });
    if (endpoint === 'prov-session') {
      const sec1 = this.shakeHands(sessionMessage.fromBinary(request));
      return sessionMessage.toBinary({ secVer: SECURITY_SCHEME_1, sec1 });
    }
    if (!this.cipher)
      throw new Error('There is no secure session');
    const plain = this.cipher(request);
    if (endpoint === 'prov-config')
      return this.cipher(configMessage.toBinary(this.configure(configMessage.fromBinary(plain))));
    if (endpoint === 'prov-ctrl')
      return this.cipher(controlMessage.toBinary(this.control(controlMessage.fromBinary(plain))));
    return this.cipher(jsonToBytes(this.custom(bytesToJson(plain))));
  }

  private shakeHands({ secVer, sec1 }: SessionMessage): SessionMessage['sec1'] {
    if (secVer === SECURITY_SCHEME_1 && sec1?.sc0) {
      const keys = newKeyExchange(randomBytes);
      const deviceRandom = randomBytes(16);
      const theirKey = sec1.sc0.clientPubkey;
      this.cipher = undefined;
      this.handshake = { cipher: keys.cipherWith(theirKey, deviceRandom), ownKey: keys.publicKey, theirKey };
      const sr0 = { status: STATUS.success, devicePubkey: keys.publicKey, deviceRandom };
      return { msg: SESSION_STEP.response0, sr0 };
    }
    const { handshake } = this;
    this.handshake = undefined;
    if (!handshake || !sec1?.sc1 || Buffer.compare(handshake.cipher(sec1.sc1.clientVerifyData), handshake.ownKey) !== 0)
      throw new Error('The handshake failed');
    this.cipher = handshake.cipher;
    const sr1 = { status: STATUS.success, deviceVerifyData: this.cipher(handshake.theirKey) };
    return { msg: SESSION_STEP.response1, sr1 };
  }

  private custom(json: unknown): object {
    const { data: request } = customRequestSchema.safeParse(json);
    if (request?.op === 'identify')
      return { serial: serialOf(this.options.secret), secret: this.options.secret };
    if (request)
      this.binding = { broker: request.broker, claim: request.claim };
    return { ok: Boolean(request) };
  }

  private configure({ msg, set }: ConfigMessage): ConfigMessage {
    if (msg === CONFIG_STEP.set && set) {
      const fits = set.ssid.length <= 32 && set.passphrase.length <= 63;
      const wifi = { ssid: Buffer.from(set.ssid).toString(), password: Buffer.from(set.passphrase).toString() };
      this.wifi = fits ? wifi : undefined;
      return { msg: CONFIG_STEP.setDone, setDone: { status: fits ? STATUS.success : STATUS.invalidArgument } };
    }
    if (msg === CONFIG_STEP.apply)
      return { msg: CONFIG_STEP.applyDone, applyDone: { status: this.join() ? STATUS.success : STATUS.internalError } };

    const state = this.state === 'joined' ? WIFI_STATE.connected : WIFI_STATE.connecting;
    const failReason = this.state === 'wrong_password' ? WIFI_FAILURE.authError : WIFI_FAILURE.networkNotFound;
    const progress = this.hasFailed() ? { state: WIFI_STATE.failed, failReason } : { state };
    return { msg: CONFIG_STEP.status, status: { status: STATUS.success, ...progress } };
  }

  /** Settings are taken once, until the phone has the machine start over. */
  private join(): boolean {
    const { wifi, options } = this;
    if (!wifi || this.state !== 'started')
      return false;
    this.state = 'joining';
    this.cancelJoining = options.clock.after(JOINING_TAKES_MS, () => {
      this.state = options.tryWifi(wifi);
      if (this.state === 'joined')
        options.onJoined(this.binding);
    });
    return true;
  }

  private control({ msg }: ControlMessage): ControlMessage {
    const isReset = msg === CONTROL_STEP.reset;
    const allowed = isReset ? this.state === 'started' || this.hasFailed() : msg === CONTROL_STEP.reprovision;
    if (allowed) {
      this.stop();
      this.state = 'started';
    }
    const status = allowed ? STATUS.success : STATUS.internalError;
    return isReset
      ? { msg: CONTROL_STEP.resetDone, status, resetDone: {} }
      : { msg: CONTROL_STEP.reprovisionDone, status, reprovisionDone: {} };
  }

  private hasFailed(): boolean {
    return this.state === 'wrong_password' || this.state === 'network_not_found';
  }

  stop(): void {
    this.cancelJoining?.();
  }
}
