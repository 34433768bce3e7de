import type { ReactNode } from 'react';
import type { Routes } from '@/lib/routes';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useColors } from '@/components/ui/colors';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast';
import { AlertNotifier } from '@/features/alerts/components/alert-notifier';
import { RegisterScreen } from '@/features/auth/register-screen';
import { ResetPasswordScreen } from '@/features/auth/reset-password-screen';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { MachineListScreen } from '@/features/machine-list/machine-list-screen';
import { t } from '@/lib/i18n';
import { ControlProvider } from './control-provider';
import { FetchAhead } from './fetch-ahead';
import { loadFonts } from './fonts';
import * as others from './other-screens';

const Stack = createNativeStackNavigator<Routes>();
// Since iOS 26 a swipe anywhere goes back, and would take the level slider's drag. One from the edge still does.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// A call that can't be made now must fail and say so, not wait and go out later.
const QUERY_OPTIONS = {
  queries: { retry: false, networkMode: 'always' },
  mutations: { networkMode: 'always' },
} as const;

function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="Register" getComponent={() => RegisterScreen} />
      <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack() {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="MachineList" getComponent={() => MachineListScreen} />
        <Stack.Screen name="MachineDetail" getComponent={() => others.MachineDetailScreen} />
        <Stack.Screen name="Schedule" getComponent={() => others.ScheduleScreen} />
        <Stack.Screen name="Oil" getComponent={() => others.OilScreen} />
        <Stack.Screen name="Sharing" getComponent={() => others.SharingScreen} />
        <Stack.Screen name="MachineSettings" getComponent={() => others.MachineSettingsScreen} />
        <Stack.Screen name="AddMachine" getComponent={() => others.AddMachineScreen} />
        <Stack.Screen name="Alerts" getComponent={() => others.AlertsScreen} />
        <Stack.Screen name="Activity" getComponent={() => others.ActivityScreen} />
        <Stack.Screen name="MachineActivity" getComponent={() => others.MachineActivityScreen} />
        <Stack.Screen name="Account" getComponent={() => others.AccountScreen} />
        <Stack.Screen name="Guests" getComponent={() => others.GuestsScreen} />
      </Stack.Navigator>
      <AlertNotifier />
      <FetchAhead />
    </>
  );
}

/** Its first render is empty, so the first poll is on its way while the list is drawn. A tap needs that answer. */
function Screens({ children }: { children: ReactNode }) {
  const [mayDraw, setMayDraw] = useState(false);
  const [onFirstScreen, setOnFirstScreen] = useState(true);
  const background = useColors().page;
  useEffect(() => void loadFonts().then(() => setMayDraw(true)), []);
  return mayDraw && (
    <>
      <NavigationContainer
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
        documentTitle={{ formatter: () => t('auth.welcome') }}
        onStateChange={state => setOnFirstScreen(!state?.index)}
      >
        <SheetHost>{children}</SheetHost>
      </NavigationContainer>
      <ToastHost footTaken={onFirstScreen} />
    </>
  );
}

export function Navigator({ token }: { token: string | undefined }) {
  const [queries] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  return (
    <QueryClientProvider client={queries}>
      {token
        ? <ControlProvider token={token}><Screens><SignedInStack /></Screens></ControlProvider>
        : <Screens><SignedOutStack /></Screens>}
    </QueryClientProvider>
  );
}
