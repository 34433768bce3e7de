import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const RIPPLE = {
  position: 'absolute',
  inset: 0,
  animationName: {
    from: { transform: [{ scale: 0.3 }], opacity: 0.8 },
    to: { transform: [{ scale: 1 }], opacity: 0 },
  },
  animationDuration: 2400,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-out',
} as const;

/** Rings that spread from the middle of a round parent to its edge. */
export function Ripples() {
  return !useReducedMotion() && [0, -800, -1600].map(delay => (
    <Animated.View key={delay} style={{ ...RIPPLE, animationDelay: delay }}>
      <View className="flex-1 rounded-full bg-accent" />
    </Animated.View>
  ));
}
