import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Step } from './hooks/use-pairing-steps';
import type { Routes } from '@/lib/routes';
import { serialEnding } from '@scent/core';
import { View } from 'react-native';
import { Page } from '@/components/layout/page';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useBack } from '@/lib/hooks/use-back';
import { t } from '@/lib/i18n';
import { DetailsStep } from './components/details-step';
import { PermissionStep } from './components/permission-step';
import { ProgressStep } from './components/progress-step';
import { ScanStep } from './components/scan-step';
import { WifiStep } from './components/wifi-step';
import { usePairingSteps } from './hooks/use-pairing-steps';

const STEPS: Step['name'][] = ['permission', 'scan', 'wifi', 'progress', 'details'];

function StepCounter({ steps, current }: { steps: Step['name'][]; current: number }) {
  return (
    <View className="gap-2">
      <View className="flex-row gap-1.5">
        {steps.map((name, index) => (
          <View key={name} className={`h-1 flex-1 rounded-full ${index <= current ? 'bg-accent-bar' : 'bg-line'}`} />
        ))}
      </View>
      <Text variant="small" tone="muted">{t('add.step', { step: current + 1, steps: steps.length })}</Text>
    </View>
  );
}

export function AddMachineScreen({ route, navigation }: NativeStackScreenProps<Routes, 'AddMachine'>) {
  const serial = route.params?.serial;
  const { step, wifi, setWifi, goTo, goBack, pair, prepare, takeRadioState } = usePairingSteps(serial, ({ name }) => {
    showToast({ title: t('add.wifiChanged', { name }) });
    navigation.goBack();
  });
  useBack(goBack);

  return (
    <Page title={t(serial ? 'add.changeWifiTitle' : 'add.title')} onBack={goBack}>
      <StepCounter steps={serial ? STEPS.slice(0, -1) : STEPS} current={STEPS.indexOf(step.name)} />
      {step.name === 'permission' && <PermissionStep blocked={step.blocked} onContinue={prepare} />}
      {step.name === 'scan' && (
        <ScanStep
          onlyEnding={serial && serialEnding(serial)}
          onChoose={target => goTo({ name: 'wifi', target })}
          onBlocked={takeRadioState}
        />
      )}
      {step.name === 'wifi' && (
        <WifiStep
          target={step.target}
          wifi={wifi}
          onChange={setWifi}
          onSubmit={typed => void pair(step.target, typed)}
        />
      )}
      {step.name === 'progress' && (
        <ProgressStep
          stage={step.stage}
          failure={step.failure}
          onRetry={() => void pair(step.target, wifi)}
          onEditWifi={() => goTo({ name: 'wifi', target: step.target })}
        />
      )}
      {step.name === 'details' && (
        <DetailsStep machine={step.machine} onDone={navigation.goBack} onAnother={() => goTo({ name: 'scan' })} />
      )}
    </Page>
  );
}
