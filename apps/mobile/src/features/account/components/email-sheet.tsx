import type { EmailChange, User } from '@scent/core';
import { emailChangeSchema, readableEmail } from '@scent/core';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { CODE_INPUT, EMAIL_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { PasswordInput } from '@/features/auth/components/password-inputs';
import { SendAgain } from '@/features/auth/components/send-again';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { useCodeForm } from '../hooks/use-code-form';

export function EmailSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const [oldEmail] = useState(user.email);
  const [entering, setEntering] = useState(false);
  const [sent, setSent] = useState<EmailChange>();
  const codeForm = useCodeForm({
    redeem: accountApi.completeEmailChange,
    worked: ({ email }) => email !== oldEmail,
    onDone: onClose,
  });
  const form = useSchemaForm({
    schema: emailChangeSchema,
    defaults: { email: '', password: '' },
    onSubmit: change => accountApi.requestEmailChange(change).then(() => setSent(change)),
    onDone: () => setEntering(true),
  });
  const codeHelp = sent ? t('account.codeSent', { email: readableEmail(sent.email) }) : t('auth.enterCode');
  return (
    <Sheet title={t('account.email.title')} edited={codeForm.edited || (form.edited && !sent)} onClose={onClose}>
      <Text tone="muted">{entering ? codeHelp : t('account.email.help')}</Text>
      {entering && (
        <>
          <FormInput form={codeForm} name="code" label={t('auth.code')} {...CODE_INPUT} />
          <FormSubmit form={codeForm} label={t('account.confirmAction')} />
          {sent && <SendAgain send={() => accountApi.requestEmailChange(sent)} />}
          <Button
            variant="link"
            label={t(sent ? 'account.email.correct' : 'auth.askForCode')}
            onPress={() => setEntering(false)}
          />
        </>
      )}
      {!entering && (
        <>
          <FormInput form={form} name="email" label={t('account.email.new')} {...EMAIL_INPUT} />
          <PasswordInput form={form} name="password" label={t('auth.password')} />
          <FormSubmit form={form} label={t('auth.sendCode')} />
          <Button variant="link" label={t('auth.haveCode')} onPress={() => setEntering(true)} />
        </>
      )}
    </Sheet>
  );
}
