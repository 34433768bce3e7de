import type { Machine } from '@scent/core';
import { DAY, MINUTE, wallTime } from '@scent/core';
import { formatWallDate, formatWallTime, formatWallWeekday } from './dates';
import { t } from './i18n';

/** A clock to type and show times on. `read` gives a wall time: Unix ms plus the zone's offset. */
export type WallClock = { read: (utcMs: number) => number; timeZone?: string };

type InZone = Pick<Machine, 'timeZone' | 'offset'>;

export const PHONE_CLOCK: WallClock = { read: utcMs => utcMs - new Date(utcMs).getTimezoneOffset() * MINUTE };

/** The machines' own clock, or the phone's if theirs differ. */
export function clockOf(machines: InZone[]): WallClock {
  const [first] = machines;
  const offsets = new Set(machines.map(({ offset }) => JSON.stringify(offset)));
  if (!first || offsets.size > 1)
    return PHONE_CLOCK;
  return { read: utcMs => wallTime(first.offset, utcMs), timeZone: first.timeZone };
}

/** "New York time", unless the phone's clock shows the same then. */
export function zoneText({ read, timeZone }: WallClock, utcMs: number): string | undefined {
  if (!timeZone || read(utcMs) === PHONE_CLOCK.read(utcMs))
    return undefined;
  const city = !timeZone.startsWith('Etc/') && timeZone.split('/').slice(1).at(-1);
  if (city)
    return t('machine.clock.zone', { city: city.replaceAll('_', ' ') });
  const ahead = read(utcMs) - utcMs;
  return ahead === 0 ? 'UTC' : `UTC${ahead > 0 ? '+' : '−'}${new Date(Math.abs(ahead)).toISOString().slice(11, 16)}`;
}

export function withZone(text: string, clock: WallClock, utcMs: number): string {
  const zone = zoneText(clock, utcMs);
  return zone ? `${text} (${zone})` : text;
}

/** The date on that clock, in days since 1970. */
export const dayOn = ({ read }: WallClock, utcMs: number): number => Math.floor(read(utcMs) / DAY);

export function daysBetween(clock: WallClock, from: number, to: number): number {
  return dayOn(clock, to) - dayOn(clock, from);
}

/**
 * When the clock shows a wall time: twice in the hour that summer time repeats. For one that it skips, this is when
 * it would have, had it not been changed.
 */
export function instantsAt({ read }: WallClock, wallMs: number): number[] {
  const byOffsetAt = (utcMs: number) => wallMs - (read(utcMs) - utcMs);
  const candidates = [...new Set([byOffsetAt(wallMs - DAY), byOffsetAt(wallMs + DAY)])];
  const instants = candidates.filter(utcMs => read(utcMs) === wallMs);
  return instants.length > 0 ? instants : candidates.slice(0, 1);
}

/** "today", "tomorrow", "Wed", "next Sun" or "24 Jan". */
export function dayText(clock: WallClock, utcMs: number, now: number): string {
  const days = daysBetween(clock, now, utcMs);
  const wallMs = clock.read(utcMs);
  if (days < 0 || days > 7)
    return formatWallDate(wallMs);
  if (days <= 1)
    return t(days === 0 ? 'machine.clock.today' : 'machine.clock.tomorrow');
  return days === 7 ? t('machine.clock.next', { weekday: formatWallWeekday(wallMs) }) : formatWallWeekday(wallMs);
}

/** "18:00 today", "07:00 next Sun" or "07:00 on Wed", for a sentence. */
export function spokenTime(clock: WallClock, utcMs: number, now: number): string {
  const words = { time: formatWallTime(clock.read(utcMs)), day: dayText(clock, utcMs, now) };
  const takesOn = ![0, 1, 7].includes(daysBetween(clock, now, utcMs));
  return t(takesOn ? 'machine.clock.timeOnDay' : 'machine.clock.timeOfDay', words);
}

/** "18:00", "Mon 07:00" or "24 Jan 07:00": short enough for a card. */
export function whenText(clock: WallClock, utcMs: number, now: number): string {
  const days = daysBetween(clock, now, utcMs);
  const wallMs = clock.read(utcMs);
  const day = days > 0 && days < 7 ? formatWallWeekday(wallMs) : formatWallDate(wallMs);
  return days === 0 ? formatWallTime(wallMs) : `${day} ${formatWallTime(wallMs)}`;
}
