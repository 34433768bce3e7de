import type { Report, SettingValues } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, OpenCommand } from './record';
import { ACK_MARGIN_MS, endOf, hasSetting, sameSlots, sameTimer, withSetting } from '@scent/core';
import { confirm, reviewLatest } from './asks';
import { findPress, takePress } from './button';
import { noteWentBack, takeCounters } from './counters';
import { creditChanges } from './credit';
import { alertMissedOff } from './misses';
import { countWork, switchOffIfEmpty } from './oil';
import { takeAck } from './open-commands';
import { owe, takeOwnAnswer } from './own-commands';
import { isSetting } from './record';
import { sendOpenCommandsNow } from './sending';
import { isOverdue, takeSwitchOff } from './switch-offs';
import { refreshOffset } from './time';
import { dropAnswered } from './unanswered';

/** A report, with the connection that it came by and the claim that this was let in under. */
export type ReportArrived = { report: Report; link: string; claimHash: string };

function isNewer(report: Report, machine: MachineRecord): boolean {
  return report.boot > machine.boot || (report.boot === machine.boot && report.rev > machine.rev);
}

/** What the report doesn't say, or says again, stays as it is known. */
function valuesIn(report: Report, known: SettingValues): SettingValues {
  const { power = known.power, intensity = known.intensity, slots = known.slots, timer = null } = report;
  return {
    power,
    intensity,
    slots: sameSlots(slots, known.slots) ? known.slots : slots,
    timer: timer === 'unknown' || sameTimer(timer, known.timer) ? known.timer : timer,
  };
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
  machine.fault = report.fault ?? machine.fault;
  machine.hasTimers = report.timer !== undefined;
  const { power, intensity, slots, timer } = machine;
  Object.assign(machine, valuesIn(report, machine));
  machine.switchOffIsDue = isOverdue(machine, now);
  creditChanges(change, { power, intensity, slots, timer }, report);
}

function takeLink(change: Change, link: string): void {
  const { machine } = change;
  machine.link = link;
  sendOpenCommandsNow(change);
  if (machine.ownerId !== null) {
    refreshOffset(change);
    owe(machine, 'time');
  }
}

/** After a repeat, an `ok` with another value may only mean that the button was pressed in between. */
function beliesItsOk({ machine, now }: Change, report: Report, { what, sendings }: OpenCommand): boolean {
  // A timer that ends as it arrives is never reported.
  if (!report.ack?.ok || sendings !== 1 || !isSetting(what) || endOf(what) <= now + ACK_MARGIN_MS)
    return false;
  return !hasSetting(valuesIn(report, withSetting(machine, what)), what);
}

/** A timer may have run and ended between two reports. `seq` still tells, if it was the last thing carried out. */
function confirmRunOut(change: Change, report: Report): void {
  const ask = change.machine.latest.timer;
  const last = change.machine.unanswered.find(({ seq }) => seq === report.seq);
  const isUnanswered = ask?.result === 'unconfirmed' || (ask?.result === 'waiting' && !report.ack);
  if (isUnanswered && ask.order === last?.ask?.order && report.timer === null)
    confirm(change, ask);
}

function drawConclusions(change: Change): void {
  reviewLatest(change);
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
  const belied = answered !== undefined && beliesItsOk(change, report, answered);
  const okSeq = report.ack?.ok ? answered?.seq : undefined;
  const wasOverdue = isOverdue(machine, change.now);
  const offByTimer = newer && takeSwitchOff(change, report);
  const press = newer && !belied && !offByTimer ? findPress(machine, report, okSeq) : undefined;
  if (newer) {
    takeState(change, report);
    confirmRunOut(change, report);
    dropAnswered(machine, report, report.ack?.reason === 'expired' ? undefined : answered?.seq);
    if (machine.link !== link)
      takeLink(change, link);
    else if (wasOverdue && !isOverdue(machine, change.now))
      sendOpenCommandsNow(change);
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
