import type { OilState, Report, Setting } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, OilLedger, OpenCommand } from './record';
import { addUse, daysLeft, isoTime, isSettingType, needsOil, oilPercent, oilUsed, remainingMl } from '@scent/core';
import { failCommands } from './open-commands';
import { openOwnCommand } from './own-commands';

export function isOutOfOil(machine: MachineRecord): boolean {
  return remainingMl(machine.oil) === 0;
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
  const spansReset = oil.resetWhileAway && now > lastSeen;
  const shareSinceReset = spansReset ? Math.min(1, (now - oil.lastResetAt) / (now - lastSeen)) : 1;
  const history = addUse(oil.history, ml, { from: lastSeen, to: now });
  return { ...rated, totals, resetWhileAway: false, usedMl: oil.usedMl + ml * shareSinceReset, history };
}

function isSetting(what: OpenCommand['what']): what is Setting {
  return isSettingType(what.type);
}

export function switchOffIfEmpty(change: Change): void {
  const { machine } = change;
  if (machine.ownerId === null || !isOutOfOil(machine))
    return;
  failCommands(change, ({ what }) => isSetting(what) && needsOil(what) && 'oil_empty');
  if (machine.power === 'on')
    openOwnCommand(change, { type: 'power', payload: { power: 'off' } });
}

export function refill({ machine, now }: Change): void {
  machine.oil = { ...machine.oil, usedMl: 0, lastResetAt: now, resetWhileAway: machine.link === null };
  machine.alerted = machine.alerted.filter(kind => kind !== 'oil_low');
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
    percent: oilPercent(oil),
    daysLeft: daysLeft(oil, now),
  };
}
