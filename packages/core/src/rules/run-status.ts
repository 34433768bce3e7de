import type { Slot } from './schedule';
import { MINUTE } from '../clock';
import { firstTimeInSlot } from './schedule';

/** A zone's offset now, and its next change. */
export type ZoneOffset = {
  offsetMinutes: number;
  next: { atUtcMs: number; offsetMinutes: number } | null;
};

export type RunStatus
  = | { kind: 'off' | 'diffusing' | 'no_slot' }
    | { kind: 'next_run'; atUtcMs: number; wallMs: number };

export function wallTime({ offsetMinutes, next }: ZoneOffset, utcMs: number): number {
  return utcMs + (next && utcMs >= next.atUtcMs ? next.offsetMinutes : offsetMinutes) * MINUTE;
}

function nextRun(slots: Slot[], offset: ZoneOffset, fromUtcMs: number): { atUtcMs: number; wallMs: number } {
  const fromWall = wallTime(offset, fromUtcMs);
  const wallMs = firstTimeInSlot(slots, fromWall);
  const atUtcMs = fromUtcMs + (wallMs - fromWall);
  const change = offset.next?.atUtcMs ?? Infinity;
  // Looking again from the change itself leaves out a skipped hour and finds a repeated one.
  return fromUtcMs < change && change <= atUtcMs ? nextRun(slots, offset, change) : { atUtcMs, wallMs };
}

export function runStatus(machine: { power: 'on' | 'off'; slots: Slot[]; offset: ZoneOffset }, utcMs: number): RunStatus {
  if (machine.power === 'off')
    return { kind: 'off' };
  if (machine.slots.length === 0)
    return { kind: 'diffusing' };
  if (!machine.slots.some(slot => slot.enabled && slot.days.length > 0))
    return { kind: 'no_slot' };
  const run = nextRun(machine.slots, machine.offset, utcMs);
  return run.atUtcMs <= utcMs ? { kind: 'diffusing' } : { kind: 'next_run', ...run };
}
