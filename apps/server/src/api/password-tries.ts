import type { SignInInput } from '@scent/core';
import type { FastifyReply } from 'fastify';
import type { UserRow } from '../db/tables';
import type { ApiContext } from './api';
import { findUserByEmail, getUser } from '../accounts/accounts';
import { isPasswordOf } from '../accounts/credentials';
import { ApiError } from '../base/api-error';
import { hashOf } from '../base/secrets';
import { addressOf } from './caller-address';

type Try = { user: UserRow | undefined; password: string; countedUnder: string };

/** Only wrong tries count. */
async function tryPassword({ limits }: ApiContext, { user, password, countedUnder }: Try, reply: FastifyReply) {
  // Guesses are counted for one password, so a new one lifts the lockout, for every phone and on every server.
  const key = `${countedUnder} ${hashOf(user?.passwordHash ?? '')}`;
  const counts = [['signInFromAddress', `${key} ${addressOf(reply.request)}`], ['signInFromAnywhere', key]] as const;
  // Counted before the check, so that guesses sent together can't pass the limit.
  for (const [name, countKey] of counts)
    await limits.count(name, countKey, reply);
  const right = await isPasswordOf(user, password);
  if (right)
    await Promise.all(counts.map(([name, countKey]) => limits.forgive(name, countKey)));
  return right;
}

export async function userSigningIn(context: ApiContext, { email, password }: SignInInput, reply: FastifyReply) {
  const user = await findUserByEmail(context.db, email);
  if (!await tryPassword(context, { user, password, countedUnder: email }, reply) || !user)
    throw new ApiError('wrong_credentials');
  return user;
}

/** A token is not enough to change or delete an account. Strangers' guesses at signing in don't use these tries up. */
export async function requirePassword(context: ApiContext, password: string, reply: FastifyReply): Promise<void> {
  const user = await getUser(context.db, reply.request.caller.id);
  if (!await tryPassword(context, { user, password, countedUnder: user.id }, reply))
    throw new ApiError('wrong_password', { field: 'password' });
}
