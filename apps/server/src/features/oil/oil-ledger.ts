import type { OilState, Report } from '@scent/core';
import type { MachineRecord, OilLedger } from '../machines/machine-record';
import { addUse, daysLeft, isoTime, oilPercent, oilUsed, remainingMl } from '@scent/core';

export function isOutOfOil(record: MachineRecord): boolean {
  return remainingMl(record.oil) === 0;
}

/** The ledger after the work since the last report. It is the same object if that changes nothing. */
export function countWork({ oil, boot, lastSeen }: MachineRecord, report: Report, now: number): OilLedger {
  const { workSec: totals, mlPerWorkSecAtLevel1: rate = oil.rate } = report;
  const rated = rate === oil.rate ? oil : { ...oil, rate };
  if (!totals)
    return rated;
  const added = totals.map((seconds, level) => seconds - (oil.totals?.[level] ?? seconds));
  // In a later boot the machine has lost its totals and counts anew. Within one boot they can't fall.
  if (added.some(seconds => seconds < 0))
    return report.boot === boot ? rated : { ...rated, totals };
  if (oil.totals && !oil.resetWhileAway && added.every(seconds => seconds === 0))
    return rated;

  const ml = oilUsed(added, rate);
  const shareSinceReset = oil.resetWhileAway && now > lastSeen ? Math.min(1, (now - oil.lastResetAt) / (now - lastSeen)) : 1;
  return { ...rated, totals, resetWhileAway: false, usedMl: oil.usedMl + ml * shareSinceReset, history: addUse(oil.history, ml, { from: lastSeen, to: now }) };
}

export function refill(record: MachineRecord, now: number): void {
  record.oil = { ...record.oil, usedMl: 0, lastResetAt: now, resetWhileAway: record.link === null };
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
