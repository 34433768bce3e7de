import { DAY } from '../clock';

export const DEFAULT_CAPACITY_ML = 200;
export const OIL_LOW_FRACTION = 0.15;
const HISTORY_DAYS = 7;

/** Millilitres used, by UTC day number. */
export type DailyUse = Record<string, number>;

type Bottle = { capacityMl: number; usedMl: number };

/** `workSec[0]` is level 1. */
export function oilUsed(workSec: number[], mlPerWorkSecAtLevel1: number): number {
  return workSec.reduce((sum, seconds, index) => sum + seconds * (index + 1), 0) * mlPerWorkSecAtLevel1;
}

export function remainingMl({ capacityMl, usedMl }: Bottle): number {
  // Rounded to a microlitre, so that summed fractions leave no crumb in an empty bottle.
  return Math.max(0, Math.round((capacityMl - usedMl) * 1000) / 1000);
}

/** Of a percentage from `oilPercent`. */
export const isOilLow = (percent: number): boolean => percent <= OIL_LOW_FRACTION * 100;

/** A whole number that is 0 only when the bottle is empty, and low only from the level at which the alert comes. */
export function oilPercent(bottle: Bottle): number {
  const left = remainingMl(bottle);
  const least = left > bottle.capacityMl * OIL_LOW_FRACTION ? OIL_LOW_FRACTION * 100 + 1 : 1;
  return left === 0 ? 0 : Math.max(least, Math.round((left / bottle.capacityMl) * 100));
}

/** Of the days that don't count today, the latest are kept: it may be the clock that is wrong. */
function otherDays(history: DailyUse, today: number): DailyUse {
  const others = Object.entries(history).filter(([day]) => Number(day) > today || Number(day) < today - HISTORY_DAYS);
  return Object.fromEntries(others.slice(-HISTORY_DAYS - 1));
}

/** Spreads use evenly over the time in which it happened. */
export function addUse(history: DailyUse, ml: number, { from, to }: { from: number; to: number }): DailyUse {
  const today = Math.floor(to / DAY);
  const start = Math.min(from, to - 1);
  const updated = otherDays(history, today);
  for (let day = today - HISTORY_DAYS; day <= today; day++) {
    const overlap = Math.max(0, Math.min(to, (day + 1) * DAY) - Math.max(start, day * DAY));
    const total = (history[day] ?? 0) + (ml * overlap) / (to - start);
    if (total > 0)
      updated[day] = Math.round(total * 1e6) / 1e6;
  }
  return updated;
}

/** At the average of the last 7 days, or of as many as there are (at least one). Null without use. */
export function daysLeft(oil: Bottle & { history: DailyUse; trackedSince: number }, now: number): number | null {
  const from = Math.max(oil.trackedSince, now - HISTORY_DAYS * DAY);
  let used = 0;
  for (const [day, ml] of Object.entries(oil.history)) {
    const dayStart = Math.max(Number(day) * DAY, oil.trackedSince);
    const dayEnd = (Number(day) + 1) * DAY;
    if (dayEnd > now + DAY || dayEnd <= from)
      continue;
    // Of the oldest day, only the part inside the window counts.
    used += from <= dayStart ? ml : (ml * Math.max(0, dayEnd - from)) / (dayEnd - dayStart);
  }
  return used > 0 ? Math.round(remainingMl(oil) / (used / Math.max(1, (now - from) / DAY))) : null;
}
