import type { ReactNode } from 'react';
import type { InputProps } from './input';
import type { SchemaForm } from './use-schema-form';
import { Button } from './button';
import { ErrorText } from './field';
import { Input } from './input';
import { Sheet } from './sheet';
import { useFormField } from './use-schema-form';

export const EMAIL_INPUT = { keyboardType: 'email-address', autoCapitalize: 'none', autoComplete: 'email' } as const;
export const CODE_INPUT = { keyboardType: 'number-pad', autoComplete: 'one-time-code' } as const;

export function FormInput<Values>({ form, name, ...props }: InputProps & { form: SchemaForm<Values>; name: keyof Values & string }) {
  const { value, onChange, error } = useFormField(form, name);
  return <Input value={String(value)} onChangeText={onChange as (text: string) => void} error={error} onSubmitEditing={form.submit} {...props} />;
}

/** The button, under any problem that belongs to no field. */
export function FormSubmit<Values extends object>({ form, label }: { form: SchemaForm<Values>; label: string }) {
  const { problem, defaults } = form;
  return (
    <>
      <ErrorText>{problem?.field && problem.field in defaults ? undefined : problem?.message}</ErrorText>
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}

type FormSheetProps<Values> = { form: SchemaForm<Values>; title: string; action: string; onClose: () => void; children: ReactNode };

export function FormSheet<Values extends object>({ form, title, action, onClose, children }: FormSheetProps<Values>) {
  return (
    <Sheet title={title} edited={form.edited} onClose={onClose}>
      {children}
      <FormSubmit form={form} label={action} />
    </Sheet>
  );
}
