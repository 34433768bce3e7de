import type { IconName } from '@/components/ui/icon';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

/** A strip, and the two lines of a card that give way to it, are equally high at any text size. */
export const STRIP_HEIGHT = 'min-h-11 py-1';

/** What a tap on the strip does. `label` is its name for a screen reader. */
export type StripAction = { icon: IconName; text: string; label: string; run: () => void };

type MarkStripProps = {
  text: string;
  action: StripAction | undefined;
  /** Stands in the action's place when nothing can be done. */
  note?: string;
  dismiss?: { label: string; run: () => void };
  disabled: boolean;
};

/** The foot of a marked card. Its words have the whole width, and the cross sits under their end. */
export function MarkStrip({ text, action, note, dismiss, disabled }: MarkStripProps) {
  const dimmed = disabled ? 'opacity-40' : '';
  const face = `justify-center gap-0.5 pr-1 pl-3 ${STRIP_HEIGHT}`;
  const words = <Text variant="small" tone="warn" numberOfLines={1}>{text}</Text>;
  return (
    <View testID="mark" className="rounded-b-[11px] bg-warn-soft">
      {action && (
        <Touchable aria-label={`${text}. ${action.label}`} disabled={disabled} onPress={action.run} className={face}>
          {words}
          <View className={`flex-row items-center gap-1 pr-5 ${dimmed}`}>
            <Icon name={action.icon} size={12} />
            <Text variant="small" numberOfLines={1} className="shrink">{action.text}</Text>
          </View>
        </Touchable>
      )}
      {!action && (
        <View className={face}>
          {words}
          <Text variant="small" numberOfLines={1}>{note ?? ' '}</Text>
        </View>
      )}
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
