import type { Failure, Group } from '@/stores/machines/group';
import { SomeRows } from '@/components/base/some-rows';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { WhenBackButtons } from '@/features/control/components/when-back';
import { missedText, pastReasonText, sharedMissedText } from '@/features/control/wording';
import { t } from '@/lib/i18n';
import { onePerMachine } from '@/stores/machines/group';
import { whenBackOf } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';

type FailureRowProps = { failure: Failure; failures: Failure[]; title: string };

function FailureRow({ failure: { machineId, name, place, verdict }, failures, title }: FailureRowProps) {
  const machine = useMachines(state => state.entries.get(machineId)?.confirmed);
  const isBack = verdict.reason === 'offline' && machine?.connected;
  const whenBack = machine && whenBackOf(machine);
  const missed = failures.filter(each => each.machineId === machineId).map(each => missedText(each));
  const details = [
    ...missed.filter(text => text !== title),
    isBack ? t('control.result.isBack') : pastReasonText(verdict),
    whenBack && t(`control.whenBack.${whenBack.power}.short`, { count: 1 }),
  ];
  return <Row icon="alert-circle" tile="amber" title={name} value={place || undefined} details={details} />;
}

type FailuresSheetProps = { group: Group; failures: Failure[]; onClose: () => void };

export function FailuresSheet({ group, failures, onClose }: FailuresSheetProps) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const isPutBack = group.actions[0].setting === null;
  const title = sharedMissedText(failures) ?? t(isPutBack ? 'control.result.notPutBack' : 'control.result.several');
  const machines = onePerMachine(failures);
  const count = onePerMachine(failures.filter(({ canRetry }) => canRetry)).length;
  const label = t(count === machines.length ? 'control.result.retry' : 'control.result.retrySome', { count });
  return (
    <Sheet title={title} onClose={onClose}>
      <SomeRows
        items={machines}
        row={each => <FailureRow key={each.machineId} failure={each} failures={failures} title={title} />}
      />
      {count > 0 && <Button label={label} disabled={disabled} onPress={() => control.retryGroup()} />}
      <WhenBackButtons machineIds={machines.map(({ machineId }) => machineId)} onGiven={onClose} />
    </Sheet>
  );
}
