import type { ReactNode } from 'react';
import type { InputProps } from './input';
import type { SchemaForm } from './use-schema-form';
import { Button } from './button';
import { ErrorText } from './field';
import { useSheetInDoubt } from './in-sheet';
import { Input } from './input';
import { Sheet } from './sheet';
import { useFormField } from './use-schema-form';

export const EMAIL_INPUT = { keyboardType: 'email-address', autoCapitalize: 'none', autoComplete: 'email' } as const;
export const CODE_INPUT = { keyboardType: 'number-pad', autoComplete: 'one-time-code' } as const;

type FormInputProps<Values> = InputProps & { form: SchemaForm<Values>; name: keyof Values & string };

export function FormInput<Values>({ form, name, ...props }: FormInputProps<Values>) {
  const { value, onChange, error } = useFormField(form, name);
  const onChangeText = onChange as (text: string) => void;
  return (
    <Input value={String(value)} onChangeText={onChangeText} error={error} onSubmitEditing={form.submit} {...props} />
  );
}

type FormSubmitProps<Values> = { form: SchemaForm<Values>; label: string; variant?: 'primary' | 'danger' };

/** The button, under any problem that belongs to no field. */
export function FormSubmit<Values extends object>({ form, label, variant }: FormSubmitProps<Values>) {
  const { problem, defaults } = form;
  useSheetInDoubt(form.inDoubt);
  return (
    <>
      <ErrorText>{problem?.field && problem.field in defaults ? undefined : problem?.message}</ErrorText>
      <Button variant={variant} label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}

type FormSheetProps<Values> = {
  form: SchemaForm<Values>;
  title: string;
  action: string;
  onClose: () => void;
  children: ReactNode;
};

export function FormSheet<Values extends object>({ form, title, action, onClose, children }: FormSheetProps<Values>) {
  return (
    <Sheet title={title} edited={form.edited} onClose={onClose}>
      {children}
      <FormSubmit form={form} label={action} />
    </Sheet>
  );
}
