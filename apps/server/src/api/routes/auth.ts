import type { Api, ApiContext } from '../api';
import {
  emailConfirmationSchema,
  registerSchema,
  resetCompletionSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  userSchema,
} from '@scent/core';
import { register, sessionFor } from '../../accounts/accounts';
import { completeReset, confirmEmail } from '../../accounts/credentials';
import { endAllSessions, endSession } from '../../accounts/sessions';
import { noContent } from '../api';
import { answerWithResetMail, mailCodeToCaller } from '../code-mails';
import { userSigningIn } from '../password-tries';

const signedOut = { public: true, limit: 'signedOut' } as const;
const givesSession = { security: [], response: { 200: sessionSchema } };

export function authRoutes(api: Api, context: ApiContext): void {
  const { db, feed } = context;

  api.post('/auth/register', {
    config: signedOut,
    schema: { summary: 'Make an account', body: registerSchema, ...givesSession },
  }, ({ body }) => register(context, body, { confirmed: context.confirmsByItself }));

  api.post('/auth/login', {
    config: signedOut,
    schema: { summary: 'Sign in', body: signInSchema, ...givesSession },
  }, async ({ body }, reply) => sessionFor(context, await userSigningIn(context, body, reply)));

  api.post('/auth/reset', {
    config: signedOut,
    schema: {
      summary: 'Mail a code for a new password, if the address has an account',
      security: [],
      body: resetRequestSchema,
      response: noContent,
    },
  }, ({ body }, reply) => answerWithResetMail(context, body.email, reply));

  api.post('/auth/reset/complete', {
    config: signedOut,
    schema: {
      summary: 'Set a new password with the mailed code, and sign out other phones',
      body: resetCompletionSchema,
      ...givesSession,
    },
  }, ({ body }) => completeReset(context, body));

  api.post('/auth/confirm', {
    schema: { summary: 'Mail a code to confirm the caller\'s address', response: noContent },
  }, async ({ caller }, reply) => {
    await mailCodeToCaller(context, { email: caller.email, purpose: 'confirm' }, reply);
    return reply.code(204).send(null);
  });

  api.post('/auth/confirm/complete', {
    schema: {
      summary: 'Confirm the address with the mailed code',
      body: emailConfirmationSchema,
      response: { 200: userSchema },
    },
  }, ({ caller, body }) => confirmEmail(context, caller, body.code));

  api.post('/auth/logout', {
    schema: { summary: 'Sign this phone out', response: noContent },
  }, async ({ token }, reply) => {
    await endSession(db, token);
    return reply.code(204).send(null);
  });

  api.post('/auth/logout-all', {
    schema: { summary: 'Sign every phone out', response: noContent },
  }, async ({ caller }, reply) => {
    await endAllSessions(db, caller.id);
    feed.nudge(caller.id);
    return reply.code(204).send(null);
  });
}
