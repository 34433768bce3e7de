import type { OilState, Report } from '@scent/core';
import type { MachineRecord } from '../machines/machine-record';
import { addUse, daysLeft, oilPercent, oilUsed, remainingMl } from '@scent/core';
import { isoTime } from '../../context';

export function isOutOfOil(record: MachineRecord): boolean {
  return remainingMl(record.oil) === 0;
}

/** Counts the work since the last report. Call it before the record takes on the report's boot and time. */
export function countWork(record: MachineRecord, report: Report, now: number): void {
  const { oil } = record;
  const { totals } = oil;
  oil.rate = report.mlPerWorkSecAtLevel1 ?? oil.rate;
  if (!report.workSec)
    return;

  const added = report.workSec.map((seconds, level) => seconds - (totals?.[level] ?? seconds));
  if (added.some(seconds => seconds < 0)) {
    // In a later boot the machine has lost its totals and counts anew. Within one boot they can't fall.
    if (report.boot !== record.boot)
      oil.totals = report.workSec;
    return;
  }
  const ml = oilUsed(added, oil.rate);
  if (ml > 0) {
    const spansReset = oil.resetWhileAway && now > record.lastSeen;
    oil.usedMl += spansReset ? (ml * (now - oil.lastResetAt)) / (now - record.lastSeen) : ml;
    oil.history = addUse(oil.history, ml, { from: record.lastSeen, to: now });
  }
  oil.totals = report.workSec;
  oil.resetWhileAway = false;
}

export function refill(record: MachineRecord, now: number): void {
  Object.assign(record.oil, { usedMl: 0, lastResetAt: now, resetWhileAway: record.link === null });
  record.alerted = record.alerted.filter(kind => kind !== 'oil_low');
}

export function oilView({ id, oil }: MachineRecord, now: number): OilState {
  return {
    machineId: id,
    capacityMl: oil.capacityMl,
    remainingMl: remainingMl(oil),
    mlPerWorkSecAtLevel1: oil.rate,
    lastResetAt: isoTime(oil.lastResetAt),
    percent: oilPercent(oil),
    daysLeft: daysLeft(oil, now),
  };
}
