import type { Machine, MachinePatch } from '@scent/core';
import type { MachineRecord } from './record';
import type { Access } from './view';
import { fieldsChangedSince } from './version';
import { machineView } from './view';

/** What brings a view of this version, or of any later one, up to date. */
export function patchSince(machine: MachineRecord, access: Access, version: number): MachinePatch {
  const view = machineView(machine, access);
  const fields = fieldsChangedSince(machine, version) as (keyof Machine)[];
  // It moves without a new version, and matters once the machine has gone.
  if (fields.includes('connected') || fields.includes('online'))
    fields.push('lastSeen');
  return Object.assign(Object.fromEntries(fields.map(field => [field, view[field]])), { version: view.version });
}
