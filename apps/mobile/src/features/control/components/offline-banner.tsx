import { useEffect } from 'react';
import { Banner } from '@/components/ui/banner';
import { announce } from '@/lib/announce';
import { useProxyWantsPassword } from '@/lib/api/client';
import { t } from '@/lib/i18n';

export function OfflineBanner() {
  const text = useProxyWantsPassword() ? t('server.proxyPassword') : t('list.offline');
  useEffect(() => announce(text), [text]);
  return <Banner kind="warn" icon="wifi-off" text={text} />;
}
