import type { User } from '@scent/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ErrorText } from '@/components/ui/field';
import { Row, RowGroup } from '@/components/ui/rows';
import { Toggle } from '@/components/ui/toggle';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { notificationsAllowed } from '@/lib/notifications';
import { updateUser } from '@/stores/session/session-store';

export function NotificationSetting({ user }: { user: User }) {
  const allowed = useQuery({ queryKey: ['notifications-allowed', user.notifications], queryFn: notificationsAllowed });
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (notifications: boolean) => accountApi.updateProfile({ notifications }),
    onSuccess: updateUser,
    // One after another, so that the last tap is the last to arrive.
    scope: { id: 'notifications' },
  });
  const label = t('account.notifications');
  const note = t(allowed.data === false ? 'account.notificationsDenied' : 'account.notificationsHelp');
  return (
    <>
      <RowGroup title={t('alerts.title')} note={note}>
        <Row icon="bell" tile="amber" title={label}>
          <Toggle label={label} value={isPending ? variables : user.notifications} onChange={mutate} />
        </Row>
      </RowGroup>
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}
