import { getCalendars, getLocales } from 'expo-localization';
import { formatDate, formatDateTime, formatTimeOfDay, formatWallTime } from './dates';

const AFTERNOON = new Date(2020, 2, 9, 15, 5).getTime();
const MONDAY_NIGHT = Date.UTC(2020, 2, 9, 0, 5);

it.each([
  ['en-GB', true, ['9 Mar 2020', '9 Mar 2020 15:05', '00:05']],
  ['en-US', false, ['Mar 9, 2020', 'Mar 9, 2020 3:05 PM', '12:05 AM']],
  ['en-US', true, ['Mar 9, 2020', 'Mar 9, 2020 15:05', '00:05']],
  ['en-US', null, ['Mar 9, 2020', 'Mar 9, 2020 3:05 PM', '12:05 AM']],
  ['en-GB', null, ['9 Mar 2020', '9 Mar 2020 15:05', '00:05']],
])('writes dates as a phone set to %s does, with its 24-hour switch at %s', (languageTag, uses24hourClock, written) => {
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const texts = [formatDate(AFTERNOON), formatDateTime(AFTERNOON), formatWallTime(MONDAY_NIGHT)];
  expect(texts.map(text => text.replace(/\s/g, ' '))).toEqual(written);
});

it('leaves out the year when it is this one', () => {
  expect(formatDateTime(Date.now())).not.toContain(String(new Date().getFullYear()));
});

it.each([
  [true, ['13:00', '24:00', 'noon']],
  [false, ['1:00 PM', '12:00 AM', 'noon']],
])('writes a slot\'s times like any other, with the 24-hour switch at %s', (uses24hourClock, written) => {
  getLocales.mockReturnValue([{ languageTag: 'en-US' }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(['13:00', '24:00', 'noon'].map(time => formatTimeOfDay(time).replace(/\s/g, ' '))).toEqual(written);
});
