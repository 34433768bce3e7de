import moment from 'moment-timezone';
import { invalid } from './api-error';

const NAMES = new Map(moment.tz.names().map(name => [name.toLowerCase(), name]));

/**
 * For a zone that has passed `timeZoneSchema`, which has already checked a fixed offset. A name gets its letter case
 * put right. An alias stays as it is, so that it still equals the phone's name for it.
 */
export function knownTimeZone(zone: string): string {
  const known = /^[+-]/.test(zone) ? zone : NAMES.get(zone.toLowerCase());
  if (!known)
    throw invalid('timeZone', `${zone} is not a time zone. Use a name such as Europe/Berlin`);
  return known;
}
