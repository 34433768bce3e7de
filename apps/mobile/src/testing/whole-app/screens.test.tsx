import DateTimePicker from '@react-native-community/datetimepicker';
import { DAY, MINUTE } from '@scent/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, find, goBack, gone, heading, openRoom, signedInOwner, tap } from './phone';
import { system } from './system';

it('signs in, and switches all machines off', async () => {
  const { rooms } = await signedInOwner();
  await tap(/^All off/);
  await waitFor(() => expect(screen.getByTestId('group-result')).toHaveTextContent(/2\soff/));
  for (const room of rooms)
    expect(await room.state()).toMatchObject({ power: 'off' });
});

it('opens every screen, and goes back from each', async () => {
  async function visit(control, title) {
    await tap(control);
    await heading(title);
    await goBack();
    await gone('heading', title);
  }
  await signedInOwner();
  await visit(/^Alerts/, 'Alerts');
  await tap('Menu');
  await visit(/^Activity/, 'Activity');
  await visit('Add machine', 'Add machine');
  await openRoom();
  await visit(/^Schedule/, 'Schedule');
  await visit(/^Oil/, 'Oil');
  await visit(/^Sharing/, 'Sharing');
  await visit(/^Settings/, 'Settings');
  await visit(/^Activity/, 'Activity: Room 1');
  await goBack();
  await tap('Menu');
  await tap('Account');
  await visit(/^Guests/, 'Guests');
  await tap('Sign out');
  await visit('Create account', 'Create account');
  await visit('Forgot your password?', /password/i);
});

it('goes back one step out of a selection and of pairing', async () => {
  await signedInOwner();
  await tap('Select');
  await find('checkbox', /^Room 1,/);
  await goBack('Close selection');
  await find('switch', 'Room 1 power');

  await tap('Add machine');
  await tap('Continue');
  await heading('Looking for machines');
  await goBack();
  await heading('Get your machine ready');
});

it('keeps a screen reader inside a sheet, and asks before Back discards what was typed', async () => {
  await signedInOwner();
  await openRoom();
  await tap(/^Settings/);
  await tap(/^Name/);
  await heading('Name and place');
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();

  await fill({ Name: 'Attic' });
  await goBack('Close');
  await tap('Discard changes');
  await heading('Settings');
  await find('button', /^Name, Room 1/);
});

it('lets a screen reader adjust the level', async () => {
  const { rooms: [room] } = await signedInOwner();
  const { intensity } = await room.state();
  await openRoom();
  const slider = await find('adjustable', 'Level');
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await waitFor(async () => expect(await room.state()).toMatchObject({ intensity: intensity + 1 }));
});

/** A wheel turns by native scrolling, so it is told where that ended. */
function turnHourWheel(hour) {
  const [hours] = screen.UNSAFE_root.findAll(({ props }) => props.onValueChanged && props.data?.length === 25);
  act(() => hours.props.onValueChanged({ item: hours.props.data[hour] }));
}

it('saves a slot whose start was chosen on the wheels', async () => {
  const { rooms: [room] } = await signedInOwner();
  await openRoom();
  await tap(/^Schedule/);
  await tap('Add slot');
  await tap('Pick the start time');
  turnHourWheel(7);
  await tap('Done');
  await tap('Save');
  await waitFor(async () => expect((await room.state()).slots).toMatchObject([{ start: '07:00' }]));
});

it('pauses a machine until a time chosen on the wheels, and ends the pause', async () => {
  const { rooms: [room] } = await signedInOwner();
  await openRoom();
  await tap('Timer');
  fireEvent.press(await find('radio', 'Other time'));
  fireEvent.press((await screen.findAllByRole('radio', { name: 'Tomorrow' })).at(-1));
  await tap('Pick the end time');
  turnHourWheel(7);
  await tap('Set pause');
  await screen.findByText(/Paused until .* 07:00/);
  await waitFor(async () => expect((await room.state()).timer).toMatchObject({ kind: 'pause' }));
  await tap('End pause');
  await waitFor(async () => expect((await room.state()).timer).toBeNull());
});

async function pickEnd(date) {
  if (Platform.OS === 'ios') {
    const picker = screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.accessibilityLabel === 'End');
    const [nativeView] = picker.findAll(({ type }) => typeof type === 'string');
    return act(() => nativeView.props.onChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }));
  }
  await tap(/^End,/);
  for (const kind of ['date', 'time']) {
    await waitFor(() => expect(system.dialogs).toMatchObject([{ kind }]));
    await act(async () => system.dialogs.pop().pick(date));
  }
}

it('shares a machine until the time chosen in the phone\'s own picker', async () => {
  const { rooms: [room], read } = await signedInOwner();
  const end = new Date(Math.floor((Date.now() + 3 * DAY) / MINUTE) * MINUTE);
  await openRoom();
  await tap(/^Sharing/);
  await tap('Add guest');
  await fill({ 'Guest\'s e-mail': 'guest@example.com' });
  await pickEnd(end);
  await tap('Share');
  await heading('Shared');
  expect((await read(`/machines/${room.id}/grants`)).grants).toMatchObject([{ endsAt: end.toISOString() }]);
});
