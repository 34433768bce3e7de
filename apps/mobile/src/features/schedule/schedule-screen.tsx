import type { Setting, Slot } from '@scent/core';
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
import { OverruledNotice } from './components/overruled-notice';
import { SlotRows } from './components/slot-rows';
import { SlotSheet } from './components/slot-sheet';
import { useScheduleDraft } from './hooks/use-schedule-draft';
import { canBeSaved } from './slot-list';
import { scheduleSummary } from './slot-wording';

export const ScheduleScreen = machineScreen(({ entry }) => {
  const { shown, missed, refused } = entry;
  const draft = useScheduleDraft(entry);
  const { canEdit, copy, changedElsewhere } = draft;
  const unreachable = useServerUnreachable();
  const nothingYet = copy.slots.length === 0 && !draft.changed && !draft.saving;
  // The sheet holds on to its copy, as the index would mean another slot if the machine's changed under it.
  const [editing, setEditing] = useState<ScheduleCopy & { index: number }>();
  const [chosen, setChosen] = useState<'deleteLast' | 'discard' | 'replace'>();
  // A save that came too late asks by itself, once.
  const [askedAbout, setAskedAbout] = useState<Setting>();
  const cameTooLate = changedElsewhere && refused.schedule && refused.schedule.setting !== askedAbout;
  const question = chosen ?? (cameTooLate && !editing ? 'replace' : undefined);

  function endQuestion() {
    setChosen(undefined);
    setAskedAbout(refused.schedule?.setting);
  }

  function takeEdit(slots: Slot[], { madeFrom, basedOn }: ScheduleCopy) {
    setEditing(undefined);
    if (slots.length === 0)
      setChosen('deleteLast');
    else
      draft.edit({ slots, madeFrom, basedOn });
  }

  return (
    <Page title={t('schedule.title')}>
      {copy.slots.length === 0 && (
        <EmptyState icon="sun" title={t('schedule.noSlots')} help={t('schedule.allDayHelp', ALL_DAY_RHYTHM)} />
      )}
      <SlotRows
        slots={copy.slots}
        title={shown.name}
        note={t('schedule.zone', { zone: shown.timeZone })}
        readOnly={!canEdit}
        addIsMain={nothingYet}
        onEdit={index => setEditing({ ...copy, index })}
        onChange={slots => takeEdit(slots, copy)}
      />
      {missed.schedule && !draft.unsent && <MissedBanner machineId={shown.id} miss={missed.schedule} />}
      {!draft.changed && <OverruledNotice machine={shown} />}
      {canEdit
        ? !nothingYet && (
            <>
              <Button
                label={draft.saving && !draft.changed ? t('schedule.saving') : t('common.save')}
                disabled={!draft.changed || !canBeSaved(copy.slots) || unreachable}
                onPress={changedElsewhere ? () => setChosen('replace') : draft.save}
              />
              {draft.unsent && (
                <Button variant="link" label={t('common.discard')} onPress={() => setChosen('discard')} />
              )}
            </>
          )
        : <Banner kind="info" text={t('schedule.readOnly')} />}
      {canEdit && unreachable && <OfflineBanner />}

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
          message={t('schedule.replaceHelp', { schedule: scheduleSummary(draft.standing) })}
          action={t('schedule.replace')}
          onConfirm={draft.save}
          onClose={endQuestion}
        />
      )}
      <LeaveGuard unsent={draft.unsent} message={t('schedule.unsent')} onDiscard={draft.discard} />
    </Page>
  );
});
