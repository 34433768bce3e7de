import type { MachineEntry } from '@/stores/machines/machine-entry';
import { powerAt } from '@scent/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Spin } from '@/components/ui/motion';
import { Touchable } from '@/components/ui/touchable';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { isPowerInDoubt } from '../machine-status';

const SIZES = {
  card: { outer: 'absolute top-1.5 right-1.5 size-11', inner: 'size-9', icon: 18 },
  large: { outer: 'size-25', inner: 'size-22', icon: 36 },
};

const LOOKS = {
  on: { face: 'bg-accent', tone: 'on-accent' },
  lastKnownOn: { face: 'border-2 border-dashed border-accent-bar bg-accent-soft', tone: 'accent-ink' },
  off: { face: 'bg-fill', tone: 'muted' },
} as const;

type Size = keyof typeof SIZES;
type SwitchProps = { id: string; name: string; size: Size; look: keyof typeof LOOKS; waiting: boolean };

const PowerSwitch = memo(({ id, name, size, look, waiting }: SwitchProps) => {
  const control = useControl();
  const disabled = useServerUnreachable();
  const { face, tone } = LOOKS[look];
  const { outer, inner, icon } = SIZES[size];

  function flip() {
    // From the store, as two taps can come before the screen is drawn again.
    const { entries, now } = control.store.getState();
    const shown = entries.get(id)?.shown;
    control.set(id, { type: 'power', payload: { power: shown && powerAt(shown, now) === 'on' ? 'off' : 'on' } });
    tick();
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('machine.powerOf', { name })}
      aria-checked={look !== 'off'}
      aria-busy={waiting}
      disabled={disabled}
      onPress={flip}
      className={`items-center justify-center rounded-full ${outer} ${disabled ? 'opacity-40' : ''}`}
    >
      {waiting && <Spin testID="waiting" className="rounded-full border-2 border-line border-t-accent-bar" />}
      <View className={`items-center justify-center rounded-full ${inner} ${face}`}>
        <Icon name="power" size={icon} tone={tone} />
      </View>
    </Touchable>
  );
});

/** It moves at once, and stays usable while it waits. A card's lies in the card's corner. */
export function PowerButton({ entry, size }: { entry: MachineEntry; size: Size }) {
  const { shown, open } = entry;
  const on = useMachines(({ now }) => powerAt(shown, now) === 'on');
  const waiting = open.power !== undefined;
  const current = (shown.connected && !isPowerInDoubt(entry)) || waiting;
  const look = on ? (current ? 'on' : 'lastKnownOn') : 'off';
  return <PowerSwitch id={shown.id} name={shown.name} size={size} look={look} waiting={waiting} />;
}
