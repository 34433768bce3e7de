import type { Machine } from '@scent/core';
import { timerAt } from '@scent/core';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { timerSetting } from '../timer-preview';
import { TimerSheet } from '../timer-sheet';

/** For a machine's own screen: set a timer, and end the one that it has. */
export function TimerButtons({ machine: { id, timer, hasTimers } }: { machine: Machine }) {
  const control = useControl();
  const shared = { variant: 'secondary', className: 'grow', disabled: useServerUnreachable() } as const;
  const kind = useMachines(state => timerAt(timer, state.now)?.kind);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function end() {
    control.set(id, timerSetting(null));
    tick();
  }

  if (!hasTimers)
    return <Text variant="note" tone="muted" className="text-center">{t('timer.hasNone')}</Text>;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button icon="watch" label={t('timer.title')} onPress={() => setOpen(true)} {...shared} />
      {kind && <Button icon="x" label={t(`timer.end.${kind}`)} onPress={end} {...shared} />}
      {open && <TimerSheet fromDetail machineIds={[id]} onDone={close} onClose={close} />}
    </View>
  );
}
