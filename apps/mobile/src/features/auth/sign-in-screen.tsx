import { useNavigation } from '@react-navigation/native';
import { signInSchema } from '@scent/core';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { startSession, useSession } from '@/stores/session/session-store';
import { AuthPage } from './components/auth-page';
import { PasswordInput } from './components/password-inputs';
import { ServerChoice } from './components/server-choice';
import { useDeletion } from './deletion-notice';

export function SignInScreen() {
  const navigation = useNavigation();
  const expiredFor = useSession(state => state.expiredFor);
  const deletion = useDeletion();
  const form = useSchemaForm({
    schema: signInSchema,
    defaults: { email: expiredFor ?? '', password: '' },
    onSubmit: credentials => accountApi.signIn(credentials).then(startSession),
    harmless: true,
  });
  const forgot = () => navigation.navigate('ResetPassword', { email: form.api.getFieldValue('email') });
  return (
    <AuthPage title={t('auth.welcome')} help={t('auth.signInHelp')} footer={<ServerChoice />}>
      {deletion === 'done' && <Banner kind="info" text={t('account.deletion.done')} />}
      {expiredFor && <Banner kind="warn" text={t(deletion ? 'account.deletion.likely' : 'auth.expired')} />}
      <FormInput form={form} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <PasswordInput form={form} name="password" label={t('auth.password')} />
      <FormSubmit form={form} label={t('auth.signIn')} />
      <Button variant="secondary" label={t('auth.register')} onPress={() => navigation.navigate('Register')} />
      <Button variant="link" label={t('auth.forgot')} onPress={forgot} />
    </AuthPage>
  );
}
