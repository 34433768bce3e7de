import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { oilApi } from '@/lib/api/machines';
import { machine } from '@/testing/machines';
import { OilCard } from './oil-card';

it('keeps its millilitres while they are fetched again, but never shows another machine\'s', async () => {
  const neverAnswered = new Promise(() => {});
  jest.spyOn(oilApi, 'get')
    .mockResolvedValueOnce({ machineId: 'Hall', remainingMl: 150 })
    .mockReturnValue(neverAnswered);
  const queries = new QueryClient();
  const cardOf = shown => (
    <QueryClientProvider client={queries}><OilCard machine={shown} onPress={() => {}} /></QueryClientProvider>
  );

  render(cardOf(machine('Hall', { oilPercent: 75 })));
  await screen.findByText('150 ml · 75 %');
  screen.rerender(cardOf(machine('Hall', { oilPercent: 75, version: 2 })));
  expect(screen.getByText('150 ml · 75 %')).toBeOnTheScreen();
  screen.rerender(cardOf(machine('Spa', { oilPercent: 20 })));
  expect(screen.getByText('20 %')).toBeOnTheScreen();
});
