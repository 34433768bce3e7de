import type { Machine } from '../contracts/machine';
import type { Latest, Setting } from '../contracts/setting';
import type { PutBackSkip } from './outcome';
import { COMMAND_LIFETIME_MS } from '../rules/deadlines';
import { hasSetting, sameSetting, SETTINGS } from './settings';

/** What is known of one action's command to one machine. */
export type Attempt = {
  setting: Setting;
  /**
   * The server's words, and three of a phone's: it never learned the ending (`unheard`), the server
   * never took it (`not_sent`), or the user has asked for something else (`changed`).
   */
  state: Latest['state'] | 'unheard' | 'not_sent' | 'changed';
  reason?: string;
  /** Its place among the machine's commands. Unknown while it may still be on its way to the server. */
  order?: number;
};

export type Verdict = {
  kind: 'changed' | 'done' | 'waiting' | 'not_sent' | 'unconfirmed' | 'failed';
  /** What is to blame, once that is known. */
  reason?: string;
};

type KnownMachine = Pick<Machine, 'power' | 'intensity' | 'slots' | 'timer' | 'connected' | 'latest' | 'missed'>;

const CHANGED: Verdict = { kind: 'changed' };
const DONE: Verdict = { kind: 'done' };
const WAITING: Verdict = { kind: 'waiting' };

function otherValueAskedSince(latest: Latest | undefined, { setting, state, order = Infinity }: Attempt): boolean {
  if (!latest || !sameSetting(latest, setting))
    return latest !== undefined && latest.order > order;
  // What came between an unsent tap and a later command for its value may have been an earlier tap of its own phone.
  const wasPressed = latest.otherOrder === latest.order;
  return latest.otherOrder > order && (wasPressed || state !== 'not_sent');
}

/** Connected and at this value, with no command that may have changed that unseen. */
export function restsAtValue(machine: KnownMachine, setting: Setting): boolean {
  const latest = machine.latest[setting.type];
  const otherIsUnanswered = latest?.state === 'unanswered' && !sameSetting(latest, setting);
  // The server keeps a miss for the value that the machine has only while an earlier command is unanswered.
  const stillMissed = machine.missed.some(miss => sameSetting(miss, setting));
  const inDoubt = latest?.state === 'open' || otherIsUnanswered || stillMissed;
  return machine.connected && !inDoubt && hasSetting(machine, setting);
}

/**
 * How an action stands on one machine, from what is known now. Every mark, count and sentence comes
 * from this. `now` is on the server's clock.
 */
export function verdictOf(machine: KnownMachine, attempt: Attempt, now: number): Verdict {
  const { setting, order = Infinity } = attempt;
  const latest = machine.latest[setting.type];
  if (attempt.state === 'changed' || otherValueAskedSince(latest, attempt))
    return CHANGED;

  // The machine's latest command is this one, or a later one for the same value that speaks for it.
  const last = latest && latest.order >= order ? latest : attempt;
  switch (attempt.state === 'confirmed' ? 'confirmed' : last.state) {
    case 'confirmed':
      return hasSetting(machine, setting) ? DONE : CHANGED;
    case 'open': {
      const laterOrder = last.order !== undefined && last.order > order ? last.order : Infinity;
      const laterOneHasTime = Math.abs(now - laterOrder) < COMMAND_LIFETIME_MS;
      if (attempt.state === 'open' || laterOneHasTime)
        return WAITING;
      return { kind: 'unconfirmed', reason: attempt.state === 'unheard' ? attempt.reason : undefined };
    }
    case 'not_sent':
      return { kind: 'not_sent', reason: last.reason };
    case 'failed':
      return restsAtValue(machine, setting) ? DONE : { kind: 'failed', reason: last.reason };
    case 'unanswered':
      return restsAtValue(machine, setting) ? DONE : { kind: 'unconfirmed', reason: last.reason };
    default:
      return { kind: 'unconfirmed', reason: last.reason };
  }
}

/** It should have taken effect by now, and is not known to have. */
export function isMissed({ kind }: Verdict): boolean {
  return kind === 'not_sent' || kind === 'unconfirmed' || kind === 'failed';
}

/** What Put back asks of a machine, or why it leaves it alone. `before` is null if it was not known. */
export function putBackOf(verdict: Verdict, asked: Setting, before: Setting | null): Setting | PutBackSkip {
  if (verdict.kind === 'changed')
    return 'changed_since';
  if (verdict.kind === 'failed' || verdict.kind === 'not_sent' || !SETTINGS[asked.type].canBePutBack)
    return 'no_change';
  if (!before)
    return 'before_unknown';
  return sameSetting(before, asked) ? 'no_change' : before;
}
