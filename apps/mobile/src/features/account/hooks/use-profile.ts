import type { User } from '@scent/core';
import { useQuery } from '@tanstack/react-query';
import { accountApi } from '@/lib/api/account';
import { phoneTimeZone, withPhoneZone } from '@/lib/phone-zone';
import { useMachines } from '@/stores/machines/use-machines';
import { updateUser, useSession } from '@/stores/session/session-store';

export async function refreshProfile({ signal }: { signal?: AbortSignal } = {}): Promise<User> {
  const user = await accountApi.profile();
  // A newer request has taken over, and this answer may be the older one.
  if (!signal?.aborted)
    updateUser(user);
  return user;
}

/** Apart from registering, so that a zone that the server doesn't know keeps nobody out. */
async function saveTimeZone(): Promise<null> {
  if (useSession.getState().session?.user.timeZone !== phoneTimeZone())
    await withPhoneZone(timeZone => accountApi.updateProfile({ timeZone }));
  return null;
}

/** The stored profile at once. It is fetched after the first poll, and when one says that it has changed. */
export function useProfile(): User | undefined {
  const stamp = useMachines(state => state.extras?.profileStamp);
  useQuery({ queryKey: ['profile', stamp], queryFn: refreshProfile, retry: 3, enabled: stamp !== undefined });
  // Not with each change: two phones in different zones would answer each other for ever.
  useQuery({ queryKey: ['profile-zone'], queryFn: saveTimeZone });
  return useSession(state => state.session?.user);
}
