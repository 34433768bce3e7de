import type { AccountExtras, Owner, UpcomingAccess } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Context } from '../fleet/context';
import type { Sharing } from './access';
import { isoTime, MAX_MACHINES_PER_REQUEST, MAX_UPCOMING } from '@scent/core';
import { getUser } from '../accounts/accounts';
import { hashOf } from '../base/secrets';
import { keyList } from '../db/many';
import { loadMachineNames } from './machine-names';

type Extras = Omit<AccountExtras, 'listIsCut'>;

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
    .select(['users.id', 'users.displayName', 'startsAt', 'endsAt'])
    .select(({ fn }) => [fn.countAll<number>().as('machineCount'), fn.min('machineId').as('machineId')])
    .orderBy('startsAt')
    .orderBy('endsAt')
    .orderBy('users.id')
    .limit(MAX_UPCOMING)
    .execute();
  const nameOf = await loadMachineNames(context, rows);
  return rows.map(row => ({
    ownerId: row.id,
    from: row.displayName,
    machineCount: row.machineCount,
    machineName: nameOf(row),
    startsAt: isoTime(row.startsAt),
    endsAt: isoTime(row.endsAt),
  }));
}

async function listOwners({ db }: Context, ownerIds: string[]): Promise<Owner[]> {
  const owners = db.sql.selectFrom('users').select(['id as ownerId', 'displayName']).orderBy('id');
  return ownerIds.length > 0 ? owners.where('id', 'in', keyList(db, ownerIds)).execute() : [];
}

/** Whoever has only typed an address learns that something waits for it, and not what or from whom. */
export async function accountExtras(context: Context, caller: Caller, sharing: Sharing): Promise<Extras> {
  const { passwordHash: _secret, ...profile } = await getUser(context.db, caller.id);
  return {
    awaitingConfirmation: sharing.awaitingConfirmation,
    sharedBy: await listOwners(context, sharing.ownerIds),
    upcomingAccess: caller.emailConfirmed && sharing.moreToCome ? await listUpcoming(context, caller) : [],
    profileStamp: hashOf(JSON.stringify(profile)).slice(0, 8),
  };
}
