import type { MachineEntry } from '@/stores/machines/machine-entry';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';
import { firstMiss } from '@/stores/machines/machine-entry';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { missedText } from '../wording';

/** Lies over the meters, so that the card keeps its height. */
export function MissedMark({ entry }: { entry: MachineEntry }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const machine = entry.shown;
  const setting = firstMiss(entry)?.setting;
  if (!setting)
    return null;
  return (
    <Touchable
      aria-label={`${missedText(setting)}. ${t('control.retryOn', { name: machine.name })}`}
      disabled={disabled}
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
