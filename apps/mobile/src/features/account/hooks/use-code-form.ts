import type { User } from '@scent/core';
import { emailConfirmationSchema } from '@scent/core';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { updateUser } from '@/stores/session/session-store';

/** The form for a mailed code that proves an address. */
export function useCodeForm(redeem: (code: string) => Promise<User>, onDone: () => void) {
  return useSchemaForm({
    schema: emailConfirmationSchema,
    defaults: { code: '' },
    onSubmit: ({ code }) => redeem(code).then(updateUser),
    onDone,
  });
}
