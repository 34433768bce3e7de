import type { Grant, Guest, GuestExtension, ManyGrantsRequest, ManyResults, Owner } from '@scent/core';
import { call } from './client';

export const sharingApi = {
  share: (data: ManyGrantsRequest) => call<ManyResults>('POST', '/grants', { data }),
  grants: (machineId: string) => call<{ grants: Grant[] }>('GET', `/machines/${machineId}/grants`),
  revoke: ({ id, machineId }: Grant) => call<void>('DELETE', `/machines/${machineId}/grants/${id}`),
  guests: () => call<{ guests: Guest[] }>('GET', '/guests'),
  extendGuest: (data: GuestExtension) => call<void>('POST', '/guests/extend', { data }),
  revokeGuest: (guestEmail: string) => call<void>('POST', '/guests/revoke', { data: { guestEmail } }),
  leave: (ownerId: string) => call<void>('POST', '/guests/leave', { data: { ownerId } }),
  leftOwners: () => call<{ owners: Owner[] }>('GET', '/guests/left'),
  allow: (ownerId: string) => call<void>('DELETE', `/guests/left/${ownerId}`),
};
