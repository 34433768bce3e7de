import { SECOND } from '@scent/core';

const PATIENCE_MS = { least: 4 * SECOND, most: 20 * SECOND };
/** A call on a new connection pays for TCP, TLS and a browser's preflight before its own round trip. */
const ROUND_TRIPS_ALLOWED = 5;

/** How slow the link to the server has shown itself to be, so that a slow one isn't taken for dead. */
export class LinkPace {
  /** Of the last call that was timed. */
  roundTripMs = 0;

  /** How long a call may bring nothing before it counts as lost. */
  get patienceMs(): number {
    return Math.min(PATIENCE_MS.most, Math.max(PATIENCE_MS.least, ROUND_TRIPS_ALLOWED * this.roundTripMs));
  }
}
