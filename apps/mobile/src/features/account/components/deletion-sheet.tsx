import { accountDeletionSchema } from '@scent/core';
import { FormSubmit } from '@/components/ui/form';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { PasswordInput } from '@/features/auth/components/password-inputs';
import { deleteAccount } from '@/features/auth/deletion-notice';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';

export function DeletionSheet({ onClose }: { onClose: () => void }) {
  const count = useMachines(({ entries }) => (
    [...entries.values()].filter(({ confirmed }) => confirmed.role === 'owner').length
  ));
  const form = useSchemaForm({
    schema: accountDeletionSchema,
    defaults: { password: '' },
    onSubmit: ({ password }) => deleteAccount(password),
  });
  return (
    <Sheet title={t('account.deletion.title')} edited={form.edited} onClose={onClose}>
      <Text tone="muted">{t('account.deletion.help')}</Text>
      {count > 0 && <Text tone="muted">{t('account.deletion.machines', { count })}</Text>}
      <PasswordInput form={form} name="password" label={t('auth.password')} />
      <FormSubmit form={form} variant="danger" label={t('account.deletion.action')} />
    </Sheet>
  );
}
