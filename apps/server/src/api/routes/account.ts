import type { Api, ApiContext } from '../api';
import {
  accountDeletionSchema,
  emailChangeSchema,
  emailConfirmationSchema,
  mailStateSchema,
  passwordChangeSchema,
  profileSchema,
  userSchema,
} from '@scent/core';
import { getUser, updateProfile, userView } from '../../accounts/accounts';
import { changePassword } from '../../accounts/credentials';
import { invalid } from '../../base/api-error';
import { deleteAccount } from '../../control/delete-account';
import { changeAddress, requireFreeAddress } from '../../sharing/change-address';
import { noContent } from '../api';
import { mailCodeToCaller, tellOldAddress } from '../code-mails';
import { requirePassword } from '../password-tries';

const response = { 200: userSchema };

export function accountRoutes(api: Api, context: ApiContext): void {
  api.get('/me', {
    schema: { summary: 'The caller\'s profile', response },
  }, async ({ caller }) => userView(await getUser(context.db, caller.id)));

  api.patch('/me', {
    schema: { summary: 'Change the profile', body: profileSchema.partial(), response },
  }, ({ caller, body }) => updateProfile(context, caller.id, body));

  api.get('/me/mail', {
    schema: { summary: 'Whether this server can send mail now', response: { 200: mailStateSchema } },
  }, async () => ({ canSend: await context.mailer.isWorking() }));

  api.post('/me/password', {
    schema: { summary: 'Change the password; other phones sign out', body: passwordChangeSchema, response: noContent },
  }, async ({ caller, token, body }, reply) => {
    await requirePassword(context, body.password, reply);
    await changePassword(context, { userId: caller.id, token }, body.newPassword);
    return reply.code(204).send(null);
  });

  api.post('/me/email', {
    schema: { summary: 'Mail a code to a new address', body: emailChangeSchema, response: noContent },
  }, async ({ caller, body: { email, password } }, reply) => {
    await requirePassword(context, password, reply);
    if (email === caller.email)
      throw invalid('email', 'This is your address already');
    await requireFreeAddress(context.db, email);
    await mailCodeToCaller(context, { email, purpose: 'change' }, reply);
    return reply.code(204).send(null);
  });

  api.post('/me/email/complete', {
    schema: { summary: 'Take the address that this code was mailed to', body: emailConfirmationSchema, response },
  }, async ({ caller, body }) => {
    const user = await changeAddress(context, caller, body.code);
    tellOldAddress(context, caller, user.email);
    return user;
  });

  // Not a DELETE, whose body a proxy may drop.
  api.post('/me/delete', {
    schema: { summary: 'Delete the account and remove its machines', body: accountDeletionSchema, response: noContent },
  }, async ({ caller, body }, reply) => {
    await requirePassword(context, body.password, reply);
    await deleteAccount(context, caller);
    return reply.code(204).send(null);
  });
}
