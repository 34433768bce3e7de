import { registerSchema } from '@scent/core';
import { EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { startSession } from '@/stores/session/session-store';
import { AuthPage } from './components/auth-page';
import { NewPasswordInput } from './components/password-inputs';

export function RegisterScreen() {
  const form = useSchemaForm({
    schema: registerSchema,
    defaults: { email: '', password: '' },
    onSubmit: credentials => accountApi.register(credentials).then(startSession),
    findOut: credentials => accountApi.signIn(credentials).then(startSession),
  });
  return (
    <AuthPage title={t('auth.register')} help={t('auth.registerHelp')}>
      <FormInput form={form} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <NewPasswordInput form={form} name="password" label={t('auth.password')} />
      <FormSubmit form={form} label={t('auth.register')} />
    </AuthPage>
  );
}
