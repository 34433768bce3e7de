import type { OilState, Report } from '@scent/core';
import type { Change } from './change';
import type { Ask, MachineRecord } from './record';
import { addUse, daysLeft, isoTime, needsOil, oilPercent, oilUsed, remainingMl } from '@scent/core';
import { miss, OFF, openAsk } from './asks';
import { newDeedId, noteDeed } from './deeds';
import { failCommands } from './open-commands';
import { powerIsOpen, tryAgain } from './orders';
import { isSetting } from './record';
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

/** The server's own Off for an empty bottle, until it is confirmed or no longer wanted. */
function offForOil({ latest: { power: ask } }: MachineRecord): Ask | undefined {
  return ask?.cause === 'oil_empty' && ask.result !== 'done' && ask.reason !== 'superseded' ? ask : undefined;
}

function askOff(change: Change): Ask {
  const ask = openAsk(change, { setting: OFF, cause: 'oil_empty', actionId: newDeedId(change, 'oil_empty') });
  noteDeed(change, { actionId: ask.actionId, order: ask.order, setting: OFF, cause: 'oil_empty', result: 'waiting' });
  return ask;
}

export function switchOffIfEmpty(change: Change): void {
  const { machine } = change;
  if (machine.ownerId === null || !isOutOfOil(machine))
    return;
  failCommands(change, ({ what }) => isSetting(what) && needsOil(what) && 'oil_empty');
  if (machine.power === 'on' && !powerIsOpen(machine))
    tryAgain(change, offForOil(machine) ?? askOff(change));
}

/** With oil in the bottle nobody wants that Off any more, unless a user has asked for it too. */
function withdrawOff(change: Change): void {
  const ask = offForOil(change.machine);
  if (!ask || ask.whenBack || isOutOfOil(change.machine))
    return;
  failCommands(change, ({ what, from }) => what.type === 'power' && from === null && 'superseded');
  miss(change, ask, { result: ask.result === 'waiting' ? 'unconfirmed' : ask.result, reason: 'superseded' });
}

export function refill(change: Change): void {
  const { machine, now } = change;
  const resetWhileAway = machine.link === null;
  machine.oil = { ...machine.oil, usedMl: 0, lastResetAt: now, resetWhileAway, levelAsOf: undefined };
  withdrawOff(change);
}

export function setCapacity(change: Change, { capacityMl }: { capacityMl: number }): void {
  change.machine.oil = { ...change.machine.oil, capacityMl };
  switchOffIfEmpty(change);
  withdrawOff(change);
}

export function oilView({ id, oil }: MachineRecord, now: number): OilState {
  return {
    machineId: id,
    capacityMl: oil.capacityMl,
    remainingMl: remainingMl(oil),
    mlPerWorkSecAtLevel1: oil.rate,
    lastResetAt: isoTime(oil.lastResetAt),
    levelAsOf: oil.levelAsOf === undefined ? null : isoTime(oil.levelAsOf),
    percent: oilPercent(oil),
    daysLeft: daysLeft(oil, now),
  };
}
