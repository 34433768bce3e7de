import { HOUR } from '@scent/core';
import { showToast } from '@/components/ui/toast';
import { makeEntry } from '@/stores/machines/machine-entry';
import { machine } from '@/testing/control';
import { tellUser } from './tell-user';
import { groupResultText, marksText, missedSentences, missedText } from './wording';

jest.mock('@/components/ui/toast', () => ({ showToast: jest.fn() }));
jest.mock('@/lib/haptics', () => ({ buzz: () => {} }));

const NOW = Date.parse('2027-01-10T12:00Z');
const ON = { type: 'power', payload: { power: 'on' } };
const SCHEDULE = { type: 'schedule', payload: { slots: [] } };
const PAUSE = { type: 'timer', payload: { timer: { kind: 'pause', fromUtcMs: NOW, untilUtcMs: NOW + HOUR } } };
const NO_TIMER = { type: 'timer', payload: { timer: null } };
const OFFLINE = { kind: 'failed', reason: 'offline' };
const DONE = { stage: 'ended', order: 1, verdict: { kind: 'done' } };

/** Each machine comes with how far the tap got on it. */
function stateAfter(setting, machines) {
  const entries = new Map(machines.map(([confirmed, progress]) => {
    const attempts = { [setting.type]: { tap: { id: 'tap' }, countsFor: 'tap', setting, progress } };
    return [confirmed.id, makeEntry({ confirmed, attempts, dismissed: [] }, { now: NOW, byServer: true })];
  }));
  const actions = [{ id: 'tap', type: setting.type, setting, machineIds: [...entries.keys()] }];
  return { entries, now: NOW, group: { actions, skipped: { changed: 0, unknown: 0 }, gone: 0 } };
}

function resultOf(setting, machines) {
  const state = stateAfter(setting, machines);
  return groupResultText(state.group, state).replaceAll('\u00A0', ' ');
}

it.each([
  [PAUSE, OFFLINE, 'Pause not set'],
  [PAUSE, { kind: 'unconfirmed' }, 'Pause not confirmed'],
  [PAUSE, { kind: 'failed', reason: 'network' }, 'Not sent: Pause'],
  [NO_TIMER, OFFLINE, 'Timer not ended'],
])('marks the timer %j that is %j as "%s"', (setting, verdict, text) => {
  expect(missedText({ setting, verdict })).toBe(text);
});

it('tells a missed timer\'s time on the machine\'s clock, where there is room', () => {
  const inDubai = machine('Hall', { timeZone: 'Asia/Dubai', offset: { offsetMinutes: 240, next: null } });
  expect(missedSentences({ setting: PAUSE, verdict: OFFLINE }, { machines: [inDubai], now: NOW }))
    .toMatch(/^Pause until (17:00|5:00\sPM) \(Dubai time\) not set\. Machine was offline\.$/);
});

it('names all of a card\'s marks, and calls them missed only if that is known of each', () => {
  const marks = verdict => [{ setting: ON, verdict: OFFLINE }, { setting: SCHEDULE, verdict }];
  expect(marksText(marks(OFFLINE))).toBe('On, Schedule missed');
  expect(marksText(marks({ kind: 'unconfirmed' }))).toBe('On, Schedule unconfirmed');
});

it('says that some of those that are on stay paused', () => {
  const machines = [PAUSE.payload, PAUSE.payload, {}].map((fields, id) => machine(`${id}`, { power: 'on', ...fields }));
  expect(resultOf(ON, machines.map(each => [each, DONE]))).toBe('3 on · 2 stay paused');
});

it('counts refusals that no Retry could cure apart from failures', () => {
  const reasons = ['forbidden', 'unsupported', 'ended'];
  const refused = reasons.map(reason => [machine(reason), { stage: 'turned_away', reason }]);
  expect(resultOf(PAUSE, refused)).toBe('1 not allowed · 1 without timers · 1 too late for that time');
});

it('gives the place of a failure whose name alone could mislead', () => {
  const [oak, elm] = ['Oak', 'Elm'].map(place => machine(place, { name: 'Reception', place, online: false }));
  const machines = [[{ ...oak, power: 'on' }, DONE], [elm, { ...DONE, verdict: OFFLINE }]];
  expect(resultOf(ON, machines)).toBe('1 on · Reception (Elm) offline');
});

it('tells the return of one machine with two marks as that of one machine', () => {
  const hall = machine('Hall');
  const state = stateAfter(ON, [[hall, DONE]]);
  const machines = [ON, SCHEDULE].map(setting => ({ ...hall, machineId: 'Hall', setting, verdict: OFFLINE }));
  tellUser({ kind: 'back', machines }, { store: { getState: () => state } });
  expect(showToast.mock.lastCall[0]).toMatchObject({ title: 'Hall is back', detail: 'On, Schedule missed' });
});
