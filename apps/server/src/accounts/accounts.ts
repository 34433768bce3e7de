import type { ProfileChanges, RegisterInput, Session, SignInInput, User } from '@scent/core';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables';
import type { Context } from '../fleet/context';
import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { isoTime } from '@scent/core';
import { ApiError } from '../base/api-error';
import { knownTimeZone } from '../base/time-zones';
import { flag } from '../db/tables';
import { startSession } from './sessions';

export function userView(row: UserRow): User {
  const { id, email, displayName, timeZone, pushToken } = row;
  return { id, email, displayName, timeZone, pushToken, emailConfirmed: row.emailConfirmed === 1, notifications: row.notifications === 1, createdAt: isoTime(row.createdAt) };
}

export function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.sql.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export async function sessionFor({ db, clock }: Pick<Context, 'db' | 'clock'>, user: UserRow): Promise<Session> {
  return { token: await startSession(db, user.id, clock.now()), user: userView(user) };
}

export async function register(context: Context, input: RegisterInput, { confirmed }: { confirmed: boolean }): Promise<Session> {
  const { email, displayName = email.slice(0, Math.min(email.indexOf('@'), 60)) } = input;
  const row: UserRow = {
    id: randomUUID(),
    email,
    emailConfirmed: flag(confirmed),
    displayName,
    timeZone: knownTimeZone(input.timeZone ?? 'UTC'),
    passwordHash: await hash(input.password),
    pushToken: null,
    notifications: 1,
    createdAt: context.clock.now(),
  };
  const user = await context.db.sql.insertInto('users').values(row).onConflict(conflict => conflict.column('email').doNothing()).returningAll().executeTakeFirst();
  if (!user)
    throw new ApiError('email_taken', { field: 'email' });
  return sessionFor(context, user);
}

export async function signIn(context: Context, { email, password }: SignInInput): Promise<Session> {
  const user = await findUserByEmail(context.db, email);
  // An unknown address costs a hash too, so the time taken doesn't tell who has an account.
  const matches = user ? await verify(user.passwordHash, password) : await hash(password);
  if (!user || !matches)
    throw new ApiError('wrong_credentials');
  return sessionFor(context, user);
}

export async function getUser(db: Database, id: string): Promise<User> {
  return userView(await db.sql.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function updateProfile(db: Database, id: string, { displayName, pushToken, timeZone, notifications }: ProfileChanges): Promise<User> {
  const changes = {
    id,
    displayName,
    pushToken,
    timeZone: timeZone && knownTimeZone(timeZone),
    notifications: notifications === undefined ? undefined : flag(notifications),
  };
  return userView(await db.sql.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow());
}
