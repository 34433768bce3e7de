import type { AccountExtras, UpcomingAccess } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Sharing } from './access';
import { isoTime, MAX_MACHINES_PER_REQUEST } from '@scent/core';
import { getUser } from '../accounts/accounts';
import { hashOf } from '../base/secrets';
import { loadMachineNames } from './machine-names';

const MAX_UPCOMING = 10;

/** Every poll does this, so it looks at no more grants than one sharing can make. */
async function listUpcoming(context: Context, caller: Caller): Promise<UpcomingAccess[]> {
  const { db, clock } = context;
  const soonest = db.sql.selectFrom('grants')
    .select(['ownerId', 'machineId', 'startsAt', 'endsAt'])
    .where('guestEmail', '=', caller.email)
    .where('revoked', '=', 0)
    .where('startsAt', '>', clock.now())
    .orderBy('startsAt')
    .orderBy('endsAt')
    .limit(MAX_MACHINES_PER_REQUEST);
  const rows = await db.sql.selectFrom(soonest.as('soonest'))
    .innerJoin('users', 'users.id', 'ownerId')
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
  return {
    awaitingConfirmation: sharing.awaitingConfirmation,
    upcomingAccess: caller.emailConfirmed && sharing.moreToCome ? await listUpcoming(context, caller) : [],
    profileStamp: hashOf(JSON.stringify(profile)).slice(0, 8),
  };
}
