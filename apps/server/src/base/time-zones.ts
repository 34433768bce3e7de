import { Temporal } from 'temporal-polyfill';
import { invalid } from './api-error';

/** Puts the letter case right. An alias stays as it is, so that it still equals the phone's name for it. */
export function knownTimeZone(typed: string): string {
  try {
    return new Temporal.ZonedDateTime(0n, typed).timeZoneId;
  }
  catch {
    throw invalid('timeZone', `${typed} is not a time zone. Use a name such as Europe/Berlin`);
  }
}
