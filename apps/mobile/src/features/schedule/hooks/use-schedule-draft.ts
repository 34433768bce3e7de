import type { Slot } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { sameSlots } from '@scent/core';
import { useState } from 'react';
import { canActOn } from '@/stores/machines/machine-entry';
import { useControl } from '@/stores/machines/use-machines';

/** What the screen shows, and the machine's slots at the time that it was made from them. */
export type ScheduleCopy = { slots: Slot[]; madeFrom: Slot[] };

/** The slots being edited. A save that fails keeps them: they live on in its miss, also through a restart. */
export function useScheduleDraft({ shown, missed }: MachineEntry) {
  const control = useControl();
  const [draft, setDraft] = useState<ScheduleCopy>();
  const canEdit = canActOn(shown, 'schedule');
  // Someone who can't send them again is shown what the machine really runs.
  const miss = canEdit ? missed.schedule?.setting : undefined;
  const untouched = miss?.type === 'schedule' ? miss.payload.slots : shown.slots;
  const copy = draft ?? { slots: untouched, madeFrom: shown.slots };
  const changed = !sameSlots(copy.slots, shown.slots);
  // A draft made from this phone's own save is not out of date because that save was rolled back.
  const rolledBack = miss !== undefined && sameSlots(copy.madeFrom, untouched);

  return {
    canEdit,
    copy,
    changed,
    /** Leaving the screen would lose something. */
    unsent: draft !== undefined && changed,
    /** Someone else has changed the machine's slots since the editing began. */
    changedElsewhere: !sameSlots(copy.madeFrom, shown.slots) && !rolledBack,
    /** Edits that lead back to where they began leave no draft, so the screen follows the machine again. */
    edit: (edited: ScheduleCopy) => setDraft(sameSlots(edited.slots, untouched) ? undefined : edited),
    save() {
      control.set(shown.id, { type: 'schedule', payload: { slots: copy.slots } });
      setDraft(undefined);
    },
    discard() {
      if (miss)
        control.dismissMiss(shown.id, 'schedule');
      setDraft(undefined);
    },
  };
}
