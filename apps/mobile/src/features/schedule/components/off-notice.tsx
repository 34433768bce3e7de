import type { Machine } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { hasEnabledSlot } from '../slot-list';

/** Power is the master switch, which a schedule alone doesn't touch. */
export function OffNotice({ machine: { id, power, slots } }: { machine: Machine }) {
  const control = useControl();
  const unreachable = useServerUnreachable();
  const switchOn = () => control.set(id, { type: 'power', payload: { power: 'on' } });
  return power === 'off' && hasEnabledSlot(slots) && (
    <Banner kind="warn" icon="power" text={t('schedule.machineOff')}>
      <Button variant="link" label={t('schedule.switchOn')} disabled={unreachable} onPress={switchOn} />
    </Banner>
  );
}
