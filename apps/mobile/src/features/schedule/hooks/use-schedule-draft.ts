import type { Setting, Slot } from '@scent/core';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { sameSlots } from '@scent/core';
import { useState } from 'react';
import { canActOn } from '@/stores/machines/machine-entry';
import { useControl } from '@/stores/machines/use-machines';

/** What the screen shows. `madeFrom` is the schedule that the editing began with, and `basedOn` its `order`. */
export type ScheduleCopy = { slots: Slot[]; madeFrom: Slot[]; basedOn: number };

const slotsOf = (setting?: Setting) => (setting?.type === 'schedule' ? setting.payload.slots : undefined);

/** The schedule that stands on every phone: the last one asked for while that is open or marked, else the machine's. */
function standingSlots({ confirmed, shown, open, missed }: MachineEntry): Slot[] {
  const latest = confirmed.latest.schedule;
  const stands = latest && (latest.state === 'open' || missed.schedule?.at !== undefined);
  return (!open.schedule && stands && slotsOf(latest)) || shown.slots;
}

/** This phone's last save, if the server turned it away or may never have had it. */
function unheardCopy({ refused, missed, attempts }: MachineEntry): ScheduleCopy | undefined {
  const slots = slotsOf((refused.schedule ?? (missed.schedule?.at ? undefined : missed.schedule))?.setting);
  if (!slots || !attempts.schedule)
    return undefined;
  const { tap: { terms }, knewOrder } = attempts.schedule;
  return { slots, madeFrom: slots, basedOn: ('basedOn' in terms ? terms.basedOn : undefined) ?? knewOrder };
}

/** The slots being edited. A save that fails keeps them: they live on in its mark, also through a restart. */
export function useScheduleDraft(entry: MachineEntry) {
  const { confirmed, shown, open, missed, refused } = entry;
  const control = useControl();
  const [draft, setDraft] = useState<ScheduleCopy>();
  const canEdit = canActOn(shown, 'schedule');
  // Someone who can't send a schedule is shown what the machine really runs.
  const standing = canEdit ? standingSlots(entry) : shown.slots;
  const order = confirmed.latest.schedule?.order ?? 0;
  const untouched = (canEdit && unheardCopy(entry)) || { slots: standing, madeFrom: standing, basedOn: order };
  const copy = draft ?? untouched;
  const failed = canEdit && Boolean(missed.schedule ?? refused.schedule);
  const differs = !sameSlots(copy.slots, standing);

  return {
    canEdit,
    copy,
    standing,
    saving: open.schedule !== undefined || (canEdit && confirmed.latest.schedule?.state === 'open'),
    /** There is something to save. */
    changed: failed || differs,
    /** Leaving the screen would lose something. */
    unsent: draft ? failed || differs : differs && refused.schedule !== undefined,
    /** Someone else has saved another schedule since the editing began. */
    changedElsewhere: differs && order > copy.basedOn && !sameSlots(copy.madeFrom, standing),
    /** Edits that lead back to where they began leave no draft, so the screen follows the machine again. */
    edit: (edited: ScheduleCopy) => setDraft(sameSlots(edited.slots, untouched.slots) ? undefined : edited),
    /** The user has been asked about all that this phone knows of. The server refuses if there is more. */
    save() {
      control.set(shown.id, { type: 'schedule', payload: { slots: copy.slots } }, { basedOn: order });
      setDraft(undefined);
    },
    /** Only what is this phone's: a mark may hold another phone's slots. */
    discard() {
      if (refused.schedule)
        control.dismissRefusal(shown.id, 'schedule');
      setDraft(undefined);
    },
  };
}
