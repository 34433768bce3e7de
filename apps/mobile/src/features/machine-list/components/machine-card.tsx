import type { Machine } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { useColors } from '@/components/ui/colors';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MissedMark } from '@/features/control/components/missed-mark';
import { OilBar } from '@/features/control/components/oil-bar';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { useStatus } from '@/features/control/hooks/use-status';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { reachOf } from '@/stores/machines/machine-entry';
import { useMachines } from '@/stores/machines/use-machines';

const Lime = memo(() => {
  const { accent } = useColors();
  return <LinearGradient colors={[`${accent}38`, `${accent}00`]} style={{ flex: 1 }} />;
});

const Wash = memo(({ on }: { on: boolean }) => (
  <Animated.View style={{ position: 'absolute', inset: 0, pointerEvents: 'none', opacity: on ? 1 : 0, transitionProperty: 'opacity', transitionDuration: 300 }}>
    <Lime />
  </Animated.View>
));

const Title = memo(({ name, place }: Pick<Machine, 'name' | 'place'>) => (
  <>
    <Text variant="name" numberOfLines={1}>{name}</Text>
    <Text variant="small" tone="muted" numberOfLines={1} className="mb-1">{place}</Text>
  </>
));

const Meters = memo(({ level, oil, oilPercent }: { level: string; oil: string; oilPercent: number }) => (
  <View className="mt-2 min-h-8 justify-end gap-1.5">
    <View className="flex-row justify-between gap-1">
      <Text variant="small" tone="muted">{level}</Text>
      <Text variant="small" tone="muted">{oil}</Text>
    </View>
    <OilBar percent={oilPercent} />
  </View>
));

function SelectedMark({ selected }: { selected: boolean }) {
  return (
    <View className={`m-2.5 size-7 items-center justify-center rounded-full border-2 ${selected ? 'border-ink bg-ink' : 'border-edge'}`}>
      {selected && <Icon name="check" size={16} tone="on-ink" />}
    </View>
  );
}

type MachineCardProps = {
  id: string;
  /** Undefined while the list is not selecting. */
  selected: boolean | undefined;
  onOpen: (id: string) => void;
  onSelect: (id: string) => void;
};

function CardFace({ entry, id, selected, onOpen, onSelect }: MachineCardProps & { entry: MachineEntry }) {
  const { shown } = entry;
  const status = useStatus(entry);
  const reach = reachOf(shown);
  const selecting = selected !== undefined;
  const lit = shown.power === 'on' && reach === 'online';
  const until = shown.grant && t('machine.until', { when: formatDateTime(shown.grant.endsAt) });
  const frame = selected ? 'border-ink bg-card' : reach === 'offline' ? 'border-dashed border-edge' : 'border-line bg-card';
  const place = shown.place || t('list.noPlace');
  const [level, oil, online] = useMemo(
    () => [t('machine.level', { level: shown.intensity }), t('machine.oil', { percent: shown.oilPercent }), reach === 'online' && t('machine.reach.online')] as const,
    [shown.intensity, shown.oilPercent, reach],
  );
  const label = [shown.name, place, status.text, until, level, oil, online];

  return (
    <View testID="machine-card" className={`m-1.5 overflow-hidden rounded-xl border ${frame}`}>
      {/* The key keeps a recycled card from fading out of another machine's state. */}
      <Wash key={id} on={lit} />
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => (selecting ? onSelect : onOpen)(id)}
        onLongPress={() => onSelect(id)}
        className="p-3"
      >
        <DiffuserPicture size={54} on={lit} faded={reach === 'offline'} className="-mt-1 mb-2 -ml-2" />
        <Title name={shown.name} place={place} />
        <StatusLine reach={reach} status={status} />
        {until && <Text variant="small" tone="muted" className="mt-1">{until}</Text>}
        <Meters level={level} oil={oil} oilPercent={shown.oilPercent} />
      </Touchable>
      <View className={`absolute top-2 right-2 ${selecting ? 'pointer-events-none' : ''}`}>
        {selecting ? <SelectedMark selected={selected} /> : <PowerButton entry={entry} size="card" />}
      </View>
      {!selecting && <MissedMark entry={entry} />}
    </View>
  );
}

/** Subscribes to its own machine alone, so a change to one draws one card. */
export const MachineCard = memo((props: MachineCardProps) => {
  const entry = useMachines(state => state.entries.get(props.id));
  return entry ? <CardFace entry={entry} {...props} /> : null;
});
