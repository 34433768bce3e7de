import type { Draft } from './change';
import type { MachineRecord, OpenCommand } from './record';
import { COMMAND_LIFETIME_MS, endOf, SECOND } from '@scent/core';
import { owe } from './own-commands';

/** The server's clock as it is set now. `stepMs` is how far it has stepped since the record's times were stated. */
export type ClockNow = {
  now: number;
  startedAt: number;
  setting: MachineRecord['clock'];
  stepMs: number | undefined;
};

function shiftCommand(command: OpenCommand, stepMs: number): OpenCommand {
  // A step forward looks the same as a sleep of the host, after which sending would be late.
  const silenced = command.silenced || stepMs > 0;
  return { ...command, expiresAt: command.expiresAt + stepMs, sendAt: command.sendAt + stepMs, silenced };
}

/** A guest's order never comes to outlast their access, which is a date. */
function shiftOrder(machine: Draft, stepMs: number): void {
  const ask = machine.latest.power;
  if (!ask?.whenBack)
    return;
  const { userId, givenAt, until } = ask.whenBack;
  const byMs = userId === machine.ownerId ? stepMs : Math.min(0, stepMs);
  const whenBack = { userId, givenAt: givenAt + byMs, until: until + byMs };
  machine.latest = { ...machine.latest, power: { ...ask, whenBack } };
}

/** Times that measure a wait move with the clock. Dates, such as that of a refill, stay as they were noted. */
function shift(machine: Draft, stepMs: number, { now, startedAt }: ClockNow): void {
  // One from before this process was read from another clock, which may have been right.
  const moved = (time: number) => (time + stepMs >= startedAt && time + stepMs <= now + SECOND ? time + stepMs : time);
  machine.lastSeen = moved(machine.lastSeen);
  machine.taps = machine.taps.map(tap => ({ ...tap, at: moved(tap.at) }));
  machine.quietUntil &&= machine.quietUntil + stepMs;
  machine.nextTryAt &&= machine.nextTryAt + stepMs;
  shiftOrder(machine, stepMs);
  machine.open = machine.open.map(command => shiftCommand(command, stepMs));
  if (machine.ownerId !== null)
    owe(machine, 'time');
}

/** Restates a record's times on the clock as it is set now. Every record goes through this before a step. */
export function onClock(record: MachineRecord, clock: ClockNow): MachineRecord {
  const { now, setting, stepMs } = clock;
  if (record.clock.process === setting.process && record.clock.origin === setting.origin)
    return record;

  const machine: Draft = { ...record, clock: setting };
  if (stepMs)
    shift(machine, stepMs, clock);
  const { timer } = machine.latest;
  if (timer && endOf(timer.setting) < Infinity && (stepMs ?? now - Math.max(record.lastSeen, timer.order)) < 0)
    machine.latest = { ...machine.latest, timer: { ...timer, clockWentBack: true } };
  // Nobody knows how old a command is if the step is unknown, or if it seems to come from the future.
  const latestDeadline = stepMs === undefined ? now : now + COMMAND_LIFETIME_MS + SECOND;
  machine.open = machine.open.map(open => (open.expiresAt > latestDeadline ? { ...open, expiresAt: now } : open));
  machine.nextTryAt = Math.min(machine.nextTryAt, latestDeadline);
  return machine;
}
