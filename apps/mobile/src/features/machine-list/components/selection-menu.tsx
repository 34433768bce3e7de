import type { Offer } from '../selection-tasks';
import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { useState } from 'react';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { WhenBackButtons } from '@/features/control/components/when-back';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { offersFor } from '../selection-tasks';

/** What else a selection can be given. The chosen task's own sheet takes its place. */
export function SelectionMenu({ machineIds, onDone, onClose }: SelectionSheetProps) {
  const [chosen, setChosen] = useState<Offer>();
  const entries = useMachines(state => state.entries);
  if (chosen)
    return <chosen.TaskSheet machineIds={chosen.machineIds} onDone={onDone} onClose={onClose} />;

  return (
    <Sheet title={t('group.selected', { count: machineIds.length })} onClose={onClose}>
      <RowGroup>
        {offersFor(machineIds.flatMap(id => entries.get(id)?.confirmed ?? [])).map((offer) => {
          const skipped = machineIds.length - offer.machineIds.length;
          return (
            <Row
              key={offer.name}
              icon={offer.icon}
              tile={offer.tile}
              title={t(`group.task.${offer.name}`)}
              details={[skipped > 0 && t('group.skipsShared', { count: skipped })]}
              onPress={() => setChosen(offer)}
            />
          );
        })}
      </RowGroup>
      <WhenBackButtons machineIds={machineIds} onGiven={onDone} />
    </Sheet>
  );
}
