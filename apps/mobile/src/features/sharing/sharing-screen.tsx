import type { Grant } from '@scent/core';
import { SECOND } from '@scent/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { machineScreen } from '@/features/control/machine-screen';
import { grantsApi } from '@/lib/api/machines';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { GrantSheet } from './components/grant-sheet';

const TILES = { active: 'lime', pending: 'amber', expired: 'grey', revoked: 'grey' } as const;

function GrantRow({ grant, onRevoke }: { grant: Grant; onRevoke: () => void }) {
  const { state, guestEmail: email } = grant;
  const details = [
    [t(`sharing.state.${state}`), grant.canEditSchedule && t('sharing.canEdit')].filter(Boolean).join(' · '),
    t('sharing.window', { start: formatDateTime(grant.startsAt), end: formatDateTime(grant.endsAt) }),
    state === 'pending' && grant.guestId === null && t('sharing.needsAccount'),
  ];
  return (
    <Row icon="user" tile={TILES[state]} title={email} details={details}>
      {(state === 'active' || state === 'pending') && <IconButton icon="user-x" label={t('sharing.revokeFor', { email })} onPress={onRevoke} />}
    </Row>
  );
}

export const SharingScreen = machineScreen(({ entry: { confirmed: { id, name } } }) => {
  // A grant's state changes with the time alone.
  const query = useQuery({ queryKey: ['grants', id], queryFn: () => grantsApi.list(id), refetchInterval: 5 * SECOND });
  const grants = query.data?.grants;
  const [adding, setAdding] = useState(false);
  const [revoking, setRevoking] = useState<Grant>();
  return (
    <Page title={t('sharing.title')}>
      <QueryStatus query={query} />
      {grants?.length === 0 && <EmptyState icon="users" title={t('sharing.empty')} help={t('sharing.emptyHelp')} />}
      <Button icon="plus" label={t('sharing.add')} onPress={() => setAdding(true)} />
      {grants && grants.length > 0 && (
        <RowGroup title={name}>{grants.map(grant => <GrantRow key={grant.id} grant={grant} onRevoke={() => setRevoking(grant)} />)}</RowGroup>
      )}

      {adding && <GrantSheet machineId={id} onShared={query.refetch} onClose={() => setAdding(false)} />}
      {revoking && (
        <ConfirmSheet
          title={t('sharing.revokeTitle')}
          message={t('sharing.revokeHelp', { email: revoking.guestEmail })}
          action={t('sharing.revoke')}
          onConfirm={() => grantsApi.revoke(revoking).then(() => query.refetch())}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Page>
  );
});
