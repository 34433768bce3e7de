import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

export const phoneTimeZone = (): string => dayjs.tz.guess() ?? 'UTC';

export const formatDate = (time: string | number): string => dayjs(time).format('D MMM YYYY');

/** In the phone's zone, with the year only if it is another. */
export function formatDateTime(time: string | number): string {
  return dayjs(time).format(dayjs().isSame(time, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

/** A machine's wall time already has the server's offset in it: dayjs's `.tz()` is not reliable on Hermes. */
export const formatWallTime = (wallMs: number): string => dayjs.utc(wallMs).format('ddd HH:mm');
