import type { Ack } from '@scent/core';
import type { Change, Draft } from './change';
import type { OpenCommand, OwnCommandType } from './record';
import { COMMAND_LIFETIME_MS, currentSetting, FACTORY_SETTINGS, SECOND, supports } from '@scent/core';
import { openCommand } from './open-commands';

/** A refused command is tried again at the first step after this, which is the next heartbeat at the latest. */
const PAUSE_AFTER_REFUSAL_MS = 10 * SECOND;

function forgetRefusal(machine: Draft, type: OpenCommand['what']['type']): void {
  if (type in machine.refusedAt) {
    const { [type]: _forgotten, ...others } = machine.refusedAt;
    machine.refusedAt = others;
  }
}

/** Notes that the machine must be told something. It stays owed until the machine has carried it out. */
export function owe(machine: Draft, type: OwnCommandType): void {
  // One already on its way may carry the old value, and a repeat of its id would be ignored.
  machine.open = machine.open.filter(command => command.what.type !== type);
  forgetRefusal(machine, type);
  if (!machine.owed.includes(type))
    machine.owed = [...machine.owed, type];
}

/** The machine's final answer to a command. Only one to the server's own matters here. */
export function takeOwnAnswer(change: Change, { what: { type }, from }: OpenCommand, { ok, reason }: Ack): void {
  const { machine, now, effects } = change;
  if (from !== null)
    return;
  if (ok) {
    forgetRefusal(machine, type);
    machine.owed = machine.owed.filter(other => other !== type);
    machine.leftovers = machine.leftovers.filter(other => other !== type);
    change.deleted = type === 'reset';
    return;
  }
  if (!(type in machine.refusedAt)) {
    const fields = { serial: machine.serial, command: type, reason };
    effects.push({ type: 'warning', message: 'A machine refused a command, which stays owed', fields });
  }
  machine.refusedAt = { ...machine.refusedAt, [type]: now };
}

/** Opens a command on the server's own account, unless one of its type is open or was just refused. */
export function openOwnCommand(change: Change, what: OpenCommand['what']): void {
  const { machine, now } = change;
  const justRefused = now < (machine.refusedAt[what.type] ?? -Infinity) + PAUSE_AFTER_REFUSAL_MS;
  if (!justRefused && !machine.open.some(command => command.what.type === what.type))
    openCommand(change, { what, from: null, expiresAt: now + COMMAND_LIFETIME_MS, failsAs: 'timeout' });
}

export function openOwedCommands(change: Change): void {
  const { machine } = change;
  if (machine.link === null)
    return;
  for (const type of machine.owed)
    openOwnCommand(change, { type });
  // Firmware that lacks a setting can't have an earlier owner's.
  if (machine.leftovers.some(type => !supports(machine, type)))
    machine.leftovers = machine.leftovers.filter(type => supports(machine, type));
  for (const type of machine.leftovers)
    openOwnCommand(change, currentSetting(FACTORY_SETTINGS, type));
}
