import type { Change, Effect } from './change';
import type { MachineEvent, ResultOf } from './events';
import type { MachineRecord } from './record';
import { Refusal } from './change';
import { RULES } from './events';
import { raiseAlerts } from './incidents';
import { expireCommands } from './open-commands';
import { keepOrder, nextOrderDue } from './orders';
import { openOwedCommands } from './own-commands';
import { nextPresenceDue, updatePresence } from './presence';
import { nextRunOutDue, takeRunOut } from './run-out';
import { nextCommandDue, sendDueCommands, tellTimeIfAwaited } from './sending';
import { nextOffsetDue, refreshOffset } from './time';
import { raiseVersion } from './version';

/** `record` is null when the machine's life has ended. */
export type Step<Result> = { record: MachineRecord | null; effects: Effect[]; result: Result };

/** What time alone has done. No decision depends on a timer having fired: the timer only asks for a step. */
function catchUp(change: Change): void {
  expireCommands(change);
  updatePresence(change);
  takeRunOut(change);
  if (change.now >= nextOffsetDue(change.machine) || change.machine.owed.includes('time'))
    refreshOffset(change);
}

/** What follows from the new state, whichever event led to it. */
function followUp(change: Change): void {
  raiseAlerts(change);
  keepOrder(change);
  tellTimeIfAwaited(change);
  openOwedCommands(change);
  sendDueCommands(change);
}

/** One event in one machine's life. It does no I/O, and leaves `record` as it is. */
export function step<Event extends MachineEvent>(
  record: MachineRecord,
  event: Event,
  now: number,
): Step<ResultOf<Event>> | Refusal {
  const change: Change = { machine: { ...record }, now, effects: [], deleted: false };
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

const DUE_TIMES = [nextCommandDue, nextOrderDue, nextRunOutDue, nextPresenceDue, nextOffsetDue];

/** When the machine next needs a `due` event if nothing else happens. */
export function nextDue(record: MachineRecord): number {
  return DUE_TIMES.reduce((first, dueAt) => Math.min(first, dueAt(record)), Number.MAX_SAFE_INTEGER);
}
