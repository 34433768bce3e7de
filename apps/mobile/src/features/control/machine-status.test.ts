import { HOUR } from '@scent/core';
import { getCalendars } from 'expo-localization';
import { statusOf } from './machine-status';

const SUNDAY_NOON = Date.parse('2027-01-03T12:00Z');
const at = hours => SUNDAY_NOON + hours * HOUR;
const slots = (start, end, days) => [{ start, end, days, workSec: 15, pauseSec: 120, enabled: true }];
const pause = (from, until) => ({ kind: 'pause', fromUtcMs: at(from), untilUtcMs: at(until) });
const boost = until => ({ kind: 'boost', untilUtcMs: at(until), intensity: 9 });
const off = hours => ({ kind: 'off', atUtcMs: at(hours) });
const EVENINGS = slots('18:00', '22:00', [7]);

function status(fields) {
  const offset = { offsetMinutes: 0, next: null };
  const well = { online: true, connected: true, fault: 'none', timeZone: 'Etc/UTC', offset };
  const machine = { ...well, power: 'on', intensity: 3, slots: [], timer: null, ...fields };
  return statusOf({ confirmed: machine, shown: machine, open: {}, missed: {} }, SUNDAY_NOON);
}

beforeEach(() => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
});

it.each([
  [{ slots: EVENINGS }, 'Starts today 18:00', false],
  [{ slots: slots('08:00', '09:00', [1]) }, 'Starts tomorrow 08:00', false],
  [{ slots: slots('08:00', '09:00', [7]) }, 'Starts next Sun 08:00', false],
  [{ timer: pause(0, 6) }, 'Paused until 18:00', false],
  [{ timer: pause(-1, 24 * 14) }, 'Paused to 17 Jan 12:00', false],
  [{ timer: pause(26, 30) }, 'Pause Mon 14:00–18:00', true],
  [{ timer: pause(26, 50) }, 'Pauses Mon 14:00', true],
  [{ timer: boost(1), slots: EVENINGS }, 'Boost until 13:00', true],
  [{ timer: off(11) }, 'Off at 23:00', true],
  [{ timer: off(11), power: 'off' }, 'Off', false],
  [{ timer: boost(1), power: 'off' }, 'Off · Boost to 13:00', false],
  [{ timer: pause(-2, 0) }, 'Diffusing', true],
  [{ timer: off(0) }, 'Off', false],
])('says on the card of %j: %s', (fields, text, diffusing) => {
  expect(status(fields)).toMatchObject({ text, diffusing });
});

it('shows a boost\'s level only while it lasts', () => {
  expect([boost(1), boost(0)].map(timer => status({ timer }).level)).toEqual([9, 3]);
});

it('tells of an offline machine\'s timer, unless that has ended', () => {
  expect([pause(-1, 6), pause(-2, -1)].map(timer => status({ timer, online: false }).full))
    .toEqual(['Offline · Paused until 18:00', 'Offline']);
});

it.each([
  ['America/Argentina/Buenos_Aires', -180, 'Off at 10:00 (Buenos Aires time)'],
  ['+05:30', 330, 'Off at 18:30 (UTC+05:30)'],
  ['Etc/GMT+5', -300, 'Off at 08:00 (UTC−05:00)'],
  ['Africa/Accra', 0, 'Off at 13:00'],
])('names %s only if the phone\'s clock differs', (timeZone, ...[offsetMinutes, text]) => {
  expect(status({ timer: off(1), timeZone, offset: { offsetMinutes, next: null } }).timer).toBe(text);
});

it('keeps a card\'s line short on a 12-hour clock', () => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  const { text, brief } = status({ slots: slots('10:00', '11:00', [1]) });
  expect([text, brief].map(line => line.replace(/\s/g, ' '))).toEqual(['Starts Mon 10:00 am', 'At Mon 10:00 am']);
});
