import type { Database } from '../db/database';
import type { Context } from '../fleet/context';
import type { Caller } from './caller';
import { DAY } from '@scent/core';
import { hashOf, newSecret } from '../base/secrets';
import { StorageError } from '../base/storage-error';

const SESSION_LIFETIME_MS = 90 * DAY;

export async function startSession(db: Database, userId: string, now: number): Promise<string> {
  const token = newSecret();
  const session = { tokenHash: hashOf(token), userId, expiresAt: now + SESSION_LIFETIME_MS };
  await db.sql.insertInto('sessions').values(session).execute();
  return token;
}

/** While nothing can be stored, reads must go on. The next request tries again. */
async function renewSession(db: Database, tokenHash: string, expiresAt: number): Promise<void> {
  try {
    await db.sql.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  catch (error) {
    if (!(error instanceof StorageError))
      throw error;
  }
}

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | undefined> {
  const now = clock.now();
  const tokenHash = hashOf(token);
  const session = await db.sql.selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'users.emailConfirmed', 'sessions.expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expiresAt <= now)
    return;
  // Renewed by use, but at most daily, so that a poll is not a write.
  if (session.expiresAt < now + SESSION_LIFETIME_MS - DAY)
    await renewSession(db, tokenHash, now + SESSION_LIFETIME_MS);
  return { id: session.id, email: session.email, emailConfirmed: session.emailConfirmed === 1 };
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.sql.deleteFrom('sessions').where('tokenHash', '=', hashOf(token)).execute();
}

export async function endAllSessions(db: Database, userId: string, keptToken = ''): Promise<void> {
  await db.sql.deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', hashOf(keptToken))
    .execute();
}
