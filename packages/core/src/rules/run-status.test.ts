import { expect, it } from 'vitest';
import { followingRun } from './run-status';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const slot = (start, end, days = EVERY_DAY) => ({ start, end, days, workSec: 15, pauseSec: 120, enabled: true });

/** On Monday 4 January 2027, for a machine an hour ahead of UTC. */
function followingAt(wallClock, slots) {
  const offset = { offsetMinutes: 60, next: null };
  const wallMs = followingRun({ slots, offset }, Date.parse(`2027-01-04T${wallClock}+01:00`));
  return wallMs && new Date(wallMs).toISOString().slice(8, 16);
}

it('gives the run after the one under way, later today or next week', () => {
  expect(followingAt('09:00', [slot('08:00', '10:00'), slot('18:00', '20:00')])).toBe('04T18:00');
  expect(followingAt('09:00', [slot('08:00', '10:00', [1])])).toBe('11T08:00');
});

it('takes slots that touch for one run, across midnight too', () => {
  expect(followingAt('23:00', [slot('22:00', '24:00'), slot('00:00', '02:00')])).toBe('05T22:00');
});

it('gives none for a run that never ends', () => {
  expect(followingAt('09:00', [slot('00:00', '24:00')])).toBeUndefined();
  expect(followingAt('09:00', [])).toBeUndefined();
});
