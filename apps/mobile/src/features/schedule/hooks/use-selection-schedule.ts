import type { Slot } from '@scent/core';
import { sameSlots } from '@scent/core';
import { useState } from 'react';
import { canActOn } from '@/stores/machines/machine-entry';
import { useControl, useMachines } from '@/stores/machines/use-machines';
import { canBeSaved, hasEnabledSlot } from '../slot-list';

/** One schedule for several machines, and what it would do to them. */
export function useSelectionSchedule(machineIds: string[]) {
  const control = useControl();
  const entries = useMachines(state => state.entries);
  // Undefined until some are typed or copied: an empty list is a schedule too, that of working all day.
  const [slots, setSlots] = useState<Slot[]>();
  const [switchOn, setSwitchOn] = useState(false);

  const machines = machineIds.flatMap(id => entries.get(id)?.shown ?? []);
  const allowed = machines.filter(machine => canActOn(machine, 'schedule'));
  const replaced = allowed.filter(machine => machine.slots.length > 0 && !(slots && sameSlots(machine.slots, slots)));
  const off = slots && hasEnabledSlot(slots) ? allowed.filter(({ power }) => power === 'off') : [];

  return {
    slots,
    setSlots,
    switchOn,
    setSwitchOn,
    counts: {
      allowed: allowed.length,
      forbidden: machines.length - allowed.length,
      replaced: replaced.length,
      off: off.length,
    },
    ready: slots !== undefined && canBeSaved(slots) && allowed.length > 0,
    apply() {
      if (!slots)
        return;
      // All of them, as it is the server that skips what a guest may not do, and the result that counts it.
      control.setGroup(machineIds, { type: 'schedule', payload: { slots } });
      if (switchOn && off.length > 0)
        control.set(off.map(({ id }) => id), { type: 'power', payload: { power: 'on' } });
    },
  };
}
