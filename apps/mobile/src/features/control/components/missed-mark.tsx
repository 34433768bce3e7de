import type { MachineEntry } from '@/stores/machines/machine-entry';
import { t } from '@/lib/i18n';
import { firstMiss } from '@/stores/machines/machine-entry';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { missedText } from '../wording';
import { MarkStrip } from './mark-strip';

/** Whether `MissedMark` draws anything, so that the card makes room for it. */
export function hasMark(entry: MachineEntry): boolean {
  return firstMiss(entry) !== undefined;
}

export function MissedMark({ entry }: { entry: MachineEntry }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const { id: machineId, name } = entry.shown;
  const setting = firstMiss(entry)?.setting;
  if (!setting)
    return null;
  return (
    <MarkStrip
      text={missedText(setting)}
      disabled={disabled}
      action={{
        icon: 'rotate-cw',
        text: t('common.retry'),
        label: t('control.retryOn', { name }),
        run: () => control.retry([{ machineId, setting }]),
      }}
    />
  );
}
