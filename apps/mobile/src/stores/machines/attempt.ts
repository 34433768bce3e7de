import type { CommandResult, Machine, Reason, Setting } from '@scent/core';
import type { Trouble, Verdict } from './verdict';
import { asReason, asSetting, COMMAND_LIFETIME_MS, sameSetting, SETTINGS } from '@scent/core';
import { isKnownToHave, verdictOfLatest } from './verdict';

/** What a request says besides its machines and their values. One that names an `action` puts that back. */
export type Terms
  = | { basedOn?: number; action?: undefined }
    | { action: string; includeChanged?: boolean; basedOn?: undefined };

/** One request, for one machine or many. */
export type Tap = {
  id: string;
  clientId: string;
  /** Its own id, unless it joins an action that an earlier request began. */
  actionId: string;
  terms: Terms;
  /** When it was made, by the phone's date. */
  wallAt: number;
  /** The same by the server's clock, if the phone had read that. */
  serverAt?: number;
  /** By the monotonic clock, when it is too late for it or any earlier tap to reach the server. */
  deadline: number;
};

/** How far a tap has got. `order` is its place among the machine's asks, once the server is known to have it. */
export type Progress
  = | { stage: 'open'; order?: number }
  /** Its ten seconds are over, and the phone hasn't learned how it ended. */
    | { stage: 'overdue'; order?: number; reason?: Trouble }
    | { stage: 'ended'; order: number; verdict: Verdict }
  /** The server had it, and asked nothing of the machine. */
    | { stage: 'turned_away'; reason: Reason }
  /** The server never had it. It counts as made after the asks up to the order `follows`. */
    | { stage: 'not_sent'; reason: Trouble; follows?: number }
  /** It was never sent, and the machine was as asked anyway. */
    | { stage: 'needless'; follows: number };

/** This phone's latest tap of one type on one machine, and what it has learned of it. */
export type Attempt = {
  tap: Tap;
  setting: Setting;
  progress: Progress;
  /** The `order` of the machine's latest ask, of any type, that the phone knew of at the tap. */
  knewOrder: number;
  /** The action in whose result it is counted: the tap's, or an earlier one that asked for the same. */
  countsFor: string;
  /** What was wanted before that action. Absent until the server has taken it up, and null if it doesn't know. */
  before?: Setting | null;
  dismissed?: boolean;
  /** The user left the app while it was waiting. */
  left?: boolean;
};

/** A list has come, which was asked for at `askedAt` by the monotonic clock. */
type Listed = { type: 'listed'; machine: Machine; askedAt: number; wallNow: number; serverNow: number };

export type AttemptEvent
  = | { type: 'answered'; result: CommandResult }
    | { type: 'machine_changed'; machine: Machine }
    | Listed
    | { type: 'ran_out'; reason?: Trouble }
    | { type: 'never_taken'; reason?: Trouble }
    | { type: 'server_unreachable' }
    | { type: 'dismissed' }
    | { type: 'left' }
    | { type: 'returned' };

/** The server may have it, or get it yet, and hasn't said so. */
export function isUnanswered(progress: Progress): boolean {
  return (progress.stage === 'open' || progress.stage === 'overdue') && progress.order === undefined;
}

function takenUp(attempt: Attempt, order: number, before: CommandResult['before'] = null): Attempt {
  const { progress, setting: { type }, tap, countsFor } = attempt;
  if (progress.stage === 'turned_away' || ('order' in progress && progress.order === order))
    return attempt;
  const wasGivenUp = progress.stage === 'not_sent' || progress.stage === 'needless';
  const isFirstTry = attempt.before === undefined && tap.actionId === countsFor && SETTINGS[type].canBePutBack;
  return {
    ...attempt,
    progress: wasGivenUp ? { stage: 'overdue', order } : { ...progress, order },
    before: isFirstTry ? before && asSetting(type, before) : attempt.before,
  };
}

/** The server's word on the tap itself. How it ended on the machine comes with the machine. */
function takeAnswer(attempt: Attempt, { reason = 'refused', order, before }: CommandResult): Attempt {
  if (order !== undefined)
    return takenUp(attempt, order, before);
  // A tap that came too late is tried again, while it has time.
  if (reason === 'expired')
    return attempt;
  return { ...attempt, progress: { stage: 'turned_away', reason: asReason(reason) } };
}

