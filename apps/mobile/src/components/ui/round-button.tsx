import type { IconName } from './icon';
import { useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { tick } from '@/lib/haptics';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const SPRING = { damping: 18, stiffness: 380, mass: 0.8, useNativeDriver: Platform.OS !== 'web' };
const MAX_BADGE = 99;

type RoundButtonProps = { icon: IconName; label: string; onPress: () => void; badge?: number };

/** The floating button of a header. */
export function RoundButton({ icon, label, onPress, badge = 0 }: RoundButtonProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) => () => Animated.spring(scale, { toValue, ...SPRING }).start();
  return (
    <Touchable
      undimmed
      aria-label={label}
      className="size-11 items-center justify-center rounded-full"
      onPressIn={springTo(0.86)}
      onPressOut={springTo(1)}
      onPress={() => {
        tick();
        onPress();
      }}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <View className="size-10 items-center justify-center rounded-full bg-raised shadow-card">
          <Icon name={icon} />
        </View>
      </Animated.View>
      {badge > 0 && (
        <View className="absolute top-0 right-0 min-w-5 items-center rounded-full bg-danger px-1 py-0.5">
          <Text variant="small" tone="on-ink" maxFontSizeMultiplier={1.3}>
            {badge > MAX_BADGE ? `${MAX_BADGE}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
