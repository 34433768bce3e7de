import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { useState } from 'react';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { MoveSelectionSheet } from '@/features/machine-settings/move-selection-sheet';
import { RefillSelectionSheet } from '@/features/oil/refill-selection-sheet';
import { ScheduleSelectionSheet } from '@/features/schedule/schedule-selection-sheet';
import { ShareSheet } from '@/features/sharing/components/share-sheet';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';

const TASKS = [
  { name: 'schedule', icon: 'clock', tile: 'sky', ownerOnly: false, TaskSheet: ScheduleSelectionSheet },
  { name: 'share', icon: 'users', tile: 'violet', ownerOnly: true, TaskSheet: ShareSheet },
  { name: 'refill', icon: 'droplet', tile: 'lime', ownerOnly: true, TaskSheet: RefillSelectionSheet },
  { name: 'move', icon: 'map-pin', tile: 'amber', ownerOnly: true, TaskSheet: MoveSelectionSheet },
] as const;

/** What else a selection can be given. The chosen task's own sheet takes its place. */
export function SelectionMenu(props: SelectionSheetProps) {
  const { machineIds, onClose } = props;
  const [task, setTask] = useState<typeof TASKS[number]>();
  const shared = useMachines(({ entries }) =>
    machineIds.filter(id => entries.get(id)?.confirmed.role === 'guest').length);
  if (task)
    return <task.TaskSheet {...props} />;

  const offered = TASKS.filter(({ ownerOnly }) => !ownerOnly || shared < machineIds.length);
  return (
    <Sheet title={t('group.selected', { count: machineIds.length })} onClose={onClose}>
      <RowGroup>
        {offered.map(offer => (
          <Row
            key={offer.name}
            icon={offer.icon}
            tile={offer.tile}
            title={t(`group.task.${offer.name}`)}
            details={[offer.ownerOnly && shared > 0 && t('group.skipsShared', { count: shared })]}
            onPress={() => setTask(offer)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
