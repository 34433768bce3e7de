import type { Machine } from '@scent/core';
import type { NearbyMachine, RadioState } from '@/lib/radio/types';
import { serialEnding } from '@scent/core';
import { View } from 'react-native';
import { Ripples } from '@/components/ui/animated-parts';
import { Banner } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Row, RowGroup } from '@/components/ui/rows';
import { t } from '@/lib/i18n';
import { useNearbyMachines } from '../hooks/use-nearby-machines';
import { StepTitle } from './step-title';

function Radar() {
  return (
    <View aria-hidden className="size-44 items-center justify-center self-center rounded-full border border-accent">
      <Ripples />
      <View className="size-14 items-center justify-center rounded-full bg-accent">
        <Icon name="bluetooth" size={26} tone="on-accent" />
      </View>
    </View>
  );
}

function signalText({ rssi }: NearbyMachine): string {
  return t(`add.signal.${rssi >= -60 ? 'strong' : rssi >= -75 ? 'fair' : 'weak'}`);
}

function FoundRow({ found, own, onPress }: { found: NearbyMachine; own: Machine[]; onPress: () => void }) {
  const byDigits = t('add.found', { ending: found.ending });
  const matches = own.filter(({ serial }) => serialEnding(serial) === found.ending);
  // Among hundreds, two may share their last digits, and then either name could be the wrong one.
  const known = matches.length === 1 ? matches[0] : undefined;
  return (
    <Row
      icon="radio"
      tile="lime"
      title={known?.name ?? byDigits}
      details={[known?.place || undefined, known && known.name !== byDigits && byDigits, signalText(found)]}
      onPress={onPress}
    />
  );
}

type ScanStepProps = {
  own: Machine[];
  /** The serials to look for, if not any. */
  only?: string[];
  onChoose: (machine: NearbyMachine) => void;
  onBlocked: (state: RadioState) => void;
};

export function ScanStep({ own, only, onChoose, onBlocked }: ScanStepProps) {
  const { machines, lookedLongEnough } = useNearbyMachines(onBlocked);
  const listed = machines
    .filter(({ ending }) => only?.some(serial => serialEnding(serial) === ending) ?? true)
    .sort((left, right) => right.rssi - left.rssi);
  return (
    <>
      <StepTitle title={t('add.scanTitle')} help={t('add.scanHelp')} />
      <Radar />
      {listed.length > 0
        ? (
            <RowGroup>
              {listed.map(found => <FoundRow key={found.id} found={found} own={own} onPress={() => onChoose(found)} />)}
            </RowGroup>
          )
        : lookedLongEnough && <Banner kind="warn" text={t('add.nothingFound')} />}
    </>
  );
}
