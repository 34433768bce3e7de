import type { MachineProfile, MachineRecord, MachineState } from '../machine/record';
import { newMachineRecord } from '../machine/record';

export function profileOf(record: MachineRecord): MachineProfile {
  return {
    id: record.id,
    serial: record.serial,
    ownerId: record.ownerId,
    claim: record.claim,
    createdAt: record.createdAt,
    name: record.name,
    place: record.place,
    lat: record.lat,
    lng: record.lng,
    timeZone: record.timeZone,
    offset: record.offset,
    firmware: record.firmware,
    slots: record.slots,
    oil: record.oil,
    meter: record.meter,
  };
}

export function stateOf(record: MachineRecord): MachineState {
  return {
    version: record.version,
    clock: record.clock,
    changedAt: record.changedAt,
    link: record.link,
    online: record.online,
    lastSeen: record.lastSeen,
    boot: record.boot,
    rev: record.rev,
    wentBack: record.wentBack,
    uptimeMs: record.uptimeMs,
    power: record.power,
    intensity: record.intensity,
    timer: record.timer,
    hasTimers: record.hasTimers,
    timerSetBy: record.timerSetBy,
    bookedSwitchOffs: record.bookedSwitchOffs,
    switchOffIsDue: record.switchOffIsDue,
    fault: record.fault,
    alerted: record.alerted,
    clearedAt: record.clearedAt,
    quietUntil: record.quietUntil,
    seq: record.seq,
    open: record.open,
    owed: record.owed,
    leftovers: record.leftovers,
    refusedAt: record.refusedAt,
    taps: record.taps,
    latest: record.latest,
    unanswered: record.unanswered,
    reportedSeq: record.reportedSeq,
    nextTryAt: record.nextTryAt,
  };
}

/** Laid over a new record, so a field that the stored JSON lacks has its starting value. */
export function parseRecord(row: { profile: string; state: string }): MachineRecord {
  const profile = JSON.parse(row.profile) as MachineProfile;
  return Object.assign(newMachineRecord(profile, 0), profile, JSON.parse(row.state) as MachineState);
}
