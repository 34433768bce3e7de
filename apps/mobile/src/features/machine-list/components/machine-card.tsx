import type { Machine } from '@scent/core';
import type { MachineEntry, Miss } from '@/stores/machines/machine-entry';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { useColors } from '@/components/ui/colors';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { OilBar } from '@/features/control/components/oil-bar';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { useStatus } from '@/features/control/hooks/use-status';
import { missedText } from '@/features/control/wording';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { firstMiss, reachOf } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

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

const Meters = memo(({ level, oil, oilPercent, hidden }: { level: string; oil: string; oilPercent: number; hidden: boolean }) => (
  <View className={`mt-2 min-h-8 justify-end gap-1.5 ${hidden ? 'opacity-0' : ''}`}>
    <View className="flex-row justify-between gap-1">
      <Text variant="small" tone="muted">{level}</Text>
      <Text variant="small" tone="muted">{oil}</Text>
    </View>
    <OilBar percent={oilPercent} />
  </View>
));

/** Lies over the meters, so that the card keeps its height. */
function MissedMark({ machine, miss: { setting } }: { machine: Machine; miss: Miss }) {
  const control = useControl();
  return (
    <Touchable
      aria-label={`${missedText(setting)}. ${t('control.retryOn', { name: machine.name })}`}
      disabled={useServerUnreachable()}
      onPress={() => control.retry([{ machineId: machine.id, setting }])}
      className="absolute inset-x-0 bottom-0 min-h-11.5 justify-center bg-warn-soft px-3 py-1"
    >
      <Text variant="small" tone="warn" numberOfLines={1}>{missedText(setting)}</Text>
      <View className="flex-row items-center gap-1">
        <Icon name="rotate-cw" size={12} />
        <Text variant="small">{t('common.retry')}</Text>
      </View>
    </Touchable>
  );
}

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
  const miss = firstMiss(entry);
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
        <Meters level={level} oil={oil} oilPercent={shown.oilPercent} hidden={miss !== undefined && !selecting} />
      </Touchable>
      <View className={`absolute top-2 right-2 ${selecting ? 'pointer-events-none' : ''}`}>
        {selecting ? <SelectedMark selected={selected} /> : <PowerButton entry={entry} size="card" />}
      </View>
      {miss && !selecting && <MissedMark machine={shown} miss={miss} />}
    </View>
  );
}

/** Subscribes to its own machine alone, so a change to one draws one card. */
export const MachineCard = memo((props: MachineCardProps) => {
  const entry = useMachines(state => state.entries.get(props.id));
  return entry ? <CardFace entry={entry} {...props} /> : null;
});
