import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/components/ui/colors';
import { Gradient } from '@/components/ui/gradient';

const FADE_HEIGHT = 28;

/** Floats over the foot of a list, which fades out behind it. */
export function Dock({ onHeight, children }: { onHeight: (height: number) => void; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const { page } = useColors();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <Gradient from={`${page}00`} to={page} style={{ height: FADE_HEIGHT, pointerEvents: 'none' }} />
      <View className="gap-2 bg-page px-4" style={{ paddingBottom: bottom + 12 }}>{children}</View>
    </View>
  );
}
