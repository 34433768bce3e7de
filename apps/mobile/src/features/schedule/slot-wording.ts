import type { Slot } from '@scent/core';
import { findOverlaps, slotSchema, WEEKDAY_NAMES } from '@scent/core';
import { formatTimeOfDay } from '@/lib/dates';
import { t } from '@/lib/i18n';

export const hoursText = ({ start, end }: Slot): string => `${formatTimeOfDay(start)}–${formatTimeOfDay(end)}`;

/** "Daily", "Mon–Fri" or "Mon, Wed". */
export function daysText({ days }: Slot): string {
  if (days.length === WEEKDAY_NAMES.length)
    return t('schedule.everyDay');
  const names = days.map(day => WEEKDAY_NAMES[day - 1]?.slice(0, 3));
  const inARow = days.length > 2 && days.at(-1)! - days[0]! === days.length - 1;
  return inARow ? `${names[0]}–${names.at(-1)}` : names.join(', ') || t('schedule.noDays');
}

/** When a schedule runs, in one line: "Mon–Fri 08:00–18:00; Sat 10:00–14:00". */
export function scheduleSummary(slots: Slot[]): string {
  const runs = slots.filter(slot => slot.enabled).map(slot => `${daysText(slot)} ${hoursText(slot)}`);
  return runs.join('; ') || t(slots.length > 0 ? 'schedule.never' : 'schedule.always');
}

/** For each slot, what is wrong with it, in words that need no slot numbers. */
export function slotProblems(slots: Slot[]): (string | undefined)[] {
  const problems = slots.map(slot => slotSchema.safeParse(slot).error?.issues[0]?.message);
  for (const { first, second, day } of findOverlaps(slots)) {
    const overlapWith = (other: number) =>
      t('schedule.overlaps', { hours: hoursText(slots[other]!), day: WEEKDAY_NAMES[day - 1] });
    problems[first] ??= overlapWith(second);
    problems[second] ??= overlapWith(first);
  }
  return problems;
}
