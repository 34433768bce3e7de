import type { Ack, FailureReason, Outcome } from '@scent/core';
import type { MachineRecord, OpenCommand } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { randomUUID } from 'node:crypto';
import { ACK_MARGIN_MS, REPEAT_EVERY_MS, RETRY_EXPIRED_MS } from '@scent/core';

type Ending = Pick<Outcome, 'state' | 'reason'>;
type NewCommand = Pick<OpenCommand, 'what' | 'from' | 'expiresAt' | 'failsAs'>;

function settle(turn: Turn, record: MachineRecord, { command, state, reason }: Ending & { command: OpenCommand }): void {
  record.open = record.open.filter(other => other !== command);
  if (command.from) {
    const { userId, id } = command.from;
    turn.outcomes.push({ userId, id, machineId: record.id, state, reason });
    const tap = record.taps.find(latest => latest.id === id && latest.userId === userId);
    if (tap) {
      Object.assign(tap, { state, reason });
      turn.tapsEnded.add(record.id);
    }
  }
}

export function failCommands(turn: Turn, record: MachineRecord, reasonFor: (command: OpenCommand) => FailureReason | false): void {
  for (const command of record.open) {
    const reason = reasonFor(command);
    if (reason)
      settle(turn, record, { command, state: 'failed', reason });
  }
}

/** A machine has at most one open command of a type: the newest. */
export function openCommand(turn: Turn, record: MachineRecord, { what, from, expiresAt, failsAs }: NewCommand): OpenCommand {
  failCommands(turn, record, older => older.what.type === what.type && 'superseded');
  // Numbered only once the machine has reported on this link, as it may be ahead of a restored database.
  const seq = record.link === null ? 0 : ++record.seq;
  const command = { what, wireId: randomUUID(), from, seq, expiresAt, failsAs, sendAt: turn.now };
  record.open.push(command);
  return command;
}

export function expireCommands(turn: Turn, record: MachineRecord): void {
  failCommands(turn, record, command => turn.now >= command.expiresAt && command.failsAs);
}

/** Returns the command that the acknowledgement settled, if it settled one. */
export function takeAck(turn: Turn, record: MachineRecord, ack: Ack): OpenCommand | undefined {
  const command = record.open.find(open => open.wireId === ack.id);
  if (!command)
    return;
  if (!ack.ok && ack.reason === 'expired') {
    // Not final: the report around it has a fresh reading of the machine's clock.
    const lastSent = command.sendAt - REPEAT_EVERY_MS;
    command.sendAt = Math.max(turn.now, lastSent + RETRY_EXPIRED_MS);
    return;
  }
  settle(turn, record, ack.ok ? { command, state: 'acked' } : { command, state: 'failed', reason: ack.reason ?? 'refused' });
  return command;
}

export function canStillBeSent(record: MachineRecord, command: OpenCommand, at: number): boolean {
  return record.link !== null && at < command.expiresAt - ACK_MARGIN_MS;
}

export function nextCommandEvent(record: MachineRecord): number {
  let first = Infinity;
  for (const command of record.open)
    first = Math.min(first, canStillBeSent(record, command, command.sendAt) ? command.sendAt : command.expiresAt);
  return first;
}
