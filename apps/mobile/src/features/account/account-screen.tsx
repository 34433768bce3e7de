import type { User } from '@scent/core';
import { profileSchema } from '@scent/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Page } from '@/components/layout/page';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorText } from '@/components/ui/field';
import { FormInput, FormSheet } from '@/components/ui/form';
import { Row, RowGroup } from '@/components/ui/rows';
import { Toggle } from '@/components/ui/toggle';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { notificationsAllowed } from '@/lib/notifications';
import { endSession, updateUser, useSession } from '@/stores/session/session-store';
import { ConfirmAddressSheet } from './components/confirm-address';
import { useProfile } from './hooks/use-profile';
import { signOut } from './sign-out';

const nameSchema = profileSchema.pick({ displayName: true });

function NameSheet({ user: { displayName }, onClose }: { user: User; onClose: () => void }) {
  const form = useSchemaForm({ schema: nameSchema, defaults: { displayName }, onSubmit: changes => accountApi.updateProfile(changes).then(updateUser).then(onClose) });
  return (
    <FormSheet form={form} title={t('account.profile')} action={t('common.save')} onClose={onClose}>
      <FormInput form={form} name="displayName" label={t('account.name')} autoComplete="name" />
    </FormSheet>
  );
}

function NotificationSetting({ user }: { user: User }) {
  const { data: allowed } = useQuery({ queryKey: ['notifications-allowed', user.notifications], queryFn: notificationsAllowed });
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (notifications: boolean) => accountApi.updateProfile({ notifications }),
    onSuccess: updateUser,
    // One after another, so that the last tap is the last to arrive.
    scope: { id: 'notifications' },
  });
  return (
    <>
      <RowGroup title={t('alerts.title')} note={t(allowed === false ? 'account.notificationsDenied' : 'account.notificationsHelp')}>
        <Row icon="bell" tile="amber" title={t('account.notifications')}>
          <Toggle label={t('account.notifications')} value={isPending ? variables : user.notifications} onChange={mutate} />
        </Row>
      </RowGroup>
      <ErrorText>{error?.message}</ErrorText>
    </>
  );
}

export function AccountScreen() {
  const user = useProfile();
  const server = useSession(state => state.server);
  const [sheet, setSheet] = useState<'name' | 'confirm' | 'everywhere'>();
  const close = () => setSheet(undefined);
  return user && (
    <Page title={t('account.title')}>
      <RowGroup title={t('account.profile')}>
        <Row icon="user" tile="lime" title={t('account.name')} value={user.displayName} onPress={() => setSheet('name')} />
        <Row icon="mail" tile="sky" title={t('auth.email')} value={user.email} />
        {!user.emailConfirmed && <Row icon="check-circle" tile="violet" title={t('account.confirm')} onPress={() => setSheet('confirm')} />}
      </RowGroup>
      <NotificationSetting user={user} />
      <RowGroup title={t('account.session')}>
        <Row icon="server" tile="grey" title={t('server.title')} value={server} />
        <Row icon="log-out" tile="rose" title={t('account.signOut')} onPress={signOut} />
        <Row icon="slash" tile="rose" title={t('account.signOutEverywhere')} onPress={() => setSheet('everywhere')} />
      </RowGroup>

      {sheet === 'name' && <NameSheet user={user} onClose={close} />}
      {sheet === 'confirm' && <ConfirmAddressSheet onClose={close} />}
      {sheet === 'everywhere' && (
        <ConfirmSheet
          title={t('account.signOutEverywhere')}
          message={t('account.signOutEverywhereHelp')}
          action={t('account.signOutEverywhere')}
          onConfirm={() => accountApi.signOutEverywhere().then(() => endSession())}
          onClose={close}
        />
      )}
    </Page>
  );
}
