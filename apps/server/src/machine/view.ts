import type { Machine, Miss } from '@scent/core';
import type { MachineRecord } from './record';
import { isoTime, oilPercent } from '@scent/core';
import { faultsOf } from './incidents';
import { latestAsks } from './latest';
import { isMiss } from './misses';
import { mayCancelOrder } from './servers-off';

export type GuestTerms = { id: string; startsAt: number; endsAt: number; canEditSchedule: boolean };

/** On what terms a user has a machine. The owner needs no grant. */
export type Access = { userId: string; grant: GuestTerms | null };

const KNOWN_FAULTS = ['none', 'pump', 'fan', 'oil_empty'];

function missesOf(machine: MachineRecord): Miss[] {
  return latestAsks(machine)
    .filter(ask => isMiss(machine, ask))
    .map(({ setting, reason = 'timeout', order }) => ({ ...setting, reason, at: isoTime(order) }));
}

/** A guest learns nothing of what was asked before their access began, but for a miss that still stands. */
function latestFor(machine: MachineRecord, { userId, grant }: Access): Machine['latest'] {
  const since = grant?.startsAt ?? 0;
  const seen: Machine['latest'] = {};
  for (const { setting, order, otherOrder, state, reason, from, marked } of latestAsks(machine)) {
    const own = from?.userId === userId ? { id: from.id, clientId: from.clientId, before: from.before } : undefined;
    // Node.js takes many times longer over fields that follow a spread, and this runs for each machine of a list.
    if (order >= since || marked)
      seen[setting.type] = { order, otherOrder: otherOrder >= since ? otherOrder : 0, state, reason, own, ...setting };
  }
  return seen;
}

/** What `version` stands for: each field is the view's, or what the view's is made from for each user. */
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
    bootCounterFell: machine.wentBack?.counter === 'boot',
    power: machine.power,
    intensity: machine.intensity,
    slots: machine.slots,
    timer: machine.timer,
    hasTimers: machine.hasTimers,
    onWhenBack: null,
    fault,
    faults,
    unknownFault: KNOWN_FAULTS.includes(machine.fault) ? null : machine.fault,
    oilPercent: oilPercent(machine.oil),
    latest: machine.latest,
    missed: missesOf(machine),
    offWhenBack: machine.offOrder,
  };
}

/** The fields of a user's view whose changes are noted. */
export function changingView(machine: MachineRecord, access: Access) {
  const { grant, userId } = access;
  const { offOrder } = machine;
  const view: Omit<ReturnType<typeof versionedView>, 'latest' | 'offWhenBack'> = versionedView(machine);
  return Object.assign(view, {
    lat: grant ? null : machine.lat,
    lng: grant ? null : machine.lng,
    latest: latestFor(machine, access),
    offWhenBack: offOrder && { until: isoTime(offOrder.until), canCancel: mayCancelOrder(machine, userId) },
  });
}

export function machineView(machine: MachineRecord, access: Access): Machine {
  const { grant } = access;
  return Object.assign(changingView(machine, access), {
    version: machine.version,
    lastSeen: isoTime(machine.lastSeen),
    createdAt: isoTime(machine.createdAt),
    role: grant ? 'guest' as const : 'owner' as const,
    grant: grant && { endsAt: isoTime(grant.endsAt), canEditSchedule: grant.canEditSchedule },
  });
}
