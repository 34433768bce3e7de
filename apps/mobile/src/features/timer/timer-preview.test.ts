import { HOUR, isoTime } from '@scent/core';
import { clockOf } from '@/lib/wall-clock';
import { effectText, leftOutTexts, surpriseTexts, takersOf } from './timer-preview';

const NOW = Date.parse('2027-01-04T12:00Z');
const IN_UTC = { timeZone: 'UTC', offset: { offsetMinutes: 0, next: null } };
const RUNNING = { online: true, power: 'on', slots: [], faults: [], hasTimers: true, timer: null, grant: null };
const running = (name, fields) => ({ name, ...RUNNING, ...IN_UTC, ...fields });
const sceneOf = (...machines) => ({ machines, clock: clockOf(machines), now: NOW });
const pause = (from, until) => ({ kind: 'pause', fromUtcMs: NOW + from * HOUR, untilUtcMs: NOW + until * HOUR });
const boost = hours => ({ kind: 'boost', untilUtcMs: NOW + hours * HOUR, intensity: 8 });
const off = hours => ({ kind: 'off', atUtcMs: NOW + hours * HOUR });
const guest = (canEditSchedule, hours) => ({ grant: { canEditSchedule, endsAt: isoTime(NOW + hours * HOUR) } });

it.each([
  [pause(0, 19), 'No scent from now until 07:00 tomorrow.'],
  [pause(50, 54), 'No scent from 14:00 until 18:00 on Wed.'],
  [pause(2, 170), 'No scent from 14:00 today until 14:00 next Mon.'],
  [boost(1), 'Scent at level 8 from now until 13:00 today, whatever the schedule says.'],
])('says what %j does', (timer, text) => {
  expect(effectText(timer, sceneOf(running('Hall')))).toBe(text);
});

it('says what replacing timers changes, and who stays off', () => {
  const scene = sceneOf(
    running('A', { timer: pause(-1, 6) }),
    running('B', { timer: pause(-1, 6), power: 'off' }),
    running('C', { timer: off(11) }),
    running('D', { timer: off(11) }),
    running('E', { timer: boost(-1), online: false }),
  );
  expect(surpriseTexts(off(1), scene)).toEqual([
    '2 lose their pause until 18:00 today.',
    '2 won\'t switch off at 23:00 today.',
    '1 starts diffusing now.',
    '1 is off, and will stay off.',
    '1 is offline, and won\'t get the timer.',
  ]);
});

it('says that a pause for later ends the one under way, and that a longer one does not', () => {
  const scene = sceneOf(running('A', { timer: pause(-1, 6) }));
  expect(surpriseTexts(pause(24, 28), scene)).toContain('It starts diffusing now.');
  expect(surpriseTexts(pause(0, 8), scene)).toEqual(['It loses its pause until 18:00 today.']);
});

it('promises no scent of a machine with a fault', () => {
  const scene = sceneOf(running('A', { timer: pause(-1, 6), faults: ['pump'] }));
  expect(surpriseTexts(boost(1), scene).slice(1)).toEqual(['It has a fault, and gives no scent until that is fixed.']);
});

it('leaves out, by name and with the cause, what the server would refuse', () => {
  const scene = sceneOf(
    running('Own'),
    running('Old', { hasTimers: false }),
    running('Dry', { faults: ['oil_empty'] }),
    running('Lent', guest(false, 5)),
    running('Brief', guest(true, 1)),
  );
  const names = machines => machines.map(({ name }) => name).join();
  expect(names(takersOf(scene.machines, pause(0, 1)))).toBe('Own,Dry,Lent,Brief');
  expect(names(takersOf(scene.machines, boost(2)))).toBe('Own');
  expect(leftOutTexts(boost(2), scene, names)).toEqual([
    'Old has no timers, and is left out.',
    'You can\'t boost Lent: that takes access to the schedule.',
    'Your access to Brief ends at 13:00 today, and a timer must end by then.',
    'Dry is out of oil, and can\'t be boosted.',
  ]);
});
