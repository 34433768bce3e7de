import { act, fireEvent, screen } from '@testing-library/react-native';
import { useTapGuard } from '@/components/ui/use-tap-guard';
import { useStatus } from '@/features/control/hooks/use-status';
import { foldText } from '@/lib/fold-text';
import { needsAttention } from '@/stores/machines/machine-entry';
import { machine, showScreen } from '@/testing/machines';
import { MachineListScreen } from './machine-list-screen';

// Each card calls this hook once whenever it is drawn.
jest.mock('@/features/control/hooks/use-status', () => ({
  useStatus: jest.fn(jest.requireActual('@/features/control/hooks/use-status').useStatus),
}));
// And each control this one.
jest.mock('@/components/ui/use-tap-guard', () => {
  const actual = jest.requireActual('@/components/ui/use-tap-guard');
  return { ...actual, useTapGuard: jest.fn(actual.useTapGuard) };
});
jest.mock('@/lib/fold-text', () => ({ foldText: jest.fn(jest.requireActual('@/lib/fold-text').foldText) }));
// A pass over the machines calls this once for each.
jest.mock('@/stores/machines/machine-entry', () => {
  const actual = jest.requireActual('@/stores/machines/machine-entry');
  return { ...actual, needsAttention: jest.fn(actual.needsAttention) };
});
// Jest has no layout, so the list is told a screen's size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 200, height: 180 }),
}));

const NAMES = ['Hall', 'Study', 'Kitchen', 'Bath'];

beforeEach(jest.clearAllMocks);

function drawnSinceLastAsked() {
  const names = useStatus.mock.calls.map(([entry]) => entry.confirmed.name);
  useStatus.mockClear();
  return names;
}

function controlsDrawnSinceLastAsked() {
  const names = useTapGuard.mock.calls.map(([, name]) => name);
  useTapGuard.mockClear();
  return names;
}

/** What a machine's view says once the server has ended this request's command. */
function endedAs({ id, clientId, type, payload }, ending) {
  return { [type]: { type, payload, order: 1, otherOrder: 0, own: { id, clientId, before: null }, ...ending } };
}

async function showList() {
  const shown = showScreen(MachineListScreen, NAMES.map(name => machine(name)));
  await screen.findByText('Bath');
  await shown.answerPoll();
  expect(new Set(drawnSinceLastAsked())).toEqual(new Set(NAMES));
  return shown;
}

async function showHotel() {
  const room = index => machine(`Room ${index}`, { place: `Floor ${index % 25}` });
  const { answerPoll } = showScreen(MachineListScreen, Array.from({ length: 50 }, (_, index) => room(index)));
  await screen.findByText('Room 0');
  await answerPoll();
  jest.clearAllMocks();
}

it('draws one card for a tap, and that card again for its acknowledgement', async () => {
  const { sent, answerPoll } = await showList();
  fireEvent.press(screen.getByRole('switch', { name: 'Study power' }));
  expect(screen.getByRole('switch', { name: 'Study power' })).toBeChecked();
  expect(screen.getByText('Switching on…')).toBeOnTheScreen();
  expect(drawnSinceLastAsked()).toEqual(['Study']);

  const latest = endedAs(sent[0], { state: 'confirmed' });
  await answerPoll({ patches: [{ id: 'Study', version: 2, power: 'on', latest }] });
  expect(screen.getByText('Diffusing')).toBeOnTheScreen();
  expect(drawnSinceLastAsked()).toEqual(['Study']);
});

it('draws no control for news that changes nothing on a card', async () => {
  const { sent, answerPoll } = await showList();
  fireEvent.press(screen.getByRole('switch', { name: 'Study power' }));
  expect(controlsDrawnSinceLastAsked()).toContain('Study power');
  await answerPoll({ patches: [{ id: 'Study', version: 2, latest: endedAs(sent[0], { state: 'open' }) }] });
  expect(drawnSinceLastAsked()).toEqual(['Study', 'Study']);
  expect(controlsDrawnSinceLastAsked()).toEqual([]);
});

it('draws cards out of sight only once the list has been scrolled', async () => {
  await showHotel();
  // The screen holds five rows, of which three are headings, and the edge of the next.
  expect(screen.getAllByTestId('machine-card')).toHaveLength(6);
  fireEvent.scroll(screen.getByText('Room 0'), { nativeEvent: { contentOffset: { x: 0, y: 1 } } });
  expect(screen.getAllByTestId('machine-card')).toHaveLength(8);
});

it('draws neither the header nor the rows for a key that narrows nothing', async () => {
  await showHotel();
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  controlsDrawnSinceLastAsked();
  fireEvent.changeText(screen.getByLabelText('Search'), 'ro');
  const drawn = controlsDrawnSinceLastAsked();
  expect(drawn).toContain('All off (50)');
  expect(drawn.filter(name => /Menu|Add machine|Floor|Room/.test(name))).toEqual([]);
});

it('draws no control when another screen covers the list', async () => {
  await showList();
  controlsDrawnSinceLastAsked();
  fireEvent.press(screen.getByText('Study'));
  expect(screen.getByText('A machine')).toBeOnTheScreen();
  expect(controlsDrawnSinceLastAsked()).toEqual([]);
});

it('counts all sections in one pass for All on, and folds no name again', async () => {
  await showHotel();
  fireEvent.press(screen.getByText('All on (50)'));
  expect(screen.getByTestId('summary')).toHaveTextContent('50 switching');
  expect(screen.getAllByText('2 switching').length).toBeGreaterThan(1);
  expect(needsAttention).toHaveBeenCalledTimes(50);
  expect(foldText).not.toHaveBeenCalled();
});

it('draws no card for a heartbeat, even if the whole list comes again', async () => {
  const { answerPoll } = await showList();
  await answerPoll();
  const lastSeen = new Date().toISOString();
  await answerPoll({ partial: false, machines: NAMES.map(name => machine(name, { lastSeen })) });
  expect(drawnSinceLastAsked()).toEqual([]);
});

it('does not count a machine as off until it has said so, and marks it when it never does', async () => {
  const { clock, sent, answerPoll } = await showList();
  const machines = [machine('Hall', { power: 'on', version: 2 }), machine('Bath', { connected: false, version: 2 })];
  await answerPoll({ machines });
  fireEvent.press(screen.getByRole('switch', { name: 'Hall power' }));
  expect(screen.getByTestId('summary')).toHaveTextContent('2 off · 1 switching · 1 not responding');
  await act(() => clock.advance(9000));
  await answerPoll();
  await act(() => clock.advance(1000));
  const latest = endedAs(sent[0], { state: 'unanswered', reason: 'timeout' });
  const missed = [{ type: 'power', payload: { power: 'off' }, reason: 'timeout', at: new Date(1).toISOString() }];
  await answerPoll({ patches: [{ id: 'Hall', version: 3, latest, missed }] });
  expect(screen.getByTestId('summary')).toHaveTextContent('2 off · 1 not confirmed · 1 not responding');
  expect(screen.getByRole('button', { name: 'Off not confirmed. Retry Hall' })).toBeEnabled();
});
