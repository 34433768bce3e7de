import type { User } from '@scent/core';
import { useQuery } from '@tanstack/react-query';
import { accountApi } from '@/lib/api/account';
import { updateUser, useSession } from '@/stores/session/session-store';

/** The stored profile at once, brought up to date in the background. */
export function useProfile(): User | undefined {
  useQuery({ queryKey: ['profile'], queryFn: () => accountApi.profile().then(updateUser).then(() => true) });
  return useSession(state => state.session?.user);
}
