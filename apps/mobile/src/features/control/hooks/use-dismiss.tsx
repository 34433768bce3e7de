import type { Mark } from '@/stores/machines/machine-entry';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';

/** A schedule's mark is all that keeps its typed slots, so dismissing one asks first. */
export function useDismiss(machineId: string, marks: Mark[]) {
  const control = useControl();
  const [asking, setAsking] = useState(false);
  const dismiss = () => marks.forEach(({ setting }) => control.dismissMiss(machineId, setting.type));
  return {
    run: marks.some(({ setting }) => setting.type === 'schedule') ? () => setAsking(true) : dismiss,
    question: asking && (
      <ConfirmSheet
        title={t('schedule.dropTitle')}
        message={t('schedule.dropHelp')}
        action={t('schedule.drop')}
        onConfirm={dismiss}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
