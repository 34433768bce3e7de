import type { FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/base/empty-state';
import { Button } from '@/components/ui/button';
import { ColorsContext, useThemeColors } from '@/components/ui/colors';
import { deliverSignOuts } from '@/features/account/sign-out';
import { useSession } from '@/stores/session/session-store';
import { InputRoot } from './input-root';
import { Navigator } from './navigator';
import '@/lib/i18n';
import '../global.css';
import './browser.css';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center">
      <EmptyState icon="alert-triangle" title={t('common.crashed')} help={t('common.crashedHelp')}>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

export function App() {
  const token = useSession(state => state.session?.token);
  useEffect(deliverSignOuts, []);
  return (
    <SafeAreaProvider>
      <InputRoot>
        <ColorsContext value={useThemeColors()}>
          <View className="flex-1 bg-page">
            <StatusBar />
            <ErrorBoundary FallbackComponent={Crashed}>
              {/* The key gives each sign-in fresh stores, so nothing in memory outlasts it. */}
              <Navigator key={token} token={token} />
            </ErrorBoundary>
          </View>
        </ColorsContext>
      </InputRoot>
    </SafeAreaProvider>
  );
}
