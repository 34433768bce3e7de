import type { Failure } from '@/stores/machines/group';
import { useShallow } from 'zustand/react/shallow';
import { SomeRows } from '@/components/base/some-rows';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { OffWhenBackButton } from '@/features/control/components/off-when-back';
import { missedText, pastReasonText, sharedMissedText } from '@/features/control/wording';
import { t } from '@/lib/i18n';
import { canOrderOff } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

function FailureRow({ failure, title }: { failure: Failure; title: string }) {
  const machine = useMachines(state => state.entries.get(failure.machineId)?.confirmed);
  const isBack = failure.verdict.reason === 'offline' && machine?.connected;
  const missed = missedText(failure);
  const details = [
    missed !== title && missed,
    isBack ? t('control.result.isBack') : pastReasonText(failure.verdict),
    Boolean(machine?.offWhenBack) && t('control.order.short'),
  ];
  const place = machine?.place || undefined;
  return <Row icon="alert-circle" tile="amber" title={failure.name} value={place} details={details} />;
}

export function FailuresSheet({ failures, onClose }: { failures: Failure[]; onClose: () => void }) {
  const control = useControl();
  const title = sharedMissedText(failures) ?? t('control.result.notPutBack');
  const orderable = useMachines(useShallow(({ entries }) => failures.flatMap(({ machineId, setting }) => {
    const entry = entries.get(machineId);
    return entry && setting.type === 'power' && canOrderOff(entry) ? machineId : [];
  })));
  return (
    <Sheet title={title} onClose={onClose}>
      <SomeRows items={failures} row={each => <FailureRow key={each.machineId} failure={each} title={title} />} />
      <Button
        label={t('control.result.retry', { count: failures.length })}
        disabled={useServerUnreachable()}
        onPress={() => control.retryGroup()}
      />
      {orderable.length > 0 && <OffWhenBackButton machineIds={orderable} onGiven={onClose} />}
    </Sheet>
  );
}
