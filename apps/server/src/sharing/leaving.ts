import type { Owner } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { ApiError } from '../base/api-error';
import { revokeGuest } from './guests';

// Anyone may share with any address, so a guest must be able to say no.

const MAX_OWNERS_LISTED = 1000;

export async function hasDeclined(db: Database, guestEmail: string, ownerId: string): Promise<boolean> {
  const row = await db.sql.selectFrom('declines')
    .innerJoin('users', 'users.id', 'guestId')
    .select('guestId')
    .where('users.email', '=', guestEmail)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return row !== undefined;
}

/** Whoever has only typed an address can't give up what is shared with it. */
async function hasHadAccess(db: Database, caller: Caller, ownerId: string): Promise<boolean> {
  const grants = db.sql.selectFrom('grants').where('ownerId', '=', ownerId).where('guestEmail', '=', caller.email);
  return caller.emailConfirmed && await grants.select('id').limit(1).executeTakeFirst() !== undefined;
}

export async function leaveOwner(context: Context, caller: Caller, ownerId: string): Promise<void> {
  const { db } = context;
  if (!await hasHadAccess(db, caller, ownerId))
    throw new ApiError('not_found', { message: 'This owner shares nothing with you' });
  // First, so that no new grant takes the place of a revoked one.
  await db.sql.insertInto('declines')
    .values({ guestId: caller.id, ownerId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  await revokeGuest(context, { caller, ownerId, guestEmail: caller.email });
}

export function listLeftOwners({ db }: Context, caller: Caller): Promise<Owner[]> {
  return db.sql.selectFrom('declines')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['ownerId', 'displayName'])
    .where('guestId', '=', caller.id)
    .orderBy('displayName')
    .orderBy('ownerId')
    .limit(MAX_OWNERS_LISTED)
    .execute();
}

/** The owner may share again. What was revoked stays so. */
export async function allowOwner({ db }: Context, caller: Caller, ownerId: string): Promise<void> {
  await db.sql.deleteFrom('declines').where('guestId', '=', caller.id).where('ownerId', '=', ownerId).execute();
}