/** The machine's latest ask may be this very one, or a later one whose ending is also its own. */
function followMachine(known: Attempt, machine: Machine): Attempt {
  const latest = machine.latest[known.setting.type];
  if (!latest)
    return known;
  const isThisOne = latest.own?.id === known.tap.id;
  let attempt = isThisOne ? takenUp(known, latest.order, latest.own?.before) : known;
  // It is the server that chooses a Put back's value.
  if (isThisOne && !sameSetting(latest, attempt.setting))
    attempt = { ...attempt, setting: asSetting(latest.type, latest.payload) };

  const { progress } = attempt;
  if (progress.stage === 'not_sent') {
    // An earlier tap of this phone's can reach the server after this one was made, and is still the earlier one.
    const isEarlier = latest.own?.clientId === attempt.tap.clientId && latest.order > (progress.follows ?? Infinity);
    return isEarlier ? { ...attempt, progress: { ...progress, follows: latest.order } } : attempt;
  }
  const verdict = verdictOfLatest(latest);
  if (!('order' in progress) || progress.order === undefined || verdict.kind === 'waiting')
    return attempt;
  const isNews = progress.stage === 'ended'
    ? isThisOne && verdict.kind !== progress.verdict.kind
    : latest.order >= progress.order;
  return isNews ? { ...attempt, progress: { stage: 'ended', order: progress.order, verdict } } : attempt;
}

/** A tap that was never sent has no order, so it is placed among the machine's asks by its time. */
function placeUnsent(attempt: Attempt, { askedAt, wallNow, serverNow }: Listed): Attempt {
  const { progress, tap, knewOrder } = attempt;
  // An ask in a list from before the tap could seem to come after it, if the phone's reading of the time lags.
  const listIsOlder = askedAt < tap.deadline - COMMAND_LIFETIME_MS;
  if (progress.stage !== 'not_sent' || progress.follows !== undefined || listIsOlder)
    return attempt;
  const madeAt = tap.serverAt ?? serverNow - Math.max(0, wallNow - tap.wallAt);
  return { ...attempt, progress: { ...progress, follows: Math.max(Math.floor(madeAt), knewOrder) } };
}

function endIfNeedless(attempt: Attempt, { machine, askedAt, serverNow }: Listed): Attempt {
  const { progress, tap, setting } = attempt;
  if (progress.stage !== 'not_sent' || progress.follows === undefined)
    return attempt;
  const isLastWord = (machine.latest[setting.type]?.order ?? 0) <= progress.follows;
  // Before its deadline, an earlier tap for another value could still be on its way.
  const isNeedless = isLastWord && askedAt >= tap.deadline && isKnownToHave(machine, setting, serverNow);
  return isNeedless ? { ...attempt, progress: { stage: 'needless', follows: progress.follows } } : attempt;
}

function reviewUnsent(attempt: Attempt, listed: Listed): Attempt {
  return endIfNeedless(followMachine(placeUnsent(attempt, listed), listed.machine), listed);
}

function moved(attempt: Attempt, progress: Progress | false): Attempt {
  return progress ? { ...attempt, progress } : attempt;
}

/** All that can happen to an attempt. It returns the same one if the event changes nothing. */
export function advance(attempt: Attempt, event: AttemptEvent): Attempt {
  const { progress } = attempt;
  switch (event.type) {
    case 'answered':
      return takeAnswer(attempt, event.result);
    case 'machine_changed':
      return followMachine(attempt, event.machine);
    case 'listed':
      return progress.stage === 'not_sent' ? reviewUnsent(attempt, event) : attempt;
    case 'ran_out':
      return moved(attempt, progress.stage === 'open' && { ...progress, stage: 'overdue', reason: event.reason });
    case 'never_taken': {
      const reason = event.reason ?? (progress.stage === 'overdue' ? progress.reason : undefined) ?? 'network';
      return moved(attempt, isUnanswered(progress) && { stage: 'not_sent', reason });
    }
    case 'server_unreachable':
      return moved(attempt, progress.stage === 'overdue' && !progress.reason && { ...progress, reason: 'network' });
    case 'dismissed':
      return progress.stage === 'open' ? attempt : { ...attempt, dismissed: true };
    case 'left':
      return { ...attempt, left: true };
    case 'returned':
      return attempt.left ? { ...attempt, left: false } : attempt;
  }
}
