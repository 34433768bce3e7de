import type { Machine } from '@scent/core';
import type { MachineEntry, Mark } from '@/stores/machines/machine-entry';
import { t } from '@/lib/i18n';
import { canActOn, firstMiss } from '@/stores/machines/machine-entry';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { useOffWhenBack } from '../hooks/use-off-when-back';
import { missedText } from '../wording';
import { MarkStrip } from './mark-strip';

/** Whether `MissedMark` draws anything, so that the card makes room for it. */
export function hasMark(entry: MachineEntry): boolean {
  return firstMiss(entry) !== undefined || entry.confirmed.offWhenBack !== null;
}

function OrderStrip({ machine: { id, name, offWhenBack } }: { machine: Machine }) {
  const { cancel } = useOffWhenBack();
  return (
    <MarkStrip
      text={t('control.order.short')}
      disabled={useServerUnreachable() || !offWhenBack?.canCancel}
      action={{
        icon: 'x',
        text: t('control.order.cancel'),
        label: t('control.order.cancelOn', { name }),
        run: () => cancel.mutate(id),
      }}
    />
  );
}

function MissStrip({ machine, mark }: { machine: Machine; mark: Mark }) {
  const control = useControl();
  const { id: machineId, name } = machine;
  const { setting } = mark;
  return (
    <MarkStrip
      text={missedText(mark)}
      disabled={useServerUnreachable() || !canActOn(machine, setting.type)}
      action={{
        icon: 'rotate-cw',
        text: t('common.retry'),
        label: t('control.retryOn', { name }),
        run: () => control.retry([{ machineId, setting }]),
      }}
      dismiss={{ label: t('control.dismissOn', { name }), run: () => control.dismissMiss(machineId, setting.type) }}
    />
  );
}

export function MissedMark({ entry }: { entry: MachineEntry }) {
  const mark = firstMiss(entry);
  if (entry.confirmed.offWhenBack)
    return <OrderStrip machine={entry.confirmed} />;
  return mark && <MissStrip machine={entry.confirmed} mark={mark} />;
}
