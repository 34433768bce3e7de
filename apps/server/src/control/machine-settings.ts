import type { Machine, MachineChanges } from '@scent/core';
import type { Context } from '../fleet/context';
import type { OwnedMachine } from '../sharing/access';
import { invalid } from '../base/api-error';
import { knownTimeZone } from '../base/time-zones';
import { failCommands } from '../features/commands/open-commands';
import { owe } from '../features/commands/own-commands';
import { refreshOffset } from '../features/local-time/machine-time';
import { newMachineRecord } from '../features/machines/machine-record';
import { machineView } from '../features/machines/machine-view';
import { asOwner, OWNER } from '../sharing/access';

export async function updateMachine(context: Context, machine: OwnedMachine, changes: MachineChanges): Promise<Machine> {
  const updated = await asOwner(context, machine, (record, { now }) => {
    const { name = record.name, place = record.place, lat = record.lat, lng = record.lng } = changes;
    const timeZone = changes.timeZone ? knownTimeZone(changes.timeZone) : record.timeZone;
    if ((lat === null) !== (lng === null))
      throw invalid(lat === null ? 'lat' : 'lng', 'Give both lat and lng, or neither');

    if (name !== record.name)
      owe(record, 'name');
    if (timeZone !== record.timeZone)
      owe(record, 'time');
    Object.assign(record, { name, place, lat, lng, timeZone });
    refreshOffset(record, now);
    return record;
  });
  return machineView(updated, OWNER);
}

export function removeMachine(context: Context, machine: OwnedMachine): Promise<void> {
  return asOwner(context, machine, async (record, turn) => {
    const { tx, now } = turn;
    failCommands(turn, record, () => 'not_found');
    await tx.sql.deleteFrom('grants').where('machineId', '=', record.id).execute();
    await tx.sql.deleteFrom('alerts').where('machineId', '=', record.id).execute();
    turn.alerts = turn.alerts.filter(alert => alert.machineId !== record.id);

    // Only what it takes to reach the machine is kept, until it has been reset.
    const { id, version, link, lastSeen, boot, rev, uptimeMs, seq } = record;
    Object.assign(record, newMachineRecord(record.serial, record.claim, now), { id, version, link, lastSeen, boot, rev, uptimeMs, seq });
    owe(record, 'reset');
  });
}
