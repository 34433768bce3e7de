import { scheduleSummary } from './slot-wording';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const slot = (days, enabled = true) => ({ start: '18:00', end: '24:00', workSec: 15, pauseSec: 120, days, enabled });

it.each([
  [[], 'All day'],
  [[slot([1], false)], 'All slots are off'],
  [[slot([1, 2, 3, 4, 5, 6, 7])], 'Daily 18:00–24:00'],
  [[slot([1, 2, 3, 4, 5]), slot([1], false), slot([6, 7])], 'Mon–Fri 18:00–24:00; Sat, Sun 18:00–24:00'],
  [[slot([1, 2, 4])], 'Mon, Tue, Thu 18:00–24:00'],
])('sums up %j as %s', (slots, summary) => {
  expect(scheduleSummary(slots)).toBe(summary);
});
