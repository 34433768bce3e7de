import type { Slot } from './schedule';
import type { Timer } from './timer';
import { DAY, MINUTE } from '../clock';
import { firstTimeInSlot, slotAt } from './schedule';
import { timerAt, timerEnd } from './timer';

/** A zone's offset now, and its next change. */
export type ZoneOffset = {
  offsetMinutes: number;
  next: { atUtcMs: number; offsetMinutes: number } | null;
};

type Run = { atUtcMs: number; wallMs: number };

/** `no_slot` has no slot enabled, and `no_run` will be switched off before its next one. */
export type RunStatus
  = | { kind: 'off' | 'diffusing' | 'boosting' | 'paused' | 'no_slot' | 'no_run' }
    | { kind: 'next_run' } & Run;

/** All that decides when a machine gives scent. */
type Plan = { power: 'on' | 'off'; slots: Slot[]; offset: ZoneOffset; timer: Timer | null };

export function wallTime({ offsetMinutes, next }: ZoneOffset, utcMs: number): number {
  return utcMs + (next && utcMs >= next.atUtcMs ? next.offsetMinutes : offsetMinutes) * MINUTE;
}

/** The times at which a timer changes what its machine does. */
export function timerEdges(timer: Timer | null): number[] {
  if (!timer)
    return [];
  return timer.kind === 'pause' ? [timer.fromUtcMs, timer.untilUtcMs] : [timerEnd(timer)];
}

/** A machine keeps its switch-off by itself, so it is off by then even if no report has said so. */
export function powerAt({ power, timer }: Pick<Plan, 'power' | 'timer'>, utcMs: number): Plan['power'] {
  return timer?.kind === 'off' && timer.atUtcMs <= utcMs ? 'off' : power;
}

export function isPausedAt(timer: Timer | null, utcMs: number): boolean {
  return timer?.kind === 'pause' && timer.fromUtcMs <= utcMs && utcMs < timer.untilUtcMs;
}

/** A boost's level while that lasts, and otherwise the machine's own. */
export function levelAt({ intensity, timer }: { intensity: number; timer: Timer | null }, utcMs: number): number {
  return timer?.kind === 'boost' && utcMs < timer.untilUtcMs ? timer.intensity : intensity;
}

const isBoostedAt = (timer: Timer | null, utcMs: number): boolean => timerAt(timer, utcMs)?.kind === 'boost';

const neverRuns = (slots: Slot[]) => slots.length > 0 && !slots.some(slot => slot.enabled && slot.days.length > 0);

export function givesScent(plan: Plan, utcMs: number): boolean {
  const { slots, offset, timer } = plan;
  if (powerAt(plan, utcMs) === 'off' || isPausedAt(timer, utcMs))
    return false;
  return isBoostedAt(timer, utcMs) || slots.length === 0 || slotAt(slots, wallTime(offset, utcMs)) !== undefined;
}

function scheduledRun(plan: Plan, fromUtcMs: number): Run {
  const { slots, offset } = plan;
  const fromWall = wallTime(offset, fromUtcMs);
  const wallMs = slots.length === 0 ? fromWall : firstTimeInSlot(slots, fromWall);
  const atUtcMs = fromUtcMs + (wallMs - fromWall);
  const change = offset.next?.atUtcMs ?? Infinity;
  // Looking again from the change itself leaves out a skipped hour and finds a repeated one.
  return fromUtcMs < change && change <= atUtcMs ? scheduledRun(plan, change) : { atUtcMs, wallMs };
}

/** The schedule's first run from that time on which no timer prevents. */
function nextRun(plan: Plan, fromUtcMs: number): Run | undefined {
  if (neverRuns(plan.slots))
    return undefined;
  const { timer } = plan;
  const run = scheduledRun(plan, fromUtcMs);
  if (timer && isPausedAt(timer, run.atUtcMs))
    return scheduledRun(plan, timerEnd(timer));
  return powerAt(plan, run.atUtcMs) === 'on' ? run : undefined;
}

/** The first run that is yet to start. Slots that touch are one run, which may never end. */
export function followingRun(plan: Plan, utcMs: number): Run | undefined {
  if (!givesScent(plan, utcMs))
    return nextRun(plan, utcMs);
  // By the minute, which a change of offset on the way can't mislead.
  for (let time = utcMs - (utcMs % MINUTE) + MINUTE; time < utcMs + 7 * DAY; time += MINUTE) {
    if (!givesScent(plan, time))
      return nextRun(plan, time);
  }
  return undefined;
}

export function runStatus(plan: Plan, utcMs: number): RunStatus {
  if (powerAt(plan, utcMs) === 'off')
    return { kind: 'off' };
  if (isPausedAt(plan.timer, utcMs))
    return { kind: 'paused' };
  if (givesScent(plan, utcMs))
    return { kind: isBoostedAt(plan.timer, utcMs) ? 'boosting' : 'diffusing' };
  const run = nextRun(plan, utcMs);
  return run ? { kind: 'next_run', ...run } : { kind: neverRuns(plan.slots) ? 'no_slot' : 'no_run' };
}
