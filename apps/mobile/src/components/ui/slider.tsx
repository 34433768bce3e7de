import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { tick } from '@/lib/haptics';
import { onKeys } from './keys';
import { Text } from './text';
import { useGestureGuard } from './use-tap-guard';

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// On a phone `role="slider"` gives no adjustable trait, and would come before the role that does.
const ROLE = Platform.OS === 'web' ? { role: 'slider' } as const : { accessibilityRole: 'adjustable' } as const;

const clamp = (step: number) => Math.min(STEPS.length, Math.max(1, step));

function Track({ value }: { value: number }) {
  const dot = (step: number) => (step === value
    ? 'size-8 border-4 border-on-accent bg-accent'
    : `size-1 ${step < value ? 'bg-on-accent' : 'bg-edge'}`);
  return (
    <>
      <View className="absolute inset-x-0 h-7 rounded-full bg-fill" />
      <View className="absolute left-0 h-7 rounded-full bg-accent" style={{ width: `${value * 10}%` }} />
      {STEPS.map(step => (
        <View key={step} className="flex-1 items-center"><View className={`rounded-full ${dot(step)}`} /></View>
      ))}
    </>
  );
}

type SliderProps = { label: string; value: number; onRelease: (value: number) => void; disabled?: boolean };

/** From 1 to 10. It follows the finger, and tells only on release. */
export function Slider({ label, value, onRelease, disabled = false }: SliderProps) {
  const [width, setWidth] = useState(1);
  const [held, setHeld] = useState<number>();
  const shown = held ?? value;

  function choose(step: number) {
    if (disabled || step === value)
      return;
    tick();
    onRelease(step);
  }
  const up = () => choose(clamp(value + 1));
  const down = () => choose(clamp(value - 1));

  const touch = useGestureGuard('slider', label);
  const stepAt = (x: number) => clamp(Math.ceil((x / width) * STEPS.length));
  const release = ({ x }: { x: number }, finished: boolean) => finished && touch.counts() && choose(stepAt(x));

  // Sideways only, so that the page still scrolls under a finger that starts here.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onUpdate(({ x }) => touch.counts() && setHeld(stepAt(x)))
    .onEnd(release)
    .onFinalize(() => setHeld(undefined));
  const tap = Gesture.Tap().runOnJS(true).enabled(!disabled).maxDuration(5000).maxDistance(16).onEnd(release);

  return (
    <View className={`gap-1 ${disabled ? 'opacity-40' : ''}`}>
      <View aria-hidden className="flex-row items-baseline justify-between">
        <Text variant="label">{label}</Text>
        <Text variant="title">{shown}</Text>
      </View>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          accessible
          focusable
          collapsable={false}
          {...ROLE}
          aria-label={label}
          aria-disabled={disabled}
          aria-valuemin={1}
          aria-valuemax={STEPS.length}
          aria-valuenow={shown}
          aria-valuetext={String(shown)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'increment' ? up() : down())}
          // Without a handler VoiceOver touches the centre, which would set level 5 or 6.
          onAccessibilityTap={() => {}}
          {...onKeys({ ArrowRight: up, ArrowUp: up, ArrowLeft: down, ArrowDown: down })}
          {...touch.props}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 flex-row items-center"
        >
          <Track value={shown} />
        </View>
      </GestureDetector>
    </View>
  );
}
