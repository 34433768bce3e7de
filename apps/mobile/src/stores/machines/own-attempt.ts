import type { Attempt, CommandResult, Machine, Setting } from '@scent/core';
import { asSetting, isPutBackSkip, restsAtValue } from '@scent/core';

/** One gesture, on one machine or many. */
export type Tap = {
  id: string;
  clientId: string;
  /** The id of the first tap of the action that it belongs to. */
  actionId: string;
  /** When it was made, by the phone's date. */
  wallAt: number;
  /** The same by the server's clock, if the phone had read that. */
  serverAt?: number;
  /** By the monotonic clock, when it is too late for it or any earlier tap to reach the server. */
  deadline: number;
};

/** This phone's latest tap of one type on one machine, and what it has learned of it. */
export type OwnAttempt = Attempt & {
  tap: Tap;
  /** The `order` of the machine's latest command that the phone knew of at the tap. */
  after: number;
  /** As the server has it: null if the machine was not connected, and absent unless it took the tap up. */
  before?: Setting | null;
  dismissed?: boolean;
  /** The user left the app while it was waiting. */
  left?: boolean;
};

/** The server's orders are whole numbers, so this falls between two of them. */
const JUST_AFTER = 0.5;

function withBefore(attempt: OwnAttempt, before: CommandResult['before']): OwnAttempt {
  return { ...attempt, before: before && asSetting(attempt.setting.type, before) };
}

/** The server has not told the phone that it has this tap. */
export function isLocal({ state, order }: OwnAttempt): boolean {
  return state === 'not_sent' || (order === undefined && (state === 'open' || state === 'unheard'));
}

/** Learns from the machine's latest command: it may be this very one, or a later one that speaks for it. */
export function followMachine(attempt: OwnAttempt, machine: Machine): OwnAttempt {
  const latest = machine.latest[attempt.setting.type];
  if (!latest)
    return attempt;
  const isThisOne = latest.own?.id === attempt.tap.id;
  let known = attempt;
  if (isThisOne && attempt.order !== latest.order) {
    const state = attempt.state === 'not_sent' ? 'unheard' : attempt.state;
    known = withBefore({ ...attempt, state, order: latest.order }, latest.own?.before);
  }
  if (known.order === undefined)
    return known;
  // An earlier tap of this phone's can reach the server after this one was made, and is still the earlier one.
  if (known.state === 'not_sent' && latest.own?.clientId === known.tap.clientId && latest.order > known.order)
    return { ...known, order: latest.order + JUST_AFTER };

  const undecided = known.state === 'open' || known.state === 'unheard';
  const isNews = isThisOne ? latest.state !== known.state : undecided && latest.order > known.order;
  if (!isNews || latest.state === 'open')
    return known;
  return { ...known, state: latest.state, reason: latest.reason };
}

/** Learns from the server's word on the tap itself. How it ended on the machine comes with the machine. */
export function takeResult(attempt: OwnAttempt, { reason, order, before }: CommandResult): OwnAttempt {
  if (order !== undefined)
    return attempt.order === order ? attempt : withBefore({ ...attempt, order }, before);
  // A tap that came too late is tried again, while it has time.
  if (reason === 'expired')
    return attempt;
  // A machine that Put back left alone was asked nothing, so it has nothing to fail.
  return { ...attempt, state: isPutBackSkip(reason) ? 'changed' : 'failed', reason };
}

export type Clocks = { wallNow: number; serverNow: number };

/** A tap that the server never took has no order of the server's, so it is placed by its time. */
export function placeInTime(attempt: OwnAttempt, { wallNow, serverNow }: Clocks): OwnAttempt {
  if (attempt.state !== 'not_sent' || attempt.order !== undefined)
    return attempt;
  const { serverAt, wallAt } = attempt.tap;
  const madeAt = serverAt ?? serverNow - Math.max(0, wallNow - wallAt);
  return { ...attempt, order: Math.max(Math.floor(madeAt), attempt.after) + JUST_AFTER };
}

/**
 * A tap that was never sent is as good as done if the machine is as asked anyway. That takes a list that was
 * asked for when no earlier tap could still be on its way.
 */
export function isNeedless(attempt: OwnAttempt, machine: Machine, listAskedAt: number): boolean {
  return listAskedAt >= attempt.tap.deadline && restsAtValue(machine, attempt.setting);
}
