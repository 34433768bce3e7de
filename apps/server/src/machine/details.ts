import type { MachineChanges } from '@scent/core';
import type { Change } from './change';
import { Refusal } from './change';
import { owe } from './own-commands';
import { refreshOffset } from './time';

/** The owner's edit of name, place or time zone. */
export function editDetails(change: Change, { changes }: { changes: MachineChanges }): Refusal | undefined {
  const { machine } = change;
  const { name = machine.name, place = machine.place, timeZone = machine.timeZone } = changes;
  const { lat = machine.lat, lng = machine.lng } = changes;
  if ((lat === null) !== (lng === null)) {
    const field = lat === null ? 'lat' : 'lng';
    return new Refusal('invalid', { field, message: `${field}: Give both lat and lng, or neither` });
  }

  if (name !== machine.name)
    owe(machine, 'name');
  if (timeZone !== machine.timeZone)
    owe(machine, 'time');
  Object.assign(machine, { name, place, lat, lng, timeZone });
  refreshOffset(change);
}
