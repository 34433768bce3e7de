import type { Machine, MachineChanges } from '@scent/core';
import type { Context } from '../../context';
import type { OwnedMachine } from '../grants/access';
import { invalid } from '../../api-error';
import { failCommands } from '../commands/open-commands';
import { owe } from '../commands/own-commands';
import { asOwner, OWNER } from '../grants/access';
import { refreshOffset } from '../local-time/machine-time';
import { knownTimeZone } from '../local-time/zone-offset';
import { newMachineRecord } from './machine-record';
import { machineView } from './machine-view';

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
