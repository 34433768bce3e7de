import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { gone, heading, signedInOwner, tap } from './phone';
import { system } from './system';

function moveApp(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

it('schedules a notification on leaving with a machine unconfirmed, which leads back to the result', async () => {
  const { rooms } = await signedInOwner();
  await rooms[0].set({ withholdAcks: true });
  await tap(/^All off/);
  await screen.findByText('1 of 2');
  await tap('Menu');
  await tap('Account');
  await heading('Account');

  await moveApp('background');
  await waitFor(() => expect(system.scheduled.size).toBe(1));
  const [notification] = system.scheduled.values();
  expect(notification.title).toBe('You left before 1 machine confirmed');

  await moveApp('active');
  await waitFor(() => expect(system.scheduled.size).toBe(0));
  act(() => system.tapNotification(notification));
  await gone('heading', 'Account');
  await heading('Machines');
});
