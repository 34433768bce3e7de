import { describe, expect, it } from 'vitest';
import { DAY, HOUR } from '../clock';
import { oilChangesSchema } from '../contracts/oil';
import { addUse, daysLeft, isOilLow, oilPercent, oilUsed, remainingMl } from './oil';

describe('oil', () => {
  it('costs the rate times the level per second, and is floored at 0', () => {
    expect(oilUsed([1000, 0, 0, 0, 10_000, 0, 0, 0, 0, 100], 0.001)).toBeCloseTo(52);
    expect(remainingMl({ capacityMl: 200, usedMl: 250 })).toBe(0);
  });

  it('shows 0 % only when it is empty', () => {
    expect([199.9, 199.999_999_9].map(usedMl => oilPercent({ capacityMl: 200, usedMl }))).toEqual([1, 0]);
  });

  it('shows a low percentage only from 15 % exactly', () => {
    const percents = [169.9, 170].map(usedMl => oilPercent({ capacityMl: 200, usedMl }));
    expect(percents).toEqual([16, 15]);
    expect(percents.map(isOilLow)).toEqual([false, true]);
  });

  it.each([
    [2 * HOUR, 9],
    [3 * DAY, 27],
    [30 * DAY, 270],
  ])('after %i ms of even use, 20 ml of 200 leave %i days', (span, days) => {
    const from = Date.parse('2027-01-06T15:00:00Z');
    const history = addUse({}, 20, { from, to: from + span });
    expect(daysLeft({ capacityMl: 200, usedMl: 20, history, trackedSince: from }, from + span)).toBe(days);
  });

  it.each([-DAY, -20_000 * DAY, 400 * DAY])('keeps its history while the clock is off by %i ms', (errorMs) => {
    const now = Date.parse('2027-01-06T15:00:00Z');
    const week = addUse({}, 70, { from: now - 7 * DAY, to: now });
    const history = addUse(week, 0.01, { from: now + errorMs - HOUR, to: now + errorMs });
    const afterwards = addUse(history, 0.01, { from: now - HOUR, to: now });
    expect(daysLeft({ capacityMl: 200, usedMl: 70, history: afterwards, trackedSince: now - 7 * DAY }, now)).toBe(13);
  });

  it.each([
    ['250 ml', 250],
    [' 250ML ', 250],
    ['250,0', 250],
    ['1 000', 1000],
    [5000, 5000],
  ])('reads a capacity of %j', (typed, ml) => {
    expect(oilChangesSchema.parse({ capacityMl: typed }).capacityMl).toBe(ml);
  });

  it.each(['187,5', 187.5, '1.000', '1,000', '', 'a lot', null])('makes no guess at %j', (typed) => {
    const { error } = oilChangesSchema.safeParse({ capacityMl: typed });
    expect(error.issues[0].message).toBe('Enter whole millilitres, such as 250');
  });
});
