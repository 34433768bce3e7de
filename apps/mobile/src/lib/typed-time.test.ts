import { getLocales } from 'expo-localization';
import { readTime } from './typed-time';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const speak = languageTag => getLocales.mockReturnValue([{ languageTag }]);

it.each([
  'en-US',
  'en-CA',
  'ko-KR',
  'ja-JP',
  'zh-CN',
  'zh-TW',
  'ar-EG',
  'fa-IR',
  'he-IL',
  'hi-IN',
  'mr-IN',
  'bn-BD',
  'my-MM',
  'th-TH',
  'vi-VN',
  'el-GR',
  'bg-BG',
  'fi-FI',
  'fr-CA',
  'es-MX',
  'tr-TR',
  'de-DE',
])('reads back every hour as a phone in %s shows it, on either clock', (language) => {
  speak(language);
  for (const hourCycle of ['h12', 'h23']) {
    const form = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: 'UTC' });
    const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:35`);
    expect(times.map(time => readTime(form.format(new Date(`1970-01-01T${time}Z`))))).toEqual(times);
  }
});

it.each([
  ['오후 9:00', '21:00'],
  ['9 م', '21:00'],
  ['9 pm', '21:00'],
  ['٢١:٠٠', '21:00'],
  ['13:00 م', undefined],
  ['9:5 م', undefined],
  ['م', undefined],
  ['9:00:30 م', undefined],
  ['', undefined],
])('reads %j as %s', (typed, time) => {
  speak('ar-EG');
  expect(readTime(typed)).toBe(time);
});
