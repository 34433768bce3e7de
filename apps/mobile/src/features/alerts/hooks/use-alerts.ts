import type { Alert } from '@scent/core';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { showToast } from '@/components/ui/toast';
import { alertsApi } from '@/lib/api/alerts';
import { alertStanding } from '@/stores/machines/machines-state';
import { useMachines } from '@/stores/machines/use-machines';

export function useAlerts() {
  const query = useInfiniteQuery({
    queryKey: ['alerts'],
    queryFn: ({ pageParam }) => alertsApi.page({ before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    gcTime: 0,
  });
  const { data, refetch } = query;
  const alerts = useMemo(() => data?.pages.flatMap(page => page.alerts) ?? [], [data]);

  const standing = useMachines(alertStanding);
  useEffect(() => void refetch(), [standing, refetch]);

  const { mutate } = useMutation({
    mutationFn: (mark: () => Promise<void>) => mark(),
    // The poll may not tell: its count stops at 999.
    onSuccess: () => refetch(),
    onError: ({ message }) => showToast({ kind: 'warn', title: message }),
  });
  return {
    query,
    alerts,
    markRead: ({ id, read }: Alert) => read || mutate(() => alertsApi.markRead(id)),
    markAllRead: () => mutate(() => alertsApi.markReadUpTo(alerts[0]?.id ?? '0')),
  };
}
