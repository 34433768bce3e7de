import type { Routes } from '@/lib/routes';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useColors } from '@/components/ui/colors';
import { SheetHost } from '@/components/ui/sheet-host';
import { ToastHost } from '@/components/ui/toast';
import { AccountScreen } from '@/features/account/account-screen';
import { ActivityScreen, MachineActivityScreen } from '@/features/activity/activity-screen';
import { AddMachineScreen } from '@/features/add-machine/add-machine-screen';
import { AlertsScreen } from '@/features/alerts/alerts-screen';
import { AlertNotifier } from '@/features/alerts/components/alert-notifier';
import { RegisterScreen } from '@/features/auth/register-screen';
import { ResetPasswordScreen } from '@/features/auth/reset-password-screen';
import { SignInScreen } from '@/features/auth/sign-in-screen';
import { MachineDetailScreen } from '@/features/machine-detail/machine-detail-screen';
import { MachineListScreen } from '@/features/machine-list/machine-list-screen';
import { MachineSettingsScreen } from '@/features/machine-settings/machine-settings-screen';
import { OilScreen } from '@/features/oil/oil-screen';
import { ScheduleScreen } from '@/features/schedule/schedule-screen';
import { GuestsScreen } from '@/features/sharing/guests-screen';
import { SharingScreen } from '@/features/sharing/sharing-screen';
import { t } from '@/lib/i18n';
import { ControlProvider } from './control-provider';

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
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}

function SignedInStack() {
  return (
    <>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="MachineList" component={MachineListScreen} />
        <Stack.Screen name="MachineDetail" component={MachineDetailScreen} />
        <Stack.Screen name="Schedule" component={ScheduleScreen} />
        <Stack.Screen name="Oil" component={OilScreen} />
        <Stack.Screen name="Sharing" component={SharingScreen} />
        <Stack.Screen name="MachineSettings" component={MachineSettingsScreen} />
        <Stack.Screen name="AddMachine" component={AddMachineScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="MachineActivity" component={MachineActivityScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Guests" component={GuestsScreen} />
      </Stack.Navigator>
      <AlertNotifier />
    </>
  );
}

export function Navigator({ token }: { token: string | undefined }) {
  const [queries] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  const [onFirstScreen, setOnFirstScreen] = useState(true);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: useColors().page } };
  return (
    <QueryClientProvider client={queries}>
      <NavigationContainer
        theme={theme}
        documentTitle={{ formatter: () => t('auth.welcome') }}
        onStateChange={state => setOnFirstScreen(!state?.index)}
      >
        {token
          ? <ControlProvider token={token}><SheetHost><SignedInStack /></SheetHost></ControlProvider>
          : <SheetHost><SignedOutStack /></SheetHost>}
      </NavigationContainer>
      <ToastHost footTaken={onFirstScreen} />
    </QueryClientProvider>
  );
}
