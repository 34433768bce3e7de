import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { SheetHost } from '@/components/ui/sheet-host';
import { MachineControl } from '@/stores/machines/machine-control';
import { numberTap } from '@/stores/machines/tap-numbers';
import { ControlContext } from '@/stores/machines/use-machines';
import { FakeClock } from '../../../../packages/core/src/testing/fake-clock';
import released from '../stores/machines/fixtures/phone-1.json';

const [template] = JSON.parse(released.account.machines);

export function machine(name, fields = {}) {
  const idle = { power: 'off', slots: [], fault: 'none', faults: [], latest: {}, missed: [], offWhenBack: null };
  const own = { version: 1, online: true, connected: true, role: 'owner', grant: null };
  return { ...template, id: name, name, place: 'Home', ...idle, ...own, ...fields };
}

const unanswered = () => new Promise(() => {});
const NO_EXTRAS = { unreadAlerts: 0, newestAlertId: null, upcomingAccess: [], sharedBy: [] };
const NO_NEWS = { machines: [], partial: true, removed: [], commands: [], ...NO_EXTRAS };

/** The real control logic. Calls that the test doesn't play stay unanswered. */
export function startControl(clock, calls, saved) {
  const control = new MachineControl({
    clock,
    wallNow: clock.now,
    random: () => 0,
    numberTap,
    saved,
    transport: { send: unanswered, ping: unanswered, lookUp: unanswered, dismiss: unanswered, ...calls },
    onNotice: () => {},
    onSignedOut: () => {},
  });
  control.resume();
  return control;
}

/** Shows a screen over the real control logic. The test plays the server, by answering the held poll. */
export function showScreen(Screen, machines) {
  const polls = [];
  const sent = [];
  const clock = new FakeClock();
  const control = startControl(clock, {
    poll: () => new Promise(answer => polls.push(answer)),
    send: request => new Promise(() => sent.push(request)),
  }, { machines });
  const Stack = createNativeStackNavigator();
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } })}>
      <ControlContext value={control}>
        <NavigationContainer>
          <SheetHost><Stack.Navigator><Stack.Screen name="Tested" component={Screen} /></Stack.Navigator></SheetHost>
        </NavigationContainer>
      </ControlContext>
    </QueryClientProvider>,
  );
  const answerPoll = list => act(async () => {
    const body = list && { ...NO_NEWS, ...list };
    polls.at(-1)({ status: body ? 200 : 304, etag: String(polls.length), serverTime: clock.now(), body });
  });
  return { sent, clock, answerPoll };
}
