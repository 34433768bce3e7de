import type { Miss } from '@/stores/machines/machine-entry';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { t } from '@/lib/i18n';
import { useControl, useServerUnreachable } from '@/stores/machines/use-machines';
import { missedText, reasonText } from '../wording';

export function MissedBanner({ machineId, miss: { setting, reason } }: { machineId: string; miss: Miss }) {
  const control = useControl();
  return (
    <Banner kind="warn" text={`${missedText(setting)}. ${reasonText(reason)}.`}>
      <Button variant="link" label={t('common.retry')} disabled={useServerUnreachable()} onPress={() => control.retry([{ machineId, setting }])} />
    </Banner>
  );
}
