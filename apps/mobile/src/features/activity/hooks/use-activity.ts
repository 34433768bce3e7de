import type { ActivityFilter } from '@/lib/api/activity';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { activityApi } from '@/lib/api/activity';
import { useRefetchOn } from '@/lib/hooks/use-refetch-on';
import { useMachines } from '@/stores/machines/use-machines';

const activityKeys = {
  list: (filter: ActivityFilter) => ['activity', 'list', filter],
  detail: (id: string) => ['activity', 'detail', id],
};

function useFollowsMachines(query: { refetch: () => unknown; isFetching: boolean }): void {
  useRefetchOn(useMachines(state => state.activityStamp), query);
}

/** The account's activity or one machine's, newest first. It follows what happens while it is shown. */
export function useActivity(filter: ActivityFilter) {
  const query = useInfiniteQuery({
    queryKey: activityKeys.list(filter),
    queryFn: ({ pageParam }) => activityApi.page({ ...filter, before: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.next,
    gcTime: 0,
  });
  useFollowsMachines(query);
  const { data } = query;
  return { query, entries: useMemo(() => data?.pages.flatMap(page => page.entries) ?? [], [data]) };
}

/** How one entry ended on each machine, and what Put back would do now. */
export function useActivityDetail(id: string) {
  const query = useQuery({ queryKey: activityKeys.detail(id), queryFn: () => activityApi.detail(id), gcTime: 0 });
  useFollowsMachines(query);
  return query;
}
