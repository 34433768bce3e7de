import type {
  EmailChange,
  MailState,
  PasswordChange,
  ProfileChanges,
  RegisterInput,
  ResetCompletion,
  Session,
  SignInInput,
  User,
} from '@scent/core';
import type { ApiProblem } from './client';
import { SECOND } from '@scent/core';
import { call, request } from './client';

export const accountApi = {
  register: (data: RegisterInput) => call<Session>('POST', '/auth/register', { data }),
  signIn: (data: SignInInput) => call<Session>('POST', '/auth/login', { data }),
  requestReset: (email: string) => call<void>('POST', '/auth/reset', { data: { email } }),
  completeReset: (data: ResetCompletion) => call<Session>('POST', '/auth/reset/complete', { data }),
  requestConfirmation: () => call<void>('POST', '/auth/confirm', { data: {} }),
  confirm: (code: string) => call<User>('POST', '/auth/confirm/complete', { data: { code } }),
  signOutEverywhere: () => call<void>('POST', '/auth/logout-all', { data: {} }),
  profile: () => call<User>('GET', '/me'),
  mailState: () => call<MailState>('GET', '/me/mail'),
  updateProfile: (data: ProfileChanges) => call<User>('PATCH', '/me', { data }),
  changePassword: (data: PasswordChange) => call<void>('POST', '/me/password', { data }),
  requestEmailChange: (data: EmailChange) => call<void>('POST', '/me/email', { data }),
  completeEmailChange: (code: string) => call<User>('POST', '/me/email/complete', { data: { code } }),
  delete: (password: string) => call<void>('POST', '/me/delete', { data: { password } }),
};

/** True once the token's own server says that it no longer counts. */
export async function endToken(account: { server: string; token: string }): Promise<boolean> {
  const response = await request({ method: 'POST', url: '/auth/logout', data: {} }, account).catch(() => undefined);
  return response?.status === 204 || response?.status === 401;
}

/** The first of these addresses at which our server answers. Sends no token, as none is trusted yet. */
export async function findServer(addresses: string[]): Promise<string | undefined> {
  for (const server of addresses) {
    const health = request<{ product?: string }>({ url: '/health', timeout: 8 * SECOND }, { server });
    const answer = await health.catch((problem: ApiProblem) => {
      if (problem.code === 'proxy_password')
        throw problem;
    });
    if (answer?.data.product === 'scent-diffuser-control')
      return server;
  }
}
