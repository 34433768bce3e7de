import { describe, expect, it } from 'vitest';
import { followingRun, levelAt, runStatus } from './run-status';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const slot = (start, end, days = EVERY_DAY) => ({ start, end, days, workSec: 15, pauseSec: 120, enabled: true });

/** On Monday 4 January 2027, for a machine an hour ahead of UTC. */
const at = wallClock => Date.parse(`2027-01-04T${wallClock}+01:00`);
const plan = (slots, timer = null) => ({ power: 'on', slots, timer, offset: { offsetMinutes: 60, next: null } });

function followingAt(wallClock, slots, timer) {
  const run = followingRun(plan(slots, timer), at(wallClock));
  return run && new Date(run.wallMs).toISOString().slice(8, 16);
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

describe('with a timer', () => {
  const EVENINGS = [slot('18:00', '22:00')];
  const pause = (from, until) => ({ kind: 'pause', fromUtcMs: at(from), untilUtcMs: at(until) });
  const boost = until => ({ kind: 'boost', untilUtcMs: at(until), intensity: 9 });
  const off = time => ({ kind: 'off', atUtcMs: at(time) });

  it.each([
    ['before a pause', '18:59:59', pause('19:00', '20:00'), 'diffusing'],
    ['as a pause starts', '19:00', pause('19:00', '20:00'), 'paused'],
    ['as it ends', '20:00', pause('19:00', '20:00'), 'diffusing'],
    ['in a pause outside a slot', '10:00', pause('09:00', '11:00'), 'paused'],
    ['in a boost outside a slot', '10:00', boost('11:00'), 'boosting'],
    ['after it', '11:00', boost('11:00'), 'next_run'],
    ['before a switch-off', '19:00', off('20:00'), 'diffusing'],
    ['after one that no report has told of', '20:00', off('20:00'), 'off'],
    ['when a switch-off comes before the next slot', '10:00', off('18:00'), 'no_run'],
  ])('%s', (_when, ...[time, timer, kind]) => {
    expect(runStatus(plan(EVENINGS, timer), at(time)).kind).toBe(kind);
  });

  it('leaves a machine that is off off', () => {
    expect(runStatus({ ...plan([], boost('11:00')), power: 'off' }, at('10:00')).kind).toBe('off');
  });

  it('puts the next run after the timer', () => {
    expect(runStatus(plan(EVENINGS, pause('17:00', '19:00')), at('10:00')).atUtcMs).toBe(at('19:00'));
    expect(followingAt('19:00', EVENINGS, pause('18:30', '23:00'))).toBe('05T18:00');
    expect(followingAt('19:00', [], pause('18:30', '23:00'))).toBe('04T23:00');
    expect(followingAt('17:00', EVENINGS, boost('18:30'))).toBe('05T18:00');
    expect(followingAt('19:00', EVENINGS, off('23:00'))).toBeUndefined();
  });

  it('gives a boost\'s level only while it lasts', () => {
    const machine = { intensity: 3, timer: boost('11:00') };
    expect([levelAt(machine, at('10:59')), levelAt(machine, at('11:00'))]).toEqual([9, 3]);
  });
});
