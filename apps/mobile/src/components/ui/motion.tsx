import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { Animated, Easing, StyleSheet, useAnimatedValue, View } from 'react-native';

// The small movements of the list. They do without Reanimated, so that the list doesn't wait for it to start.

/** It starts at its target, and moves only when that changes. */
function useFollowing(toValue: number, duration: number): Animated.Value {
  const value = useAnimatedValue(toValue);
  const targetRef = useRef(toValue);
  useEffect(() => {
    if (targetRef.current !== toValue)
      Animated.timing(value, { toValue, duration, useNativeDriver: true }).start();
    targetRef.current = toValue;
  }, [value, toValue, duration]);
  return value;
}

/** Runs from 0 to 1, again and again. */
function useLoop(duration: number): Animated.Value {
  const value = useAnimatedValue(0);
  useEffect(() => {
    const lap = Animated.timing(value, { toValue: 1, duration, easing: Easing.linear, useNativeDriver: true });
    const loop = Animated.loop(lap);
    loop.start();
    return () => loop.stop();
  }, [value, duration]);
  return value;
}

/** Fills its parent, and takes no touch. */
export function Fade({ shown, children }: { shown: boolean; children: ReactNode }) {
  const style = { opacity: useFollowing(Number(shown), 300), pointerEvents: 'none' } as const;
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

/** A shape that moves sideways to `x`. */
export function Slide({ x, className }: { x: number; className: string }) {
  const translateX = useFollowing(x, 150);
  return <Animated.View style={{ transform: [{ translateX }] }}><View className={className} /></Animated.View>;
}

/** Moves its children up or down to `y`. */
export function Lift({ y, children }: { y: number; children: ReactNode }) {
  return <Animated.View style={{ transform: [{ translateY: useFollowing(y, 150) }] }}>{children}</Animated.View>;
}

/** A shape that fills its parent and turns. */
export function Spin({ testID, className }: { testID: string; className: string }) {
  const rotate = useLoop(1100).interpolate({ inputRange: [0, 1], outputRange: ['0deg', '360deg'] });
  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
      <View className={`flex-1 ${className}`} />
    </Animated.View>
  );
}

export function Pulse({ children }: { children: ReactNode }) {
  const opacity = useLoop(1600).interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.4, 1] });
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
