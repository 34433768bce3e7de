import type { Machine } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { GrantRow } from '../db/tables';
import type { MachineRecord } from '../features/machines/machine-record';
import type { Turn } from '../features/machines/turn';
import type { Context } from '../fleet/context';
import { grantState } from '@scent/core';
import { ApiError } from '../base/api-error';
import { queryByKeys } from '../db/bulk';
import { machineView } from '../features/machines/machine-view';

/** The owner needs no grant. */
export type Access = { grant: GrantRow | null };
export type NoAccess = 'not_found' | 'access_expired';

export const OWNER: Access = { grant: null };

const selectGrants = queryByKeys((db, ids) => db.sql.selectFrom('grants').selectAll().where('guestEmail', '=', '').where('machineId', 'in', ids));

export function stateOfGrant(grant: GrantRow, guestConfirmed: boolean, now: number) {
  return grantState({ startsAt: grant.startsAt, endsAt: grant.endsAt, revoked: grant.revoked === 1, guestConfirmed }, now);
}

/** Looks up, at one go, what the caller may do with each of these machines. */
export async function loadAccess(db: Database, caller: Caller, { records, now }: { records: MachineRecord[]; now: number }) {
  const foreignIds = records.filter(record => record.ownerId !== caller.id).map(record => record.id);
  const shared = new Map<string, Access | NoAccess>();
  for (const grant of await selectGrants(db, foreignIds, [caller.email])) {
    if (stateOfGrant(grant, caller.emailConfirmed, now) === 'active')
      shared.set(grant.machineId, { grant });
    else if (!shared.has(grant.machineId))
      shared.set(grant.machineId, 'access_expired');
  }
  return (record: MachineRecord | undefined): Access | NoAccess =>
    record?.ownerId === caller.id ? OWNER : (record && shared.get(record.id)) ?? 'not_found';
}

async function requireAccess(db: Database, caller: Caller, { record, now }: { record: MachineRecord | undefined; now: number }) {
  const access = (await loadAccess(db, caller, { records: record ? [record] : [], now }))(record);
  if (!record || typeof access === 'string')
    throw new ApiError(typeof access === 'string' ? access : 'not_found');
  return { record, access };
}

/** A machine that the caller owns or is an active guest of. */
export async function readMachine({ db, fleet, clock }: Context, caller: Caller, id: string) {
  const [record] = await fleet.read([id]);
  return requireAccess(db, caller, { record, now: clock.now() });
}

export async function viewMachine(context: Context, caller: Caller, id: string): Promise<Machine> {
  const { record, access } = await readMachine(context, caller, id);
  return machineView(record, access);
}

/** Those of the machines that the caller may see. */
export async function viewMachines({ db, fleet, clock }: Context, caller: Caller, ids: string[]): Promise<Machine[]> {
  const records = await fleet.read(ids);
  const accessTo = await loadAccess(db, caller, { records, now: clock.now() });
  const views: Machine[] = [];
  for (const record of records) {
    const access = accessTo(record);
    if (typeof access !== 'string')
      views.push(machineView(record, access));
  }
  return views;
}

export type OwnedMachine = { caller: Caller; id: string };

export function ownersOnly({ record, access }: { record: MachineRecord; access: Access }): MachineRecord {
  if (access.grant)
    throw new ApiError('forbidden');
  return record;
}

/** Runs `work` on a machine in a turn, if the caller owns it. */
export function asOwner<Result>({ fleet }: Context, { caller, id }: OwnedMachine, work: (record: MachineRecord, turn: Turn) => Result | Promise<Result>) {
  return fleet.change([id], async (turn): Promise<Result> => (
    work(ownersOnly(await requireAccess(turn.tx, caller, { record: turn.machines.get(id), now: turn.now })), turn)
  ));
}
