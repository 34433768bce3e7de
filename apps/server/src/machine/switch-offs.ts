import type { Report, Setting } from '@scent/core';
import type { Change } from './change';
import type { Ask, MachineRecord } from './record';
import { ACK_MARGIN_MS, currentSetting, powerOf } from '@scent/core';
import { confirm, isOwed, nextOrder, noteProgress, OFF, openAsk, setLatest, updateAsk } from './asks';
import { hasForgottenCommands } from './counters';
import { noteDeed } from './deeds';
import { failCommands } from './open-commands';

// At its time, a switch-off becomes an ask for Off, as if whoever set it had tapped then. So it ends an On order,
// counts for Put back, and can be missed like any Off. Nothing is sent for it: the machine keeps the timer itself.

const MAX_BOOKED = 4;

type SwitchOff = { at: number; userId: string };

function switchOffIn(setting: Setting, userId = ''): SwitchOff | undefined {
  const timer = setting.type === 'timer' ? setting.payload.timer : null;
  return timer?.kind === 'off' ? { at: timer.atUtcMs, userId } : undefined;
}

function heldSwitchOff(machine: MachineRecord): SwitchOff | undefined {
  return switchOffIn(currentSetting(machine, 'timer'), machine.timerSetBy);
}

/** It still reports a switch-off whose time has passed, so it doesn't know the time yet. */
export function isOverdue({ timer }: MachineRecord, now: number): boolean {
  return timer?.kind === 'off' && timer.atUtcMs <= now;
}

const isOff = ({ setting }: Ask) => powerOf(setting) === 'off';

/** A switch-off replaces neither an Off that is open or marked, nor an On that was asked after its time. */
function staysOwed(ask: Ask, { at }: SwitchOff): boolean {
  return isOff(ask) ? ask.result === 'waiting' || ask.marked === true : isOwed(ask) && ask.order >= at;
}

/** Puts it in the activity, once. Returns the id of its action. */
function book(change: Change, { at, userId }: SwitchOff): string {
  const { machine, now } = change;
  const actionId = `${machine.id}-${at.toString(36)}-timer`;
  if (!machine.bookedSwitchOffs.includes(at)) {
    // A machine that is away goes on holding one switch-off, however many it misses meanwhile.
    const held = heldSwitchOff(machine)?.at;
    const booked = [at, ...machine.bookedSwitchOffs];
    machine.bookedSwitchOffs = booked.filter((each, age) => age < MAX_BOOKED || each === held);
    const deed = { actionId, userId, at: Math.min(at, now), order: nextOrder(change) };
    noteDeed(change, { ...deed, setting: OFF, cause: 'timer', result: 'waiting' });
  }
  return actionId;
}

function askOff(change: Change, actionId: string): Ask {
  failCommands(change, ({ what }) => powerOf(what) === 'on' && 'superseded');
  return openAsk(change, { setting: OFF, actionId, cause: 'timer' });
}

type Standing = Pick<Ask, 'result' | 'reason' | 'marked'>;

function fallDue(change: Change, switchOff: SwitchOff, { result, reason, marked }: Standing): void {
  const actionId = book(change, switchOff);
  const ask = change.machine.latest.power;
  if (!ask || !staysOwed(ask, switchOff))
    return updateAsk(change, askOff(change, actionId), { result, reason, marked });
  if (!isOff(ask))
    return noteProgress(change, [actionId], { result });
  // It ends as the Off that is owed already does.
  setLatest(change, { ...ask, followers: [...ask.followers ?? [], actionId], inherited: ask.inherited ?? marked });
  noteProgress(change, [actionId], { result: ask.result });
}

export function nextSwitchOffDue(machine: MachineRecord): number {
  const { timer, bookedSwitchOffs } = machine;
  return timer?.kind === 'off' && !bookedSwitchOffs.includes(timer.atUtcMs) ? timer.atUtcMs : Infinity;
}

export function takeDueSwitchOff(change: Change): void {
  change.machine.switchOffIsDue ||= isOverdue(change.machine, change.now);
  if (change.now >= nextSwitchOffDue(change.machine))
    fallDue(change, heldSwitchOff(change.machine)!, { result: 'unconfirmed' });
}

/** For a missed ask whose time has run out. */
export function takeMissedSwitchOff(change: Change, missed: Ask): void {
  const { latest, bookedSwitchOffs } = change.machine;
  const switchOff = switchOffIn(missed.setting, missed.from?.userId);
  if (switchOff && !bookedSwitchOffs.includes(switchOff.at) && (latest.power?.order ?? 0) < switchOff.at)
    fallDue(change, switchOff, missed);
}

/**
 * Reports don't name the timer either. A switch-off that the machine had, and has no longer, was either carried out
 * or replaced by a command in time.
 */
function findCarriedOut({ machine, now }: Change, report: Report): SwitchOff | undefined {
  if (report.timer === undefined || report.timer === 'unknown')
    return;
  const taken = machine.unanswered.filter(({ seq }) => seq <= report.seq);
  const timers = taken.filter(({ setting }) => setting.type === 'timer');
  const mayBeReplaced = timers.length > 0 || hasForgottenCommands(machine, report);
  if (mayBeReplaced && report.power !== 'off')
    return;

  const had = [heldSwitchOff(machine), ...timers.map(({ setting, userId }) => switchOffIn(setting, userId))];
  const stillHeld = switchOffIn({ type: 'timer', payload: { timer: report.timer } });
  const gone = had.filter(each => each !== undefined).filter(({ at }) => at !== stillHeld?.at);
  const last = gone.find(each => each === had.at(-1));
  // One that a later command may have replaced counts only if something has stopped the machine.
  const wasOn = machine.power === 'on' || taken.some(({ setting }) => powerOf(setting) === 'on');
  const due = gone.findLast(each => (
    machine.bookedSwitchOffs.includes(each.at) || (each.at <= now + ACK_MARGIN_MS && (wasOn || each === last))
  ));
  // If the machine's clock is ahead, only its power tells. It may be, until it has been told the time.
  const mayBeEarly = !mayBeReplaced || machine.owed.includes('time');
  return due ?? (mayBeEarly && machine.power === 'on' && report.power === 'off' ? last : undefined);
}

/** Call it before a newer report's state is taken. Returns true if a switch-off explains why the machine is off. */
export function takeSwitchOff(change: Change, report: Report): boolean {
  const { machine } = change;
  const switchOff = findCarriedOut(change, report);
  if (!switchOff)
    return false;
  const actionId = book(change, switchOff);
  const ask = machine.latest.power;
  if (ask?.actionId === actionId)
    confirm(change, ask);
  else if (report.power === 'off' && !(ask && staysOwed(ask, switchOff)))
    confirm(change, askOff(change, actionId));
  noteProgress(change, [actionId], { result: 'done', missReason: null, madeChange: machine.power === 'on' ? 1 : 0 });
  // If it reports on, something has started it since.
  machine.power = 'off';
  return report.power === 'off';
}
