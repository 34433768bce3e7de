import type { Setting } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { ActionRow, GrantRow } from '../db/tables';
import type { MachineRecord } from '../machine/record';
import type { Access } from '../machine/view';
import { grantState, guestMayAsk, MAX_MACHINES_PER_REQUEST } from '@scent/core';
import { sql } from 'kysely';
import { keyList } from '../db/many';

// Who may do what with a machine is decided here and nowhere else. Without a reason to say yes, the answer is no.

export type NoAccess = 'not_found' | 'access_expired';
type Owned = Pick<MachineRecord, 'id' | 'ownerId'>;
export type AccessLookup = (machine: Owned | undefined) => Access | NoAccess;

/** Own and shared machines together, so that one request reaches them all. */
export const MAX_MACHINES_LISTED = MAX_MACHINES_PER_REQUEST;

/** What others share with a user, now and later. */
export type Sharing = {
  accessTo: AccessLookup;
  /** The machines that are shared now, those shared first in front, and the grants by which they are. */
  machineIds: string[];
  grantIds: string[];
  ownerIds: string[];
  /** When a grant next starts or ends. */
  changesAt: number;
  awaitingConfirmation: boolean;
  moreToCome: boolean;
};

export function stateOfGrant({ startsAt, endsAt, revoked }: GrantRow, guestConfirmed: boolean, now: number) {
  return grantState({ startsAt, endsAt, revoked: revoked === 1, guestConfirmed }, now);
}

function isActive(grant: GrantRow, caller: Caller, now: number): boolean {
  return stateOfGrant(grant, caller.emailConfirmed, now) === 'active';
}

function lookupFrom(grants: GrantRow[], caller: Caller, now: number): AccessLookup {
  const owner: Access = { userId: caller.id, grant: null };
  const best = new Map<string, GrantRow>();
  for (const grant of grants) {
    if (isActive(grant, caller, now) || !best.has(grant.machineId))
      best.set(grant.machineId, grant);
  }
  return (machine) => {
    if (machine?.ownerId === caller.id)
      return owner;
    const grant = machine && best.get(machine.id);
    // A grant counts only while the one who gave it owns the machine.
    if (!grant || grant.ownerId !== machine.ownerId)
      return 'not_found';
    if (!isActive(grant, caller, now))
      return 'access_expired';
    const { id, startsAt, endsAt, canEditSchedule } = grant;
    return { userId: caller.id, grant: { id, startsAt, endsAt, canEditSchedule: canEditSchedule === 1 } };
  };
}

function grantsTo(db: Database, caller: Caller) {
  return db.sql.selectFrom('grants').selectAll().where('guestEmail', '=', caller.email);
}

/** Looks up, at one go, what the caller may do with each of these machines. */
export async function loadAccess(
  db: Database,
  caller: Caller,
  { records, now }: { records: Owned[]; now: number },
): Promise<AccessLookup> {
  const foreignIds = records.filter(record => record.ownerId !== caller.id).map(record => record.id);
  if (foreignIds.length === 0)
    return lookupFrom([], caller, now);
  const grants = await grantsTo(db, caller).where('machineId', 'in', keyList(db, foreignIds)).execute();
  return lookupFrom(grants, caller, now);
}

/** Every poll does this, so it reads one current grant more than a list holds, and of later ones the first start. */
export async function loadSharing(db: Database, caller: Caller, now: number): Promise<Sharing> {
  const unrevoked = grantsTo(db, caller).where('revoked', '=', 0);
  const current = await unrevoked.where('startsAt', '<=', now)
    .where('endsAt', '>', now)
    .orderBy('startsAt')
    .orderBy('endsAt')
    .orderBy('machineId')
    .limit(sql.lit(MAX_MACHINES_LISTED + 1))
    .execute();
  const next = await unrevoked.where('startsAt', '>', now).orderBy('startsAt').limit(sql.lit(1)).executeTakeFirst();
  const active = current.filter(grant => isActive(grant, caller, now));
  return {
    accessTo: lookupFrom(current, caller, now),
    machineIds: active.map(grant => grant.machineId),
    grantIds: active.map(grant => grant.id),
    ownerIds: [...new Set(active.map(grant => grant.ownerId))],
    changesAt: current.reduce((first, { endsAt }) => Math.min(first, endsAt), next?.startsAt ?? Infinity),
    awaitingConfirmation: !caller.emailConfirmed && (current.length > 0 || next !== undefined),
    moreToCome: next !== undefined,
  };
}

export function maySend({ grant }: Access, setting: Setting): boolean {
  return grant === null || guestMayAsk(grant, setting);
}

export function mayManage({ grant }: Access): boolean {
  return grant === null;
}

/** A guest knows nothing from before their window. */
export function isInWindow({ at }: Pick<ActionRow, 'at'>, { grant }: Access): boolean {
  return at >= (grant?.startsAt ?? -Infinity);
}
