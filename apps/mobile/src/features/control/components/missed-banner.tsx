import type { MachineEntry, Mark } from '@/stores/machines/machine-entry';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { mayAsk } from '@/stores/machines/machine-entry';
import { useControl, useMachines, useServerUnreachable } from '@/stores/machines/use-machines';
import { useDismiss } from '../hooks/use-dismiss';
import { missedSentences } from '../wording';
import { WhenBackBanner, WhenBackButtons } from './when-back';

export function MissedBanner({ machineId, miss }: { machineId: string; miss: Mark }) {
  const control = useControl();
  const disabled = useServerUnreachable();
  const dismiss = useDismiss(machineId, [miss]);
  const machine = useMachines(({ entries }) => entries.get(machineId)?.confirmed);
  const { setting } = miss;
  return machine && (
    <>
      <Banner kind="warn" text={missedSentences(miss, { machines: [machine], now: control.now() })}>
        {miss.canRetry && (
          <Button
            variant="link"
            label={t('common.retry')}
            disabled={disabled}
            onPress={() => control.retry([{ machineId, setting }])}
          />
        )}
        {mayAsk(machine, setting) && <IconButton icon="x" label={t('control.dismiss')} onPress={dismiss.run} />}
      </Banner>
      {dismiss.question}
    </>
  );
}

/** All that a machine missed, and what can be done about it. */
export function MissedBanners({ entry }: { entry: MachineEntry }) {
  const { id } = entry.confirmed;
  return (
    <>
      {Object.values(entry.missed).map(miss => <MissedBanner key={miss.setting.type} machineId={id} miss={miss} />)}
      <WhenBackButtons machineIds={[id]} />
      <WhenBackBanner machine={entry.confirmed} />
    </>
  );
}
