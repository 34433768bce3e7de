import type { Machine } from '@scent/core';
import { MoveSelectionSheet } from '@/features/machine-settings/move-selection-sheet';
import { RefillSelectionSheet } from '@/features/oil/refill-selection-sheet';
import { ScheduleSelectionSheet } from '@/features/schedule/schedule-selection-sheet';
import { ShareSheet } from '@/features/sharing/components/share-sheet';
import { canActOn } from '@/stores/machines/machine-entry';

const isOwn = ({ role }: Machine) => role === 'owner';
const takesSchedule = (machine: Machine) => canActOn(machine, 'schedule');

const TASKS = [
  { name: 'schedule', icon: 'clock', tile: 'sky', canChange: takesSchedule, TaskSheet: ScheduleSelectionSheet },
  { name: 'share', icon: 'users', tile: 'violet', canChange: isOwn, TaskSheet: ShareSheet },
  { name: 'refill', icon: 'droplet', tile: 'lime', canChange: isOwn, TaskSheet: RefillSelectionSheet },
  { name: 'move', icon: 'map-pin', tile: 'amber', canChange: isOwn, TaskSheet: MoveSelectionSheet },
] as const;

export type Offer = typeof TASKS[number] & { machineIds: string[] };

/** The tasks that can change any of these machines, each with those that it can. */
export function offersFor(machines: Machine[]): Offer[] {
  return TASKS
    .map(task => ({ ...task, machineIds: machines.filter(task.canChange).map(({ id }) => id) }))
    .filter(({ machineIds }) => machineIds.length > 0);
}
