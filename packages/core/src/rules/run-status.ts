import type { Slot } from './schedule';
import { DAY, MINUTE } from '../clock';
import { firstTimeInSlot, slotAt } from './schedule';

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

type Scheduled = { slots: Slot[]; offset: ZoneOffset };

/** The wall time of the first run after the one under way. Slots that touch are one run, which may never end. */
export function followingRun({ slots, offset }: Scheduled, utcMs: number): number | undefined {
  if (!slotAt(slots, wallTime(offset, utcMs)))
    return undefined;
  // By the minute, which a change of offset on the way can't mislead.
  for (let time = utcMs - (utcMs % MINUTE); time < utcMs + 7 * DAY; time += MINUTE) {
    if (!slotAt(slots, wallTime(offset, time)))
      return nextRun(slots, offset, time).wallMs;
  }
  return undefined;
}

export function runStatus(machine: Scheduled & { power: 'on' | 'off' }, utcMs: number): RunStatus {
  if (machine.power === 'off')
    return { kind: 'off' };
  if (machine.slots.length === 0)
    return { kind: 'diffusing' };
  if (!machine.slots.some(slot => slot.enabled && slot.days.length > 0))
    return { kind: 'no_slot' };
  const run = nextRun(machine.slots, machine.offset, utcMs);
  return run.atUtcMs <= utcMs ? { kind: 'diffusing' } : { kind: 'next_run', ...run };
}
