import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { accountApi } from '@/lib/api/account';
import { alertsApi } from '@/lib/api/alerts';
import { phoneTimeZone } from '@/lib/phone-zone';
import { endSession, startSession, updateUser } from '@/stores/session/session-store';
import { pushChannel, setBackgroundChecks } from './alert-delivery';

jest.mock('@/lib/api/account');
jest.mock('@/lib/api/alerts');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const [[taskName, runTask]] = TaskManager.defineTask.mock.calls;
const user = { id: 'user', notifications: true, timeZone: phoneTimeZone() };
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
let alerts;

function raise(message, fields) {
  alerts.unshift({ id: String(alerts.length).padStart(6, '0'), machineId: 'hall', message, read: false, ...fields });
}

beforeEach(async () => {
  alerts = [];
  raise('From before this phone signed in');
  startSession({ token: 'token', user });
  accountApi.profile.mockResolvedValue(user);
  alertsApi.page.mockImplementation(async ({ limit }) => ({ alerts: alerts.slice(0, limit) }));
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.scheduleNotificationAsync.mockClear();
  await pushChannel.check();
});

it('notifies of a new alert once, even if the app and the background task check together', async () => {
  raise('Read on another phone', { read: true });
  raise('Hall has a pump fault');
  await Promise.all([pushChannel.check(), runTask()]);
  await runTask();
  expect(shown()).toEqual(['Hall has a pump fault']);
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(content.data).toEqual({ machineId: 'hall', alertId: '000002' });
});

it('gives one summary for many, and does not take older ones for news when newer are deleted', async () => {
  for (let count = 0; count < 250; count++)
    raise(`Room ${count} is offline`);
  await runTask();
  alerts.splice(0, 100);
  await runTask();
  expect(shown()).toEqual(['200 new alerts']);
});

it('is silent while the Account toggle is off, and does not catch up afterwards', async () => {
  updateUser({ ...user, notifications: false });
  raise('Hall is low on oil');
  await pushChannel.check();
  updateUser(user);
  await pushChannel.check();
  expect(shown()).toEqual([]);
});

it('is silent in the background once another phone has turned notifications off', async () => {
  accountApi.profile.mockResolvedValue({ ...user, notifications: false });
  raise('Hall is low on oil');
  await runTask();
  expect(shown()).toEqual([]);
});

it('keeps alerts for the app to show when the permission is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  raise('Hall has a fan fault');
  await runTask();
  const inApp = jest.fn();
  const stop = pushChannel.onMessage(inApp);
  await pushChannel.check();
  stop();
  expect(shown()).toEqual([]);
  expect(inApp.mock.calls).toEqual([[{ title: 'Hall has a fan fault', machineId: 'hall', alertId: '000001' }]]);
});

it('asks for checks as often as the phone allows, and makes none once signed out', async () => {
  await setBackgroundChecks(true);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  endSession();
  alertsApi.page.mockClear();
  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(alertsApi.page).not.toHaveBeenCalled();
});
