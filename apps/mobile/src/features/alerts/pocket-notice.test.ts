import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { noticeLeavingEarly } from './pocket-notice';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Three machines have 7 s left to confirm. `due` gives what the system would show, and in how many seconds. */
function waitingForThree() {
  const scheduled = new Map();
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier, content, trigger }) => {
    scheduled.set(identifier, [content.title, trigger.seconds]);
  });
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async id => scheduled.delete(id));
  const listen = jest.spyOn(AppState, 'addEventListener');
  const deadline = Date.now() + 7000;
  const store = createStore(() => ({ unconfirmed: { count: 3, deadline } }));
  noticeLeavingEarly(store);
  return {
    go: listen.mock.lastCall[1],
    stillAwait: count => store.setState({ unconfirmed: count === 0 ? null : { count, deadline } }),
    async due() {
      await jest.advanceTimersByTimeAsync(0);
      return [...scheduled.values()];
    },
  };
}

it('schedules a notification for the deadline on leaving, and does not repeat it afterwards', async () => {
  const { go, stillAwait, due } = waitingForThree();
  go('inactive');
  expect(await due()).toEqual([]);
  go('background');
  expect(await due()).toEqual([['You left before 3 machines confirmed', 7]]);
  jest.advanceTimersByTime(7000);
  stillAwait(2);
  expect(await due()).toEqual([['You left before 3 machines confirmed', 7]]);
});

it('follows what the app still learns, and withdraws it once all have confirmed', async () => {
  const { go, stillAwait, due } = waitingForThree();
  go('background');
  jest.advanceTimersByTime(2000);
  stillAwait(1);
  expect(await due()).toEqual([['You left before 1 machine confirmed', 5]]);
  stillAwait(0);
  expect(await due()).toEqual([]);
});

it('withdraws it when the user comes back, and schedules none with nothing to wait for', async () => {
  const { go, stillAwait, due } = waitingForThree();
  go('background');
  go('active');
  expect(await due()).toEqual([]);
  stillAwait(0);
  go('background');
  expect(await due()).toEqual([]);
});
