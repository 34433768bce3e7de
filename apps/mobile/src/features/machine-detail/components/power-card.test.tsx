import { SECOND } from '@scent/core';
import { act, screen } from '@testing-library/react-native';
import { useMachines } from '@/stores/machines/use-machines';
import { machine, showScreen } from '@/testing/machines';
import { PowerCard } from './power-card';

const Detail = () => <PowerCard entry={useMachines(state => state.entries.get('Hall'))} />;

it('changes at the very second that a timer starts and ends, with no news from the server', async () => {
  const hall = machine('Hall', { power: 'on', hasTimers: true, timer: null });
  const { clock, answerPoll } = showScreen(Detail, [hall]);
  const timer = { kind: 'pause', fromUtcMs: clock.now() + 3 * SECOND, untilUtcMs: clock.now() + 7 * SECOND };
  await answerPoll({ machines: [{ ...hall, version: 2, timer }] });
  const pass = ms => act(() => clock.advance(ms));

  await pass(3 * SECOND - 1);
  expect(screen.getByText('Diffusing')).toBeOnTheScreen();
  await pass(1);
  expect(screen.getByText(/^Paused until/)).toBeOnTheScreen();
  await pass(4 * SECOND);
  expect(screen.getByText('Diffusing')).toBeOnTheScreen();
  expect(screen.queryByText(/pause/i)).toBeNull();
});
