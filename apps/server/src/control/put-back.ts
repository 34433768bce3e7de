import type { Attempt, PutBackSkip, Result, Setting } from '@scent/core';
import type { ActionRow, CommandRow } from '../db/tables';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import { asSetting, putBackOf, verdictOf } from '@scent/core';
import { machineView } from '../machine/view';

const STATE_OF: Record<Result, Attempt['state']> = {
  waiting: 'open',
  done: 'confirmed',
  failed: 'failed',
  unconfirmed: 'unanswered',
  changed: 'changed',
};

type Part = { action: ActionRow; part: CommandRow | undefined; machine: MachineRecord; access: Access };

/** What putting an action back asks of one of its machines now. A guest knows nothing from before their window. */
export function putBackFor({ action, part, machine, access }: Part, now: number): Setting | PutBackSkip {
  const knownSince = access.grant?.startsAt ?? -Infinity;
  if (!part?.result || part.order === null || part.createdAt < knownSince)
    return 'no_change';
  const settingOf = (json: string) => asSetting(part.type, JSON.parse(json) as object);
  const setting = settingOf(part.payload);
  const attempt = { setting, order: part.order, state: STATE_OF[part.result] };
  const before = part.before === null || action.startedAt < knownSince ? null : settingOf(part.before);
  return putBackOf(verdictOf(machineView(machine, access), attempt, now), setting, before);
}
