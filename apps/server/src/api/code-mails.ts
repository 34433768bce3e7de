import type { FastifyReply } from 'fastify';
import type { Caller } from '../accounts/caller';
import type { CodeRequest } from '../accounts/mailed-codes';
import type { ApiContext } from './api';
import { findUserByEmail } from '../accounts/accounts';
import { mailCode } from '../accounts/mailed-codes';
import { ApiError } from '../base/api-error';
import { messageOf } from '../base/startup-error';

async function admitMail({ limits, mailer }: ApiContext, addresses: string[], reply: FastifyReply): Promise<void> {
  // First, so that such a try isn't counted.
  if (!await mailer.isWorking())
    throw new ApiError('mail_failed');
  for (const address of addresses)
    await limits.count('mail', address, reply);
}

function logFailure({ log }: ApiContext, error: unknown): void {
  log.error({ reason: messageOf(error) }, 'A mail could not be sent');
}

export async function answerWithResetMail(context: ApiContext, email: string, reply: FastifyReply): Promise<void> {
  await admitMail(context, [email], reply);
  await reply.code(204).send(null);
  // After the answer, and counted whatever comes of it, so that nothing tells who has an account.
  await findUserByEmail(context.db, email)
    .then(user => user && mailCode(context, context.mailer, { userId: user.id, purpose: 'reset', email }))
    .catch((error: unknown) => logFailure(context, error));
}

/** It counts for the caller's own address too, or one account could write to any number of others. */
export async function mailCodeToCaller(context: ApiContext, wanted: Omit<CodeRequest, 'userId'>, reply: FastifyReply) {
  const { caller } = reply.request;
  const addresses = [...new Set([caller.email, wanted.email])];
  await admitMail(context, addresses, reply);
  try {
    await mailCode(context, context.mailer, { ...wanted, userId: caller.id });
  }
  catch (error) {
    logFailure(context, error);
    await Promise.all(addresses.map(address => context.limits.forgive('mail', address)));
    throw new ApiError('mail_failed', { message: 'The mail could not be sent. Check the address, or try again later' });
  }
}

/** Not waited for: the change holds, whatever becomes of this mail. */
export function tellOldAddress(context: ApiContext, { email, emailConfirmed }: Caller, newEmail: string): void {
  // An address that was never confirmed may be a stranger's, who has no business with the new one.
  const text = `The Scent Control account that used this address now uses ${emailConfirmed ? newEmail : 'another'}.

If it is your account and you didn't change that, tell whoever runs your Scent Control server.
`;
  context.mailer.send({ to: email, subject: 'Your e-mail address was changed', text })
    .catch((error: unknown) => logFailure(context, error));
}
