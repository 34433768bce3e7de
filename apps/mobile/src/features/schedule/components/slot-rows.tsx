import type { Slot } from '@scent/core';
import { findOverlaps, MAX_SLOTS } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Row, RowGroup } from '@/components/ui/rows';
import { Toggle } from '@/components/ui/toggle';
import { t } from '@/lib/i18n';
import { withSlot } from '../slot-list';
import { daysText, hoursText, slotProblems } from '../slot-wording';

type SlotRowsProps = {
  slots: Slot[];
  title?: string;
  note: string;
  readOnly?: boolean;
  /** There is nothing to save yet. */
  addIsMain: boolean;
  /** An index one past the last asks for a new slot. */
  onEdit: (index: number) => void;
  onChange: (slots: Slot[]) => void;
};

/** A schedule's slots with the button that adds one. A slot that blocks the save is marked, and says why. */
export function SlotRows({ slots, title, note, readOnly = false, addIsMain, onEdit, onChange }: SlotRowsProps) {
  const problems = slotProblems(slots);
  const summary = findOverlaps(slots).length > 0 ? t('schedule.markedOverlap') : t('schedule.markedProblem');
  const hasRoom = slots.length < MAX_SLOTS;
  const addLook = addIsMain ? 'primary' : 'secondary';
  return (
    <>
      {slots.length > 0 && (
        <RowGroup title={title} note={note}>
          {slots.map((slot, index) => (
            <Row
              // eslint-disable-next-line react/no-array-index-key -- a slot is its position
              key={index}
              icon={problems[index] ? 'alert-triangle' : 'clock'}
              tile={problems[index] ? 'rose' : slot.enabled ? 'sky' : 'grey'}
              title={hoursText(slot)}
              details={[daysText(slot), t('schedule.rhythm', { ...slot }), problems[index]]}
              label={t('schedule.edit', { number: index + 1 })}
              onPress={readOnly ? undefined : () => onEdit(index)}
            >
              <Toggle
                label={t('schedule.enabled', { number: index + 1 })}
                value={slot.enabled}
                disabled={readOnly}
                onChange={enabled => onChange(withSlot(slots, index, { ...slot, enabled }))}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      <ErrorText>{problems.some(Boolean) ? summary : undefined}</ErrorText>
      {!readOnly && (hasRoom
        ? <Button variant={addLook} icon="plus" label={t('schedule.add')} onPress={() => onEdit(slots.length)} />
        : <Banner kind="info" text={t('schedule.full', { count: MAX_SLOTS })} />)}
    </>
  );
}
