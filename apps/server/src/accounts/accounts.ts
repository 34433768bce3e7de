import type { ProfileChanges, RegisterInput, Session, User } from '@scent/core';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables';
import type { Context } from '../fleet/context';
import { randomUUID } from 'node:crypto';
import { isoTime, readableEmail } from '@scent/core';
import { ApiError } from '../base/api-error';
import { knownTimeZone } from '../base/time-zones';
import { flag } from '../db/tables';
import { hashPassword } from './password-hash';
import { startSession } from './sessions';

export function userView(row: UserRow): User {
  return {
    id: row.id,
    email: readableEmail(row.email),
    emailConfirmed: row.emailConfirmed === 1,
    displayName: row.displayName,
    timeZone: row.timeZone,
    pushToken: row.pushToken,
    notifications: row.notifications === 1,
    createdAt: isoTime(row.createdAt),
  };
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.sql.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** An account can be deleted while one of its requests is under way. */
const signedOut = () => new ApiError('unauthorized');

export function getUser(db: Database, id: string): Promise<UserRow> {
  return db.sql.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(signedOut);
}

export function updateUser(db: Database, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  // With the id, the statement is valid also when nothing changes.
  return db.sql.updateTable('users')
    .set({ ...changes, id })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(signedOut);
}

export async function sessionFor({ db, clock }: Pick<Context, 'db' | 'clock'>, user: UserRow): Promise<Session> {
  return { token: await startSession(db, user.id, clock.now()), user: userView(user) };
}

function nameFrom(email: string): string {
  return [...email.slice(0, email.lastIndexOf('@'))].slice(0, 60).join('');
}

export async function register(context: Context, input: RegisterInput, { confirmed }: { confirmed: boolean }) {
  const row: UserRow = {
    id: randomUUID(),
    email: input.email,
    emailConfirmed: flag(confirmed),
    displayName: input.displayName ?? nameFrom(input.email),
    timeZone: knownTimeZone(input.timeZone ?? 'UTC'),
    passwordHash: await hashPassword(input.password),
    pushToken: null,
    notifications: 1,
    createdAt: context.clock.now(),
  };
  const user = await context.db.sql.insertInto('users')
    .values(row)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user)
    throw new ApiError('email_taken', { field: 'email' });
  return sessionFor(context, user);
}

export async function updateProfile({ db, feed }: Context, id: string, changes: ProfileChanges): Promise<User> {
  const { displayName, pushToken, timeZone, notifications } = changes;
  const user = await updateUser(db, id, {
    displayName,
    pushToken,
    timeZone: timeZone && knownTimeZone(timeZone),
    notifications: notifications === undefined ? undefined : flag(notifications),
  });
  feed.nudge(id);
  return userView(user);
}
