import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { App } from '@/app/app';
import { ble } from '../fake-ble';
import { heading, openRoom, signedInOwner, tap } from './phone';
import { system } from './system';

it('sends the user to the settings when Bluetooth is denied', async () => {
  await signedInOwner();
  if (Platform.OS === 'android')
    PermissionsAndroid.requestMultiple.mockResolvedValueOnce({ 'android.permission.BLUETOOTH_SCAN': 'denied' });
  else
    ble.setState('Unauthorized');
  await tap('Add machine');
  await tap('Continue');
  await screen.findByText(/^Bluetooth permission is needed/);
  await tap('Open settings', 'link');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('keeps the place as text when location is denied', async () => {
  await signedInOwner({ location: false });
  await openRoom();
  await tap(/^Settings/);
  await tap(/^Place/);
  await tap('Use current location');
  expect(await screen.findByText(/^Your location isn't available/)).toBeOnTheScreen();
});

it('shows an alert in the app when notifications are denied', async () => {
  const { rooms } = await signedInOwner({ notifications: false });
  await rooms[1].set({ fault: 'pump' });
  expect(await screen.findByTestId('toast')).toHaveTextContent(/Room 2 has a pump fault/);
  expect(system.shown).toEqual([]);
});

it('opens the machine of a notification that is tapped', async () => {
  const { rooms } = await signedInOwner();
  await rooms[1].set({ fault: 'pump' });
  await waitFor(() => expect(system.shown).toMatchObject([{ title: 'Room 2 has a pump fault' }]));
  act(() => system.tapNotification(system.shown[0]));
  await heading('Room 2');
});

it('finds an alert while the app is closed, tells of it once, and starts on its machine', async () => {
  const { rooms, read } = await signedInOwner();
  await waitFor(() => expect(system.registeredTasks.size).toBe(1));
  const [check] = Array.from(system.registeredTasks, name => system.tasks.get(name));
  await check();
  const { unmount } = screen;
  unmount();

  await rooms[1].set({ fault: 'pump' });
  await waitFor(async () => expect((await read('/alerts')).alerts).toHaveLength(1));
  await check();
  await check();
  expect(system.shown).toMatchObject([{ title: 'Room 2 has a pump fault' }]);

  system.tapNotification(system.shown[0]);
  render(<App />);
  await heading('Room 2');
});

it('takes the notifications of a removed machine out of the tray, also if the app was closed then', async () => {
  const { rooms, removeElsewhere } = await signedInOwner();
  for (const [index, room] of rooms.entries()) {
    await room.set({ fault: 'pump' });
    await waitFor(() => expect(system.shown).toHaveLength(index + 1));
  }
  const summary = { identifier: 'summary', title: '3 new alerts', data: {} };
  system.shown.push(summary);

  await removeElsewhere(rooms[0]);
  await waitFor(() => expect(system.shown).toMatchObject([{ title: 'Room 2 has a pump fault' }, summary]));

  const { unmount } = screen;
  unmount();
  await removeElsewhere(rooms[1]);
  render(<App />);
  await waitFor(() => expect(system.shown).toEqual([summary]));
});
