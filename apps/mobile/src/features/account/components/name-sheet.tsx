import type { User } from '@scent/core';
import { profileSchema } from '@scent/core';
import { FormInput, FormSheet } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { accountApi } from '@/lib/api/account';
import { t } from '@/lib/i18n';
import { updateUser } from '@/stores/session/session-store';

const nameSchema = profileSchema.pick({ displayName: true });

export function NameSheet({ user: { displayName }, onClose }: { user: User; onClose: () => void }) {
  const form = useSchemaForm({
    schema: nameSchema,
    defaults: { displayName },
    onSubmit: changes => accountApi.updateProfile(changes).then(updateUser),
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={t('account.profile')} action={t('common.save')} onClose={onClose}>
      <FormInput form={form} name="displayName" label={t('account.name')} autoComplete="name" />
    </FormSheet>
  );
}
