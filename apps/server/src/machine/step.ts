import type { Change, Effect } from './change';
import type { MachineEvent, ResultOf } from './events';
import type { MachineRecord } from './record';
import { Refusal } from './change';
import { RULES } from './events';
import { raiseAlerts } from './incidents';
import { expireCommands } from './open-commands';
import { openOwedCommands } from './own-commands';
import { nextPresenceDue, updatePresence } from './presence';
import { newMachineRecord } from './record';
import { nextCommandDue, sendDueCommands } from './sending';
import { keepOrder, nextOrderDue } from './servers-off';
import { nextOffsetDue, refreshOffset } from './time';
import { raiseVersion } from './version';

/** `record` is null when the machine's life has ended. */
export type Step<Result> = { record: MachineRecord | null; effects: Effect[]; result: Result };

/** What time alone has done. No decision depends on a timer having fired: the timer only asks for a step. */
function catchUp(change: Change): void {
  expireCommands(change);
  updatePresence(change);
  if (change.now >= nextOffsetDue(change.machine) || change.machine.owed.includes('time'))
    refreshOffset(change);
}

/** What follows from the new state, whichever event led to it. */
function followUp(change: Change): void {
  raiseAlerts(change);
  keepOrder(change);
  openOwedCommands(change);
  sendDueCommands(change);
}

/** One event in one machine's life. It does no I/O, and leaves `record` as it is. */
export function step<Event extends MachineEvent>(
  record: MachineRecord,
  event: Event,
  now: number,
): Step<ResultOf<Event>> | Refusal {
  // Laid over a new record, all copies have one shape. A spread's differ, which slows every rule that reads them.
  const machine = Object.assign(newMachineRecord(record, now), record);
  const change: Change = { machine, now, effects: [], deleted: false };
  const rule = RULES[event.type] as (change: Change, event: MachineEvent) => ResultOf<Event> | Refusal;

  catchUp(change);
  const result = rule(change, event);
  if (result instanceof Refusal)
    return result;
  if (change.deleted)
    return { record: null, effects: change.effects, result };
  followUp(change);
  raiseVersion(change, record);
  return { record: change.machine, effects: change.effects, result };
}

/** When the machine next needs a `due` event if nothing else happens. */
export function nextDue(record: MachineRecord): number {
  const dueAt = Math.min(nextCommandDue(record), nextOrderDue(record), nextPresenceDue(record), nextOffsetDue(record));
  return Math.min(dueAt, Number.MAX_SAFE_INTEGER);
}
