import type { Change } from './change';
import { SETTING_TYPES } from '@scent/core';
import { dismissMiss } from './misses';
import { failCommands } from './open-commands';
import { loseLinkUnseen } from './presence';
import { isRemoved } from './record';

/** Nothing that was under way when the backup was made may go on now. */
export function restoreFromBackup(change: Change): void {
  const { machine, now } = change;
  failCommands(change, () => 'timeout');
  machine.offOrder = null;
  SETTING_TYPES.forEach(setting => dismissMiss(change, { setting }));
  loseLinkUnseen(change);
  machine.version = Math.max(machine.version, now);
  change.deleted = isRemoved(machine);
}
