import type { ActivityEntry } from '@scent/core';
import { formatDate } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { dayOn, PHONE_CLOCK } from '@/lib/wall-clock';
import { happenedAt } from './activity-wording';

export type DayEntry = { entry: ActivityEntry; first: boolean; last: boolean };

const dayOf = (entry: ActivityEntry): number => dayOn(PHONE_CLOCK, Date.parse(happenedAt(entry)));

/** The items of the list: each day's title, and then its entries. `today` is a day on the phone's clock. */
export function byDay(entries: ActivityEntry[], today: number): (string | DayEntry)[] {
  const named = [t('activity.today'), t('activity.yesterday')];
  const days = entries.map(dayOf);
  return entries.flatMap((entry, index) => {
    const day = days[index]!;
    const item = { entry, first: days[index - 1] !== day, last: days[index + 1] !== day };
    return item.first ? [named[today - day] ?? formatDate(happenedAt(entry)), item] : [item];
  });
}
