import type { ZoneOffset } from '@scent/core';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

// Finding a zone's next change takes milliseconds, and a fleet shares a few zones.
const known = new LRUCache<string, { from: number; offset: ZoneOffset }>({ max: 1000 });

const minutesOf = (time: Temporal.ZonedDateTime): number => time.offsetNanoseconds / 60e9;

export function zoneOffset(timeZone: string, now: number): ZoneOffset {
  const cached = known.get(timeZone);
  if (cached && cached.from <= now && now < (cached.offset.next?.atUtcMs ?? Infinity))
    return cached.offset;
  const time = Temporal.Instant.fromEpochMilliseconds(now).toZonedDateTimeISO(timeZone);
  const change = time.getTimeZoneTransition('next');
  const offset = {
    offsetMinutes: minutesOf(time),
    next: change && { atUtcMs: change.epochMilliseconds, offsetMinutes: minutesOf(change) },
  };
  known.set(timeZone, { from: now, offset });
  return offset;
}
