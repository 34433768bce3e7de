import { getCalendars, getLocales } from 'expo-localization';

type Time = string | number;

const DAY = { day: 'numeric', month: 'short' } as const;

let habits: { locale: string; uses24hourClock: boolean | null } | undefined;

/** Read once for all that is drawn together, as asking for each card took a seventh of the time of scrolling. */
function phoneHabits() {
  if (!habits)
    void Promise.resolve().then(() => habits = undefined);
  return habits ??= { locale: getLocales()[0].languageTag, uses24hourClock: getCalendars()[0].uses24hourClock };
}

const locale = (): string => phoneHabits().locale;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Kept, as making one takes far longer than drawing the card that needs it. */
function formatFor(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale(), options]);
  const known = formats.get(key) ?? new Intl.DateTimeFormat(locale(), options);
  formats.set(key, known);
  return known;
}

/** The phone's own switch for a 24-hour clock comes before its region's habit. A browser has no such switch. */
export function uses24Hours(): boolean {
  return phoneHabits().uses24hourClock ?? !formatFor({ hour: 'numeric' }).resolvedOptions().hour12;
}

function clock(): Intl.DateTimeFormatOptions {
  return uses24Hours()
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** Made anew each time, since a kept format would stay in the zone that the phone has left. */
function format(time: Time, options: Intl.DateTimeFormatOptions): string {
  return new Date(time).toLocaleString(locale(), options);
}

export const formatDate = (time: Time): string => format(time, { ...DAY, year: 'numeric' });

export const formatTime = (time: Time): string => format(time, clock());

/** In the phone's zone, with the year only if it is another. */
export function formatDateTime(time: Time): string {
  const thisYear = new Date(time).getFullYear() === new Date().getFullYear();
  return `${thisYear ? format(time, DAY) : formatDate(time)} ${formatTime(time)}`;
}

// A wall time already has its zone's offset in it, so the phone's zone rules play no part below.

function formatWall(wallMs: number, options: Intl.DateTimeFormatOptions): string {
  return formatFor({ ...options, timeZone: 'UTC' }).format(wallMs);
}

export const formatWallTime = (wallMs: number): string => formatWall(wallMs, clock());

export const formatWallWeekday = (wallMs: number): string => formatWall(wallMs, { weekday: 'short' });

export const formatWallDate = (wallMs: number): string => formatWall(wallMs, DAY);

/** A slot's `HH:mm` in the phone's form. On a 24-hour clock, midnight as an end stays 24:00. */
export function formatTimeOfDay(time: string): string {
  const wallMs = Date.UTC(2000, 0, 1, Number(time.slice(0, 2)), Number(time.slice(3)));
  const staysAsItIs = !/^\d\d:\d\d$/.test(time) || (time === '24:00' && uses24Hours());
  return staysAsItIs ? time : formatWallTime(wallMs);
}
