import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { selectionOutcome } from '@/features/control/selection-outcome';
import { oilApi } from '@/lib/api/machines';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { useRestartOffer } from './hooks/use-restart-offer';

export function RefillSelectionSheet({ machineIds, onDone, onClose }: SelectionSheetProps) {
  const restart = useRestartOffer();

  async function refill() {
    const stoppedBefore = new Set(restart.stoppedAmong(machineIds));
    const answer = await oilApi.resetMany(machineIds);
    const stopped = answer.results
      .filter(({ ok, machineId }) => ok && stoppedBefore.has(machineId))
      .map(({ machineId }) => machineId);
    const outcome = selectionOutcome(answer, count => t('oil.selection.done', { count }));
    const offer = stopped.length > 0 && {
      title: joinCounts([outcome.title, t('oil.selection.stillOff', { count: stopped.length })]),
      action: { label: t('oil.switchOn'), run: () => restart.switchOn(stopped) },
    };
    showToast({ ...outcome, ...offer });
    onDone();
  }

  return (
    <ConfirmSheet
      destructive={false}
      title={t('oil.selection.title', { count: machineIds.length })}
      message={t('oil.selection.help')}
      action={t('oil.reset')}
      onConfirm={refill}
      onClose={onClose}
    />
  );
}
