import type { ActivityDetail, ActivityPage } from '@scent/core';
import { call } from './client';

export type ActivityFilter = { machineId?: string; changesOnly?: boolean; limit: number };

export const activityApi = {
  page: (params: ActivityFilter & { before?: string }) => call<ActivityPage>('GET', '/activity', { params }),
  detail: (id: string) => call<ActivityDetail>('GET', `/activity/${encodeURIComponent(id)}`),
};
