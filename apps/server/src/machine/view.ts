import type { Machine, Miss } from '@scent/core';
import type { MachineRecord, Order } from './record';
import { isoTime, LATEST_STATES, oilPercent } from '@scent/core';
import { latestAsks } from './asks';
import { faultsOf } from './incidents';
import { isMiss } from './misses';
import { mayCancelOrder, orderFor } from './orders';

export type GuestTerms = { id: string; startsAt: number; endsAt: number; canEditSchedule: boolean };

/** On what terms a user has a machine. The owner needs no grant. */
export type Access = { userId: string; grant: GuestTerms | null };

const KNOWN_FAULTS = ['none', 'pump', 'fan', 'oil_empty'];

function missesOf(machine: MachineRecord): Miss[] {
  return latestAsks(machine)
    .filter(ask => isMiss(machine, ask))
    .map(({ setting, reason = 'timeout', order, actionId }) => (
      { ...setting, reason, at: isoTime(order), action: actionId }
    ));
}

/** A guest learns nothing of what was asked before their access began, but for a miss that still stands. */
function latestFor(machine: MachineRecord, { userId, grant }: Access): Machine['latest'] {
  const since = grant?.startsAt ?? 0;
  const seen: Machine['latest'] = {};
  for (const ask of latestAsks(machine).filter(({ order, marked }) => order >= since || marked)) {
    const { setting, order, result, reason, cause, from } = ask;
    const otherOrder = ask.otherOrder >= since ? ask.otherOrder : 0;
    const own = from?.userId === userId ? { id: from.id, clientId: from.clientId, before: from.before } : undefined;
    const unmarked = (result === 'unconfirmed' && !ask.marked) || undefined;
    seen[setting.type] = { order, otherOrder, state: LATEST_STATES[result], reason, cause, own, unmarked, ...setting };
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
    fault,
    faults,
    unknownFault: KNOWN_FAULTS.includes(machine.fault) ? null : machine.fault,
    oilPercent: oilPercent(machine.oil),
    latest: machine.latest,
    missed: missesOf(machine),
    offWhenBack: orderFor(machine, 'off'),
    onWhenBack: orderFor(machine, 'on'),
  };
}

/** A guest's view also changes when one grant follows another, of which the machine's record knows nothing. */
function versionFor({ version }: MachineRecord, { grant }: Access): number {
  return grant ? Math.max(version, grant.startsAt - 1) : version;
}

/** The fields of a user's view that a patch may hold. */
export function changingView(machine: MachineRecord, access: Access) {
  const { grant, userId } = access;
  const view: Omit<ReturnType<typeof versionedView>, 'latest' | 'offWhenBack' | 'onWhenBack'> = versionedView(machine);
  const orderView = (order: Order | undefined) => (
    order ? { until: isoTime(order.until), canCancel: mayCancelOrder(machine, userId) } : null
  );
  return Object.assign(view, {
    lat: grant ? null : machine.lat,
    lng: grant ? null : machine.lng,
    latest: latestFor(machine, access),
    offWhenBack: orderView(orderFor(machine, 'off')),
    onWhenBack: orderView(orderFor(machine, 'on')),
    version: versionFor(machine, access),
    grant: grant && { endsAt: isoTime(grant.endsAt), canEditSchedule: grant.canEditSchedule },
  });
}

export function machineView(machine: MachineRecord, access: Access): Machine {
  return Object.assign(changingView(machine, access), {
    lastSeen: isoTime(machine.lastSeen),
    createdAt: isoTime(machine.createdAt),
    role: access.grant ? 'guest' as const : 'owner' as const,
  });
}
