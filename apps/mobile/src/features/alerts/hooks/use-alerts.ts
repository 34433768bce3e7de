import type { AlertRow } from '../alert-rows';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { showToast } from '@/components/ui/toast';
import { alertsApi } from '@/lib/api/alerts';
import { useRefetchOn } from '@/lib/hooks/use-refetch-on';
import { alertStanding } from '@/stores/machines/machines-state';
import { useMachines } from '@/stores/machines/use-machines';
import { asOfNow, inRows } from '../alert-rows';

/** The most that the server gives, as one outage can fill many pages and only one row. */
const PAGE_SIZE = 200;

export function useAlerts() {
  const query = useInfiniteQuery({
    queryKey: ['alerts'],
    queryFn: ({ pageParam }) => alertsApi.page({ before: pageParam, limit: PAGE_SIZE }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    gcTime: 0,
  });
  const { data, refetch } = query;
  useRefetchOn(useMachines(alertStanding), query);

  const entries = useMachines(state => state.entries);
  const rows = useMemo(() => {
    const alerts = data?.pages.flatMap(page => page.alerts) ?? [];
    return inRows(asOfNow(alerts, id => entries.get(id)?.confirmed));
  }, [data, entries]);

  const { mutate } = useMutation({
    mutationFn: alertsApi.markRangeRead,
    // The poll may not tell: its count stops at 999.
    onSuccess: () => refetch(),
    onError: ({ message }) => showToast({ kind: 'warn', title: message }),
  });

  function markRead(row: AlertRow) {
    const [{ id, kind }] = row;
    if (row.some(({ read }) => !read))
      mutate({ upTo: id, from: row.at(-1)?.id, kind });
  }

  return { query, rows, markRead, markAllRead: () => mutate({ upTo: rows[0]?.[0].id ?? '0' }) };
}
