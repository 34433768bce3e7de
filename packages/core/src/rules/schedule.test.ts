import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../clock';
import { slotsSchema } from '../contracts/slots';
import { runStatus, wallTime } from './run-status';
import { normaliseTimeOfDay, slotAt } from './schedule';

const slot = (start, end, more) => ({ start, end, workSec: 15, pauseSec: 120, days: [1], enabled: true, ...more });
const problemOf = slots => slotsSchema.safeParse(slots).error?.issues[0].message;

describe('slots', () => {
  it.each([
    ['9:00', '09:00'],
    [' 9.30 ', '09:30'],
    ['0930', '09:30'],
    ['930', '09:30'],
    ['9', '09:00'],
    ['17', '17:00'],
    ['9h', '09:00'],
    ['9 PM', '21:00'],
    ['12:15 a.m.', '00:15'],
    ['24:00', '24:00'],
    ['٢١:٠٠', '21:00'],
    ['\u200F۲۱٫۳۰', '21:30'],
    ['९:४५ pm', '21:45'],
    ['２１：００', '21:00'],
    ['오후 9:00', '21:00'],
    ['午前12:30', '00:30'],
  ])('reads %j as %s', (typed, time) => {
    expect(normaliseTimeOfDay(typed)).toBe(time);
  });

  it.each(['9:5', '24:01', '25:00', '13 pm', 'nine', ''])('does not guess at %j', (typed) => {
    expect(problemOf([slot('00:00', typed)])).toBe('Enter a time such as 09:00');
  });

  it('may touch, end at 24:00, and overlap while disabled or on other days', () => {
    expect(problemOf([
      slot('09:00', '12:00'),
      slot('12:00', '24:00'),
      slot('10:00', '13:00', { enabled: false }),
      slot('10:00', '13:00', { days: [2] }),
    ])).toBeUndefined();
    expect(problemOf([slot('09:00', '12:00', { days: [], enabled: false })])).toBeUndefined();
  });

  it.each(['00:00', '0', '12 am'])('takes the end %j for the midnight that ends the day', (end) => {
    expect(slotsSchema.parse([slot('22:00', end)])[0].end).toBe('24:00');
  });

  const NIGHT = 'End must be after start. To run overnight, end this slot at midnight, and add one for early';
  it.each([
    [[slot('22:00', '02:00', { days: [5] })], `${NIGHT} on Saturday`],
    [[slot('22:00', '02:00', { days: [7] })], `${NIGHT} on Monday`],
    [[slot('22:00', '02:00', { days: [5, 6] })], `${NIGHT} the next day`],
    [[slot('09:00', '09:00')], 'End must be after start'],
    [[slot('09:00', '12:00', { days: [] })], 'Choose at least one day'],
    [[slot('09:00', '12:00', { workSec: 4 })], 'Work seconds must be a whole number from 5 to 600'],
    [
      [slot('9:00', '12:00', { days: [1, 3] }), slot('11:59', '13:00', { days: [3] })],
      'Slots 1 and 2 overlap on Wednesday',
    ],
  ])('refuses %j', (slots, message) => {
    expect(problemOf(slots)).toBe(message);
  });
});

describe('the next run', () => {
  const STEP = 30 * MINUTE;
  const timeOf = step => `${String(Math.floor(step / 2)).padStart(2, '0')}:${step % 2 ? '30' : '00'}`;
  const anyDays = fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
  const anySlot = fc.tuple(fc.nat(47), fc.integer({ min: 1, max: 4 }), anyDays)
    .map(([start, length, days]) => slot(timeOf(start), timeOf(Math.min(48, start + length)), { days }));

  it('is the first moment at which a machine following the wall clock would run, across any change of offset', () => {
    const start = Date.parse('2027-03-22T00:00:00Z');
    const anySlots = fc.array(anySlot, { minLength: 1, maxLength: 4 });
    const anyTime = fc.record({
      from: fc.nat(7 * 48),
      until: fc.nat(96),
      zone: fc.integer({ min: -24, max: 28 }),
      shift: fc.constantFrom(-60, -30, 30, 60),
    });
    fc.assert(fc.property(anySlots, anyTime, (slots, { from, until, zone, shift }) => {
      const now = start + from * STEP;
      const next = { atUtcMs: now + until * STEP, offsetMinutes: zone * 30 + shift };
      const offset = { offsetMinutes: zone * 30, next };
      let expected = now;
      while (!slotAt(slots, wallTime(offset, expected)) && expected < now + 15 * DAY + HOUR)
        expected += STEP;
      const nextRun = { kind: 'next_run', atUtcMs: expected, wallMs: wallTime(offset, expected) };
      const status = runStatus({ power: 'on', slots, offset }, now);
      expect(status).toEqual(expected === now ? { kind: 'diffusing' } : nextRun);
    }), { seed: 1, numRuns: 3000 });
  });
});
