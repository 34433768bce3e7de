import type { Machine } from '@scent/core';
import type { Access } from '../../sharing/access';
import type { MachineRecord } from './machine-record';
import { isoTime, oilPercent } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { isOutOfOil } from '../oil/oil-ledger';

/** Spelling out its two times would be half the cost of a view. Both are met again and again. */
const spelled = new LRUCache<number, string>({ max: 20_000, memoMethod: isoTime });

const KNOWN_FAULTS = ['none', 'pump', 'fan', 'oil_empty'];

function shownFault(record: MachineRecord): Machine['fault'] {
  if (!record.online)
    return 'offline';
  if (record.fault === 'pump' || record.fault === 'fan')
    return record.fault;
  return record.fault === 'oil_empty' || isOutOfOil(record) ? 'oil_empty' : 'none';
}

export function machineView(record: MachineRecord, { grant }: Access): Machine {
  return {
    id: record.id,
    serial: record.serial,
    ownerId: record.ownerId ?? '',
    version: record.version,
    name: record.name,
    place: record.place,
    lat: grant ? null : record.lat,
    lng: grant ? null : record.lng,
    timeZone: record.timeZone,
    offset: record.offset,
    firmware: record.firmware,
    connected: record.link !== null,
    online: record.online,
    lastSeen: spelled.memo(record.lastSeen),
    createdAt: spelled.memo(record.createdAt),
    power: record.power,
    intensity: record.intensity,
    slots: record.slots,
    fault: shownFault(record),
    unknownFault: KNOWN_FAULTS.includes(record.fault) ? null : record.fault,
    oilPercent: oilPercent(record.oil),
    role: grant ? 'guest' : 'owner',
    grant: grant && { endsAt: isoTime(grant.endsAt), canEditSchedule: grant.canEditSchedule === 1 },
  };
}

/**
 * All that a user can see of a machine, to be compared item by item: if any differs, `version`
 * rises. The objects in it are replaced when they change, never edited.
 */
export function visibleState(record: MachineRecord): unknown[] {
  return [
    record.ownerId,
    record.name,
    record.place,
    record.lat,
    record.lng,
    record.timeZone,
    record.offset,
    record.firmware,
    record.link !== null,
    record.online,
    record.power,
    record.intensity,
    record.slots,
    record.fault,
    oilPercent(record.oil),
    record.oil.capacityMl,
    record.oil.lastResetAt,
  ];
}
