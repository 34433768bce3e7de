import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { t } from '@/lib/i18n';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Grey blocks where content is about to be. */
export function Skeleton({ blocks = 3, height = 72 }: { blocks?: number; height?: number }) {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: 12 }, PULSE]}
    >
      {Array.from({ length: blocks }, (_, block) => (
        <View key={block} className="rounded-2xl bg-fill" style={{ height }} />
      ))}
    </Animated.View>
  );
}
