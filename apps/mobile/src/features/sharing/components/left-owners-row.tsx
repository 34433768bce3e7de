import type { Owner } from '@scent/core';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/rows';
import { sharingApi } from '@/lib/api/sharing';
import { t } from '@/lib/i18n';
import { useLeftOwners, useRefreshSharing } from '../hooks/use-sharing';

/** A row for each owner whose machines the user has left, with which they let that owner share again. */
export function LeftOwnersRow() {
  const owners = useLeftOwners().data?.owners;
  const refresh = useRefreshSharing();
  const [asking, setAsking] = useState<Owner>();
  return (
    <>
      {owners?.map(owner => (
        <Row
          key={owner.ownerId}
          icon="user-x"
          tile="grey"
          title={t('sharing.left.row', { name: owner.displayName })}
          details={[t('sharing.left.rowHelp')]}
          onPress={() => setAsking(owner)}
        />
      ))}
      {asking && (
        <ConfirmSheet
          title={t('sharing.left.title', { name: asking.displayName })}
          message={t('sharing.left.help', { name: asking.displayName })}
          action={t('sharing.left.allow')}
          destructive={false}
          onConfirm={() => sharingApi.allow(asking.ownerId).then(refresh)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
