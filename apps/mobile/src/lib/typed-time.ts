import { HOUR, normaliseTimeOfDay, plainDigits, TIME_OF_DAY } from '@scent/core';
import { getLocales } from 'expo-localization';

const WORDS = /[\p{L}\p{M}]+/gu;

const wordsOf = (text: string): string => text.normalize('NFKC').toLowerCase().match(WORDS)?.join('') ?? '';

/** What the phone's language writes around the digits at that hour, such as "μ.μ.", "م" or "ч.". */
function wordsAt(hour: number, hourCycle: 'h12' | 'h23'): string {
  const form = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: 'UTC' } as const;
  return wordsOf(new Date(hour * HOUR).toLocaleString(getLocales()[0].languageTag, form));
}

function inPhonesLanguage(typed: string): string | undefined {
  const [hourText, minutes = '00', ...more] = plainDigits(typed).match(/\d+/g) ?? [];
  const [hour, words] = [Number(hourText), wordsOf(typed)];
  if (!hourText || more.length > 0 || !words)
    return undefined;
  const halves = hour <= 12 ? [hour % 12, hour % 12 + 12] : [];
  const meant = words === wordsAt(hour, 'h23') ? hour : halves.find(each => words === wordsAt(each, 'h12'));
  return meant === undefined ? undefined : `${String(meant).padStart(2, '0')}:${minutes}`;
}

/** A typed time as `HH:mm`, from 00:00 to 24:00. It reads any script's digits, and whatever the app itself shows. */
export function readTime(typed: string): string | undefined {
  const isTime = (time = '') => TIME_OF_DAY.test(time);
  const plain = normaliseTimeOfDay(typed);
  return isTime(plain) ? plain : [inPhonesLanguage(typed)].find(isTime);
}
