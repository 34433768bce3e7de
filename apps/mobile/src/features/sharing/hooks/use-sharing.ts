import { SECOND } from '@scent/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { sharingApi } from '@/lib/api/sharing';

const KEYS = {
  all: ['sharing'],
  guests: ['sharing', 'guests'],
  leftOwners: ['sharing', 'left-owners'],
  grants: (machineId: string) => ['sharing', 'grants', machineId],
};

// Guest access starts and ends with the time alone.
const refetchInterval = 5 * SECOND;

export function useGrants(machineId: string) {
  return useQuery({ queryKey: KEYS.grants(machineId), queryFn: () => sharingApi.grants(machineId), refetchInterval });
}

export function useGuests() {
  return useQuery({ queryKey: KEYS.guests, queryFn: sharingApi.guests, refetchInterval });
}

export function useLeftOwners({ enabled } = { enabled: true }) {
  return useQuery({ queryKey: KEYS.leftOwners, queryFn: sharingApi.leftOwners, enabled });
}

/** For after a change: resolves when the lists on show have it. */
export function useRefreshSharing(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: KEYS.all });
}
