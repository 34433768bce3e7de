import type { PutBackSkip, Setting, SettingType, Verdict } from '@scent/core';
import type { MachineEntry } from './machine-entry';
import type { OwnAttempt } from './own-attempt';
import { hasSetting, putBackOf, SETTINGS } from '@scent/core';
import { isLocal } from './own-attempt';

export type Skipped = { changed: number; unknown: number };

/** The latest group action. It holds no outcome: those are worked out from the machines whenever it is shown. */
export type Group = {
  actionId: string;
  type: SettingType;
  /** Null for a Put back, which asks each machine for a value of its own. */
  setting: Setting | null;
  machineIds: string[];
  /** What a Put back left alone. */
  skipped: Skipped;
  /** How many of its machines have left the list. */
  gone: number;
};

export type Target = { machineId: string; setting: Setting };
export type Failure = Target & { name: string; verdict: Verdict };

export type GroupVerdicts = Skipped & {
  done: number;
  waiting: number;
  failures: Failure[];
  /** A guest may not do this on them. */
  notAllowed: number;
  gone: number;
};

type Entries = Map<string, MachineEntry>;
type Part = { attempt: OwnAttempt; setting: Setting; verdict: Verdict };

/** Undefined once the user has asked the machine for something else. */
function partOf(entry: MachineEntry, { type, actionId }: Group): Part | undefined {
  const [attempt, verdict] = [entry.attempts[type], entry.verdicts[type]];
  return attempt?.tap.actionId === actionId && verdict ? { attempt, setting: attempt.setting, verdict } : undefined;
}

export function isInGroup(entry: MachineEntry | undefined, group: Group | null): boolean {
  return Boolean(entry && group && partOf(entry, group));
}

/** Nothing is kept of a machine that has left the list, but that there was one. */
export function withoutGone(group: Group, entries: Entries): Group | null {
  const machineIds = group.machineIds.filter(id => entries.has(id));
  const gone = group.gone + group.machineIds.length - machineIds.length;
  if (gone === group.gone)
    return group;
  return machineIds.length > 0 ? { ...group, machineIds, gone } : null;
}

/** A refusal that no Retry could cure is not a failure. */
function countFor({ attempt, verdict: { kind, reason } }: Part, { confirmed }: MachineEntry): keyof GroupVerdicts {
  if (attempt.reason === 'before_unknown')
    return 'unknown';
  if (attempt.reason === 'no_change' && confirmed.connected && hasSetting(confirmed, attempt.setting))
    return 'done';
  if (kind === 'done' || kind === 'waiting' || kind === 'changed')
    return kind;
  return reason === 'forbidden' ? 'notAllowed' : 'failures';
}

export function verdictsOf(group: Group, entries: Entries): GroupVerdicts {
  const { skipped, gone } = group;
  const verdicts: GroupVerdicts = { ...skipped, gone, done: 0, waiting: 0, failures: [], notAllowed: 0 };
  for (const machineId of group.machineIds) {
    const entry = entries.get(machineId);
    const part = entry && partOf(entry, group);
    const count = entry && part ? countFor(part, entry) : 'changed';
    if (count !== 'failures')
      verdicts[count]++;
    else if (entry && part)
      verdicts.failures.push({ ...part, machineId, name: entry.confirmed.name });
  }
  return verdicts;
}

/** Every machine addressed is confirmed as asked. */
export function isSuccess({ waiting, failures, changed, unknown, notAllowed, gone }: GroupVerdicts): boolean {
  return waiting + failures.length + changed + unknown + notAllowed + gone === 0;
}

export type PutBackPlan = { action: string; type: SettingType; targets: Target[]; skipped: Skipped };

/** Sorts machines by what Put back would do with each. */
export function planOf(
  { action, type }: Pick<PutBackPlan, 'action' | 'type'>,
  machines: { machineId: string; putBack: Setting | PutBackSkip }[],
): PutBackPlan {
  const count = (skip: PutBackSkip) => machines.filter(({ putBack }) => putBack === skip).length;
  return {
    action,
    type,
    targets: machines.flatMap(({ machineId, putBack }) => (
      typeof putBack === 'string' ? [] : { machineId, setting: putBack }
    )),
    skipped: { changed: count('changed_since'), unknown: count('before_unknown') },
  };
}

/** What the server will do, as far as the phone can tell. Undefined if there is nothing to put back, or not yet. */
export function putBackPlan(group: Group, entries: Entries): PutBackPlan | undefined {
  if (!SETTINGS[group.type].canBePutBack)
    return;
  const machines: Parameters<typeof planOf>[1] = [];
  let action: string | undefined;
  for (const entry of group.machineIds.flatMap(id => entries.get(id) ?? [])) {
    const part = partOf(entry, group);
    // It could still reach the server, and would then come after the Put back.
    if (part && isLocal(part.attempt) && part.attempt.state !== 'not_sent')
      return;
    const before = part?.attempt.before;
    if (part && before !== undefined)
      action ??= part.attempt.tap.id;
    // Where the server never took the tap up, there is nothing to put back.
    const putBack = part
      ? putBackOf(part.verdict, part.setting, before === undefined ? part.setting : before)
      : 'changed_since';
    machines.push({ machineId: entry.confirmed.id, putBack });
  }
  const plan = action === undefined ? undefined : planOf({ action, type: group.type }, machines);
  return plan?.targets.length ? plan : undefined;
}
