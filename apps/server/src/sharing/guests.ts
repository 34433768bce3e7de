import type { Guest, GuestExtension } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import { grantEndProblem, isoTime, readableEmail } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { keyList } from '../db/many';
import { liveGrants, revokeIn, tellGuest } from './grants';
import { loadMachineNames } from './machine-names';

// An owner's grants, seen by person instead of by machine.

const MAX_GUESTS_LISTED = 1000;

export async function listGuests(context: Context, caller: Caller): Promise<Guest[]> {
  const { db, clock } = context;
  const now = clock.now();
  const byMachine = liveGrants(db, now)
    .where('ownerId', '=', caller.id)
    .groupBy(['guestEmail', 'machineId'])
    .select(({ fn }) => ['guestEmail', 'machineId', fn.min('startsAt').as('startsAt'), fn.max('endsAt').as('endsAt')]);
  const rows = await db.sql.selectFrom(byMachine.as('shared'))
    .leftJoin('users', join => join.onRef('users.email', '=', 'guestEmail').on('users.emailConfirmed', '=', 1))
    .groupBy(['guestEmail', 'users.id'])
    .select(({ fn }) => [
      'guestEmail',
      'users.id as guestId',
      fn.countAll<number>().as('machineCount'),
      fn.min('machineId').as('machineId'),
      fn.min('startsAt').as('startsAt'),
      fn.min('endsAt').as('firstEndsAt'),
      fn.max('endsAt').as('endsAt'),
    ])
    .orderBy('guestEmail')
    .limit(MAX_GUESTS_LISTED)
    .execute();
  const nameOf = await loadMachineNames(context, rows);
  return rows.map(row => ({
    guestEmail: readableEmail(row.guestEmail),
    guestId: row.guestId,
    machineCount: row.machineCount,
    machineName: nameOf(row),
    startsAt: isoTime(row.startsAt),
    firstEndsAt: isoTime(row.firstEndsAt),
    endsAt: isoTime(row.endsAt),
    state: row.guestId !== null && row.startsAt <= now ? 'active' : 'pending',
  }));
}

type Parties = { caller: Caller; guestEmail: string };

/** Runs a job on the guest's current and future grants from this owner, with their machines locked. */
async function changeGrants(
  context: Context,
  { caller, guestEmail }: Parties,
  run: (workspace: Workspace, grants: GrantRow[]) => Promise<void>,
): Promise<void> {
  const read = ({ tx, now }: Pick<Workspace, 'tx' | 'now'>) => liveGrants(tx, now)
    .selectAll()
    .where('ownerId', '=', caller.id)
    .where('guestEmail', '=', guestEmail)
    .orderBy('endsAt')
    .execute();
  const ids = new Set((await read({ tx: context.db, now: context.clock.now() })).map(grant => grant.machineId));
  await context.fleet.change([...ids], async (workspace) => {
    await run(workspace, (await read(workspace)).filter(grant => ids.has(grant.machineId)));
  });
  await tellGuest(context, guestEmail);
}

/** Also what was still to come. For someone without access it does nothing, so it can be repeated. */
export function revokeGuest(context: Context, parties: Parties): Promise<void> {
  return changeGrants(context, parties, (workspace, grants) => revokeIn(workspace, parties.guestEmail, grants));
}

/** Lengthens the guest's last window on each machine. It never shortens one, and leaves the gaps between windows. */
export function extendGuest(context: Context, caller: Caller, extension: GuestExtension): Promise<void> {
  const endsAt = Date.parse(extension.endsAt);
  return changeGrants(context, { caller, guestEmail: extension.guestEmail }, async (workspace, grants) => {
    const { tx, now } = workspace;
    if (grants.length === 0)
      throw new ApiError('not_found', { message: 'This guest\'s access has ended. Share the machines again' });
    const lastWindows = new Map(grants.map(grant => [grant.machineId, grant])).values();
    const extended = [...lastWindows].filter(grant => grant.endsAt <= endsAt);
    const [first] = extended;
    if (!first)
      throw invalid('endsAt', 'The new end must be after the present one');
    const problem = grantEndProblem({ startsAt: first.startsAt, endsAt }, now);
    if (problem)
      throw invalid('endsAt', problem);
    const ids = keyList(tx, extended.map(({ id }) => id));
    await tx.sql.updateTable('grants').set({ endsAt }).where('id', 'in', ids).execute();

    const guest = await findUserByEmail(tx, extension.guestEmail);
    for (const { machineId } of guest ? extended.filter(({ startsAt }) => startsAt <= now) : [])
      workspace.apply(machineId, { type: 'extendAccess', userId: guest!.id, endsAt });
  });
}
