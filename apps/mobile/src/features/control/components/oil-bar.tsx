import { OIL_LOW_FRACTION } from '@scent/core';
import { View } from 'react-native';

/** Always beside its percentage in words. */
export function OilBar({ percent, thick = false }: { percent: number; thick?: boolean }) {
  return (
    <View className={`overflow-hidden rounded-full bg-fill ${thick ? 'h-3' : 'h-1.5'}`}>
      <View className={`h-full rounded-full ${percent <= OIL_LOW_FRACTION * 100 ? 'bg-warn-dot' : 'bg-accent-bar'}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
