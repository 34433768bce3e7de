import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';

type FilterPillProps = { label: string; onClear: () => void; className?: string };

/** A filter in force. A tap takes it away. */
export function FilterPill({ label, onClear, className = '' }: FilterPillProps) {
  return (
    <Touchable
      aria-label={t('list.clearFilter', { filter: label })}
      onPress={onClear}
      className={`min-h-11 min-w-11 justify-center rounded-full ${className}`}
    >
      <View className="min-h-7 flex-row items-center gap-1 rounded-full bg-ink pr-2 pl-2.5">
        <Text variant="note" tone="on-ink" numberOfLines={1} className="shrink">{label}</Text>
        <Icon name="x" size={14} tone="on-ink" />
      </View>
    </Touchable>
  );
}
