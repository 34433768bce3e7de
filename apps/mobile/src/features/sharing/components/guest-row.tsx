import type { GrantState } from '@scent/core';
import { useState } from 'react';
import { IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/rows';
import { t } from '@/lib/i18n';
import { useRefreshSharing } from '../hooks/use-sharing';

const TILES = { active: 'lime', pending: 'amber', expired: 'grey', revoked: 'grey' } as const;

type GuestRowProps = {
  guest: { guestEmail: string; guestId: string | null; state: GrantState };
  details?: (string | false)[];
  /** What revoking does, said before it is done. */
  warning: string;
  revoke: () => Promise<void>;
};

/** One guest's access, to one machine or to several. */
export function GuestRow({ guest, details = [], warning, revoke }: GuestRowProps) {
  const { guestEmail: email, guestId, state } = guest;
  const refresh = useRefreshSharing();
  const [revoking, setRevoking] = useState(false);
  const waitsForAccount = state === 'pending' && guestId === null && t('sharing.needsAccount');
  return (
    <>
      <Row icon="user" tile={TILES[state]} title={email} details={[...details, waitsForAccount]}>
        {(state === 'active' || state === 'pending') && (
          <IconButton icon="user-x" label={t('sharing.revokeFor', { email })} onPress={() => setRevoking(true)} />
        )}
      </Row>
      {revoking && (
        <ConfirmSheet
          title={t('sharing.revokeTitle')}
          message={warning}
          action={t('sharing.revoke')}
          onConfirm={() => revoke().then(refresh)}
          onClose={() => setRevoking(false)}
        />
      )}
    </>
  );
}
