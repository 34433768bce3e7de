import type { Report } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { sameSlots } from '@scent/core';
import { countWork, switchOffIfEmpty } from './oil';
import { takeAck } from './open-commands';
import { owe, takeOwnAnswer } from './own-commands';
import { refreshOffset } from './time';

/** A report, with the connection that it came by and the claim that this was let in under. */
export type ReportArrived = { report: Report; link: string; claimHash: string };

function isNewer(report: Report, machine: MachineRecord): boolean {
  return report.boot > machine.boot || (report.boot === machine.boot && report.rev > machine.rev);
}

function takeState(change: Change, report: Report): void {
  const { machine, now } = change;
  countWork(change, report);
  machine.boot = report.boot;
  machine.rev = report.rev;
  machine.uptimeMs = report.uptimeMs;
  machine.lastSeen = now;
  machine.online = true;
  machine.quietUntil = 0;
  machine.seq = Math.max(machine.seq, report.seq);
  machine.firmware = report.firmware ?? machine.firmware;
  machine.power = report.power ?? machine.power;
  machine.intensity = report.intensity ?? machine.intensity;
  machine.fault = report.fault ?? machine.fault;
  if (report.slots && !sameSlots(report.slots, machine.slots))
    machine.slots = report.slots;
}

function takeLink(change: Change, link: string): void {
  const { machine, now } = change;
  machine.link = link;
  machine.open = machine.open.map(command => ({ ...command, sendAt: now }));
  if (machine.ownerId !== null) {
    refreshOffset(change);
    owe(machine, 'time');
  }
}

/** The only way in for a machine's state. Returns false if the connection no longer speaks for a machine. */
export function takeReport(change: Change, { report, link, claimHash }: ReportArrived): boolean {
  const { machine } = change;
  if (machine.claim.hash !== claimHash)
    return false;

  const newer = isNewer(report, machine);
  if (newer) {
    takeState(change, report);
    if (machine.link !== link)
      takeLink(change, link);
  }
  // An overtaken report changes no state, but its acknowledgement is still the machine's word.
  const settled = report.ack && takeAck(change, report.ack);
  if (report.ack && settled)
    takeOwnAnswer(change, settled, report.ack);
  if (change.deleted)
    return false;
  if (newer)
    switchOffIfEmpty(change);
  return true;
}
