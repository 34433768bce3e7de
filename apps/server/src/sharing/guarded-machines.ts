import type { Machine } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { MachineEvent } from '../machine/events';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import type { AccessLookup } from './access';
import { ApiError } from '../base/api-error';
import { machineView } from '../machine/view';
import { loadAccess, mayManage } from './access';

// Reading and changing machines on a caller's behalf.

export type OwnedMachine = { caller: Caller; id: string };
type Reached = { record: MachineRecord; access: Access };

async function reach(db: Database, caller: Caller, found: { record?: MachineRecord; now: number }): Promise<Reached> {
  const { record, now } = found;
  if (!record)
    throw new ApiError('not_found');
  const accessTo = await loadAccess(db, caller, { records: [record], now });
  const access = accessTo(record);
  if (typeof access === 'string')
    throw new ApiError(access);
  return { record, access };
}

/** A machine that the caller owns or is an active guest of. */
export async function readMachine({ db, fleet, clock }: Context, caller: Caller, id: string): Promise<Reached> {
  const [record] = await fleet.read([id]);
  return reach(db, caller, { record, now: clock.now() });
}

export async function viewMachine(context: Context, caller: Caller, id: string): Promise<Machine> {
  const { record, access } = await readMachine(context, caller, id);
  return machineView(record, access);
}

/** Leaves out the machines to which there is no access. */
function viewsOf(records: MachineRecord[], accessTo: AccessLookup): Machine[] {
  const views: Machine[] = [];
  for (const record of records) {
    const access = accessTo(record);
    if (typeof access !== 'string')
      views.push(machineView(record, access));
  }
  return views;
}

export async function viewMachines({ db, fleet, clock }: Context, caller: Caller, ids: string[]): Promise<Machine[]> {
  const records = await fleet.read(ids);
  return viewsOf(records, await loadAccess(db, caller, { records, now: clock.now() }));
}

export function ownersOnly(reached: Reached): Reached {
  if (!mayManage(reached.access))
    throw new ApiError('forbidden');
  return reached;
}

type GuardedJob<Result> = (workspace: Workspace, access: Access) => Result | Promise<Result>;

/** Runs a job on a machine, if the caller owns it or is an active guest of it. */
export function withAccess<Result>({ fleet }: Context, { caller, id }: OwnedMachine, run: GuardedJob<Result>) {
  return fleet.change([id], async (workspace): Promise<Result> => {
    const { tx, now } = workspace;
    const { access } = await reach(tx, caller, { record: workspace.find(id), now });
    return run(workspace, access);
  }, caller.id);
}

/** Runs a job on a machine, if the caller owns it. */
export function asOwner<Result>(context: Context, machine: OwnedMachine, run: GuardedJob<Result>): Promise<Result> {
  return withAccess(context, machine, (workspace, access) => {
    ownersOnly({ record: workspace.get(machine.id), access });
    return run(workspace, access);
  });
}

/** One event from the owner. Resolves with the machine as it left it. */
export function applyAsOwner(context: Context, machine: OwnedMachine, event: MachineEvent): Promise<Reached> {
  return asOwner(context, machine, (workspace, access) => {
    workspace.apply(machine.id, event);
    return { record: workspace.get(machine.id), access };
  });
}
