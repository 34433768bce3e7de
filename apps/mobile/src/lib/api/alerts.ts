import type { AlertPage, AlertRange } from '@scent/core';
import { call } from './client';

export const alertsApi = {
  page: (params: { before?: string; limit?: number }) => call<AlertPage>('GET', '/alerts', { params }),
  markRead: (id: string) => call<void>('POST', `/alerts/${id}/read`, { data: {} }),
  markRangeRead: (data: AlertRange) => call<void>('POST', '/alerts/read', { data }),
};
