import type { IconName } from './icon';
import type { TouchableProps } from './touchable';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const PILL = 'min-h-9 max-w-84 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5';
const LOOKS = {
  plain: { box: 'border-line bg-card', tone: 'ink' },
  selected: { box: 'border-ink bg-ink', tone: 'on-ink' },
} as const;

type ChipProps = TouchableProps & { label: string; selected?: boolean; icon?: IconName };

/** A tab, a weekday or a suggestion, by its role. */
export function Chip({ label, selected = false, icon, role = 'button', ...props }: ChipProps) {
  const { box, tone } = LOOKS[selected ? 'selected' : 'plain'];
  const state = role === 'tab' ? { 'aria-selected': selected } : role === 'checkbox' && { 'aria-checked': selected };
  return (
    <Touchable
      role={role}
      aria-label={label}
      className="min-h-11 max-w-full min-w-11 justify-center rounded-full"
      {...state}
      {...props}
    >
      <View className={`${PILL} ${box}`}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">{label}</Text>
      </View>
    </Touchable>
  );
}
