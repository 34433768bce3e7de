import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SheetHost } from '@/components/ui/sheet-host';
import { ControlContext } from '@/stores/machines/use-machines';
import { FakeClock } from '../../../../packages/core/src/testing/fake-clock';
import { startControl } from './control';

export { machine } from './control';

const NO_EXTRAS = { unreadAlerts: 0, newestAlertId: null, upcomingAccess: [], sharedBy: [] };
const NO_NEWS = { machines: [], partial: true, removed: [], commands: [], ...NO_EXTRAS };

/** Shows a screen over the real control logic. The test plays the server, by answering the held poll. */
export function showScreen(Screen, machines) {
  const polls = [];
  const sent = [];
  const clock = new FakeClock();
  const control = startControl(clock, {
    poll: () => new Promise(answer => polls.push(answer)),
    send: request => new Promise(() => sent.push(request)),
  }, { machines });
  // Their timers would keep Jest from ending.
  const defaultOptions = { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } };
  const Stack = createNativeStackNavigator();
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions })}>
      <ControlContext value={control}>
        <NavigationContainer>
          <SheetHost>
            <Stack.Navigator>
              <Stack.Screen name="Tested" component={Screen} />
              <Stack.Screen name="MachineDetail">{() => <Text>A machine</Text>}</Stack.Screen>
            </Stack.Navigator>
          </SheetHost>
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
