import type { FieldProps } from './field';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { Platform, View } from 'react-native';
import { formatDateTime } from '@/lib/dates';
import { FilledField, SecondTapCover, useFilledSize } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

/** The value is Unix ms, shown in the phone's zone. */
export type DateTimeFieldProps = FieldProps & { value: number; onChange: (value: number) => void };

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  const size = useFilledSize();
  const take = (_event: unknown, picked: Date) => onChange(picked.getTime());

  if (Platform.OS === 'ios') {
    return (
      <FilledField {...field}>
        <View className="items-start px-3.5" style={size}>
          <DateTimePicker
            accessibilityLabel={field.label}
            mode="datetime"
            display="compact"
            value={new Date(value)}
            onValueChange={take}
          />
        </View>
        <SecondTapCover />
      </FilledField>
    );
  }

  // Android has no picker for both at once.
  function askTime(_event: unknown, day: Date) {
    const is24Hour = getCalendars()[0].uses24hourClock ?? undefined;
    DateTimePickerAndroid.open({ mode: 'time', value: day, is24Hour, onValueChange: take });
  }
  return (
    <FilledField {...field}>
      <Touchable
        aria-label={`${field.label}, ${formatDateTime(value)}`}
        className="justify-center px-3.5"
        style={size}
        onPress={() => DateTimePickerAndroid.open({ mode: 'date', value: new Date(value), onValueChange: askTime })}
      >
        <Text>{formatDateTime(value)}</Text>
      </Touchable>
    </FilledField>
  );
}
