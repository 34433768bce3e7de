import type { Machine, OilState } from '@scent/core';
import { SECOND } from '@scent/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { oilApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';

export const millilitres = (ml: number): string => t('oil.ml', { ml: Math.round(ml * 10) / 10 });

export function useOil({ id, version }: Machine) {
  const queries = useQueryClient();
  // A new version fetches it again. Use of under one per cent makes no new version, hence the interval.
  const queryKey = ['oil', id, version];
  const query = useQuery({
    queryKey,
    queryFn: () => oilApi.get(id),
    // A screen can be handed another machine without being mounted anew.
    placeholderData: (previous: OilState | undefined) => (previous?.machineId === id ? previous : undefined),
    refetchInterval: 30 * SECOND,
    gcTime: 0,
  });
  return { query, show: (oil: OilState) => void queries.setQueryData(queryKey, oil) };
}
