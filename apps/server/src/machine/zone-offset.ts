import type { ZoneOffset } from '@scent/core';
import moment from 'moment-timezone';

/**
 * By moment-timezone's rules, as Node's own are as old as its release. Undefined for a name that they don't have:
 * the world's list of zones does drop one now and then.
 */
export function zoneOffset(timeZone: string, now: number): ZoneOffset | undefined {
  if (/^[+-]/.test(timeZone))
    return { offsetMinutes: moment.utc(now).utcOffset(timeZone).utcOffset(), next: null };
  const zone = moment.tz.zone(timeZone);
  if (!zone)
    return;
  // Moment counts minutes west of UTC. Some of its changes are only of the zone's abbreviation.
  const offsetAt = (time: number) => 0 - zone.utcOffset(time);
  const offsetMinutes = offsetAt(now);
  const atUtcMs = zone.untils.find(until => until > now && until < Infinity && offsetAt(until) !== offsetMinutes);
  return { offsetMinutes, next: atUtcMs === undefined ? null : { atUtcMs, offsetMinutes: offsetAt(atUtcMs) } };
}
