import type { User } from '@scent/core';
import { useQuery } from '@tanstack/react-query';
import { accountApi } from '@/lib/api/account';
import { phoneTimeZone } from '@/lib/dates';
import { updateUser, useSession } from '@/stores/session/session-store';

export async function refreshProfile(): Promise<User> {
  let user = await accountApi.profile();
  const timeZone = phoneTimeZone();
  // Apart from registering, so that a zone that the server doesn't know keeps nobody out.
  if (user.timeZone !== timeZone)
    user = await accountApi.updateProfile({ timeZone }).catch(() => user);
  updateUser(user);
  return user;
}

/** The stored profile at once, brought up to date in the background. */
export function useProfile(): User | undefined {
  useQuery({ queryKey: ['profile'], queryFn: refreshProfile });
  return useSession(state => state.session?.user);
}
