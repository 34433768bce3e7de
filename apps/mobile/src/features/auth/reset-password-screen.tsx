import { resetCompletionSchema, resetRequestSchema } from '@scent/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { CODE_INPUT, EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { startSession } from '@/stores/session/session-store';
import { AuthPage } from './components/auth-page';

function NewPassword({ email }: { email: string }) {
  const form = useSchemaForm({
    schema: resetCompletionSchema,
    defaults: { email, code: '', password: '' },
    onSubmit: completion => accountApi.completeReset(completion).then(startSession),
  });
  return (
    <>
      <FormInput form={form} name="code" label={t('auth.code')} {...CODE_INPUT} />
      <FormInput form={form} name="password" label={t('auth.newPassword')} hint={t('auth.passwordHint')} secret autoComplete="new-password" />
      <FormSubmit form={form} label={t('auth.setPassword')} />
    </>
  );
}

export function ResetPasswordScreen() {
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaults: { email: '' },
    onSubmit: ({ email }) => accountApi.requestReset(email).then(() => setSentTo(email)),
  });
  return (
    <AuthPage title={t('auth.resetTitle')} help={sentTo ? t('auth.codeSent', { email: sentTo }) : t('auth.resetHelp')}>
      {sentTo
        ? (
            <>
              <NewPassword email={sentTo} />
              <Button variant="link" label={t('auth.sendAgain')} onPress={() => setSentTo(undefined)} />
            </>
          )
        : (
            <>
              <FormInput form={form} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
              <FormSubmit form={form} label={t('auth.sendCode')} />
            </>
          )}
    </AuthPage>
  );
}
