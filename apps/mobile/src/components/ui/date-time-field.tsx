import type { FieldProps } from './field';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { formatDateTime } from '@/lib/dates';
import { Field, FieldBox } from './field';
import { Text } from './text';
import { Touchable } from './touchable';

/** The value is Unix ms, shown in the phone's zone. */
export type DateTimeFieldProps = FieldProps & { value: number; onChange: (value: number) => void };

export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  const take = (_event: unknown, picked: Date) => onChange(picked.getTime());
  // Android has no picker for both at once.
  const askDateThenTime = () => DateTimePickerAndroid.open({
    mode: 'date',
    value: new Date(value),
    onValueChange: (_event, day) => DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: take }),
  });
  return (
    <Field {...field}>
      {Platform.OS === 'ios'
        ? <View className="items-start"><DateTimePicker accessibilityLabel={field.label} mode="datetime" display="compact" value={new Date(value)} onValueChange={take} /></View>
        : (
            <FieldBox invalid={Boolean(field.error)}>
              <Touchable aria-label={`${field.label}, ${formatDateTime(value)}`} onPress={askDateThenTime} className="min-h-12 flex-1 justify-center px-3.5">
                <Text>{formatDateTime(value)}</Text>
              </Touchable>
            </FieldBox>
          )}
    </Field>
  );
}
