import type { Duty, MachineRecord, OpenCommand } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { COMMAND_LIFETIME_MS } from '@scent/core';
import { isOutOfOil } from '../oil/oil-ledger';
import { failCommands, openCommand } from './open-commands';

/** Notes that the machine must be told something. It stays owed until the machine has answered. */
export function owe(record: MachineRecord, duty: Duty): void {
  // One already on its way may carry the old value, and a repeat of its id would be ignored.
  record.open = record.open.filter(command => command.what.type !== duty);
  if (!record.owed.includes(duty))
    record.owed.push(duty);
}

export function dutyDone(record: MachineRecord, { what }: OpenCommand): void {
  record.owed = record.owed.filter(duty => duty !== what.type);
}

function openOwn(turn: Turn, record: MachineRecord, what: OpenCommand['what']): void {
  if (!record.open.some(command => command.what.type === what.type))
    openCommand(turn, record, { what, from: null, expiresAt: turn.now + COMMAND_LIFETIME_MS, failsAs: 'timeout' });
}

export function openOwedCommands(turn: Turn, record: MachineRecord): void {
  for (const type of record.link === null ? [] : record.owed)
    openOwn(turn, record, { type });
}

export function switchOffIfEmpty(turn: Turn, record: MachineRecord): void {
  if (record.ownerId === null || !isOutOfOil(record))
    return;
  failCommands(turn, record, ({ what }) => what.type === 'power' && what.payload.power === 'on' && 'oil_empty');
  if (record.power === 'on')
    openOwn(turn, record, { type: 'power', payload: { power: 'off' } });
}
