import { useMutation } from '@tanstack/react-query';
import { t } from '@/lib/i18n';
import { Button } from './button';
import { ErrorText } from './field';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmSheetProps = {
  title: string;
  message: string;
  action: string;
  destructive?: boolean;
  /** If it fails, the sheet stays and says why. */
  onConfirm: () => unknown;
  onClose: () => void;
};

export function ConfirmSheet({ title, message, action, destructive = true, onConfirm, onClose }: ConfirmSheetProps) {
  const { mutate, isPending, error } = useMutation({ mutationFn: async () => onConfirm(), onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ErrorText>{error?.message}</ErrorText>
      <Button variant={destructive ? 'danger' : 'primary'} label={action} busy={isPending} onPress={mutate} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
