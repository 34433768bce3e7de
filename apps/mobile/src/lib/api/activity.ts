import type { ActivityDetail, ActivityPage } from '@scent/core';
import { call } from './client';

type PageRequest = { machineId?: string; before?: string; limit?: number };

export const activityApi = {
  page: (params: PageRequest) => call<ActivityPage>('GET', '/activity', { params }),
  detail: (id: string) => call<ActivityDetail>('GET', `/activity/${encodeURIComponent(id)}`),
};
