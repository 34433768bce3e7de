import { useMutation } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { Button } from './button';
import { ErrorText } from './field';
import { useSheetInDoubt } from './in-sheet';
import { Sheet } from './sheet';
import { Text } from './text';
import { useAttempts } from './use-attempts';

type ChoiceProps = {
  action: string;
  destructive?: boolean;
  /** If it fails, the sheet stays and says why. */
  onConfirm: () => unknown;
  onClose: () => void;
};

function Choice({ action, destructive = true, onConfirm, onClose }: ChoiceProps) {
  const { attempt, unanswered } = useAttempts();
  const { mutate, isPending, data: problem } = useMutation({
    mutationFn: () => attempt({ send: onConfirm, onDone: onClose }),
  });
  useSheetInDoubt(isPending);
  // Nothing can call a request back once it is sent.
  const leave = t(unanswered ? 'common.close' : 'common.cancel');
  return (
    <>
      <ErrorText>{problem?.message}</ErrorText>
      <Button variant={destructive ? 'danger' : 'primary'} label={action} busy={isPending} onPress={mutate} />
      <Button variant="secondary" label={leave} disabled={isPending} onPress={onClose} />
    </>
  );
}

export function ConfirmSheet({ title, message, ...choice }: ChoiceProps & { title: string; message: string }) {
  return (
    <Sheet title={title} onClose={choice.onClose}>
      <Text tone="muted">{message}</Text>
      <Choice {...choice} />
    </Sheet>
  );
}
