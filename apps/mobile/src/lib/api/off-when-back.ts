import type { ManyResults } from '@scent/core';
import { call } from './client';

export const offWhenBackApi = {
  give: (machineIds: string[]) => call<ManyResults>('PUT', '/off-when-back', { data: { machineIds } }),
  cancel: (machineId: string) => call<void>('DELETE', `/machines/${machineId}/off-when-back`),
};
