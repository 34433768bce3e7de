import type { IMessageType, PartialFieldInfo } from '@protobuf-ts/runtime';
import { MessageType, ScalarType } from '@protobuf-ts/runtime';

// The messages of Espressif's provisioning protocol that pairing uses, with the field numbers of
// protocomm's session.proto and sec1.proto and network_provisioning's network_config.proto and
// network_ctrl.proto. Members of a `oneof` are declared optional, which is the same on the wire.

const number = (no: number, name: string) => ({ no, name, kind: 'scalar', T: ScalarType.INT32 }) as const;
const bytes = (no: number, name: string): PartialFieldInfo => ({ no, name, kind: 'scalar', T: ScalarType.BYTES });

function nested(no: number, name: string, fields: PartialFieldInfo[] = []): PartialFieldInfo {
  const type: IMessageType<object> = new MessageType(name, fields);
  return { no, name, kind: 'message', T: () => type };
}

export const STATUS = { success: 0, invalidArgument: 4, internalError: 5 };
export const SECURITY_SCHEME_1 = 1;
export const SESSION_STEP = { command0: 0, response0: 1, command1: 2, response1: 3 };
export const CONFIG_STEP = { getStatus: 0, status: 1, set: 2, setDone: 3, apply: 4, applyDone: 5 };
export const CONTROL_STEP = { reset: 1, resetDone: 2, reprovision: 3, reprovisionDone: 4 };
export const WIFI_STATE = { connected: 0, connecting: 1, disconnected: 2, failed: 3 };
export const WIFI_FAILURE = { authError: 0, networkNotFound: 1 };

export type SessionMessage = {
  secVer: number;
  sec1?: {
    msg: number;
    sc0?: { clientPubkey: Uint8Array };
    sr0?: { status: number; devicePubkey: Uint8Array; deviceRandom: Uint8Array };
    sc1?: { clientVerifyData: Uint8Array };
    sr1?: { status: number; deviceVerifyData: Uint8Array };
  };
};

export const sessionMessage = new MessageType<SessionMessage>('SessionData', [
  number(2, 'secVer'),
  nested(11, 'sec1', [
    number(1, 'msg'),
    nested(20, 'sc0', [bytes(1, 'clientPubkey')]),
    nested(21, 'sr0', [number(1, 'status'), bytes(2, 'devicePubkey'), bytes(3, 'deviceRandom')]),
    nested(22, 'sc1', [bytes(2, 'clientVerifyData')]),
    nested(23, 'sr1', [number(1, 'status'), bytes(3, 'deviceVerifyData')]),
  ]),
]);

export type ConfigMessage = {
  msg: number;
  getStatus?: object;
  status?: { status: number; state: number; failReason?: number };
  set?: { ssid: Uint8Array; passphrase: Uint8Array };
  setDone?: { status: number };
  apply?: object;
  applyDone?: { status: number };
};

export const configMessage = new MessageType<ConfigMessage>('NetworkConfigPayload', [
  number(1, 'msg'),
  nested(10, 'getStatus'),
  nested(11, 'status', [number(1, 'status'), number(2, 'state'), { ...number(10, 'failReason'), opt: true }]),
  nested(12, 'set', [bytes(1, 'ssid'), bytes(2, 'passphrase')]),
  nested(13, 'setDone', [number(1, 'status')]),
  nested(14, 'apply'),
  nested(15, 'applyDone', [number(1, 'status')]),
]);

export type ControlMessage = {
  msg: number;
  status: number;
  reset?: object;
  resetDone?: object;
  reprovision?: object;
  reprovisionDone?: object;
};

export const controlMessage = new MessageType<ControlMessage>('NetworkCtrlPayload', [
  number(1, 'msg'),
  number(2, 'status'),
  nested(11, 'reset'),
  nested(12, 'resetDone'),
  nested(13, 'reprovision'),
  nested(14, 'reprovisionDone'),
]);
