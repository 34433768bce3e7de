import type { Change, Draft } from './change';
import type { OpenCommand, OwnCommandType } from './record';
import { COMMAND_LIFETIME_MS } from '@scent/core';
import { openCommand } from './open-commands';

/** Notes that the machine must be told something. It stays owed until the machine has answered. */
export function owe(machine: Draft, type: OwnCommandType): void {
  // One already on its way may carry the old value, and a repeat of its id would be ignored.
  machine.open = machine.open.filter(command => command.what.type !== type);
  if (!machine.owed.includes(type))
    machine.owed = [...machine.owed, type];
}

export function clearOwed(machine: Draft, answered: OpenCommand): void {
  machine.owed = machine.owed.filter(type => type !== answered.what.type);
}

/** Opens a command on the server's own account, unless one of its type is open. */
export function openOwnCommand(change: Change, what: OpenCommand['what']): void {
  if (!change.machine.open.some(command => command.what.type === what.type))
    openCommand(change, { what, from: null, expiresAt: change.now + COMMAND_LIFETIME_MS, failsAs: 'timeout' });
}

export function openOwedCommands(change: Change): void {
  if (change.machine.link === null)
    return;
  for (const type of change.machine.owed)
    openOwnCommand(change, { type });
}
