import type { ResetCompletion, Session, User } from '@scent/core';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Caller } from './caller';
import { inTransaction } from '../db/database';
import { findUserByEmail, sessionFor, updateUser, userView } from './accounts';
import { redeemCode, voidCodes, wrongCode } from './mailed-codes';
import { hashPassword, matchesHash } from './password-hash';
import { endAllSessions } from './sessions';

export async function isPasswordOf(user: UserRow | undefined, password: string): Promise<boolean> {
  if (user)
    return matchesHash(user.passwordHash, password);
  // An unknown address costs a hash too, so the time taken doesn't tell who has an account.
  await hashPassword(password);
  return false;
}

/** Whoever knew the old password loses their sign-ins, and the codes that they asked for. */
async function shutOthersOut(tx: Database, userId: string, keptToken?: string): Promise<void> {
  await endAllSessions(tx, userId, keptToken);
  await voidCodes(tx, userId);
}

export async function changePassword(
  { db, feed }: Context,
  { userId, token }: { userId: string; token: string },
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (tx) => {
    await updateUser(tx, userId, { passwordHash });
    await shutOthersOut(tx, userId, token);
  });
  feed.nudge(userId);
}

export async function completeReset(context: Context, { email, code, password }: ResetCompletion): Promise<Session> {
  const { db, clock, feed } = context;
  const passwordHash = await hashPassword(password);
  // An unknown address takes the same steps, and has no codes.
  const userId = (await findUserByEmail(db, email))?.id ?? '';
  if (await redeemCode(context, { userId, purpose: 'reset' }, code) !== email)
    throw wrongCode();
  const session = await inTransaction(db, async (tx) => {
    // The code came by mail, so it proves the address as well.
    const user = await updateUser(tx, userId, { passwordHash, emailConfirmed: 1 });
    await shutOthersOut(tx, userId);
    return sessionFor({ db: tx, clock }, user);
  });
  feed.nudge(userId);
  return session;
}

export async function confirmEmail(context: Context, caller: Caller, code: string): Promise<User> {
  await redeemCode(context, { userId: caller.id, purpose: 'confirm' }, code);
  const user = await updateUser(context.db, caller.id, { emailConfirmed: 1 });
  context.feed.nudge(user.id);
  return userView(user);
}
