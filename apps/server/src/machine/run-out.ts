import type { Change } from './change';
import type { Ask, MachineRecord } from './record';
import { currentSetting, endOf } from '@scent/core';
import { latestAsks, setLatest } from './asks';
import { nextSwitchOffDue, takeDueSwitchOff, takeMissedSwitchOff } from './switch-offs';

/** A missed timer is marked until its end, and a missed "End timer" until the machine's own has ended anyway. */
function markEndsAt(machine: MachineRecord, { setting, marked }: Ask): number {
  if (!marked)
    return Infinity;
  return endOf(setting) < Infinity ? endOf(setting) : endOf(currentSetting(machine, setting.type));
}

/** What follows when a timer's time is up, whether the machine has it or missed it. */
export function takeRunOut(change: Change): void {
  takeDueSwitchOff(change);
  for (const ask of latestAsks(change.machine)) {
    if (change.now >= markEndsAt(change.machine, ask)) {
      setLatest(change, { ...ask, marked: undefined });
      takeMissedSwitchOff(change, ask);
    }
  }
}

export function nextRunOutDue(machine: MachineRecord): number {
  return Math.min(nextSwitchOffDue(machine), ...latestAsks(machine).map(ask => markEndsAt(machine, ask)));
}
