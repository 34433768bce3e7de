import type { Timer } from '@scent/core';
import type { WallClock } from './wall-clock';
import { timerEnd } from '@scent/core';
import { t } from './i18n';
import { daysBetween, whenText, withZone } from './wall-clock';

function wordsFor(timer: Timer, clock: WallClock, now: number) {
  const end = timerEnd(timer);
  if (timer.kind === 'pause' && timer.fromUtcMs > now) {
    const from = whenText(clock, timer.fromUtcMs, now);
    const sameDay = daysBetween(clock, timer.fromUtcMs, end) === 0;
    return { kind: 'comingPause', from, end: whenText(clock, end, sameDay ? end : now) } as const;
  }
  const isLater = timer.kind === 'off' && daysBetween(clock, now, end) !== 0;
  return { kind: isLater ? 'offLater' : timer.kind, from: '', end: whenText(clock, end, now) } as const;
}

/** A timer that holds: "Paused until 18:00", "Pause Mon 14:00–18:00", "Boost until 21:30", "Off at 23:00". */
export function timerText(timer: Timer, clock: WallClock, now: number): string {
  const { kind, ...times } = wordsFor(timer, clock, now);
  return withZone(t(`timer.holds.${kind}`, times), clock, timerEnd(timer));
}

/** As `timerText`, where there is little room. */
export function briefTimerText(timer: Timer, clock: WallClock, now: number): string {
  const { kind, ...times } = wordsFor(timer, clock, now);
  return withZone(t(`timer.brief.${kind}`, times), clock, timerEnd(timer));
}

/** One that was asked for, and may not hold: "Pause until 18:00", "Switch-off at 23:00", "End timer". */
export function askedTimerText(timer: Timer | null, clock: WallClock, now: number): string {
  if (!timer)
    return t('timer.asked.none');
  const { kind, ...times } = wordsFor(timer, clock, now);
  return withZone(t(`timer.asked.${kind}`, times), clock, timerEnd(timer));
}
