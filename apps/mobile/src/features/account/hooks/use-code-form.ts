import type { User } from '@scent/core';
import { emailConfirmationSchema } from '@scent/core';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { updateUser } from '@/stores/session/session-store';
import { refreshProfile } from './use-profile';

type CodeUse = {
  redeem: (code: string) => Promise<User>;
  /** Whether a profile shows that the code has done its work. */
  worked: (user: User) => boolean;
  onDone: () => void;
};

/** The form for a mailed code that proves an address. */
export function useCodeForm({ redeem, worked, onDone }: CodeUse) {
  return useSchemaForm({
    schema: emailConfirmationSchema,
    defaults: { code: '' },
    onSubmit: ({ code }) => redeem(code).then(updateUser),
    async findOut() {
      if (!worked(await refreshProfile()))
        throw new Error('The profile is as it was');
    },
    onDone,
  });
}
