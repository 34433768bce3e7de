import type { Timer } from '@scent/core';
import type { WallClock } from '@/lib/wall-clock';
import { DAY, HOUR, MINUTE, sinceMidnight, timerTooLong } from '@scent/core';
import { formatWallTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { readTime } from '@/lib/typed-time';
import { dayOn, instantsAt, spokenTime } from '@/lib/wall-clock';

export type Kind = Timer['kind'];

const LENGTHS = { halfHour: 30 * MINUTE, hour: HOUR, threeHours: 3 * HOUR };
const MORNING = 7 * HOUR;

export const ENDS = ['halfHour', 'hour', 'threeHours', 'morning', 'other'] as const;

/** What the sheet holds. Days are those of `dayOn`, and times are as typed. */
export type Draft = {
  kind: Kind;
  level: number;
  /** Without one, a pause starts now. */
  startDay?: number;
  startTime: string;
  /** Until one is chosen, `endOfDraft` gives the usual one. */
  end?: typeof ENDS[number];
  endDay?: number;
  endTime: string;
};

export type DraftField = 'start' | 'end';
export type Problem = { field: DraftField; message: string };

/** `notes` tell of typed times that summer time skips or repeats. */
type Reading = { timer: Timer; notes: string[] };

type Moment = { utcMs: number; note?: string };

export const startsLater = ({ kind, startDay }: Draft): boolean => kind === 'pause' && startDay !== undefined;

export function endOfDraft(draft: Draft): typeof ENDS[number] {
  if (startsLater(draft))
    return draft.end ?? 'other';
  return draft.end ?? (draft.kind === 'boost' ? 'halfHour' : 'hour');
}

export function endDayOf(draft: Draft, today: number): number {
  return draft.endDay ?? (startsLater(draft) ? draft.startDay! : today);
}

/** When the clock next shows that after `after`, or last did. */
function momentAt(clock: WallClock, wallMs: number, after: number): Moment {
  const instants = instantsAt(clock, wallMs);
  const utcMs = instants.find(instant => instant > after) ?? instants.at(-1)!;
  const [time, shown] = [formatWallTime(wallMs), formatWallTime(clock.read(utcMs))];
  if (time !== shown)
    return { utcMs, note: t('timer.clocks.skipped', { time, shown }) };
  if (instants.length > 1)
    return { utcMs, note: t(utcMs === instants[0] ? 'timer.clocks.first' : 'timer.clocks.second', { time }) };
  return { utcMs };
}

function typedMoment(clock: WallClock, typed: { day: number; time: string }, after: number): Moment | undefined {
  const time = readTime(typed.time);
  return time === undefined ? undefined : momentAt(clock, typed.day * DAY + sinceMidnight(time), after);
}

function endMoment(draft: Draft, clock: WallClock, { start, now }: { start: number; now: number }): Moment | undefined {
  const end = endOfDraft(draft);
  if (end === 'other') {
    const day = endDayOf(draft, dayOn(clock, now));
    // On the day of the start, midnight can only be the one that ends it. A 12-hour clock has no 24:00 to say so.
    const endsTheDay = readTime(draft.endTime) === '00:00' && day === dayOn(clock, start);
    return typedMoment(clock, { day, time: endsTheDay ? '24:00' : draft.endTime }, start);
  }
  if (end === 'morning')
    return momentAt(clock, (Math.floor((clock.read(start) - MORNING) / DAY) + 1) * DAY + MORNING, start);
  const utcMs = start + LENGTHS[end];
  return momentAt(clock, clock.read(utcMs), utcMs - 1);
}

function timerOf({ kind, level }: Draft, start: number, end: number): Timer {
  if (kind === 'off')
    return { kind, atUtcMs: end };
  return kind === 'pause' ? { kind, fromUtcMs: start, untilUtcMs: end } : { kind, untilUtcMs: end, intensity: level };
}

/** From today to the last day on which this kind of timer may end. */
export function possibleDays(draft: Draft, clock: WallClock, now: number): number[] {
  const days = [];
  for (let day = dayOn(clock, now); !timerTooLong(timerOf(draft, now, instantsAt(clock, day * DAY)[0]!), now); day++)
    days.push(day);
  return days;
}

/** The timer that a draft means at `now`, by the server's clock, or what is wrong with it. */
export function readDraft(draft: Draft, clock: WallClock, now: number): Reading | Problem {
  const notATime = t('timer.problem.notATime', { example: formatWallTime(18 * HOUR) });
  // Timers keep to whole minutes, so that "until 21:30" is exact.
  const thisMinute = now - (now % MINUTE);
  const start = startsLater(draft)
    ? typedMoment(clock, { day: draft.startDay!, time: draft.startTime }, thisMinute - 1)
    : { utcMs: thisMinute };
  if (!start)
    return { field: 'start', message: notATime };
  const end = endMoment(draft, clock, { start: start.utcMs, now });
  if (!end)
    return { field: 'end', message: notATime };
  if (startsLater(draft) && end.utcMs <= start.utcMs)
    return { field: 'end', message: t('timer.problem.endsFirst') };
  if (end.utcMs <= now)
    return { field: 'end', message: t('timer.problem.passed', { when: spokenTime(clock, end.utcMs, now) }) };
  const timer = timerOf(draft, start.utcMs, end.utcMs);
  const tooLong = timerTooLong(timer, now);
  return tooLong ? { field: 'end', message: tooLong } : { timer, notes: [start.note ?? [], end.note ?? []].flat() };
}
