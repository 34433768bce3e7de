import type { Machine } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';

function ReachBanner({ machine: { online, connected, lastSeen, bootCounterFell, role } }: { machine: Machine }) {
  if (bootCounterFell)
    return <Banner kind="danger" text={t(`detail.lostMemory.${role}`)} />;
  if (!online)
    return <Banner kind="warn" icon="wifi-off" text={t('detail.offline', { when: formatDateTime(lastSeen) })} />;
  return connected ? null : <Banner kind="warn" text={t('detail.notResponding')} />;
}

/** All that is wrong with the machine itself. Guests see it too. */
export function ConditionBanners({ machine }: { machine: Machine }) {
  const { faults, unknownFault, role } = machine;
  return (
    <>
      <ReachBanner machine={machine} />
      {faults.map(fault => <Banner key={fault} kind="danger" text={t(`detail.fault.${role}.${fault}`)} />)}
      {unknownFault && <Banner kind="danger" text={t(`detail.fault.${role}.unknown`, { code: unknownFault })} />}
    </>
  );
}
