import type { Revoked } from '../promised-access';
import { useEffect, useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { announce } from '@/lib/announce';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { useEndedAccess } from '../hooks/use-ended-access';
import { useRevokedAccess } from '../hooks/use-revoked-access';
import { machinesText } from '../wording';

function News({ text, onDismiss }: { text: string; onDismiss: () => void }) {
  useEffect(() => announce(text), [text]);
  return (
    <Banner kind="info" icon="user-x" text={text}>
      <IconButton icon="x" label={t('sharing.dismiss')} onPress={onDismiss} />
    </Banner>
  );
}

function revokedText(access: Revoked): string {
  const start = formatDateTime(access.startsAt);
  return access.machinesLeft > 0
    ? t('sharing.partlyRevoked', { start, count: access.machineCount - access.machinesLeft })
    : t('sharing.revoked', { start, machines: machinesText(access) });
}

/** Tells a guest of what they no longer have, won't get, or can't see. One thing at a time, as the dock is small. */
export function EndedAccessBanner() {
  const { lost, dismiss: dismissLost } = useEndedAccess();
  const { revoked, dismiss: dismissRevoked } = useRevokedAccess();
  const isCut = useMachines(state => state.extras?.listIsCut);
  const [knowsOfCut, setKnowsOfCut] = useState(false);
  if (isCut && !knowsOfCut)
    return <News text={t('sharing.listIsCut')} onDismiss={() => setKnowsOfCut(true)} />;
  if (lost[0]) {
    const machines = machinesText({ machineName: lost[0].name, machineCount: lost.length });
    return <News text={t('sharing.ended', { machines })} onDismiss={dismissLost} />;
  }
  return revoked && <News text={revokedText(revoked)} onDismiss={dismissRevoked} />;
}
