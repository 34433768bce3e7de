import { useEffect } from 'react';
import { Banner } from '@/components/ui/banner';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';

export function OfflineBanner() {
  useEffect(() => announce(t('list.offline')), []);
  return <Banner kind="warn" icon="wifi-off" text={t('list.offline')} />;
}
