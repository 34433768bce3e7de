import type { Slot } from '@scent/core';
import type { ScheduleCopy } from './hooks/use-schedule-draft';
import { ALL_DAY_RHYTHM } from '@scent/core';
import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { LeaveGuard } from '@/components/base/leave-guard';
import { Page } from '@/components/layout/page';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { MissedBanner } from '@/features/control/components/missed-banner';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { machineScreen } from '@/features/control/machine-screen';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { OffNotice } from './components/off-notice';
import { SlotRows } from './components/slot-rows';
import { SlotSheet } from './components/slot-sheet';
import { useScheduleDraft } from './hooks/use-schedule-draft';
import { canBeSaved } from './slot-list';
import { scheduleText } from './slot-wording';

export const ScheduleScreen = machineScreen(({ entry }) => {
  const { shown, open, missed } = entry;
  const draft = useScheduleDraft(entry);
  const { canEdit, copy, changedElsewhere } = draft;
  const unreachable = useServerUnreachable();
  // The sheet holds on to its copy, as the index would mean another slot if the machine's changed under it.
  const [editing, setEditing] = useState<ScheduleCopy & { index: number }>();
  const [question, setQuestion] = useState<'deleteLast' | 'discard' | 'replace'>();
  const endQuestion = () => setQuestion(undefined);

  function takeEdit(slots: Slot[], { madeFrom }: ScheduleCopy) {
    setEditing(undefined);
    if (slots.length === 0)
      setQuestion('deleteLast');
    else
      draft.edit({ slots, madeFrom });
  }

  return (
    <Page title={t('schedule.title')}>
      {copy.slots.length === 0 && (
        <EmptyState icon="sun" title={t('schedule.allDay')} help={t('schedule.allDayHelp', ALL_DAY_RHYTHM)} />
      )}
      <SlotRows
        slots={copy.slots}
        title={shown.name}
        note={t('schedule.zone', { zone: shown.timeZone })}
        readOnly={!canEdit}
        onEdit={index => setEditing({ ...copy, index })}
        onChange={slots => takeEdit(slots, copy)}
      />
      {missed.schedule && !draft.unsent && <MissedBanner machineId={shown.id} miss={missed.schedule} />}
      {!draft.changed && <OffNotice machine={shown} />}
      {canEdit
        ? (
            <>
              <Button
                label={open.schedule && !draft.changed ? t('schedule.saving') : t('common.save')}
                disabled={!draft.changed || !canBeSaved(copy.slots) || unreachable}
                onPress={changedElsewhere ? () => setQuestion('replace') : draft.save}
              />
              {unreachable && <OfflineBanner />}
              {draft.changed && (
                <Button variant="link" label={t('common.discard')} onPress={() => setQuestion('discard')} />
              )}
            </>
          )
        : <Banner kind="info" text={t('schedule.readOnly')} />}

      {editing && (
        <SlotSheet
          slots={editing.slots}
          index={editing.index}
          onDone={slots => takeEdit(slots, editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
      {question === 'deleteLast' && (
        <ConfirmSheet
          title={t('schedule.deleteLastTitle')}
          message={t('schedule.deleteLastHelp')}
          action={t('schedule.delete')}
          onConfirm={() => draft.edit({ ...copy, slots: [] })}
          onClose={endQuestion}
        />
      )}
      {question === 'discard' && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('schedule.unsent')}
          action={t('common.discard')}
          onConfirm={draft.discard}
          onClose={endQuestion}
        />
      )}
      {question === 'replace' && (
        <ConfirmSheet
          title={t('schedule.replaceTitle')}
          message={t('schedule.replaceHelp', { schedule: scheduleText(shown.slots) })}
          action={t('schedule.replace')}
          onConfirm={draft.save}
          onClose={endQuestion}
        />
      )}
      <LeaveGuard unsent={draft.unsent} message={t('schedule.unsent')} />
    </Page>
  );
});
