import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Routes } from '@/lib/routes';
import { resetCompletionSchema, resetRequestSchema } from '@scent/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { CODE_INPUT, EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { startSession } from '@/stores/session/session-store';
import { AuthPage } from './components/auth-page';
import { NewPasswordInput } from './components/password-inputs';
import { SendAgain } from './components/send-again';

function NewPassword({ email }: { email: string }) {
  const form = useSchemaForm({
    schema: resetCompletionSchema,
    defaults: { email, code: '', password: '' },
    onSubmit: completion => accountApi.completeReset(completion).then(startSession),
    findOut: ({ email, password }) => accountApi.signIn({ email, password }).then(startSession),
  });
  return (
    <>
      <FormInput form={form} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
      <FormInput form={form} name="code" label={t('auth.code')} {...CODE_INPUT} />
      <NewPasswordInput form={form} name="password" label={t('auth.newPassword')} />
      <FormSubmit form={form} label={t('auth.setPassword')} />
      <SendAgain send={() => accountApi.requestReset(form.api.getFieldValue('email'))} />
    </>
  );
}

export function ResetPasswordScreen({ route }: NativeStackScreenProps<Routes, 'ResetPassword'>) {
  const [step, setStep] = useState<'resetHelp' | 'codeSent' | 'enterCode'>('resetHelp');
  const form = useSchemaForm({
    schema: resetRequestSchema,
    defaults: { email: route.params?.email ?? '' },
    onSubmit: ({ email }) => accountApi.requestReset(email).then(() => setStep('codeSent')),
  });
  return (
    <AuthPage title={t('auth.resetTitle')} help={t(`auth.${step}`)}>
      {step === 'resetHelp'
        ? (
            <>
              <FormInput form={form} name="email" label={t('auth.email')} {...EMAIL_INPUT} />
              <FormSubmit form={form} label={t('auth.sendCode')} />
              <Button variant="link" label={t('auth.haveCode')} onPress={() => setStep('enterCode')} />
            </>
          )
        : <NewPassword email={form.api.getFieldValue('email')} />}
    </AuthPage>
  );
}
