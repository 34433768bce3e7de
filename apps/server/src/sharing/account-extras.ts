import type { AccountExtras, UpcomingAccess } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Sharing } from './access';
import { isoTime } from '@scent/core';
import { getUser } from '../accounts/accounts';
import { hashOf } from '../base/secrets';
import { liveGrants } from './grants';
import { loadMachineNames } from './machine-names';

const MAX_UPCOMING = 10;

async function listUpcoming(context: Context, caller: Caller): Promise<UpcomingAccess[]> {
  const now = context.clock.now();
  const rows = await liveGrants(context.db, now)
    .innerJoin('users', 'users.id', 'grants.ownerId')
    .where('guestEmail', '=', caller.email)
    .where('startsAt', '>', now)
    .groupBy(['startsAt', 'endsAt', 'users.id'])
    .select(['users.displayName', 'startsAt', 'endsAt'])
    .select(({ fn }) => [fn.countAll<number>().as('machineCount'), fn.min('machineId').as('machineId')])
    .orderBy('startsAt')
    .orderBy('endsAt')
    .orderBy('users.id')
    .limit(MAX_UPCOMING)
    .execute();
  const nameOf = await loadMachineNames(context, rows);
  return rows.map(row => ({
    from: row.displayName,
    machineCount: row.machineCount,
    machineName: nameOf(row),
    startsAt: isoTime(row.startsAt),
    endsAt: isoTime(row.endsAt),
  }));
}

/** Whoever has only typed an address learns that something waits for it, and not what or from whom. */
export async function accountExtras(context: Context, caller: Caller, sharing: Sharing): Promise<AccountExtras> {
  const { passwordHash: _secret, ...profile } = await getUser(context.db, caller.id);
  const isGuest = caller.emailConfirmed && sharing.ownerIds.length > 0;
  return {
    awaitingConfirmation: sharing.awaitingConfirmation,
    upcomingAccess: isGuest ? await listUpcoming(context, caller) : [],
    profileStamp: hashOf(JSON.stringify(profile)).slice(0, 8),
  };
}
