import type { ActivityEntry } from '@scent/core';
import dayjs from 'dayjs';
import { formatDate } from '@/lib/dates';
import { t } from '@/lib/i18n';

export type DayEntry = { entry: ActivityEntry; first: boolean; last: boolean };

function dayTitle(at: string): string {
  if (dayjs().isSame(at, 'day'))
    return t('activity.today');
  return dayjs().subtract(1, 'day').isSame(at, 'day') ? t('activity.yesterday') : formatDate(at);
}

/** The items of the list: each day's title, and then its entries. */
export function byDay(entries: ActivityEntry[]): (string | DayEntry)[] {
  return entries.flatMap((entry, index) => {
    const onAnotherDay = (other: ActivityEntry | undefined) => !other || !dayjs(other.at).isSame(entry.at, 'day');
    const item = { entry, first: onAnotherDay(entries[index - 1]), last: onAnotherDay(entries[index + 1]) };
    return item.first ? [dayTitle(entry.at), item] : [item];
  });
}
