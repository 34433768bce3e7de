import type { Report } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, OpenCommand } from './record';
import { hasSetting, sameSlots, withSetting } from '@scent/core';
import { findPress, takePress } from './button';
import { noteWentBack, takeCounters } from './counters';
import { reviewLatest } from './latest';
import { alertMissedOff } from './misses';
import { countWork, switchOffIfEmpty } from './oil';
import { takeAck } from './open-commands';
import { owe, takeOwnAnswer } from './own-commands';
import { isSetting } from './record';
import { fulfilOrder } from './servers-off';
import { refreshOffset } from './time';
import { dropAnswered } from './unanswered';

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
  machine.reportedSeq = report.seq;
  takeCounters(machine, report);
  machine.firmware = report.firmware ?? machine.firmware;
  machine.power = report.power ?? machine.power;
  machine.intensity = report.intensity ?? machine.intensity;
  machine.hasTimers = report.timer !== undefined;
  machine.timer = report.timer === 'unknown' ? machine.timer : report.timer ?? null;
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

/** After a repeat, an `ok` with another value may only mean that the button was pressed in between. */
function beliesItsOk(machine: MachineRecord, report: Report, { what, sendings }: OpenCommand): boolean {
  if (!report.ack?.ok || sendings !== 1 || !isSetting(what))
    return false;
  const asked = withSetting(machine, what);
  const { power = asked.power, intensity = asked.intensity, slots = asked.slots } = report;
  return !hasSetting({ power, intensity, slots, timer: asked.timer }, what);
}

function drawConclusions(change: Change): void {
  reviewLatest(change);
  fulfilOrder(change);
  alertMissedOff(change);
  switchOffIfEmpty(change);
}

/** The only way in for a machine's state. Returns false if the connection no longer speaks for a machine. */
export function takeReport(change: Change, { report, link, claimHash }: ReportArrived): boolean {
  const { machine } = change;
  if (machine.claim.hash !== claimHash)
    return false;

  const newer = isNewer(report, machine);
  const answered = report.ack ? machine.open.find(({ wireId }) => wireId === report.ack?.id) : undefined;
  const belied = answered !== undefined && beliesItsOk(machine, report, answered);
  const press = newer && !belied ? findPress(machine, report, report.ack?.ok ? answered?.seq : undefined) : undefined;
  if (newer) {
    takeState(change, report);
    dropAnswered(machine, report, report.ack?.reason === 'expired' ? undefined : answered?.seq);
    if (machine.link !== link)
      takeLink(change, link);
  }
  else {
    noteWentBack(change, report, link);
  }
  // An overtaken report changes no state, but its acknowledgement is still the machine's word.
  const ack = report.ack && belied ? { ...report.ack, ok: false, reason: 'unchanged' } : report.ack;
  const settled = ack && takeAck(change, ack);
  if (ack && settled)
    takeOwnAnswer(change, settled, ack);
  if (change.deleted)
    return false;
  if (press)
    takePress(change, press);
  if (newer)
    drawConclusions(change);
  return true;
}
