import type {
  Claim,
  Machine,
  MachineChanges,
  MachineRegistration,
  ManyResults,
  OilState,
} from '@scent/core';
import { call } from './client';

export const machinesApi = {
  claim: (data: { serial: string; secret: string }) => call<Claim>('POST', '/claims', { data }),
  register: (data: MachineRegistration) => call<Machine>('POST', '/machines', { data }),
  update: (id: string, data: MachineChanges) => call<Machine>('PATCH', `/machines/${id}`, { data }),
  moveMany: (machineIds: string[], place: string) =>
    call<ManyResults>('PATCH', '/machines', { data: { machineIds, place } }),
  remove: (id: string) => call<void>('DELETE', `/machines/${id}`),
};

export const oilApi = {
  get: (id: string) => call<OilState>('GET', `/machines/${id}/oil`),
  setCapacity: (id: string, capacityMl: number) =>
    call<OilState>('PATCH', `/machines/${id}/oil`, { data: { capacityMl } }),
  reset: (id: string) => call<OilState>('POST', `/machines/${id}/oil/reset`, { data: {} }),
  resetMany: (machineIds: string[]) => call<ManyResults>('POST', '/machines/oil/reset', { data: { machineIds } }),
};
