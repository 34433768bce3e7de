import { MINUTE } from '@scent/core';
import { accountStorage } from '@/lib/storage';
import { useSession } from '@/stores/session/session-store';
import { machine, startControl } from '@/testing/control';
import { FakeClock } from '../../../../../packages/core/src/testing/fake-clock';
import released from './fixtures/phone-2.json';
import { putBackPlan, verdictsOf } from './group';
import { keepCached, readSaved } from './machine-cache';

jest.mock('@/lib/notifications', () => ({}));
jest.mock('@/lib/background-task', () => ({ defineBackgroundTask: () => {} }));

/** When the fixture was stored. */
const CLOSED_AT = 1799236825200;
const SLOTS = [{ start: '09:00', end: '10:00', workSec: 15, pauseSec: 60, days: [1], enabled: true }];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  accountStorage.clearAll();
  useSession.setState({ session: { token: 'token' } });
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function openApp(now = CLOSED_AT) {
  const clock = new FakeClock(now);
  const polls = [];
  const control = startControl(clock, { poll: () => new Promise(answer => polls.push(answer)) }, readSaved());
  const { flush } = keepCached(control.store, 'token');
  async function list(machines) {
    polls.at(-1)({ status: 200, etag: 'list', serverTime: clock.now(), body: { machines, removed: [] } });
    await clock.advance(0);
  }
  return { control, flush, list, state: control.store.getState };
}

const marksIn = ({ entries }) => [...entries.values()].map(({ missed }) => Object.values(missed));

// The fixture is what the release with format 2 stored. It never changes.
describe('format 2', () => {
  beforeEach(() => Object.entries(released.account).forEach(([key, value]) => accountStorage.set(key, value)));

  it('opens with its machines, marks, result and Put back, and again from today\'s format', () => {
    for (const _start of ['migrating', 'migrated']) {
      const { state, flush } = openApp();
      const { entries, group } = state();
      const machines = [...entries.values()].map(each => each.confirmed);
      expect(machines).toMatchObject(JSON.parse(released.account['machines-2']));
      expect(marksIn(state())).toMatchObject([
        [{ setting: { payload: { power: 'off' } }, verdict: { kind: 'failed', reason: 'network' }, canRetry: true }],
        [{ setting: { payload: { intensity: 5 } }, verdict: { kind: 'unconfirmed', reason: 'timeout' } }],
        [{ setting: { payload: { slots: SLOTS } }, verdict: { kind: 'unconfirmed' } }],
      ]);
      expect(verdictsOf(group, entries)).toMatchObject({ done: 2, failures: [{ name: 'Machine 2' }] });
      const { targets } = putBackPlan(group, entries, CLOSED_AT);
      expect(targets.map(({ setting }) => setting.payload.intensity)).toEqual([1, 3, 9]);
      expect(accountStorage.contains('taps-2')).toBe(false);
      flush();
    }
  });

  it('opens the next morning with its marks, and without its result', () => {
    const { state } = openApp(CLOSED_AT + 600 * MINUTE);
    expect([state().group, marksIn(state()).flat().length]).toEqual([null, 3]);
  });
});

it('gives up the machines when the storage is full, and keeps the taps, their marks and the result', async () => {
  const slots = [...SLOTS, ...SLOTS];
  const machines = Array.from({ length: 3000 }, (_, index) => machine(`Room ${index}`, { slots }));
  const set = accountStorage.set.bind(accountStorage);
  const first = openApp();
  await first.list(machines);
  const room = accountStorage.getString('machines-2').length + 1000;
  jest.spyOn(accountStorage, 'set').mockImplementation((key, value) => {
    const others = accountStorage.getAllKeys().filter(each => each !== key).map(each => accountStorage.getString(each));
    if (others.join('').length + value.length > room)
      throw new Error('QuotaExceededError');
    set(key, value);
  });
  first.control.setGroup(machines.map(({ id }) => id), { type: 'schedule', payload: { slots: SLOTS } });
  first.flush();

  // Opened without a network, it has nothing to show, and must not write that over what is saved.
  openApp().flush();
  const { state, list } = openApp();
  expect(state().loaded).toBe(false);
  await list(machines);
  expect(marksIn(state()).flat()).toHaveLength(3000);
  expect(verdictsOf(state().group, state().entries).failures).toHaveLength(3000);
});
