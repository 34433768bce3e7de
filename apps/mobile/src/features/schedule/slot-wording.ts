import type { Slot } from '@scent/core';
import { findOverlaps, slotSchema, WEEKDAY_NAMES } from '@scent/core';
import { t } from '@/lib/i18n';

export const hoursText = ({ start, end }: Slot): string => `${start}–${end}`;

export function daysText({ days }: Slot): string {
  if (days.length === WEEKDAY_NAMES.length)
    return t('schedule.everyDay');
  return days.map(day => WEEKDAY_NAMES[day - 1]?.slice(0, 3)).join(', ') || t('schedule.noDays');
}

/** A whole schedule in one line. */
export function scheduleText(slots: Slot[]): string {
  const describe = (slot: Slot) => `${hoursText(slot)} (${slot.enabled ? daysText(slot) : t('schedule.disabled')})`;
  return slots.map(describe).join(', ') || t('schedule.allDay');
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
