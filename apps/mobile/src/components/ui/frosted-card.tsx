import type { ReactNode } from 'react';
import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

/** A pane of frosted glass for a form. Android doesn't blur, and shows its tint alone. */
export function FrostedCard({ children }: { children: ReactNode }) {
  return (
    <View className="rounded-3xl shadow-card">
      <View className="overflow-hidden rounded-3xl border border-frost-edge">
        <BlurView intensity={30} style={StyleSheet.absoluteFill} />
        <View className="gap-4 bg-frost p-4 pt-5">{children}</View>
      </View>
    </View>
  );
}
