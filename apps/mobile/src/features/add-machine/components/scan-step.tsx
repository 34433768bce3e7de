import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/rows';
import { t } from '@/lib/i18n';
import { useNearbyMachines } from '../hooks/use-nearby-machines';
import { StepTitle } from './step-title';

const RIPPLE = {
  position: 'absolute',
  inset: 0,
  animationName: {
    from: { transform: [{ scale: 0.3 }], opacity: 0.8 },
    to: { transform: [{ scale: 1 }], opacity: 0 },
  },
  animationDuration: 2400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} as const;

function Radar() {
  const still = useReducedMotion();
  return (
    <View aria-hidden className="size-44 items-center justify-center self-center rounded-full border border-accent">
      {!still && [0, -800, -1600].map(delay => (
        <Animated.View key={delay} style={{ ...RIPPLE, animationDelay: delay }}>
          <View className="flex-1 rounded-full bg-accent" />
        </Animated.View>
      ))}
      <View className="size-14 items-center justify-center rounded-full bg-accent">
        <Icon name="bluetooth" size={26} tone="on-accent" />
      </View>
    </View>
  );
}

function signalText({ rssi }: NearbyMachine): string {
  return t(`add.signal.${rssi >= -60 ? 'strong' : rssi >= -75 ? 'fair' : 'weak'}`);
}

type ScanStepProps = {
  onlyEnding?: string;
  onChoose: (machine: NearbyMachine) => void;
  onBlocked: (state: RadioState) => void;
};

export function ScanStep({ onlyEnding, onChoose, onBlocked }: ScanStepProps) {
  const { machines, lookedLongEnough } = useNearbyMachines(onBlocked);
  const listed = machines.filter(({ ending }) => !onlyEnding || ending === onlyEnding);
  return (
    <>
      <StepTitle title={t('add.scanTitle')} help={t('add.scanHelp')} />
      <Radar />
      {listed.length > 0
        ? (
            <RowGroup>
              {listed.map(machine => (
                <Row
                  key={machine.id}
                  icon="radio"
                  tile="lime"
                  title={t('add.found', { ending: machine.ending })}
                  details={[signalText(machine)]}
                  onPress={() => onChoose(machine)}
                />
              ))}
            </RowGroup>
          )
        : lookedLongEnough && <Banner kind="warn" text={t('add.nothingFound')} />}
    </>
  );
}
