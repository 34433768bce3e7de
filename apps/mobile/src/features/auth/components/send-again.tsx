import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';

/** "Send a new code", with how that went. */
export function SendAgain({ send }: { send: () => Promise<void> }) {
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: send,
    onSuccess: () => announce(t('auth.sentAgain')),
  });
  return (
    <>
      {isSuccess && <Text variant="note" tone="good">{t('auth.sentAgain')}</Text>}
      <ErrorText>{error?.message}</ErrorText>
      <Button variant="link" label={t('auth.sendAgain')} busy={isPending} onPress={mutate} />
    </>
  );
}
