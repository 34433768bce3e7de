import type { ManyResults } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { RefusalCode } from '../base/api-error';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { MachineEvent } from '../machine/events';
import { loadAccess, mayManage } from './access';

export type Selection = { caller: Caller; machineIds: string[] };
/** By machine id. */
export type Refusals = Map<string, RefusalCode>;
type OwnersJob = (workspace: Workspace, ownedIds: string[]) => Refusals | Promise<Refusals>;

/** Runs a job on those of the machines that the caller owns, a slice at a time. The others are skipped, with why. */
export async function changeOwned({ fleet }: Context, selection: Selection, run: OwnersJob): Promise<Refusals> {
  const { caller, machineIds } = selection;
  const work = { account: caller.id, items: machineIds, machineIdOf: (id: string) => id };
  const slices = await fleet.changeInSlices(work, async (workspace, ids) => {
    const records = ids.flatMap(id => workspace.find(id) ?? []);
    const accessTo = await loadAccess(workspace.tx, caller, { records, now: workspace.now });
    const skipped: Refusals = new Map();
    for (const id of ids) {
      const access = accessTo(workspace.find(id));
      if (typeof access === 'string' || !mayManage(access))
        skipped.set(id, typeof access === 'string' ? access : 'forbidden');
      else if (workspace.isLocked(id))
        skipped.set(id, 'unavailable');
    }
    return [...skipped, ...await run(workspace, ids.filter(id => !skipped.has(id)))];
  });
  return new Map(slices.flat());
}

export function resultsOf(machineIds: string[], refusals: Refusals): ManyResults {
  const resultOf = (id: string) => ({ machineId: id, ok: !refusals.has(id), reason: refusals.get(id) });
  return { results: machineIds.map(resultOf) };
}

/** One event from the owner, for each machine. */
export async function applyToOwned(context: Context, selection: Selection, event: MachineEvent): Promise<ManyResults> {
  const refusals = await changeOwned(context, selection, (workspace, ownedIds) => {
    ownedIds.forEach(id => workspace.apply(id, event));
    return new Map();
  });
  return resultsOf(selection.machineIds, refusals);
}
