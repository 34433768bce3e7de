import * as Notifications from 'expo-notifications';
import { createStore } from 'zustand';
import { tidyTrayAfterRemovals } from './notification-tray';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPresentedNotificationsAsync: async () => ['hall', 'added', 'added and removed'].map(machineId => (
    { request: { identifier: `of ${machineId}`, content: { data: { machineId } } } }
  )),
  dismissNotificationAsync: jest.fn(),
}));

const listOf = (...ids) => new Map(ids.map(id => [id, {}]));

async function dismissed() {
  await new Promise(resolve => setTimeout(resolve));
  return Notifications.dismissNotificationAsync.mock.calls.flat();
}

it('judges machines that the cache never had by the list from the server', async () => {
  const store = createStore(() => ({ server: 'unknown', entries: listOf('hall', 'shared') }));
  tidyTrayAfterRemovals(store);
  store.setState({ server: 'unreachable', entries: listOf('hall') });
  expect(await dismissed()).toEqual([]);
  store.setState({ server: 'reachable', entries: listOf('hall', 'added') });
  expect(await dismissed()).toEqual(['of added and removed']);
});
