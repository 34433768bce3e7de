import type { PutBackSkip, Setting, SettingType } from '@scent/core';
import type { Attempt } from './attempt';
import type { MachineEntry, Missed } from './machine-entry';
import type { Verdict } from './verdict';
import { MINUTE, SETTINGS, whatToPutBack } from '@scent/core';
import { isUnanswered } from './attempt';
import { canRetry } from './machine-entry';

/** After this, the marks keep a result's failures, and Activity its Put back. */
export const RESULT_LASTS_MS = 10 * MINUTE;

export type Skipped = { changed: number; unknown: number };

export type GroupAction = {
  /** The id of its first request. */
  id: string;
  type: SettingType;
  /** Null for a Put back, which asks each machine for a value of its own. */
  setting: Setting | null;
  machineIds: string[];
};

/** The latest gesture on several machines. It holds no outcome: that is worked out from them whenever it is shown. */
export type Group = {
  /** A second one asks more of some of the first one's machines. */
  actions: [GroupAction, ...GroupAction[]];
  /** When it was made, by the phone's date. */
  at: number;
  /** What a Put back left alone. */
  skipped: Skipped;
  /** How many of its machines have left the list. */
  gone: number;
  /** It replaced the result of a gesture that had evened out a mix of values, which its own Put back won't restore. */
  followsMix?: boolean;
};

export type Target = { machineId: string; setting: Setting };
export type Failure = Target & Missed & { name: string; place: string; canRetry: boolean };

/** Refusals that no Retry could cure are not failures. */
const COUNT_FOR_REASON = {
  before_unknown: 'unknown',
  forbidden: 'notAllowed',
  unsupported: 'unsupported',
  ended: 'ended',
  outdated: 'changed',
} as const;

/** A machine that is neither done nor waiting nor failed is counted under one of these. */
export const OTHER_COUNTS = ['changed', 'unknown', 'notAllowed', 'unsupported', 'ended', 'gone'] as const;

type Count = 'done' | 'waiting' | typeof OTHER_COUNTS[number];

/** A machine is in one count, or else has a failure for each thing that it missed. */
export type GroupVerdicts = Record<Count, number> & { failures: Failure[] };

type Entries = Map<string, MachineEntry>;
type Part = { attempt: Attempt; verdict: Verdict };

/** Undefined once the user has asked the machine for something else. */
function partOf(entry: MachineEntry | undefined, { type, id }: GroupAction): Part | undefined {
  const [attempt, verdict] = [entry?.attempts[type], entry?.verdicts[type]];
  return attempt?.countsFor === id && verdict ? { attempt, verdict } : undefined;
}

export function hasAction(group: Group | null, actionId: string | undefined): boolean {
  return group?.actions.some(({ id }) => id === actionId) ?? false;
}

/** Nothing is kept of a machine that has left the list, but that there was one. */
export function withoutGone(group: Group, entries: Entries): Group | null {
  const listed = (action: GroupAction) => ({ ...action, machineIds: action.machineIds.filter(id => entries.has(id)) });
  const [first, ...others] = group.actions;
  const left = listed(first);
  const gone = first.machineIds.length - left.machineIds.length;
  if (gone === 0)
    return group;
  const actions: Group['actions'] = [left, ...others.map(listed)];
  return left.machineIds.length > 0 ? { ...group, actions, gone: group.gone + gone } : null;
}

function countFor({ kind, reason }: Verdict): Count | 'failed' {
  if (reason && reason in COUNT_FOR_REASON)
    return COUNT_FOR_REASON[reason as keyof typeof COUNT_FOR_REASON];
  return kind === 'unconfirmed' ? 'failed' : kind;
}

/** `now` tells which failures are timers that have ended, and so can't be retried. */
export function verdictsOf({ actions, skipped, gone }: Group, entries: Entries, now = 0): GroupVerdicts {
  const counts = new Map<string, Count | 'failed'>();
  const failures: Failure[] = [];
  for (const action of actions) {
    for (const machineId of action.machineIds) {
      const entry = entries.get(machineId);
      const part = partOf(entry, action);
      const [count, soFar = 'done'] = [part ? countFor(part.verdict) : 'changed', counts.get(machineId)];
      if (soFar === 'done' || count === 'waiting' || (count === 'failed' && soFar !== 'waiting'))
        counts.set(machineId, count);
      if (entry && part && count === 'failed') {
        const missed = { setting: part.attempt.setting, verdict: part.verdict };
        const { name, place } = entry.confirmed;
        failures.push({ ...missed, machineId, name, place, canRetry: canRetry(entry.confirmed, missed, now) });
      }
    }
  }
  const verdicts = { ...skipped, gone, done: 0, waiting: 0, notAllowed: 0, unsupported: 0, ended: 0, failures };
  counts.forEach(count => count !== 'failed' && verdicts[count]++);
  return verdicts;
}

/** The first of each machine's. */
export function onePerMachine<Each extends Target>(all: Each[]): Each[] {
  const seen = new Set<string>();
  return all.filter(({ machineId }) => !seen.has(machineId) && seen.add(machineId));
}

/** Every machine addressed is confirmed as asked. */
export function isSuccess(verdicts: GroupVerdicts): boolean {
  return verdicts.waiting + verdicts.failures.length === 0 && OTHER_COUNTS.every(count => verdicts[count] === 0);
}

export type PutBackPlan = { action: string; targets: Target[]; skipped: Skipped };

/** Sorts machines by what Put back would do with each. */
export function planOf(action: string, machines: { machineId: string; putBack: Setting | PutBackSkip }[]): PutBackPlan {
  const count = (skip: PutBackSkip) => machines.filter(({ putBack }) => putBack === skip).length;
  return {
    action,
    targets: machines.flatMap(({ machineId, putBack }) => (
      typeof putBack === 'string' ? [] : { machineId, setting: putBack }
    )),
    skipped: { changed: count('changed_since'), unknown: count('before_unknown') },
  };
}

function putBackOf(part: Part | undefined, now: number): Setting | PutBackSkip {
  if (!part)
    return 'changed_since';
  const { attempt: { setting: asked, before }, verdict } = part;
  // Where the server never took the action up, there is nothing to put back.
  if (before === undefined)
    return 'no_change';
  return whatToPutBack({ asked, before, changedSince: verdict.kind === 'changed' }, { now });
}

/** What the server will do, as far as the phone can tell. Undefined if there is nothing to put back, or not yet. */
export function putBackPlan({ actions: [action] }: Group, entries: Entries, now: number): PutBackPlan | undefined {
  if (!action.setting || !SETTINGS[action.type].canBePutBack)
    return;
  const parts = action.machineIds.map(machineId => ({ machineId, part: partOf(entries.get(machineId), action) }));
  // It could still reach the server, and would then come after the Put back.
  if (parts.some(({ part }) => part && part.attempt.before === undefined && isUnanswered(part.attempt.progress)))
    return;
  const plan = planOf(action.id, parts.map(({ machineId, part }) => ({ machineId, putBack: putBackOf(part, now) })));
  return plan.targets.length > 0 ? plan : undefined;
}
