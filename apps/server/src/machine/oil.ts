import type { OilState, Report } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord } from './record';
import { addUse, daysLeft, isoTime, needsOil, oilPercent, oilUsed, remainingMl } from '@scent/core';
import { failCommands } from './open-commands';
import { isSetting } from './record';
import { switchOff } from './servers-off';
import { readMeter, sameTotals } from './work-meter';

export function isOutOfOil(machine: MachineRecord): boolean {
  return remainingMl(machine.oil) === 0;
}

/** Books the work since the last report. The ledger stays the same object if that changes nothing. */
export function countWork(change: Change, report: Report): void {
  const { machine, now } = change;
  const { workSec: totals, mlPerWorkSecAtLevel1: rate = machine.oil.rate } = report;
  if (rate !== machine.oil.rate)
    machine.oil = { ...machine.oil, rate };
  const { oil, lastSeen } = machine;
  const added = readMeter(change, report);
  if (!totals || !added || (sameTotals(oil.totals, totals) && !oil.resetWhileAway))
    return;

  const ml = oilUsed(added, rate);
  const spansReset = oil.resetWhileAway && now > lastSeen;
  const shareSinceReset = spansReset ? Math.min(1, Math.max(0, now - oil.lastResetAt) / (now - lastSeen)) : 1;
  const history = addUse(oil.history, ml, { from: lastSeen, to: now });
  machine.oil = { ...oil, totals, resetWhileAway: false, usedMl: oil.usedMl + ml * shareSinceReset, history };
}

export function switchOffIfEmpty(change: Change): void {
  const { machine } = change;
  if (machine.ownerId === null || !isOutOfOil(machine))
    return;
  failCommands(change, ({ what }) => isSetting(what) && needsOil(what) && 'oil_empty');
  if (machine.power === 'on')
    switchOff(change, 'oil_empty');
}

export function refill({ machine, now }: Change): void {
  machine.oil = { ...machine.oil, usedMl: 0, lastResetAt: now, resetWhileAway: machine.link === null };
}

export function setCapacity(change: Change, { capacityMl }: { capacityMl: number }): void {
  change.machine.oil = { ...change.machine.oil, capacityMl };
  switchOffIfEmpty(change);
}

export function oilView({ id, oil }: MachineRecord, now: number): OilState {
  return {
    machineId: id,
    capacityMl: oil.capacityMl,
    remainingMl: remainingMl(oil),
    mlPerWorkSecAtLevel1: oil.rate,
    lastResetAt: isoTime(oil.lastResetAt),
    levelAsOf: null,
    percent: oilPercent(oil),
    daysLeft: daysLeft(oil, now),
  };
}
