import type { MachinePatch } from '@scent/core';
import type { MachineRecord } from './record';
import type { Access } from './view';
import { isoTime } from '@scent/core';
import { asksChangedSince, fieldsChangedSince } from './version';
import { changingView } from './view';

function pick<Whole>(whole: Whole, keys: (keyof Whole)[]): Partial<Whole> {
  const part: Partial<Whole> = {};
  for (const key of keys)
    part[key] = whole[key];
  return part;
}

/** What brings a view of this version, or of any later one, up to date. */
export function patchSince(machine: MachineRecord, access: Access, version: number): MachinePatch {
  const view = changingView(machine, access);
  const fields = fieldsChangedSince(machine, version);
  const patch: MachinePatch = { version: view.version };
  // It moves without a new version, and matters once the machine has gone.
  if (fields.includes('connected') || fields.includes('online'))
    patch.lastSeen = isoTime(machine.lastSeen);
  if (access.grant && access.grant.startsAt > version)
    fields.push('grant');
  const types = asksChangedSince(machine, version);
  // Only the whole of `latest` can say that an ask has left the user's view.
  const byType = types.length > 0 && types.every(type => view.latest[type]);
  if (byType)
    patch.newLatest = pick(view.latest, types);
  return Object.assign(patch, pick(view, byType ? fields.filter(field => field !== 'latest') : fields));
}
