import { isOilLow } from '@scent/core';
import { View } from 'react-native';

type OilBarProps = { percent: number; thin?: boolean; thick?: boolean };

/** Always beside its percentage in words. */
export function OilBar({ percent, thin = false, thick = false }: OilBarProps) {
  const height = thin ? 'h-0.5' : thick ? 'h-3' : 'h-1.5';
  const color = isOilLow(percent) ? 'bg-warn-dot' : 'bg-accent-bar';
  return (
    <View testID="oil-bar" className={`rounded-full bg-fill ${height}`}>
      <View className={`h-full rounded-full ${color}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
