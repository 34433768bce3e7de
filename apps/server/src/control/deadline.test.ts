import { isoTime, SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { ClockWatch, nameOfSetting } from '../base/clock-watch';
import { deadlineOf } from './deadline';

/** A phone states "in 10 s". The clock then steps, and its request arrives 4 s later. */
function timeLeftOnArrival(stepMs, { restarted = false } = {}) {
  const time = { wall: Date.parse('2027-01-06T12:00:00Z'), monotonic: 0 };
  const clock = { now: () => time.wall, monotonic: () => time.monotonic, soon: () => {} };
  const first = new ClockWatch(clock, false);
  const asked = { expiresAt: isoTime(time.wall + 10 * SECOND), clock: nameOfSetting(first.read().setting) };

  time.monotonic += 4 * SECOND;
  time.wall += 4 * SECOND + stepMs;
  const clockWatch = restarted ? new ClockWatch(clock, false) : first;
  return deadlineOf({ clockWatch }, asked).at - time.wall;
}

it('leaves a request that was under way during a step back exactly the time that it had', () => {
  expect([0, -3 * SECOND, -30 * SECOND].map(stepMs => timeLeftOnArrival(stepMs))).toEqual([6000, 6000, 6000]);
});

it('counts a step forward as time gone by', () => {
  expect(timeLeftOnArrival(30 * SECOND)).toBeLessThan(0);
});

it('trusts a deadline from before a restart only if the clock is as it was', () => {
  expect(timeLeftOnArrival(0, { restarted: true })).toBe(6000);
  expect(timeLeftOnArrival(-30 * SECOND, { restarted: true })).toBeLessThan(0);
});
