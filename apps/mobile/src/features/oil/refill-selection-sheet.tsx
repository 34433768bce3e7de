import type { Machine } from '@scent/core';
import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { isOilLow } from '@scent/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { SomeRows } from '@/components/base/some-rows';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Toggle } from '@/components/ui/toggle';
import { selectionOutcome } from '@/features/control/selection-outcome';
import { oilApi } from '@/lib/api/machines';
import { joinCounts } from '@/lib/counts';
import { t } from '@/lib/i18n';
import { namesOf } from '@/lib/machine-names';
import { useControl } from '@/stores/machines/use-machines';
import { useRestartOffer } from './hooks/use-restart-offer';

const isLow = ({ oilPercent, faults }: Machine) => isOilLow(oilPercent) || faults.includes('oil_empty');

function BottleRow({ machine }: { machine: Machine }) {
  const { name, place, oilPercent: percent } = machine;
  const low = isLow(machine);
  const value = t(low ? 'machine.percent' : 'group.refill.notLow', { percent });
  return <Row icon="droplet" tile={low ? 'amber' : 'grey'} title={name} details={[place || undefined]} value={value} />;
}

function useRefill(onDone: () => void) {
  const restart = useRestartOffer();
  async function refill(machineIds: string[]) {
    const stoppedBefore = new Set(restart.stoppedAmong(machineIds));
    const answer = await oilApi.resetMany(machineIds);
    const stopped = answer.results
      .filter(({ ok, machineId }) => ok && stoppedBefore.has(machineId))
      .map(({ machineId }) => machineId);
    const outcome = selectionOutcome(answer, count => t('group.refill.done', { count }));
    const offer = stopped.length > 0 && {
      title: joinCounts([outcome.title, t('group.refill.stillOff', { count: stopped.length })]),
      action: { label: t('oil.switchOn'), run: () => restart.switchOn(stopped) },
    };
    showToast({ ...outcome, ...offer });
  }
  return useMutation({ mutationFn: refill, onSuccess: onDone });
}

/** A reset can't be undone, so where some bottles are low, the others are left out until the user adds them. */
export function RefillSelectionSheet({ machineIds, onDone, onClose }: SelectionSheetProps) {
  // As they were when it opened, so that the button resets what the user has read.
  const [entries] = useState(useControl().store.getState().entries);
  const [withOthers, setWithOthers] = useState(false);
  const { mutate, isPending, error } = useRefill(onDone);
  const machines = machineIds.flatMap(id => entries.get(id)?.confirmed ?? []);
  const [low, others] = [machines.filter(isLow), machines.filter(machine => !isLow(machine))];
  const mixed = low.length > 0 && others.length > 0;
  const reset = mixed && !withOthers ? low : [...low, ...others];
  const alsoOthers = t('group.refill.alsoOthers', { count: others.length });

  return (
    <Sheet title={t('group.refill.title', { count: reset.length })} onClose={onClose}>
      <Text tone="muted">{t('group.refill.help')}</Text>
      <SomeRows items={mixed ? low : reset} row={machine => <BottleRow key={machine.id} machine={machine} />} />
      {mixed && (
        <RowGroup>
          <Row icon="droplet" tile="grey" title={alsoOthers} details={[namesOf(entries, others)]}>
            <Toggle label={alsoOthers} value={withOthers} onChange={setWithOthers} />
          </Row>
        </RowGroup>
      )}
      <ErrorText>{error?.message}</ErrorText>
      <Button label={t('oil.reset')} busy={isPending} onPress={() => mutate(reset.map(({ id }) => id))} />
    </Sheet>
  );
}
