import type { ProfileChanges, RegisterInput, ResetCompletion, Session, SignInInput, User } from '@scent/core';
import { call, request } from './client';

export const accountApi = {
  register: (data: RegisterInput) => call<Session>('POST', '/auth/register', { data }),
  signIn: (data: SignInInput) => call<Session>('POST', '/auth/login', { data }),
  requestReset: (email: string) => call<void>('POST', '/auth/reset', { data: { email } }),
  completeReset: (data: ResetCompletion) => call<Session>('POST', '/auth/reset/complete', { data }),
  requestConfirmation: () => call<void>('POST', '/auth/confirm', { data: {} }),
  confirm: (code: string) => call<User>('POST', '/auth/confirm/complete', { data: { code } }),
  signOut: () => call<void>('POST', '/auth/logout', { data: {} }),
  signOutEverywhere: () => call<void>('POST', '/auth/logout-all', { data: {} }),
  profile: () => call<User>('GET', '/me'),
  updateProfile: (data: ProfileChanges) => call<User>('PATCH', '/me', { data }),
};

/** Sends no token, as the address is not trusted yet. */
export async function isOurServer(server: string): Promise<boolean> {
  const response = await request<{ product?: string }>({ url: '/health' }, { server }).catch(() => undefined);
  return response?.data.product === 'scent-diffuser-control';
}
