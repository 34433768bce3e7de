import type { Machine } from '@scent/core';
import { useControl } from '@/stores/machines/use-machines';

/** Oil only runs out while a machine works, so one that is empty and off was stopped by that. */
function stoppedByEmptyBottle({ power, oilPercent, fault }: Machine): boolean {
  return power === 'off' && (oilPercent === 0 || fault === 'oil_empty');
}

/** A refill switches nothing on by itself. These are the two halves of offering it. */
export function useRestartOffer() {
  const control = useControl();
  return {
    /** Ask before the refill, which takes the sign away. */
    stoppedAmong(machineIds: string[]): string[] {
      const { entries } = control.store.getState();
      return machineIds.filter((id) => {
        const machine = entries.get(id)?.shown;
        return machine && stoppedByEmptyBottle(machine);
      });
    },
    switchOn(machineIds: string[]): void {
      const setting = { type: 'power', payload: { power: 'on' } } as const;
      if (machineIds.length > 1)
        control.setGroup(machineIds, setting);
      else
        control.set(machineIds, setting);
    },
  };
}
