import type { PasswordChange } from '@scent/core';
import { passwordChangeSchema } from '@scent/core';
import { FormSheet } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { NewPasswordInput, PasswordInput } from '@/features/auth/components/password-inputs';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';

async function changePassword(change: PasswordChange): Promise<void> {
  await accountApi.changePassword(change);
  showToast({ title: t('account.password.changed') });
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    defaults: { password: '', newPassword: '' },
    onSubmit: changePassword,
    findOut: ({ newPassword }) => changePassword({ password: newPassword, newPassword }),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t('account.password.title')} action={t('common.save')} onClose={onClose}>
      <Text tone="muted">{t('account.password.help')}</Text>
      <PasswordInput form={form} name="password" label={t('account.password.current')} />
      <NewPasswordInput form={form} name="newPassword" label={t('auth.newPassword')} />
    </FormSheet>
  );
}
