import type { MachineEntry } from '@/stores/machines/machine-entry';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';

// Made once and shared, as a group action starts a ring on every card.
const TURN = css.keyframes({ from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } });
const SIZES = { card: { outer: 'size-12', inner: 'size-10', icon: 19 }, large: { outer: 'size-24', inner: 'size-21', icon: 36 } };

function WaitingRing() {
  return (
    <Animated.View
      testID="waiting"
      style={{ position: 'absolute', inset: 0, animationName: TURN, animationDuration: 1100, animationIterationCount: 'infinite', animationTimingFunction: 'linear' }}
    >
      <View className="flex-1 rounded-full border-2 border-line border-t-accent-bar" />
    </Animated.View>
  );
}

/** It moves at once, and stays usable while it waits. */
export function PowerButton({ entry: { shown, open }, size }: { entry: MachineEntry; size: keyof typeof SIZES }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const on = shown.power === 'on';
  // A power state that is only last known doesn't get the full lime.
  const lit = on && (shown.connected || open.power !== undefined);
  const { outer, inner, icon } = SIZES[size];

  function flip() {
    // From the store, as two taps can come before the screen is drawn again.
    const power = control.store.getState().entries.get(shown.id)?.shown.power === 'on' ? 'off' : 'on';
    control.set(shown.id, { type: 'power', payload: { power } });
    tick();
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('machine.powerOf', { name: shown.name })}
      aria-checked={on}
      aria-busy={open.power !== undefined}
      disabled={disabled}
      onPress={flip}
      className={`items-center justify-center rounded-full ${outer} ${disabled ? 'opacity-40' : ''}`}
    >
      {open.power && <WaitingRing />}
      <View className={`items-center justify-center rounded-full ${inner} ${lit ? 'bg-accent' : on ? 'border-2 border-dashed border-accent-bar bg-accent-soft' : 'bg-fill'}`}>
        <Icon name="power" size={icon} tone={lit ? 'on-accent' : on ? 'accent-ink' : 'muted'} />
      </View>
    </Touchable>
  );
}
