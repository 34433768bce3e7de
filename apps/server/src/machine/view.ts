import type { Machine } from '@scent/core';
import type { MachineRecord } from './record';
import { isoTime, oilPercent } from '@scent/core';
import { faultsOf } from './incidents';

export type GuestTerms = { id: string; startsAt: number; endsAt: number; canEditSchedule: boolean };

/** On what terms a user has a machine. The owner needs no grant. */
export type Access = { grant: GuestTerms | null };

const KNOWN_FAULTS = ['none', 'pump', 'fan', 'oil_empty'];

/** The part of the owner's view that `version` stands for. */
export function versionedView(machine: MachineRecord) {
  const faults = faultsOf(machine);
  const fault: Machine['fault'] = machine.online ? faults[0] ?? 'none' : 'offline';
  return {
    id: machine.id,
    serial: machine.serial,
    ownerId: machine.ownerId ?? '',
    name: machine.name,
    place: machine.place,
    lat: machine.lat,
    lng: machine.lng,
    timeZone: machine.timeZone,
    offset: machine.offset,
    firmware: machine.firmware,
    connected: machine.link !== null,
    online: machine.online,
    power: machine.power,
    intensity: machine.intensity,
    slots: machine.slots,
    fault,
    faults,
    unknownFault: KNOWN_FAULTS.includes(machine.fault) ? null : machine.fault,
    oilPercent: oilPercent(machine.oil),
  };
}

export function machineView(machine: MachineRecord, { grant }: Access): Machine {
  return Object.assign(versionedView(machine), {
    version: machine.version,
    lastSeen: isoTime(machine.lastSeen),
    createdAt: isoTime(machine.createdAt),
    lat: grant ? null : machine.lat,
    lng: grant ? null : machine.lng,
    role: grant ? 'guest' as const : 'owner' as const,
    grant: grant && { endsAt: isoTime(grant.endsAt), canEditSchedule: grant.canEditSchedule },
  });
}
