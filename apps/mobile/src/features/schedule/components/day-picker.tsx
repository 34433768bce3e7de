import { WEEKDAY_NAMES } from '@scent/core';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

type DayPickerProps = { days: number[]; onChange: (days: number[]) => void };

/** Seven targets of 44 points need 308, so the row reaches into the margins. It wraps only at large text sizes. */
export function DayPicker({ days, onChange }: DayPickerProps) {
  return (
    <View className="-mx-2.5 flex-row flex-wrap justify-evenly">
      {WEEKDAY_NAMES.map((name, index) => {
        const day = index + 1;
        const selected = days.includes(day);
        const look = selected ? 'border-ink bg-ink' : 'border-edge bg-fill';
        return (
          <Touchable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={selected}
            className="min-h-11 min-w-11 items-center justify-center rounded-full"
            onPress={() => onChange(selected ? days.filter(other => other !== day) : [...days, day].sort())}
          >
            <View className={`min-h-10 min-w-10 items-center justify-center rounded-full border px-1 ${look}`}>
              <Text variant="small" tone={selected ? 'on-ink' : 'ink'}>{name.slice(0, 3)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
