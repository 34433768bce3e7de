import type { ManyResults } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { MachineEvent } from '../machine/events';
import { loadAccess, mayManage } from './access';

export type Selection = { caller: Caller; machineIds: string[] };

/** One event from the owner, for each machine. A machine that the caller doesn't own is skipped, with the reason. */
export async function applyToOwned(
  { fleet }: Context,
  { caller, machineIds }: Selection,
  event: MachineEvent,
): Promise<ManyResults> {
  const results = await fleet.change(machineIds, async (workspace) => {
    const records = machineIds.flatMap(id => workspace.find(id) ?? []);
    const accessTo = await loadAccess(workspace.tx, caller, { records, now: workspace.now });
    return machineIds.map((machineId) => {
      const access = accessTo(workspace.find(machineId));
      if (typeof access === 'string' || !mayManage(access))
        return { machineId, ok: false, reason: typeof access === 'string' ? access : 'forbidden' };
      workspace.apply(machineId, event);
      return { machineId, ok: true };
    });
  });
  return { results };
}
