import type { BatchAnswer, BatchRequest, MachineList } from '@scent/core';

export type Answer<Body> = {
  status: number;
  /** Only with status 200. */
  body?: Body;
  serverTime?: number;
  etag?: string;
  retryAfterMs?: number;
};

/** How the control logic reaches the server. A call rejects only when no answer of our server's came. */
export type Transport = {
  poll: (request: { etag?: string; waitSec: number }, signal: AbortSignal) => Promise<Answer<MachineList>>;
  send: (request: BatchRequest, signal: AbortSignal) => Promise<Answer<BatchAnswer>>;
  /** The cheapest call that reads the server's clock. */
  ping: (signal: AbortSignal) => Promise<Answer<unknown>>;
};
