import type { MachineEntry } from '@/stores/machines/machine-entry';
import { powerAt } from '@scent/core';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Spin } from '@/components/ui/motion';
import { Touchable } from '@/components/ui/touchable';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { isPowerInDoubt } from '../machine-status';

const SIZES = {
  card: { outer: 'size-11', inner: 'size-9', icon: 18 },
  large: { outer: 'size-25', inner: 'size-22', icon: 36 },
};

const LOOKS = {
  on: { face: 'bg-accent', tone: 'on-accent' },
  lastKnownOn: { face: 'border-2 border-dashed border-accent-bar bg-accent-soft', tone: 'accent-ink' },
  off: { face: 'bg-fill', tone: 'muted' },
} as const;

/** It moves at once, and stays usable while it waits. */
export function PowerButton({ entry, size }: { entry: MachineEntry; size: keyof typeof SIZES }) {
  const { shown, open } = entry;
  const control = useControl();
  const disabled = useServerUnreachable();
  const on = useMachines(({ now }) => powerAt(shown, now) === 'on');
  const current = (shown.connected && !isPowerInDoubt(entry)) || open.power !== undefined;
  const { face, tone } = LOOKS[on ? (current ? 'on' : 'lastKnownOn') : 'off'];
  const { outer, inner, icon } = SIZES[size];

  function flip() {
    // From the store, as two taps can come before the screen is drawn again.
    const { entries, now } = control.store.getState();
    const power = powerAt(entries.get(shown.id)?.shown ?? shown, now) === 'on' ? 'off' : 'on';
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
      {open.power && <Spin testID="waiting" className="rounded-full border-2 border-line border-t-accent-bar" />}
      <View className={`items-center justify-center rounded-full ${inner} ${face}`}>
        <Icon name="power" size={icon} tone={tone} />
      </View>
    </Touchable>
  );
}
