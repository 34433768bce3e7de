import type { Slot } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { sameSlots, slotsSchema } from '@scent/core';
import { useState } from 'react';
import { useControl } from '@/stores/machines/use-machines';

/** The slots being edited. A save that fails keeps them: they live on in its miss. */
export function useScheduleDraft({ shown, missed }: MachineEntry) {
  const control = useControl();
  const [draft, setDraft] = useState<Slot[]>();
  const miss = missed.schedule?.setting;
  const slots = draft ?? (miss?.type === 'schedule' ? miss.payload.slots : shown.slots);
  const { data: valid, error } = slotsSchema.safeParse(slots);
  const changed = !sameSlots(slots, shown.slots);

  return {
    slots,
    changed,
    /** Leaving the screen would lose something. */
    unsent: draft !== undefined && changed,
    problem: error?.issues[0]?.message,
    put: (index: number, slot: Slot) => setDraft([...slots.slice(0, index), slot, ...slots.slice(index + 1)]),
    remove: (index: number) => setDraft(slots.filter((_slot, other) => other !== index)),
    save() {
      if (valid) {
        control.set(shown.id, { type: 'schedule', payload: { slots: valid } });
        setDraft(undefined);
      }
    },
    discard() {
      control.dismissMiss(shown.id, 'schedule');
      setDraft(undefined);
    },
  };
}
