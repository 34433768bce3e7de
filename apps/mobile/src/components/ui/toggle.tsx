import { View } from 'react-native';
import { tick } from '@/lib/haptics';
import { Slide } from './motion';
import { Touchable } from './touchable';

type ToggleProps = { label: string; value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

export function Toggle({ label, value, onChange, disabled = false }: ToggleProps) {
  const track = value ? 'border-accent bg-accent' : 'border-edge bg-fill';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      className={`h-11 justify-center rounded-full ${disabled ? 'opacity-40' : ''}`}
      onPress={() => {
        tick();
        onChange(!value);
      }}
    >
      <View className={`h-8 w-13 justify-center rounded-full border px-1 ${track}`}>
        <Slide x={value ? 20 : 0} className={`size-5.5 rounded-full ${value ? 'bg-on-accent' : 'bg-edge'}`} />
      </View>
    </Touchable>
  );
}
