import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { sharingApi } from '@/lib/api/sharing';
import { t } from '@/lib/i18n';
import { useOwnerNames } from '../hooks/use-owner-names';
import { useRefreshSharing } from '../hooks/use-sharing';

/** Lets a guest give up all of one owner's machines, now and later. */
export function LeaveButton({ ownerId }: { ownerId: string }) {
  const name = useOwnerNames().get(ownerId) ?? t('sharing.leave.someone');
  const refresh = useRefreshSharing();
  // A list may hand this button to another owner while the question is open.
  const [asking, setAsking] = useState<{ ownerId: string; name: string }>();
  return (
    <>
      <Button
        variant="link"
        label={t('sharing.leave.action')}
        aria-label={t('sharing.leave.of', { name })}
        onPress={() => setAsking({ ownerId, name })}
      />
      {asking && (
        <ConfirmSheet
          title={t('sharing.leave.title', { name: asking.name })}
          message={t('sharing.leave.help', { name: asking.name })}
          action={t('sharing.leave.action')}
          onConfirm={() => sharingApi.leave(asking.ownerId).then(refresh)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
