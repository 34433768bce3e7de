import type { Grant, GrantRequest } from '@scent/core';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { OwnedMachine } from './guarded-machines';
import { randomUUID } from 'node:crypto';
import { grantEndProblem, isoTime } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { flag } from '../db/tables';
import { stateOfGrant } from './access';
import { asOwner, ownersOnly, readMachine } from './guarded-machines';

const MAX_LIVE_GRANTS = 200;
const MAX_GRANTS_LISTED = 500;

/** An address counts as a person's only once they have confirmed it. */
function grantView(grant: GrantRow, confirmedGuestId: string | null, now: number): Grant {
  return {
    id: grant.id,
    machineId: grant.machineId,
    ownerId: grant.ownerId,
    guestEmail: grant.guestEmail,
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

export async function createGrant(context: Context, machine: OwnedMachine, request: GrantRequest): Promise<Grant> {
  const { view, guest } = await asOwner(context, machine, async ({ tx, now }) => {
    const grant: GrantRow = {
      id: randomUUID(),
      machineId: machine.id,
      ownerId: machine.caller.id,
      guestEmail: request.guestEmail,
      startsAt: Date.parse(request.startsAt),
      endsAt: Date.parse(request.endsAt),
      canEditSchedule: flag(request.canEditSchedule),
      revoked: 0,
    };
    if (grant.guestEmail === machine.caller.email)
      throw invalid('guestEmail', 'This is your own address. Enter the guest\'s');
    const problem = grantEndProblem(grant, now);
    if (problem)
      throw invalid('endsAt', problem);

    const live = await tx.sql.selectFrom('grants').selectAll().where('machineId', '=', machine.id).where('revoked', '=', 0).where('endsAt', '>', now).execute();
    if (live.some(other => other.guestEmail === grant.guestEmail && other.startsAt < grant.endsAt && grant.startsAt < other.endsAt))
      throw new ApiError('grant_overlaps');
    if (live.length >= MAX_LIVE_GRANTS)
      throw new ApiError('limit_reached', { message: `A machine can have at most ${MAX_LIVE_GRANTS} current and future grants` });

    await tx.sql.insertInto('grants').values(grant).execute();
    const guest = await findUserByEmail(tx, grant.guestEmail);
    return { view: grantView(grant, guest?.emailConfirmed ? guest.id : null, now), guest };
  });
  if (guest)
    context.feed.nudge(guest.id);
  return view;
}

export async function revokeGrant(context: Context, machine: OwnedMachine, grantId: string): Promise<void> {
  const guest = await asOwner(context, machine, async (workspace) => {
    const { tx, now } = workspace;
    // The job has the machine locked, so no other revocation comes between this read and the write.
    const grant = await tx.sql.selectFrom('grants').selectAll().where('id', '=', grantId).where('machineId', '=', machine.id).executeTakeFirst();
    if (!grant)
      throw new ApiError('not_found');
    if (grant.revoked)
      return;
    await tx.sql.updateTable('grants').set({ revoked: 1 }).where('id', '=', grant.id).execute();
    const guest = await findUserByEmail(tx, grant.guestEmail);
    // The guest's open commands may rest on another grant, if this one was past or still to come.
    if (guest && stateOfGrant(grant, true, now) === 'active')
      workspace.apply(machine.id, { type: 'revokeAccess', userId: guest.id });
    return guest;
  });
  if (guest)
    context.feed.nudge(guest.id);
}
