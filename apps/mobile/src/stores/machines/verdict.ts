import type { Latest, Machine, PutBackSkip, Reason, Setting } from '@scent/core';
import type { Attempt, Progress } from './attempt';
import {
  asOf,
  asReason,
  COMMAND_LIFETIME_MS,
  endOf,
  hasSetting,
  isChangedSince,
  isPutBackSkip,
  resultOfLatest,
  sameSetting,
} from '@scent/core';

export const TROUBLES = ['network', 'left', 'server_error', 'rate_limited', 'invalid'] as const;

/** Why the phone got no word of a tap from the server. */
export type Trouble = typeof TROUBLES[number];

/** What may truthfully be said of an ask. `reason` is what is to blame, once that is known. */
export type Verdict
  = | { kind: 'waiting' | 'done'; reason?: undefined }
    | { kind: 'changed'; reason?: PutBackSkip }
    | { kind: 'unconfirmed' | 'failed'; reason: Reason | Trouble }
    | { kind: 'unconfirmed'; reason?: undefined };

/** `now` is in Unix ms: by the server's clock if the phone has read that, and else by its own date. */
export type Moment = { now: number; byServer: boolean };

const DONE: Verdict = { kind: 'done' };
const UNCONFIRMED: Verdict = { kind: 'unconfirmed' };
const WAITING: Verdict = { kind: 'waiting' };

/** It should have taken effect by now, and is not known to have. */
export function isMissed({ kind }: Verdict): boolean {
  return kind === 'unconfirmed' || kind === 'failed';
}

export function wasNotSent({ kind, reason }: Verdict): boolean {
  return kind === 'failed' && TROUBLES.includes(reason as Trouble);
}

/** The server's own word on an ask. */
export function verdictOfLatest(latest: Pick<Latest, 'state' | 'reason'>): Verdict {
  const kind = resultOfLatest(latest);
  return kind === 'waiting' || kind === 'done' ? { kind } : { kind, reason: asReason(latest.reason ?? 'timeout') };
}

/** Connected and at this value, with no command that may have changed that unseen. */
export function isKnownToHave(machine: Machine, setting: Setting, now: number): boolean {
  const latest = machine.latest[setting.type];
  const result = latest && resultOfLatest(latest);
  const otherMayHaveActed = latest && result === 'unconfirmed' && !sameSetting(asOf(latest, now), setting);
  const otherIsOrdered = setting.type === 'power'
    && (setting.payload.power === 'on' ? machine.offWhenBack : machine.onWhenBack);
  // The server keeps a miss for the value that a machine reports only while it has such a doubt itself.
  // Once that miss is dismissed or has run out, its absence tells nothing.
  const mayBeMissed = machine.missed.some(miss => sameSetting(miss, setting))
    || (latest?.unmarked && sameSetting(latest, setting));
  const inDoubt = result === 'waiting' || otherMayHaveActed || mayBeMissed;
  // A timer may still be reported after its end.
  return machine.connected && !inDoubt && !otherIsOrdered && endOf(setting) > now && hasSetting(machine, setting);
}

/** What the phone has learned of the tap itself, whatever was asked of the machine later. */
function ownVerdict(progress: Progress): Verdict {
  switch (progress.stage) {
    case 'open':
      return WAITING;
    case 'overdue':
      return progress.reason ? { kind: 'unconfirmed', reason: progress.reason } : UNCONFIRMED;
    case 'ended':
      return progress.verdict;
    case 'needless':
      return DONE;
    case 'not_sent':
      return { kind: 'failed', reason: progress.reason };
    case 'turned_away':
      return isPutBackSkip(progress.reason)
        ? { kind: 'changed', reason: progress.reason }
        : { kind: 'failed', reason: progress.reason };
  }
}

/** The machine's latest ask, if that is this tap or came after it. */
export function latestSince(machine: Machine, { setting, progress }: Attempt): Latest | undefined {
  const latest = machine.latest[setting.type];
  const isThisOne = 'order' in progress && latest?.order === progress.order;
  return latest && (isThisOne || latest.order > placeOf(progress)) ? latest : undefined;
}

/** Asks with a higher order came later. None is known to, while the tap has no place among them. */
function placeOf(progress: Progress): number {
  return ('order' in progress ? progress.order : 'follows' in progress ? progress.follows : undefined) ?? Infinity;
}

/** How a tap stands on one machine, from what is known now. Every mark, count and sentence comes from this. */
export function verdictOf(machine: Machine, attempt: Attempt, { now, byServer }: Moment): Verdict {
  const { setting, progress } = attempt;
  const own = ownVerdict(progress);
  if (own.kind === 'changed')
    return own.reason === 'no_change' && isKnownToHave(machine, setting, now) ? DONE : own;

  // A later ask for the same value speaks for this one.
  const latest = latestSince(machine, attempt);
  const verdict = latest && own.kind !== 'done' ? verdictOfLatest(latest) : own;
  // Say this phone's On is slow, its Off is never sent, and someone else asks for Off. The On may have reached the
  // server between the two Offs, and was still made before both. So only a press of the button counts in between.
  const isAskedAgain = latest && sameSetting(latest, setting) && latest.otherOrder !== latest.order;
  const order = progress.stage === 'not_sent' && isAskedAgain ? Infinity : placeOf(progress);
  if (isChangedSince(machine, { setting, order, done: verdict.kind === 'done' }))
    return { kind: 'changed' };

  if (verdict.kind === 'waiting' && own.kind !== 'waiting') {
    const laterOrder = latest && latest.order > placeOf(progress) ? latest.order : Infinity;
    const laterOneHasTime = byServer && Math.abs(now - laterOrder) < COMMAND_LIFETIME_MS;
    if (laterOneHasTime)
      return WAITING;
    return progress.stage === 'overdue' ? own : UNCONFIRMED;
  }
  const isServersWord = latest !== undefined || progress.stage === 'ended' || progress.stage === 'turned_away';
  return isMissed(verdict) && isServersWord && isKnownToHave(machine, setting, now) ? DONE : verdict;
}
