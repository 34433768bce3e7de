import type { Machine, MachineChanges } from '@scent/core';
import type { Context } from '../fleet/context';
import type { OwnedMachine } from '../sharing/guarded-machines';
import { knownTimeZone } from '../base/time-zones';
import { machineView } from '../machine/view';
import { applyAsOwner, asOwner, ownersOnly, readMachine } from '../sharing/guarded-machines';

export function updateMachine(context: Context, machine: OwnedMachine, asked: MachineChanges): Promise<Machine> {
  return asOwner(context, machine, (workspace, access) => {
    const changes = { ...asked, timeZone: asked.timeZone && knownTimeZone(asked.timeZone) };
    workspace.apply(machine.id, { type: 'editDetails', changes });
    return machineView(workspace.get(machine.id), access);
  });
}

export async function removeMachine(context: Context, machine: OwnedMachine): Promise<void> {
  ownersOnly(await readMachine(context, machine.caller, machine.id));
  // Removing it deletes its history too, but all at once.
  for (const table of ['commands', 'alerts'] as const)
    await context.history.delete(table, row => row('machineId', '=', machine.id));
  await applyAsOwner(context, machine, { type: 'remove' });
}
