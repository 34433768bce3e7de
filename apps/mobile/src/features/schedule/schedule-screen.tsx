import type { Slot } from '@scent/core';
import { ALL_DAY_RHYTHM, MAX_SLOTS, WEEKDAY_NAMES } from '@scent/core';
import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { Page } from '@/components/layout/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorText } from '@/components/ui/field';
import { Row, RowGroup } from '@/components/ui/rows';
import { Toggle } from '@/components/ui/toggle';
import { MissedBanner } from '@/features/control/components/missed-banner';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { machineScreen } from '@/features/control/machine-screen';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { LeaveGuard } from './components/leave-guard';
import { SlotSheet } from './components/slot-sheet';
import { useScheduleDraft } from './hooks/use-schedule-draft';

const NEW_SLOT: Slot = { start: '09:00', end: '17:00', ...ALL_DAY_RHYTHM, days: [1, 2, 3, 4, 5], enabled: true };

function daysText({ days }: Slot): string {
  if (days.length === WEEKDAY_NAMES.length)
    return t('schedule.everyDay');
  return days.map(day => WEEKDAY_NAMES[day - 1]?.slice(0, 3)).join(', ') || t('schedule.noDays');
}

export const ScheduleScreen = machineScreen(({ entry }) => {
  const { shown, open, missed } = entry;
  const draft = useScheduleDraft(entry);
  const { slots } = draft;
  const unreachable = useServerUnreachable();
  // The index of the slot in the sheet. One past the last is a new slot.
  const [editing, setEditing] = useState<number>();
  const [deletingLast, setDeletingLast] = useState(false);
  const canEdit = shown.grant?.canEditSchedule !== false;

  function deleteSlot(index: number) {
    setEditing(undefined);
    if (slots.length === 1)
      setDeletingLast(true);
    else
      draft.remove(index);
  }

  return (
    <Page title={t('schedule.title')}>
      {slots.length === 0
        ? <EmptyState icon="sun" title={t('schedule.allDay')} help={t('schedule.allDayHelp', ALL_DAY_RHYTHM)} />
        : (
            <RowGroup title={shown.name} note={t('schedule.zone', { zone: shown.timeZone })}>
              {slots.map((slot, index) => (
                <Row
                  // eslint-disable-next-line react/no-array-index-key -- a slot is its position
                  key={index}
                  icon="clock"
                  tile={slot.enabled ? 'sky' : 'grey'}
                  title={`${slot.start}–${slot.end}`}
                  details={[daysText(slot), t('schedule.rhythm', { ...slot })]}
                  label={t('schedule.edit', { number: index + 1 })}
                  onPress={canEdit ? () => setEditing(index) : undefined}
                >
                  <Toggle label={t('schedule.enabled', { number: index + 1 })} value={slot.enabled} disabled={!canEdit} onChange={enabled => draft.put(index, { ...slot, enabled })} />
                </Row>
              ))}
            </RowGroup>
          )}
      {canEdit
        ? (
            <>
              {slots.length < MAX_SLOTS
                ? <Button variant="secondary" icon="plus" label={t('schedule.add')} onPress={() => setEditing(slots.length)} />
                : <Banner kind="info" text={t('schedule.full', { count: MAX_SLOTS })} />}
              <ErrorText>{draft.problem}</ErrorText>
              <Button label={open.schedule && !draft.changed ? t('control.waiting.schedule') : t('common.save')} disabled={!draft.changed || Boolean(draft.problem) || unreachable} onPress={draft.save} />
              {unreachable && <OfflineBanner />}
              {missed.schedule && !draft.unsent && <MissedBanner machineId={shown.id} miss={missed.schedule} />}
              {draft.changed && <Button variant="link" label={t('common.discard')} onPress={draft.discard} />}
            </>
          )
        : <Banner kind="info" text={t('schedule.readOnly')} />}

      {editing !== undefined && (
        <SlotSheet
          title={t('schedule.slot', { number: editing + 1 })}
          slot={slots[editing] ?? NEW_SLOT}
          onDone={(slot) => {
            draft.put(editing, slot);
            setEditing(undefined);
          }}
          onDelete={editing < slots.length ? () => deleteSlot(editing) : undefined}
          onClose={() => setEditing(undefined)}
        />
      )}
      {deletingLast && (
        <ConfirmSheet title={t('schedule.deleteLastTitle')} message={t('schedule.deleteLastHelp')} action={t('schedule.delete')} onConfirm={() => draft.remove(0)} onClose={() => setDeletingLast(false)} />
      )}
      <LeaveGuard unsent={draft.unsent} />
    </Page>
  );
});
