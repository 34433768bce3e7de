import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { radio } from '@/lib/radio/radio';
import { machine, showScreen } from '@/testing/machines';
import { AddMachineScreen } from './add-machine-screen';

jest.mock('@/lib/radio/radio', () => ({ radio: { prepare: jest.fn(), scan: jest.fn(() => () => {}) } }));

afterEach(() => jest.useRealTimers());

function start(radioState, machines = []) {
  radio.prepare.mockResolvedValue(radioState);
  showScreen(AddMachineScreen, machines);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

it('is blocked with a link to the settings when Bluetooth is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  start('denied');
  fireEvent.press(await screen.findByRole('link', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(radio.scan).not.toHaveBeenCalled();
});

it('says so when nothing is found, and when Bluetooth is switched off during the scan', async () => {
  jest.useFakeTimers();
  start('ready');
  await screen.findByText('Looking for machines');
  act(() => jest.advanceTimersByTime(8000));
  expect(screen.getByText(/^No machine found/)).toBeOnTheScreen();

  const [, onBlocked] = radio.scan.mock.lastCall;
  act(() => onBlocked('off'));
  expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen();
});

it('drops a machine from the list when it goes quiet, and gives the signal in words', async () => {
  jest.useFakeTimers();
  start('ready');
  await screen.findByText('Looking for machines');
  const [onFound] = radio.scan.mock.lastCall;
  act(() => onFound({ id: 'a', ending: '000A', rssi: -50 }));
  for (let second = 0; second < 7; second++) {
    act(() => onFound({ id: 'b', ending: '000B', rssi: -80 }));
    expect(screen.queryAllByText('Diffuser 000A')).toHaveLength(second < 6 ? 1 : 0);
    act(() => jest.advanceTimersByTime(1000));
  }
  expect(screen.getByRole('button', { name: 'Diffuser 000B, Weak signal' })).toBeOnTheScreen();
});

it('lists the strongest first, and one\'s own by name unless two share their digits', async () => {
  const serials = { Hall: '1000A', Bar: '1000B', Spa: '2000B' };
  start('ready', Object.entries(serials).map(([name, serial]) => machine(name, { serial })));
  await screen.findByText('Looking for machines');
  const [onFound] = radio.scan.mock.lastCall;
  for (const [ending, rssi] of [['000B', -80], ['000A', -50], ['000C', -70]])
    act(() => onFound({ id: ending, ending, rssi }));
  expect(screen.getAllByRole('button', { name: /signal$/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Hall, Home, Diffuser 000A, Strong signal',
    'Diffuser 000C, Fair signal',
    'Diffuser 000B, Weak signal',
  ]);
});
