import type { Slot } from '@scent/core';
import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { ALL_DAY_RHYTHM } from '@scent/core';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { OfflineBanner } from '@/features/control/components/offline-banner';
import { t } from '@/lib/i18n';
import { useServerUnreachable } from '@/stores/machines/use-machines';
import { CopyScheduleSheet } from './components/copy-schedule-sheet';
import { SlotRows } from './components/slot-rows';
import { SlotSheet } from './components/slot-sheet';
import { useSelectionSchedule } from './hooks/use-selection-schedule';

export function ScheduleSelectionSheet({ machineIds, onDone, onClose }: SelectionSheetProps) {
  const { slots, setSlots, switchOn, setSwitchOn, counts, ready, apply } = useSelectionSchedule(machineIds);
  const unreachable = useServerUnreachable();
  // The list of machines to copy from, or the index of the slot being typed.
  const [detour, setDetour] = useState<'copy' | number>();
  const endDetour = () => setDetour(undefined);

  function takeSlots(taken: Slot[]) {
    setSlots(taken);
    endDetour();
  }

  if (detour === 'copy')
    return <CopyScheduleSheet onChoose={takeSlots} onClose={endDetour} />;
  if (detour !== undefined)
    return <SlotSheet slots={slots ?? []} index={detour} onDone={takeSlots} onClose={endDetour} />;

  const title = t('schedule.selection.title', { count: machineIds.length });
  const switchOnLabel = t('schedule.selection.switchOn', { count: counts.off });
  return (
    <Sheet title={title} edited={Boolean(slots?.length)} onClose={onClose}>
      {slots?.length === 0 && <Text tone="muted">{t('schedule.allDayHelp', ALL_DAY_RHYTHM)}</Text>}
      <SlotRows
        slots={slots ?? []}
        note={t('schedule.selection.zone')}
        addIsMain={!slots}
        onEdit={setDetour}
        onChange={setSlots}
      />
      {!slots?.length && (
        <Button variant="secondary" icon="copy" label={t('schedule.copy')} onPress={() => setDetour('copy')} />
      )}
      {counts.off > 0 && (
        <RowGroup>
          <Row icon="power" tile="amber" title={switchOnLabel} details={[t('schedule.selection.offHelp')]}>
            <Toggle label={switchOnLabel} value={switchOn} onChange={setSwitchOn} />
          </Row>
        </RowGroup>
      )}
      {counts.replaced > 0 && (
        <Banner kind="warn" text={t('schedule.selection.replaced', { count: counts.replaced })} />
      )}
      {unreachable && <OfflineBanner />}
      <Button
        variant={slots ? 'primary' : 'secondary'}
        label={t('schedule.selection.apply', { count: machineIds.length })}
        disabled={!ready || unreachable}
        onPress={() => {
          apply();
          onDone();
        }}
      />
    </Sheet>
  );
}
