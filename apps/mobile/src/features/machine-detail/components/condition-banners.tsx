import type { Machine } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { t } from '@/lib/i18n';

/** What is wrong with the machine itself. Guests see it too. */
export function ConditionBanners({ machine: { fault, unknownFault, online, connected } }: { machine: Machine }) {
  return (
    <>
      {fault !== 'none' && <Banner kind={fault === 'offline' ? 'warn' : 'danger'} text={t(`detail.fault.${fault}`)} />}
      {unknownFault && <Banner kind="danger" text={t('detail.fault.unknown', { code: unknownFault })} />}
      {online && !connected && <Banner kind="warn" text={t('detail.notResponding')} />}
    </>
  );
}
