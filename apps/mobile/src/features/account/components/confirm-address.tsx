import { emailConfirmationSchema } from '@scent/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { CODE_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { updateUser, useSession } from '@/stores/session/session-store';

export function ConfirmAddressSheet({ onClose }: { onClose: () => void }) {
  const email = useSession(state => state.session?.user.email);
  const [sent, setSent] = useState(false);
  const send = useMutation({ mutationFn: accountApi.requestConfirmation, onSuccess: () => setSent(true) });
  const form = useSchemaForm({
    schema: emailConfirmationSchema,
    defaults: { code: '' },
    onSubmit: ({ code }) => accountApi.confirm(code).then(updateUser).then(onClose),
  });
  return (
    <Sheet title={t('account.confirm')} edited={sent} onClose={onClose}>
      <Text tone="muted">{t(sent ? 'account.confirmSent' : 'account.confirmHelp', { email })}</Text>
      {sent && (
        <>
          <FormInput form={form} name="code" label={t('auth.code')} {...CODE_INPUT} />
          <FormSubmit form={form} label={t('account.confirmAction')} />
        </>
      )}
      <ErrorText>{send.error?.message}</ErrorText>
      <Button variant={sent ? 'link' : 'primary'} label={t(sent ? 'auth.sendAgain' : 'auth.sendCode')} busy={send.isPending} onPress={send.mutate} />
    </Sheet>
  );
}

/** Shows while a grant waits for the user to confirm their address. */
export function ConfirmAddressBanner() {
  const awaiting = useMachines(state => state.awaitingConfirmation);
  const [confirming, setConfirming] = useState(false);
  return awaiting && (
    <Banner kind="info" icon="mail" text={t('account.confirmBanner')}>
      <Button variant="link" label={t('account.confirmAction')} onPress={() => setConfirming(true)} />
      {confirming && <ConfirmAddressSheet onClose={() => setConfirming(false)} />}
    </Banner>
  );
}
