import type { Slot } from '@scent/core';
import { sameSlots } from '@scent/core';
import { useState } from 'react';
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
  const replaced = machines.filter(machine => machine.slots.length > 0 && !(slots && sameSlots(machine.slots, slots)));
  const off = slots && hasEnabledSlot(slots) ? machines.filter(({ power }) => power === 'off') : [];

  return {
    slots,
    setSlots,
    switchOn,
    setSwitchOn,
    counts: { replaced: replaced.length, off: off.length },
    ready: slots !== undefined && canBeSaved(slots) && machines.length > 0,
    apply() {
      if (!slots)
        return;
      const on = { machineIds: off.map(({ id }) => id), setting: { type: 'power', payload: { power: 'on' } } } as const;
      const alsoOn = switchOn && off.length > 0 ? on : undefined;
      control.setGroup(machineIds, { type: 'schedule', payload: { slots } }, alsoOn);
    },
  };
}
