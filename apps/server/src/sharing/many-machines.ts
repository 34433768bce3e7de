import type { ManyResults } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { RefusalCode } from '../base/api-error';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { MachineEvent } from '../machine/events';
import type { Access } from '../machine/view';
import { loadAccess, mayManage } from './access';

export type Selection = { caller: Caller; machineIds: string[] };
/** By machine id. */
export type Refusals = Map<string, RefusalCode>;
type Job<Machines> = (workspace: Workspace, machines: Machines) => Refusals | Promise<Refusals>;
/** The job gets the machines on which the caller's access `allows` it, with that access. */
type GuardedWork = { allows: (access: Access) => boolean; run: Job<Map<string, Access>> };

/** Runs a job on a selection, a slice at a time. The machines that it may not touch are skipped, with why. */
export async function changeAllowed({ fleet }: Context, selection: Selection, guarded: GuardedWork): Promise<Refusals> {
  const { caller, machineIds } = selection;
  const work = { account: caller.id, items: machineIds, machineIdOf: (id: string) => id };
  const slices = await fleet.changeInSlices(work, async (workspace, ids) => {
    const accessTo = await loadAccess(workspace.tx, caller, { records: workspace.findAll(ids), now: workspace.now });
    const allowed = new Map<string, Access>();
    const skipped: Refusals = new Map();
    for (const id of ids) {
      const access = accessTo(workspace.find(id));
      if (typeof access === 'string' || !guarded.allows(access))
        skipped.set(id, typeof access === 'string' ? access : 'forbidden');
      else if (workspace.isLocked(id))
        skipped.set(id, 'unavailable');
      else
        allowed.set(id, access);
    }
    return [...skipped, ...await guarded.run(workspace, allowed)];
  });
  return new Map(slices.flat());
}

export function changeOwned(context: Context, selection: Selection, job: Job<string[]>): Promise<Refusals> {
  const run: GuardedWork['run'] = (workspace, owned) => job(workspace, [...owned.keys()]);
  return changeAllowed(context, selection, { allows: mayManage, run });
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
