import { timeZoneSchema } from '@scent/core';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

/** What ICU calls a zone that it can't identify. */
const UNKNOWN_ZONE = 'Etc/Unknown';

const phoneOffset = (): string => dayjs().format('Z');

/** The name of the phone's zone, or its offset now if it has no name. */
export function phoneTimeZone(): string {
  const { data: zone } = timeZoneSchema.safeParse(getCalendars()[0].timeZone);
  return zone && zone !== UNKNOWN_ZONE ? zone : phoneOffset();
}

/** Makes a call with the phone's zone. The user can't edit that, so if the server refuses it, the offset goes. */
export async function withPhoneZone<Result>(send: (timeZone: string) => Promise<Result>): Promise<Result> {
  try {
    return await send(phoneTimeZone());
  }
  catch (error) {
    if ((error as { field?: string }).field !== 'timeZone')
      throw error;
    return send(phoneOffset());
  }
}
