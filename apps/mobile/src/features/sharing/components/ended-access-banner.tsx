import { useEffect } from 'react';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';
import { useEndedAccess } from '../hooks/use-ended-access';
import { machinesText } from '../wording';

export function EndedAccessBanner() {
  const { lost, dismiss } = useEndedAccess();
  const machines = lost[0] && machinesText({ machineName: lost[0].name, machineCount: lost.length });
  const text = machines && t('sharing.ended', { machines });
  useEffect(() => {
    if (text)
      announce(text);
  }, [text]);
  if (!text)
    return null;
  return (
    <Banner kind="info" icon="user-x" text={text}>
      <IconButton icon="x" label={t('sharing.dismiss')} onPress={dismiss} />
    </Banner>
  );
}
