import WheelPicker from '@quidone/react-native-wheel-picker';
import { useState } from 'react';
import { View } from 'react-native';
import { formatTimeOfDay, uses24Hours } from '@/lib/dates';
import { readTime } from '@/lib/typed-time';
import { useColors } from './colors';

function numbersBelow(limit: number) {
  return Array.from({ length: limit }, (_, value) => ({ value: String(value).padStart(2, '0') }));
}

const MINUTES = numbersBelow(60);

/** On a 12-hour clock an hour goes with its half of the day, as in "1 PM". */
function hours() {
  const label = (hour: string) => (uses24Hours() ? hour : formatTimeOfDay(`${hour}:00`).replace(/[:.]\p{Nd}{2}/u, ''));
  return numbersBelow(25).map(({ value }) => ({ value, label: label(value) }));
}

function Wheels({ value, onChange }: { value: string; onChange: (time: string) => void }) {
  const { ink, edge } = useColors();
  const [hourItems] = useState(hours);
  const [hour = '00', minute = '00'] = readTime(value)?.split(':') ?? [];
  const look = {
    width: 104,
    itemHeight: 44,
    visibleItemCount: 3,
    itemTextStyle: { color: ink, fontFamily: 'Inter_500Medium' },
    overlayItemStyle: { backgroundColor: edge, opacity: 0.18 },
  };
  const pickHour = (picked: string) => onChange(picked === '24' ? '24:00' : `${picked}:${minute}`);
  const pickMinute = (picked: string) => onChange(`${hour === '24' ? '00' : hour}:${picked}`);
  return (
    <View aria-hidden className="flex-row justify-center gap-2">
      <WheelPicker {...look} data={hourItems} value={hour} onValueChanged={({ item }) => pickHour(item.value)} />
      <WheelPicker {...look} data={MINUTES} value={minute} onValueChanged={({ item }) => pickMinute(item.value)} />
    </View>
  );
}

/** A quicker way to fill a time field, where there is one. The field itself serves keyboards and screen readers. */
export const TimeWheels = Wheels as typeof Wheels | null;
