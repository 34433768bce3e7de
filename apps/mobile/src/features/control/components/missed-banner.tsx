import type { MachineEntry, Mark } from '@/stores/machines/machine-entry';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { canActOn, canOrderOff } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { missedSentences } from '../wording';
import { OffWhenBackBanner, OffWhenBackButton } from './off-when-back';

export function MissedBanner({ machineId, miss }: { machineId: string; miss: Mark }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const { setting } = miss;
  const allowed = useMachines(({ entries }) => canActOn(entries.get(machineId)?.confirmed, setting.type));
  const dismiss = () => control.dismissMiss(machineId, setting.type);
  return (
    <Banner kind="warn" text={missedSentences(miss)}>
      {allowed && (
        <>
          <Button
            variant="link"
            label={t('common.retry')}
            disabled={disabled}
            onPress={() => control.retry([{ machineId, setting }])}
          />
          <IconButton icon="x" label={t('control.dismiss')} onPress={dismiss} />
        </>
      )}
    </Banner>
  );
}

/** All that a machine missed, and what can be done about it. */
export function MissedBanners({ entry }: { entry: MachineEntry }) {
  const { id } = entry.confirmed;
  return (
    <>
      {Object.values(entry.missed).map(miss => <MissedBanner key={miss.setting.type} machineId={id} miss={miss} />)}
      {canOrderOff(entry) && <OffWhenBackButton machineIds={[id]} />}
      <OffWhenBackBanner machine={entry.confirmed} />
    </>
  );
}
