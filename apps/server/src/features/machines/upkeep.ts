import type { MachineRecord } from './machine-record';
import type { Turn } from './turn';
import { raiseAlerts } from '../alerts/incidents';
import { expireCommands, nextCommandEvent } from '../commands/open-commands';
import { openOwedCommands } from '../commands/own-commands';
import { sendDueCommands } from '../commands/sending';
import { refreshOffset } from '../local-time/machine-time';
import { nextPresenceEvent, updatePresence } from '../reports/presence';

// What time alone does to a machine. No decision depends on a timer having fired: every turn
// catches its machines up first, and the timer only asks for a turn.

export function catchUp(turn: Turn, record: MachineRecord): void {
  expireCommands(turn, record);
  updatePresence(record, turn.now);
  if (turn.now >= (record.offset.next?.atUtcMs ?? Infinity))
    refreshOffset(record, turn.now);
}

export function followUp(turn: Turn, record: MachineRecord): void {
  raiseAlerts(turn, record);
  openOwedCommands(turn, record);
  sendDueCommands(turn, record);
}

/** When the machine next needs a turn if nothing else happens. */
export function nextDue(record: MachineRecord): number {
  return Math.min(nextCommandEvent(record), nextPresenceEvent(record), record.offset.next?.atUtcMs ?? Number.MAX_SAFE_INTEGER);
}
