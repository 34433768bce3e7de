import type { ManyResults, Power } from '@scent/core';
import { call } from './client';

export const whenBackApi = {
  give: ({ power, machineIds }: { power: Power; machineIds: string[] }) => (
    call<ManyResults>('PUT', `/${power}-when-back`, { data: { machineIds } })
  ),
  cancel: ({ power, machineId }: { power: Power; machineId: string }) => (
    call<void>('DELETE', `/machines/${machineId}/${power}-when-back`)
  ),
};
