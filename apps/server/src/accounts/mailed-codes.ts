import type { Database } from '../db/database';
import type { CodePurpose } from '../db/tables';
import type { Context } from '../fleet/context';
import type { Mailer } from '../mail/mailer';
import { randomInt } from 'node:crypto';
import { MINUTE } from '@scent/core';
import { ApiError } from '../base/api-error';
import { hashOf } from '../base/secrets';

const CODE_MINUTES = 15;
const MAX_ATTEMPTS = 5;

const WORDING: Record<CodePurpose, { subject: string; use: string }> = {
  reset: { subject: 'Reset your password', use: 'set a new password' },
  confirm: { subject: 'Confirm your e-mail address', use: 'confirm your address' },
  change: { subject: 'Confirm your new e-mail address', use: 'make this the address of your account' },
};

export type CodeRequest = { userId: string; purpose: CodePurpose; email: string };

export const wrongCode = (): ApiError => new ApiError('wrong_code', { field: 'code' });

/** Earlier codes go on working, as mails can arrive late and out of order. */
export async function mailCode({ db, clock }: Context, mailer: Mailer, request: CodeRequest): Promise<void> {
  const { userId, purpose, email } = request;
  const code = String(randomInt(1e8)).padStart(8, '0');
  const { subject, use } = WORDING[purpose];
  const lines = [
    `Your code is ${code}`,
    '',
    `Enter it in Scent Control to ${use}.`,
    `It works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this mail.`,
    '',
  ];
  await mailer.send({ to: email, subject, text: lines.join('\n') });
  // Only now: a mail that fails isn't counted against the limit, so it must leave no code to guess at.
  const expiresAt = clock.now() + CODE_MINUTES * MINUTE;
  await db.sql.insertInto('mailedCodes')
    .values({ userId, purpose, email, codeHash: hashOf(userId + code), expiresAt, attempts: 0 })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * Uses up this code and the others for its purpose, and gives the address that it was mailed to.
 * An attempt is first counted against each of them, so guesses sent together can't exceed the limit.
 */
export async function redeemCode({ db, clock }: Context, owner: Omit<CodeRequest, 'email'>, code: string) {
  const { userId, purpose } = owner;
  const live = await db.sql.updateTable('mailedCodes')
    .set(row => ({ attempts: row('attempts', '+', 1) }))
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .where('attempts', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', clock.now())
    .returning('codeHash')
    .execute();
  const matches = ({ codeHash }: { codeHash: string }) => codeHash === hashOf(userId + code);
  if (!live.some(matches))
    throw wrongCode();

  const deleted = await db.sql.deleteFrom('mailedCodes')
    .where('userId', '=', userId)
    .where('purpose', '=', purpose)
    .returning(['codeHash', 'email'])
    .execute();
  // Of two requests with the right code, only one deletes it.
  const used = deleted.find(matches);
  if (!used)
    throw wrongCode();
  return used.email;
}

/** For when the password or the address changes: what was asked for before must not outlast that. */
export async function voidCodes(db: Database, userId: string): Promise<void> {
  await db.sql.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
}
