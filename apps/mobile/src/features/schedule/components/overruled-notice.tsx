import type { Machine } from '@scent/core';
import { powerAt, timerAt } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { timerText } from '@/lib/timer-wording';
import { clockOf } from '@/lib/wall-clock';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { hasEnabledSlot } from '../slot-list';

/** What comes before the schedule: power, which is the master switch, and then a timer. */
export function OverruledNotice({ machine }: { machine: Machine }) {
  const control = useControl();
  const unreachable = useServerUnreachable();
  const now = useMachines(state => state.now);
  const timer = timerAt(machine.timer, now);
  if (powerAt(machine, now) === 'off') {
    const switchOn = () => control.set(machine.id, { type: 'power', payload: { power: 'on' } });
    return hasEnabledSlot(machine.slots) && (
      <Banner kind="warn" icon="power" text={t('schedule.machineOff')}>
        <Button variant="link" label={t('schedule.switchOn')} disabled={unreachable} onPress={switchOn} />
      </Banner>
    );
  }
  return timer && (
    <Banner
      kind="info"
      icon="watch"
      text={t(`schedule.timer.${timer.kind}`, { timer: timerText(timer, clockOf([machine]), now) })}
    />
  );
}
