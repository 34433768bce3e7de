import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Page } from '@/components/layout/page';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row, RowGroup } from '@/components/ui/rows';
import { LeftOwnersRow } from '@/features/sharing/components/left-owners-row';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { endSession, useSession } from '@/stores/session/session-store';
import { ConfirmAddressSheet } from './components/confirm-address';
import { DeletionSheet } from './components/deletion-sheet';
import { EmailSheet } from './components/email-sheet';
import { NameSheet } from './components/name-sheet';
import { NotificationSetting } from './components/notification-setting';
import { PasswordSheet } from './components/password-sheet';
import { useProfile } from './hooks/use-profile';
import { signOut } from './sign-out';

function EverywhereSheet({ onClose }: { onClose: () => void }) {
  return (
    <ConfirmSheet
      title={t('account.signOutEverywhere')}
      message={t('account.signOutEverywhereHelp')}
      action={t('account.signOutEverywhere')}
      onConfirm={() => accountApi.signOutEverywhere().then(() => endSession())}
      onClose={onClose}
    />
  );
}

const SHEETS = {
  name: NameSheet,
  email: EmailSheet,
  confirm: ConfirmAddressSheet,
  password: PasswordSheet,
  everywhere: EverywhereSheet,
  deletion: DeletionSheet,
};

export function AccountScreen() {
  const navigation = useNavigation();
  const user = useProfile();
  const server = useSession(state => state.server);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const open = (name: keyof typeof SHEETS) => () => setSheet(name);
  const openGuests = () => navigation.navigate('Guests');
  const OpenSheet = sheet && SHEETS[sheet];
  return user && (
    <Page title={t('account.title')}>
      <RowGroup title={t('account.profile')}>
        <Row icon="user" tile="lime" title={t('account.name')} value={user.displayName} onPress={open('name')} />
        <Row icon="mail" tile="sky" title={t('auth.email')} value={user.email} onPress={open('email')} />
        {!user.emailConfirmed && (
          <Row icon="check-circle" tile="violet" title={t('account.confirm')} onPress={open('confirm')} />
        )}
        <Row icon="lock" tile="grey" title={t('account.password.title')} onPress={open('password')} />
      </RowGroup>
      <RowGroup title={t('sharing.title')}>
        <Row icon="users" tile="violet" title={t('sharing.guests.title')} onPress={openGuests} />
        <LeftOwnersRow />
      </RowGroup>
      <NotificationSetting user={user} onConfirm={open('confirm')} />
      <RowGroup title={t('account.session')}>
        <Row icon="server" tile="grey" title={t('server.title')} value={server} />
        <Row icon="log-out" tile="rose" title={t('account.signOut')} onPress={signOut} />
        <Row icon="slash" tile="rose" title={t('account.signOutEverywhere')} onPress={open('everywhere')} />
      </RowGroup>
      <RowGroup>
        <Row icon="trash-2" tile="rose" title={t('account.deletion.title')} onPress={open('deletion')} />
      </RowGroup>
      {OpenSheet && <OpenSheet user={user} onClose={() => setSheet(undefined)} />}
    </Page>
  );
}
