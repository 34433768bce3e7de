import { useMemo } from 'react';
import { useMachines } from '@/stores/machines/use-machines';

/** By id, the names of those who share machines with this account, now or later. Empty until the server answers. */
export function useOwnerNames(): ReadonlyMap<string, string> {
  const current = useMachines(state => state.extras?.sharedBy);
  const upcoming = useMachines(state => state.extras?.upcomingAccess);
  return useMemo(() => new Map([
    ...(current ?? []).map(({ ownerId, displayName }) => [ownerId, displayName] as const),
    ...(upcoming ?? []).map(({ ownerId, from }) => [ownerId, from] as const),
  ]), [current, upcoming]);
}
