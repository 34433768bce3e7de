import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { radio } from '@/lib/radio/radio';
import { showScreen } from '@/testing/machines';
import { AddMachineScreen } from './add-machine-screen';

jest.mock('@/lib/radio/radio', () => ({ radio: { prepare: jest.fn(), scan: jest.fn(() => () => {}) } }));

function start(radioState) {
  radio.prepare.mockResolvedValue(radioState);
  showScreen(AddMachineScreen, []);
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
  await screen.findByText('Looking for diffusers');
  act(() => jest.advanceTimersByTime(8000));
  expect(screen.getByText(/^No machine found/)).toBeOnTheScreen();

  const [, onBlocked] = radio.scan.mock.lastCall;
  act(() => onBlocked('off'));
  expect(screen.getByText(/^Bluetooth is off/)).toBeOnTheScreen();
  jest.useRealTimers();
});
