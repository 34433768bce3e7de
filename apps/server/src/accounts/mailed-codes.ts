import type { ResetCompletion, Session, User } from '@scent/core';
import type { Database } from '../db/database';
import type { CodePurpose } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Mailer } from '../mail/mailer';
import type { Caller } from './caller';
import { randomInt } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { MINUTE } from '@scent/core';
import { ApiError } from '../base/api-error';
import { hashOf } from '../base/secrets';
import { inTransaction } from '../db/database';
import { findUserByEmail, sessionFor, userView } from './accounts';
import { endAllSessions } from './sessions';

const CODE_MINUTES = 15;
const MAX_ATTEMPTS = 5;

const WORDING: Record<CodePurpose, { subject: string; use: string }> = {
  reset: { subject: 'Reset your password', use: 'set a new password' },
  confirm: { subject: 'Confirm your e-mail address', use: 'confirm your address and use the machines shared with you' },
};

type CodeOwner = { email: string; purpose: CodePurpose };

/** Does nothing for an address without an account. A new code replaces the last. */
export async function mailCode({ db, clock }: Context, mailer: Mailer, { email, purpose }: CodeOwner): Promise<void> {
  const user = await findUserByEmail(db, email);
  if (!user)
    return;
  const code = String(randomInt(1e8)).padStart(8, '0');
  const fresh = { codeHash: hashOf(user.id + code), expiresAt: clock.now() + CODE_MINUTES * MINUTE, attempts: 0 };
  await db.sql.insertInto('mailedCodes')
    .values({ userId: user.id, purpose, ...fresh })
    .onConflict(conflict => conflict.columns(['userId', 'purpose']).doUpdateSet(fresh))
    .execute();
  const { subject, use } = WORDING[purpose];
  await mailer({
    to: email,
    subject,
    text: `Your code is ${code}\n\nEnter it in Scent Control to ${use}.\nIt works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this mail.\n`,
  });
}

/** Uses the code up. The attempt is counted first, so guesses sent together can't exceed the limit. */
async function redeemCode({ db, clock }: Context, { email, purpose }: CodeOwner, code: string): Promise<string> {
  const pending = await db.sql.updateTable('mailedCodes')
    .set(row => ({ attempts: row('attempts', '+', 1) }))
    .where('userId', 'in', db.sql.selectFrom('users').select('id').where('email', '=', email))
    .where('purpose', '=', purpose)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning('userId')
    .executeTakeFirst();
  const used = pending && await db.sql.deleteFrom('mailedCodes')
    .where('userId', '=', pending.userId)
    .where('purpose', '=', purpose)
    .where('codeHash', '=', hashOf(pending.userId + code))
    .returning('userId')
    .executeTakeFirst();
  if (!used)
    throw new ApiError('wrong_code', { field: 'code' });
  return used.userId;
}

function markConfirmed(db: Database, id: string, changes: { passwordHash?: string } = {}) {
  return db.sql.updateTable('users').set({ ...changes, emailConfirmed: 1 }).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

export async function completeReset(context: Context, { email, code, password }: ResetCompletion): Promise<Session> {
  const passwordHash = await hash(password);
  const userId = await redeemCode(context, { email, purpose: 'reset' }, code);
  const session = await inTransaction(context.db, async (tx) => {
    await endAllSessions(tx, userId);
    // The code came by mail, so it proves the address as well.
    return sessionFor({ db: tx, clock: context.clock }, await markConfirmed(tx, userId, { passwordHash }));
  });
  context.feed.nudge(userId);
  return session;
}

export async function confirmEmail(context: Context, caller: Caller, code: string): Promise<User> {
  const user = await markConfirmed(context.db, await redeemCode(context, { email: caller.email, purpose: 'confirm' }, code));
  context.feed.nudge(user.id);
  return userView(user);
}
