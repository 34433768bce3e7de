import type { Instruction } from '@scent/core';
import type { Change } from './change';
import type { MachineRecord, OpenCommand } from './record';
import { ACK_MARGIN_MS, onReceiverClock, powerOf, REPEAT_EVERY_MS } from '@scent/core';
import { nextNumber, tell } from './open-commands';
import { owe } from './own-commands';
import { isSetting } from './record';
import { isOverdue } from './switch-offs';
import { noteSent } from './unanswered';

function instructionFor({ machine, now }: Change, { what }: OpenCommand): Instruction {
  switch (what.type) {
    case 'time': return { type: 'time', payload: { utcMs: now, ...machine.offset } };
    case 'name': return { type: 'name', payload: { name: machine.name } };
    case 'reset': return { type: 'reset', payload: {} };
    default: return what;
  }
}

/** An overdue switch-off would undo an On as soon as the machine learns the time, and a new timer would drop it. */
function waitsForTime(machine: MachineRecord, { what }: OpenCommand, at: number): boolean {
  return isOverdue(machine, at) && (what.type === 'timer' || powerOf(what) === 'on');
}

/** The report of the switch-off may have been lost, and the answer to `time` brings another. */
export function tellTimeIfAwaited({ machine, now }: Change): void {
  const isAwaited = machine.open.some(command => command.sendAt <= now && waitsForTime(machine, command, now));
  if (isAwaited && !machine.owed.includes('time'))
    owe(machine, 'time');
}

function canStillBeSent(machine: MachineRecord, command: OpenCommand, at: number): boolean {
  return machine.link !== null && !command.silenced && at < command.expiresAt - ACK_MARGIN_MS;
}

/** Returns the command as it stands afterwards. */
function send(change: Change, due: OpenCommand): OpenCommand {
  const { machine, now, effects } = change;
  const sendAt = now + REPEAT_EVERY_MS;
  if (!canStillBeSent(machine, due, now) || waitsForTime(machine, due, now))
    return { ...due, sendAt };

  const wasQueued = due.seq === 0;
  const { seq, wireId } = wasQueued ? nextNumber(change) : due;
  if (wasQueued)
    tell(change, due, { state: 'sent' });

  const reading = { theirs: machine.uptimeMs, arrivedAt: machine.lastSeen };
  const applyBy = onReceiverClock(reading, due.expiresAt - ACK_MARGIN_MS);
  const command = { id: wireId, seq, boot: machine.boot, applyBy, ...instructionFor(change, due) };
  effects.push({ type: 'send', machineId: machine.id, outgoing: { serial: machine.serial, command } });
  if (isSetting(due.what))
    noteSent(machine, { setting: due.what, ask: due.ask, userId: due.from?.userId, seq, boot: machine.boot, applyBy });
  return { ...due, seq, wireId, sendAt, sendings: due.sendings + 1 };
}

/** For when what kept them from the machine has gone. */
export function sendOpenCommandsNow({ machine, now }: Change): void {
  machine.open = machine.open.map(command => ({ ...command, sendAt: now }));
}

export function sendDueCommands(change: Change): void {
  const { machine, now } = change;
  if (machine.open.some(command => command.sendAt <= now))
    machine.open = machine.open.map(command => (command.sendAt <= now ? send(change, command) : command));
}

/** When a command is next repeated, or runs out. */
export function nextCommandDue(machine: MachineRecord): number {
  let first = Infinity;
  for (const command of machine.open)
    first = Math.min(first, canStillBeSent(machine, command, command.sendAt) ? command.sendAt : command.expiresAt);
  return first;
}
