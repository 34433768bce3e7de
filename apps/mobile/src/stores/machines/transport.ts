import type {
  ActionAnswer,
  ActionRequest,
  ActionStanding,
  MachineList,
  PutBackRequest,
  SettingType,
} from '@scent/core';

export type Answer<Body> = {
  status: number;
  /** Only with status 200. */
  body?: Body;
  serverTime?: number;
  /** Names the clock that `serverTime` is on. It changes when the server's clock is set. */
  serverClock?: string;
  etag?: string;
  retryAfterMs?: number;
};

export type CallOptions = {
  signal: AbortSignal;
  /** How long the server may hold the call. */
  waitSec?: number;
  /** Told whenever more of the answer has come. */
  onProgress?: () => void;
};

export type Dismissal = { machineId: string; type: SettingType; at: string };

/** How the control logic reaches the server. A call rejects only when no answer of our server's came. */
export type Transport = {
  poll: (request: { etag?: string }, options: CallOptions) => Promise<Answer<MachineList>>;
  send: (request: ActionRequest | PutBackRequest, options: CallOptions) => Promise<Answer<ActionAnswer>>;
  /** What the server has of an earlier request. It sends nothing to any machine. */
  lookUp: (request: { id: string }, options: CallOptions) => Promise<Answer<ActionStanding>>;
  dismiss: (request: Dismissal) => Promise<Answer<unknown>>;
  /** The cheapest call that reads the server's clock. */
  ping: (options: CallOptions) => Promise<Answer<unknown>>;
};
