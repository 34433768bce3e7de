import type { SettingType } from '@scent/core';
import type { Change } from './change';
import type { Ask, MachineRecord } from './record';
import { powerOf, remainingMl, supports } from '@scent/core';
import { restsAt, setLatest } from './asks';

/**
 * A silent machine that last reported the asked value has missed nothing, as far as is known. The mark
 * stays on the ask all the same, until a report has shown that.
 */
export function isMiss(machine: MachineRecord, ask: Ask): boolean {
  return ask.marked === true && !restsAt(machine, ask.setting) && supports(machine, ask.setting.type);
}

function missedOff(machine: MachineRecord): Ask | undefined {
  const ask = machine.latest.power;
  return ask && powerOf(ask.setting) === 'off' && isMiss(machine, ask) ? ask : undefined;
}

/** With an `order`, only that very miss. */
export function dismissMiss(change: Change, { setting, order }: { setting: SettingType; order?: number }): void {
  const ask = change.machine.latest[setting];
  if (ask?.marked && (order ?? ask.order) === ask.order)
    setLatest(change, { ...ask, marked: undefined });
}

/** For a new report: the owner is told once that a machine which should be off is running. */
export function alertMissedOff(change: Change): void {
  const { machine, effects } = change;
  const ask = missedOff(machine);
  const stillOn = ask?.result === 'failed' && machine.power === 'on';
  // An empty bottle has an alert of its own.
  const serverKeepsTrying = ask?.whenBack !== undefined || remainingMl(machine.oil) === 0;
  if (!stillOn || ask.alerted || serverKeepsTrying || machine.ownerId === null)
    return;
  setLatest(change, { ...ask, alerted: true });
  const message = `${machine.name} didn't switch off`;
  effects.push({ type: 'alert', alert: { userId: machine.ownerId, machineId: machine.id, kind: 'missed', message } });
}
