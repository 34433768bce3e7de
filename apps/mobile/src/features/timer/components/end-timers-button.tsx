import { timerAt } from '@scent/core';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { tick } from '@/lib/haptics';
import { t } from '@/lib/i18n';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { timerSetting } from '../timer-preview';

/** For a selection. It addresses only the machines that have a timer, and isn't there if none has. */
export function EndTimersButton({ machineIds, className }: { machineIds: string[]; className?: string }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const timedIds = useMachines(useShallow(({ entries, now }) => (
    machineIds.filter(id => timerAt(entries.get(id)?.shown.timer ?? null, now))
  )));
  const count = timedIds.length;

  function end() {
    control.setGroup(timedIds, timerSetting(null));
    tick();
  }

  return count === 0
    ? null
    : <Button variant="link" label={t('timer.endMany', { count })} onPress={end} {...{ disabled, className }} />;
}
