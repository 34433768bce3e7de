import type { Machine } from '@scent/core';
import { resultOfLatest } from '@scent/core';
import { useControl } from '@/stores/machines/use-machines';

/** It is off, and nobody has asked for anything since its oil ran out. */
export function stoppedByEmptyBottle({ power, latest: { power: last } }: Machine): boolean {
  return power === 'off' && last?.cause === 'oil_empty' && resultOfLatest(last) === 'done';
}

/** A refill switches nothing on by itself. These are the two halves of offering it. */
export function useRestartOffer() {
  const control = useControl();
  return {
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
