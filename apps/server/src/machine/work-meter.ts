import type { Report } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, Moment, WorkReading } from './record';
import { MAX_WORK_SEC, SECOND } from '@scent/core';

/** For totals and clocks that are rounded to seconds. */
const SLACK_SEC = 5;
/** A report that takes longer than this has lost its link. */
const LONGEST_WAY_SEC = 30;

function secondsBetween(from: Moment, to: Moment): number {
  if (from.boot === to.boot && from.uptimeMs <= to.uptimeMs)
    return (to.uptimeMs - from.uptimeMs) / SECOND;
  // A clock that has been set back says nothing of the time that has passed.
  return to.at < from.at ? Infinity : (to.at - from.at) / SECOND + LONGEST_WAY_SEC;
}

const lastReport = ({ boot, uptimeMs, lastSeen }: MachineRecord): Moment => ({ boot, uptimeMs, at: lastSeen });

/** The most work that can have been done since the totals that were last believed. */
function secondsAvailable(machine: MachineRecord, reading: WorkReading): number {
  const { since, doubted } = machine.meter;
  const sinceReport = secondsBetween(lastReport(machine), reading);
  const sinceBelieved = Math.max(sinceReport, since ? secondsBetween(since, reading) : 0);
  // Firmware may add a stretch of work only when it ends, so the last report can have been behind by one.
  return doubted ? sinceBelieved : Math.min(sinceBelieved, sinceReport + MAX_WORK_SEC);
}

/** The work by level that leads from one set of totals to the next, if it fits into that time. */
function workBetween(from: readonly number[], to: readonly number[], availableSec: number): number[] | undefined {
  const added = to.map((seconds, level) => seconds - from[level]!);
  const sum = added.reduce((total, seconds) => total + seconds, 0);
  return added.every(seconds => seconds >= 0) && sum <= availableSec + SLACK_SEC ? added : undefined;
}

/** An impossible reading is either a glitch, or the machine counts on from it. The next one tells which. */
function possibleWork(machine: MachineRecord, reading: WorkReading): number[] | undefined {
  const { oil: { totals }, meter: { doubted } } = machine;
  const fell = totals?.some((seconds, level) => reading.totals[level]! < seconds);
  // In a later boot, lower totals mean that the machine has lost them and counts anew.
  if (!totals || (fell && reading.boot !== machine.boot))
    return reading.totals.map(() => 0);
  const sinceDoubted = doubted && workBetween(doubted.totals, reading.totals, secondsBetween(doubted, reading));
  return workBetween(totals, reading.totals, secondsAvailable(machine, reading)) ?? sinceDoubted ?? undefined;
}

/** The seconds of work by level that a newer report adds. Undefined if it has no totals that can be believed. */
export function readMeter({ machine, now, effects }: Change, report: Report): number[] | undefined {
  const { boot, uptimeMs, workSec: totals } = report;
  if (!totals)
    return;
  const reading = { boot, uptimeMs, at: now, totals };
  const added = possibleWork(machine, reading);
  const { oil, meter } = machine;
  if (!added) {
    machine.meter = { since: meter.since ?? lastReport(machine), doubted: reading };
    // Once for a run of them.
    if (!meter.doubted) {
      const fields = { serial: machine.serial, before: oil.totals, reported: totals };
      effects.push({ type: 'warning', message: 'Ignored work totals that the time passed can\'t explain', fields });
    }
  }
  else if (meter.doubted || !sameTotals(oil.totals, totals)) {
    machine.meter = { since: { boot, uptimeMs, at: now }, doubted: null };
  }
  return added;
}

export function sameTotals(known: readonly number[] | null, reported: readonly number[]): boolean {
  return reported.every((seconds, level) => seconds === known?.[level]);
}
