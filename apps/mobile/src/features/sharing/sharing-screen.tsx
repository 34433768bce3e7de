import { useState } from 'react';
import { EmptyState } from '@/components/base/empty-state';
import { QueryStatus } from '@/components/base/query-status';
import { Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/rows';
import { machineScreen } from '@/features/control/machine-screen';
import { sharingApi } from '@/lib/api/sharing';
import { t } from '@/lib/i18n';
import { GuestRow } from './components/guest-row';
import { ShareSheet } from './components/share-sheet';
import { useGrants } from './hooks/use-sharing';
import { windowText } from './wording';

export const SharingScreen = machineScreen(({ entry: { confirmed: { id, name } } }) => {
  const query = useGrants(id);
  const grants = query.data?.grants;
  const canEdit = t('sharing.canEdit');
  const [adding, setAdding] = useState(false);
  return (
    <Page title={t('sharing.title')}>
      <QueryStatus query={query} />
      {grants?.length === 0 && <EmptyState icon="users" title={t('sharing.empty')} help={t('sharing.emptyHelp')} />}
      <Button icon="plus" label={t('sharing.add')} onPress={() => setAdding(true)} />
      {grants && grants.length > 0 && (
        <RowGroup title={name}>
          {grants.map(grant => (
            <GuestRow
              key={grant.id}
              guest={grant}
              details={[t(`sharing.state.${grant.state}`), windowText(grant), grant.canEditSchedule && canEdit]}
              warning={t('sharing.revokeHelp', { email: grant.guestEmail, window: windowText(grant) })}
              revoke={() => sharingApi.revoke(grant)}
            />
          ))}
        </RowGroup>
      )}
      {adding && <ShareSheet machineIds={[id]} onClose={() => setAdding(false)} />}
    </Page>
  );
});
