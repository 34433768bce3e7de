/**
 * How an ask stands on one machine, on the server and on the phone. `unconfirmed` means that the machine may have
 * acted unseen, and `changed` that something else was asked before it could.
 */
export const RESULTS = ['waiting', 'done', 'failed', 'unconfirmed', 'changed'] as const;

export type Result = typeof RESULTS[number];

/** A machine's latest ask can't have been replaced, so it is never `changed`. */
export type AskResult = Exclude<Result, 'changed'>;

/** The API's words for them, in a machine's `latest`. */
export const LATEST_STATES = {
  waiting: 'open',
  done: 'confirmed',
  failed: 'failed',
  unconfirmed: 'unanswered',
} as const satisfies Record<AskResult, string>;

export type LatestState = typeof LATEST_STATES[AskResult];

export function resultOfLatest({ state }: { state: LatestState }): AskResult {
  return (Object.keys(LATEST_STATES) as AskResult[]).find(result => LATEST_STATES[result] === state)!;
}

export const PUT_BACK_SKIPS = ['changed_since', 'before_unknown', 'no_change'] as const;

export type PutBackSkip = typeof PUT_BACK_SKIPS[number];

const REASONS = [
  'timeout',
  'superseded',
  'unchanged',
  'refused',
  'offline',
  'oil_empty',
  'expired',
  'ended',
  'unsupported',
  'outdated',
  'id_reused',
  'access_expired',
  'forbidden',
  'not_found',
  ...PUT_BACK_SKIPS,
] as const;

/** Why the server says that a command failed. */
export type Reason = typeof REASONS[number];

/** Newer firmware may give a reason of its own, which says no more here than that it refused. */
export function asReason(word: string): Reason {
  return REASONS.find(reason => reason === word) ?? 'refused';
}

export function isPutBackSkip(reason: string | null | undefined): reason is PutBackSkip {
  return PUT_BACK_SKIPS.includes(reason as PutBackSkip);
}
