import { z } from 'zod';

const MESSAGE = 'Must be a time zone, such as Europe/Berlin or +05:30';
const NAME = /^[a-z][\w+\-/]{0,63}$/i;
const TYPED_OFFSET = /^(?:UTC|GMT)?([+\-\u2212])(\d{1,2}?)(?::?([0-5]\d))?$/i;
/** No place on earth is further from UTC. */
const MAX_OFFSET_MINUTES = 14 * 60;

/** Reads `+05:30`, `+0530`, `-8`, `UTC+5:30` and `GMT+05:30`. Undefined for anything else, such as a zone's name. */
function fixedOffsetMinutes(zone: string): number | undefined {
  const [, sign, hours, minutes = 0] = TYPED_OFFSET.exec(zone.replace(/\s/g, '')) ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  if (size <= MAX_OFFSET_MINUTES)
    return sign === '+' ? size : 0 - size;
}

function fixedOffsetZone(offsetMinutes: number): string {
  const size = Math.abs(offsetMinutes);
  const twoDigits = (number: number) => String(number).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

function tidyZone(typed: string): string {
  const offsetMinutes = fixedOffsetMinutes(typed);
  return offsetMinutes === undefined ? typed.trim() : fixedOffsetZone(offsetMinutes);
}

/** A fixed offset, which comes out as `+05:30`, or the shape of a name: the server knows which names exist. */
export const timeZoneSchema = z.string(MESSAGE)
  .overwrite(tidyZone)
  .refine(zone => NAME.test(zone) || fixedOffsetMinutes(zone) !== undefined, MESSAGE);
