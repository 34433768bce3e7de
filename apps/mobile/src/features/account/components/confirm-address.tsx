import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { CODE_INPUT, FormInput, FormSubmit } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SendAgain } from '@/features/auth/components/send-again';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';
import { useSession } from '@/stores/session/session-store';
import { useCodeForm } from '../hooks/use-code-form';

const HELP = { ask: 'account.confirmHelp', sent: 'account.codeSent', held: 'auth.enterCode' } as const;

export function ConfirmAddressSheet({ onClose }: { onClose: () => void }) {
  const email = useSession(state => state.session?.user.email);
  const [step, setStep] = useState<keyof typeof HELP>('ask');
  const send = useMutation({ mutationFn: accountApi.requestConfirmation, onSuccess: () => setStep('sent') });
  const form = useCodeForm({ redeem: accountApi.confirm, worked: user => user.emailConfirmed, onDone: onClose });
  return (
    <Sheet title={t('account.confirm')} edited={form.edited} onClose={onClose}>
      <Text tone="muted">{t(HELP[step], { email })}</Text>
      {step === 'ask'
        ? (
            <>
              <ErrorText>{send.error?.message}</ErrorText>
              <Button label={t('auth.sendCode')} busy={send.isPending} onPress={send.mutate} />
              <Button variant="link" label={t('auth.haveCode')} onPress={() => setStep('held')} />
            </>
          )
        : (
            <>
              <FormInput form={form} name="code" label={t('auth.code')} {...CODE_INPUT} />
              <FormSubmit form={form} label={t('account.confirmAction')} />
              <SendAgain send={accountApi.requestConfirmation} />
            </>
          )}
    </Sheet>
  );
}

/** Shows while guest access waits for the user to confirm their address. */
export function ConfirmAddressBanner() {
  const awaiting = useMachines(state => state.extras?.awaitingConfirmation);
  const [confirming, setConfirming] = useState(false);
  return awaiting && (
    <Banner kind="info" icon="mail" text={t('account.confirmBanner')}>
      <Button variant="link" label={t('account.confirmAction')} onPress={() => setConfirming(true)} />
      {confirming && <ConfirmAddressSheet onClose={() => setConfirming(false)} />}
    </Banner>
  );
}
