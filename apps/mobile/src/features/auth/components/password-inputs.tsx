import type { SchemaForm } from '@/components/ui/use-schema-form';
import { FormInput } from '@/components/ui/form';
import { t } from '@/lib/i18n';

type PasswordProps<Values> = { form: SchemaForm<Values>; name: keyof Values & string; label: string };

export function PasswordInput<Values>(props: PasswordProps<Values>) {
  return <FormInput {...props} secret autoComplete="current-password" />;
}

export function NewPasswordInput<Values>(props: PasswordProps<Values>) {
  return <FormInput {...props} hint={t('auth.passwordHint')} secret autoComplete="new-password" />;
}
