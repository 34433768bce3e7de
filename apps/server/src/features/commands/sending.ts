import type { Instruction } from '@scent/core';
import type { MachineRecord, OpenCommand } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { ACK_MARGIN_MS, onReceiverClock, REPEAT_EVERY_MS } from '@scent/core';
import { canStillBeSent } from './open-commands';

function instructionFor(record: MachineRecord, { what }: OpenCommand, now: number): Instruction {
  switch (what.type) {
    case 'time': return { type: 'time', payload: { utcMs: now, ...record.offset } };
    case 'name': return { type: 'name', payload: { name: record.name } };
    case 'reset': return { type: 'reset', payload: {} };
    default: return what;
  }
}

export function sendDueCommands(turn: Turn, record: MachineRecord): void {
  for (const command of record.open) {
    if (command.sendAt > turn.now)
      continue;
    command.sendAt = turn.now + REPEAT_EVERY_MS;
    if (!canStillBeSent(record, command, turn.now))
      continue;
    if (command.seq === 0) {
      command.seq = ++record.seq;
      if (command.from)
        turn.outcomes.push({ ...command.from, machineId: record.id, state: 'sent' });
    }
    const applyBy = onReceiverClock({ theirs: record.uptimeMs, arrivedAt: record.lastSeen }, command.expiresAt - ACK_MARGIN_MS);
    turn.outgoing.push({
      serial: record.serial,
      command: { id: command.wireId, seq: command.seq, boot: record.boot, applyBy, ...instructionFor(record, command, turn.now) },
    });
  }
}
