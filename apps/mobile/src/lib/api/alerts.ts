import type { AlertPage } from '@scent/core';
import { call } from './client';

export const alertsApi = {
  page: (params: { before?: string; limit?: number }) => call<AlertPage>('GET', '/alerts', { params }),
  markRead: (id: string) => call<void>('POST', `/alerts/${id}/read`, { data: {} }),
  markReadUpTo: (upTo: string) => call<void>('POST', '/alerts/read', { data: { upTo } }),
};
