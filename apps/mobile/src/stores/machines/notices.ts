import type { SettingType } from '@scent/core';
import type { Group, GroupVerdicts, Target } from './group';
import type { MachineEntry, Missed } from './machine-entry';
import type { MachinesState } from './machines-state';
import type { Verdict } from './verdict';
import { hasSetting } from '@scent/core';
import { hasAction, verdictsOf } from './group';
import { whenBackOf } from './machine-entry';
import { isMissed } from './verdict';

const MACHINE_NOTICES = ['confirmed', 'after_all', 'back', 'rolled_back'] as const;
type MachineNotice = typeof MACHINE_NOTICES[number];

/** What became of one ask on one machine. */
export type Told = Target & Missed & { name: string; place: string };

/** Something to tell the user. What happens together is one notice. */
export type Notice
  = | { kind: MachineNotice; machines: Told[] }
    | { kind: 'group_finished'; group: Group; verdicts: GroupVerdicts }
    | { kind: 'not_dismissed' };

/** A tap that is merely overdue has no cause yet: the server is asked before the user is told. */
function hasCause(verdict: Verdict): boolean {
  return isMissed(verdict) && (verdict.kind !== 'unconfirmed' || verdict.reason !== undefined);
}

type Change = { was: MachineEntry; is: MachineEntry; group: Group | null };

function noticeOfTap({ was, is, group }: Change, type: SettingType): MachineNotice | undefined {
  const [attempt, before, verdict] = [is.attempts[type], was.verdicts[type], is.verdicts[type]];
  if (!attempt || !before || !verdict || attempt.tap !== was.attempts[type]?.tap || attempt.dismissed)
    return;
  // The bar speaks for a group.
  const alone = !hasAction(group, attempt.tap.actionId);
  if (verdict.kind === 'done' && before.kind !== 'done') {
    if (!hasCause(before))
      return alone ? 'confirmed' : undefined;
    return hasSetting(was.confirmed, attempt.setting) ? undefined : 'after_all';
  }
  const timedOut = verdict.reason === 'timeout' && before.reason !== 'timeout';
  if (alone && hasCause(verdict) && (timedOut || !hasCause(before)))
    return 'rolled_back';
}

/** Compares two states, for the machines that were touched between them. */
export function noticesOf(before: MachinesState, after: MachinesState, touched: Iterable<string>): Notice[] {
  const told: Record<MachineNotice, Told[]> = { confirmed: [], after_all: [], back: [], rolled_back: [] };
  for (const machineId of touched) {
    const [was, is] = [before.entries.get(machineId), after.entries.get(machineId)];
    if (!was)
      continue;
    const { name, place, grant, connected } = is?.confirmed ?? was.confirmed;
    const tell = (kind: MachineNotice, { setting, verdict }: Missed) => (
      told[kind].push({ machineId, name, place, setting, verdict })
    );
    if (!is) {
      // With its card gone, only a toast can say what became of its tap.
      const verdict: Verdict = { kind: 'failed', reason: grant ? 'access_expired' : 'not_found' };
      Object.values(was.open).forEach(({ setting }) => tell('rolled_back', { setting, verdict }));
      continue;
    }
    for (const { setting } of Object.values(is.attempts)) {
      const kind = noticeOfTap({ was, is, group: after.group }, setting.type);
      if (kind)
        tell(kind, { setting, verdict: is.verdicts[setting.type]! });
    }
    if (connected && !was.confirmed.connected) {
      const isOwed = (type: SettingType) => was.missed[type] && !(type === 'power' && whenBackOf(is.confirmed));
      Object.values(is.missed).forEach(mark => isOwed(mark.setting.type) && tell('back', mark));
    }
  }
  const notices: Notice[] = MACHINE_NOTICES.filter(kind => told[kind].length > 0)
    .map(kind => ({ kind, machines: told[kind] }));
  return [...notices, ...groupNotice(before, after)];
}

function isUndecided({ waiting, failures }: GroupVerdicts): boolean {
  return waiting > 0 || !failures.every(({ verdict }) => hasCause(verdict));
}

function groupNotice(before: MachinesState, { group, entries }: MachinesState): Notice[] {
  if (!group || !before.group || !hasAction(before.group, group.actions[0].id) || entries === before.entries)
    return [];
  const verdicts = verdictsOf(group, entries);
  const hasJustEnded = !isUndecided(verdicts) && isUndecided(verdictsOf(before.group, before.entries));
  return hasJustEnded ? [{ kind: 'group_finished', group, verdicts }] : [];
}
