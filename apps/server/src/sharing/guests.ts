import type { Guest, GuestExtension } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { GrantRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Workspace } from '../fleet/workspace';
import type { Selection } from './many-machines';
import { grantEndProblem, isoTime, readableEmail } from '@scent/core';
import { findUserByEmail } from '../accounts/accounts';
import { ApiError, invalid } from '../base/api-error';
import { keyList } from '../db/many';
import { liveGrants, revokeIn, tellGuest } from './grants';
import { loadMachineNames } from './machine-names';
import { changeOwned } from './many-machines';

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
type Pay = (machines: number) => Promise<void>;

/** By machine: the end of the guest's last window on it. */
async function readLastEnds({ db, clock }: Context, parties: Parties): Promise<Map<string, number>> {
  const rows = await liveGrants(db, clock.now())
    .where('ownerId', '=', parties.caller.id)
    .where('guestEmail', '=', parties.guestEmail)
    .select(({ fn }) => ['machineId', fn.max('endsAt').as('endsAt')])
    .groupBy('machineId')
    .execute();
  return new Map(rows.map(({ machineId, endsAt }) => [machineId, endsAt]));
}

/** Runs a job on the guest's current and future grants, earliest first, for a slice of the machines at a time. */
async function changeGrants(
  context: Context,
  { machineIds, ...parties }: Parties & Selection,
  run: (workspace: Workspace, grants: GrantRow[]) => Promise<void>,
): Promise<void> {
  const refusals = await changeOwned(context, { caller: parties.caller, machineIds }, async (workspace, ownedIds) => {
    const { tx, now } = workspace;
    const grants = await liveGrants(tx, now)
      .selectAll()
      .where('machineId', 'in', keyList(tx, ownedIds))
      .where('guestEmail', '=', parties.guestEmail)
      .execute();
    await run(workspace, grants.sort((left, right) => left.endsAt - right.endsAt));
    return new Map();
  });
  await tellGuest(context, parties.guestEmail);
  // The other machines are done, and asking again does no harm.
  if ([...refusals.values()].includes('unavailable'))
    throw new ApiError('unavailable');
}

/** Also what was still to come. It is never refused for the work that it takes, as each grant can end only once. */
export async function revokeGuest(context: Context, parties: Parties): Promise<void> {
  const machineIds = [...(await readLastEnds(context, parties)).keys()];
  await changeGrants(context, { ...parties, machineIds }, (workspace, grants) => (
    revokeIn(workspace, parties.guestEmail, grants)
  ));
}

async function extendIn(workspace: Workspace, grants: GrantRow[], endsAt: number): Promise<void> {
  const { tx, now } = workspace;
  const lastWindows = [...new Map(grants.map(grant => [grant.machineId, grant])).values()];
  const extended = lastWindows.filter(grant => grant.endsAt < endsAt);
  const ids = keyList(tx, extended.map(({ id }) => id));
  await tx.sql.updateTable('grants').set({ endsAt }).where('id', 'in', ids).execute();

  const guest = extended[0] && await findUserByEmail(tx, extended[0].guestEmail);
  for (const { machineId, startsAt } of extended) {
    if (guest && startsAt <= now)
      workspace.apply(machineId, { type: 'extendAccess', userId: guest.id, endsAt });
  }
}

/** Lengthens the guest's last window on each machine. It never shortens one, and leaves the gaps between windows. */
export async function extendGuest(context: Context, extension: Parties & GuestExtension, pay: Pay): Promise<void> {
  const endsAt = Date.parse(extension.endsAt);
  const lastEnds = await readLastEnds(context, extension);
  if (lastEnds.size === 0)
    throw new ApiError('not_found', { message: 'This guest\'s access has ended. Share the machines again' });
  await pay(lastEnds.size);

  // The same end again is a request repeated, not a mistake.
  const machineIds = [...lastEnds].filter(([, lastEnd]) => lastEnd <= endsAt).map(([machineId]) => machineId);
  if (machineIds.length === 0)
    throw invalid('endsAt', 'The new end must be after the present one');
  const now = context.clock.now();
  const problem = grantEndProblem({ startsAt: now, endsAt }, now);
  if (problem)
    throw invalid('endsAt', problem);
  await changeGrants(context, { ...extension, machineIds }, (workspace, grants) => extendIn(workspace, grants, endsAt));
}
