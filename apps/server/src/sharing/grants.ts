import type { Grant } from '@scent/core';
import type { Database } from '../db/database';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { OwnedMachine } from './guarded-machines';
import { isoTime, readableEmail } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError } from '../base/api-error';
import { keyList } from '../db/many';
import { stateOfGrant } from './access';
import { asOwner, ownersOnly, readMachine } from './guarded-machines';

const MAX_GRANTS_LISTED = 500;

type Window = Pick<GrantRow, 'startsAt' | 'endsAt'>;

export function windowOf({ startsAt, endsAt }: Record<keyof Window, string>): Window {
  return { startsAt: Date.parse(startsAt), endsAt: Date.parse(endsAt) };
}

/** From now on, that is: two that have begun are the same if they end together. */
export function isSameWindow(one: Window, other: Window, now: number): boolean {
  return one.endsAt === other.endsAt && Math.max(one.startsAt, now) === Math.max(other.startsAt, now);
}

/** The grants that are current or still to come. */
export function liveGrants(db: Database, now: number) {
  return db.sql.selectFrom('grants').where('revoked', '=', 0).where('endsAt', '>', now);
}

/** An address counts as a person's only once they have confirmed it. */
export function grantView(grant: GrantRow, confirmedGuestId: string | null, now: number): Grant {
  return {
    id: grant.id,
    machineId: grant.machineId,
    ownerId: grant.ownerId,
    guestEmail: readableEmail(grant.guestEmail),
    guestId: confirmedGuestId,
    startsAt: isoTime(grant.startsAt),
    endsAt: isoTime(grant.endsAt),
    canEditSchedule: grant.canEditSchedule === 1,
    state: stateOfGrant(grant, confirmedGuestId !== null, now),
  };
}

export async function listGrants(context: Context, { caller, id }: OwnedMachine): Promise<Grant[]> {
  const { record } = ownersOnly(await readMachine(context, caller, id));
  const rows = await context.db.sql.selectFrom('grants')
    .leftJoin('users', join => join.onRef('users.email', '=', 'grants.guestEmail').on('users.emailConfirmed', '=', 1))
    .selectAll('grants')
    .select('users.id as guestId')
    .where('machineId', '=', record.id)
    .orderBy('revoked')
    .orderBy('endsAt', 'desc')
    .limit(MAX_GRANTS_LISTED)
    .execute();
  return rows.map(row => grantView(row, row.guestId, context.clock.now()));
}

/** Wakes the polls of whoever has this address, after a change to what is shared with it. */
export async function tellGuest({ db, feed }: Context, guestEmail: string): Promise<void> {
  const guest = await findUserByEmail(db, guestEmail);
  if (guest)
    feed.nudge(guest.id);
}

/** Revokes grants to one guest. The job has their machines locked, so no command slips through meanwhile. */
export async function revokeIn(workspace: Workspace, guestEmail: string, grants: GrantRow[]): Promise<void> {
  const { tx, now } = workspace;
  const ids = keyList(tx, grants.map(({ id }) => id));
  await tx.sql.updateTable('grants').set({ revoked: 1 }).where('id', 'in', ids).execute();
  const guest = await findUserByEmail(tx, guestEmail);
  for (const grant of grants) {
    // The guest's open commands may rest on another grant, if this one was past or still to come.
    if (guest && stateOfGrant(grant, true, now) === 'active')
      workspace.apply(grant.machineId, { type: 'revokeAccess', userId: guest.id });
  }
}

export async function revokeGrant(context: Context, machine: OwnedMachine, grantId: string): Promise<void> {
  const guestEmail = await asOwner(context, machine, async (workspace) => {
    const grant = await workspace.tx.sql.selectFrom('grants')
      .selectAll()
      .where('id', '=', grantId)
      .where('machineId', '=', machine.id)
      .executeTakeFirstOrThrow(() => new ApiError('not_found'));
    await revokeIn(workspace, grant.guestEmail, [grant]);
    return grant.guestEmail;
  });
  await tellGuest(context, guestEmail);
}
