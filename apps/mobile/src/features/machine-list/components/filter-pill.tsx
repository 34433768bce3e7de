import type { IconName } from '@/components/ui/icon';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { t } from '@/lib/i18n';

const PILL = 'min-h-7 flex-row items-center justify-center gap-1 rounded-full border px-2.5';
const LOOKS = {
  plain: { box: 'border-edge/40 bg-card', tone: 'ink' },
  warn: { box: 'border-warn-dot/40 bg-warn-soft', tone: 'warn' },
  inForce: { box: 'border-ink bg-ink', tone: 'on-ink' },
} as const;

type FilterPillProps = {
  label: string;
  /** What a screen reader says while it is on offer. */
  offer?: string;
  look: keyof typeof LOOKS;
  icon?: IconName;
  onPress: () => void;
  className?: string;
};

/** A filter on offer, or one in force with a cross to take it away. */
export function FilterPill({ label, offer = label, look, icon, onPress, className = '' }: FilterPillProps) {
  const { box, tone } = LOOKS[look];
  const inForce = look === 'inForce';
  return (
    <Touchable
      aria-label={inForce ? t('list.clearFilter', { filter: label }) : offer}
      onPress={onPress}
      className={`min-h-11 min-w-11 justify-center rounded-full ${className}`}
    >
      <View className={`${PILL} ${box}`}>
        {icon && !inForce && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="note" tone={tone} numberOfLines={1} className="shrink">{label}</Text>
        {inForce && <Icon name="x" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}
