import type { Api, ApiContext } from '../api';
import { emailConfirmationSchema, profileSchema, registerSchema, resetCompletionSchema, resetRequestSchema, sessionSchema, signInSchema, userSchema } from '@scent/core';
import { getUser, register, signIn, updateProfile } from '../../accounts/accounts';
import { completeReset, confirmEmail, mailCode } from '../../accounts/mailed-codes';
import { endAllSessions, endSession } from '../../accounts/sessions';
import { ApiError } from '../../base/api-error';
import { messageOf } from '../../base/startup-error';
import { noContent } from '../api';

const signedOut = { public: true, limit: 'signedOut' } as const;

export function authRoutes(api: Api, context: ApiContext): void {
  const { db, limits, mailer, feed, log } = context;
  const logMailFailure = (error: unknown) => log.error({ reason: messageOf(error) }, 'A mail could not be sent');

  api.post('/auth/register', {
    config: signedOut,
    schema: { summary: 'Make an account', security: [], body: registerSchema, response: { 200: sessionSchema } },
  }, ({ body }) => register(context, body, { confirmed: context.confirmsByItself }));

  api.post('/auth/login', {
    config: signedOut,
    schema: { summary: 'Sign in', security: [], body: signInSchema, response: { 200: sessionSchema } },
  }, async ({ body, ip }, reply) => {
    // Counted before the check, so that guesses sent together can't pass the limit.
    const counts = [['signInFromAddress', `${body.email} ${ip}`], ['signInFromAnywhere', body.email]] as const;
    for (const [name, key] of counts)
      await limits.count(name, key, reply);
    const session = await signIn(context, body);
    await Promise.all(counts.map(([name, key]) => limits.forgive(name, key)));
    return session;
  });

  api.post('/auth/reset', {
    config: signedOut,
    schema: { summary: 'Mail a code for a new password, if the address has an account', security: [], body: resetRequestSchema, response: noContent },
  }, async ({ body }, reply) => {
    await limits.count('mail', body.email, reply);
    await reply.code(204).send(null);
    // After the answer, so that neither its timing nor a failure tells who has an account.
    await mailCode(context, mailer, { email: body.email, purpose: 'reset' }).catch(logMailFailure);
  });

  api.post('/auth/reset/complete', {
    config: signedOut,
    schema: { summary: 'Set a new password with the mailed code, and sign out other phones', security: [], body: resetCompletionSchema, response: { 200: sessionSchema } },
  }, ({ body }) => completeReset(context, body));

  api.post('/auth/confirm', {
    schema: { summary: 'Mail a code to confirm the caller\'s address', response: noContent },
  }, async ({ caller }, reply) => {
    await limits.count('mail', caller.email, reply);
    await mailCode(context, mailer, { email: caller.email, purpose: 'confirm' }).catch((error: unknown) => {
      logMailFailure(error);
      throw new ApiError('mail_failed');
    });
    return reply.code(204).send(null);
  });

  api.post('/auth/confirm/complete', {
    schema: { summary: 'Confirm the address with the mailed code', body: emailConfirmationSchema, response: { 200: userSchema } },
  }, ({ caller, body }) => confirmEmail(context, caller, body.code));

  api.post('/auth/logout', { schema: { summary: 'Sign this phone out', response: noContent } }, async ({ token }, reply) => {
    await endSession(db, token);
    return reply.code(204).send(null);
  });

  api.post('/auth/logout-all', { schema: { summary: 'Sign every phone out', response: noContent } }, async ({ caller }, reply) => {
    await endAllSessions(db, caller.id);
    feed.nudge(caller.id);
    return reply.code(204).send(null);
  });

  api.get('/me', { schema: { summary: 'The caller\'s profile', response: { 200: userSchema } } }, ({ caller }) => getUser(db, caller.id));

  api.patch('/me', {
    schema: { summary: 'Change the profile', body: profileSchema.partial(), response: { 200: userSchema } },
  }, ({ caller, body }) => updateProfile(db, caller.id, body));
}
