import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Step } from './hooks/use-pairing-steps';
import type { Routes } from '@/lib/routes';
import { View } from 'react-native';
import { Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useBack } from '@/lib/hooks/use-back';
import { t } from '@/lib/i18n';
import { DetailsStep } from './components/details-step';
import { PermissionStep } from './components/permission-step';
import { ProgressStep } from './components/progress-step';
import { ScanStep } from './components/scan-step';
import { StepTitle } from './components/step-title';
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
  const pairing = usePairingSteps(serial);
  const { step, own, serials, wifi, setWifi, goTo, goBack, choose, pair, prepare, takeRadioState } = pairing;
  const steps = serial ? STEPS.slice(0, -1) : STEPS;
  useBack(goBack);

  return (
    <Page title={t(serial ? 'add.changeWifiTitle' : 'add.title')} onBack={goBack}>
      {step.name !== 'changed' && <StepCounter steps={steps} current={STEPS.indexOf(step.name)} />}
      {step.name === 'permission' && <PermissionStep blocked={step.blocked} onContinue={prepare} />}
      {step.name === 'scan' && <ScanStep own={own} only={serials} onChoose={choose} onBlocked={takeRadioState} />}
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
      {step.name === 'changed' && (
        <>
          <StepTitle
            title={t('add.wifiChanged', { name: step.machine.name })}
            help={own.length > 1 ? t('add.nextHelp', { ssid: wifi.ssid }) : undefined}
          />
          {own.length > 1 && <Button label={t('add.next')} onPress={() => goTo({ name: 'scan' })} />}
          <Button
            variant={own.length > 1 ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      )}
    </Page>
  );
}
