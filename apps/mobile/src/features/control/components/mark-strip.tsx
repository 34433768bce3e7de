import type { IconName } from '@/components/ui/icon';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

/** A strip, and the two lines of a card that give way to it, are equally high at any text size. */
export const STRIP_HEIGHT = 'min-h-11 py-1';

type MarkStripProps = {
  text: string;
  /** What a tap on the strip does. `label` is its name for a screen reader. */
  action: { icon: IconName; text: string; label: string; run: () => void };
  dismiss?: { label: string; run: () => void };
  disabled: boolean;
};

/** The foot of a marked card. Its words have the whole width, and the cross sits under their end. */
export function MarkStrip({ text, action, dismiss, disabled }: MarkStripProps) {
  const dimmed = disabled ? 'opacity-40' : '';
  return (
    <View testID="mark" className="rounded-b-[11px] bg-warn-soft">
      <Touchable
        aria-label={`${text}. ${action.label}`}
        disabled={disabled}
        onPress={action.run}
        className={`justify-center gap-0.5 pr-1 pl-3 ${STRIP_HEIGHT}`}
      >
        <Text variant="small" tone="warn" numberOfLines={1}>{text}</Text>
        <View className={`flex-row items-center gap-1 ${dimmed}`}>
          <Icon name={action.icon} size={12} />
          <Text variant="small" numberOfLines={1}>{action.text}</Text>
        </View>
      </Touchable>
      {dismiss && (
        <Touchable
          aria-label={dismiss.label}
          disabled={disabled}
          onPress={dismiss.run}
          className={`absolute inset-y-0 right-0 w-11 items-end justify-end pr-2.5 pb-1 ${dimmed}`}
        >
          <Icon name="x" size={16} tone="warn" />
        </Touchable>
      )}
    </View>
  );
}
