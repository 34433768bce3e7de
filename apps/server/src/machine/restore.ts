import type { Change } from './change';
import { SETTING_TYPES } from '@scent/core';
import { dismissMiss } from './misses';
import { failCommands } from './open-commands';
import { endOrder } from './orders';
import { loseLinkUnseen } from './presence';
import { isRemoved } from './record';

/** Nothing that was under way when the backup was made may go on now. */
export function restoreFromBackup(change: Change): void {
  const { machine, now } = change;
  failCommands(change, () => 'timeout');
  endOrder(change);
  SETTING_TYPES.forEach(setting => dismissMiss(change, { setting }));
  loseLinkUnseen(change);
  // The bottle may have been changed since, so the machine's next totals are a new starting point.
  machine.oil = { ...machine.oil, totals: null, levelAsOf: machine.oil.levelAsOf ?? machine.lastSeen };
  machine.version = Math.max(machine.version, now);
  change.deleted = isRemoved(machine);
}
