import type { User } from '@scent/core';
import type { Caller } from '../accounts/caller';
import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import { findUserByEmail, updateUser, userView } from '../accounts/accounts';
import { redeemCode, voidCodes } from '../accounts/mailed-codes';
import { ApiError } from '../base/api-error';
import { loadSharing } from './access';

export async function requireFreeAddress(db: Database, email: string): Promise<void> {
  if (await findUserByEmail(db, email))
    throw new ApiError('email_taken', { field: 'email' });
}

/** Guest access goes by address: what was shared with the old one stays with it, and what the new one has begins. */
export async function changeAddress(context: Context, caller: Caller, code: string): Promise<User> {
  const { db, clock, fleet, feed } = context;
  const email = await redeemCode(context, { userId: caller.id, purpose: 'change' }, code);
  const { machineIds } = await loadSharing(db, caller, clock.now());
  const user = await fleet.change(machineIds, async (workspace) => {
    const { tx } = workspace;
    await requireFreeAddress(tx, email);
    await voidCodes(tx, caller.id);
    // Nobody is their own guest.
    await tx.sql.deleteFrom('grants').where('ownerId', '=', caller.id).where('guestEmail', '=', email).execute();
    for (const id of machineIds.filter(id => workspace.find(id)))
      workspace.apply(id, { type: 'revokeAccess', userId: caller.id });
    return updateUser(tx, caller.id, { email, emailConfirmed: 1 });
  }, caller.id);
  feed.nudge(caller.id);
  return userView(user);
}
