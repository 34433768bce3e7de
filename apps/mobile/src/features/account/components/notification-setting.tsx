import type { User } from '@scent/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { ErrorText } from '@/components/ui/field';
import { Row, RowGroup } from '@/components/ui/rows';
import { Toggle } from '@/components/ui/toggle';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { notificationsAllowed } from '@/lib/notifications';
import { updateUser } from '@/stores/session/session-store';

function mailState({ notifications, emailConfirmed }: User, canSend = true) {
  if (!notifications)
    return 'switchedOff';
  if (!canSend)
    return 'cannotSend';
  return emailConfirmed ? 'on' : 'unconfirmed';
}

function MailRow({ user, onConfirm }: { user: User; onConfirm: () => void }) {
  const { data: mail } = useQuery({ queryKey: ['mail'], queryFn: accountApi.mailState });
  const state = mailState(user, mail?.canSend);
  return (
    <Row
      icon="mail"
      tile="sky"
      title={t(state === 'on' ? 'account.mail.titleOn' : 'account.mail.titleOff')}
      details={[t(`account.mail.${state}`)]}
      onPress={state === 'unconfirmed' ? onConfirm : undefined}
    />
  );
}

export function NotificationSetting({ user, onConfirm }: { user: User; onConfirm: () => void }) {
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
        <MailRow user={user} onConfirm={onConfirm} />
      </RowGroup>
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}
