import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/ui/button';
import { FormInput, FormSheet } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { findServer } from '@/lib/api/account';
import { ApiProblem } from '@/lib/api/client';
import { t } from '@/lib/i18n';
import { serverAddressSchema } from '@/lib/server-address';
import { changeServer, useSession } from '@/stores/session/session-store';

const serverSchema = z.object({ address: serverAddressSchema });

function ServerSheet({ server, onClose }: { server: string; onClose: () => void }) {
  const form = useSchemaForm({
    schema: serverSchema,
    defaults: { address: server },
    harmless: true,
    async onSubmit({ address: candidates }) {
      const found = await findServer(candidates);
      if (!found)
        throw new ApiProblem({ code: 'not_ours', field: 'address', message: t('server.notOurs') });
      changeServer(found);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('server.title')} action={t('server.use')} onClose={onClose}>
      <FormInput form={form} name="address" label={t('server.address')} keyboardType="url" autoCapitalize="none" />
    </FormSheet>
  );
}

/** A build without a default server starts with the sheet open. */
export function ServerChoice() {
  const server = useSession(state => state.server);
  const [choosing, setChoosing] = useState(!server);
  const label = server ? t('server.change', { address: server.replace(/^https?:\/\//, '') }) : t('server.choose');
  return (
    <>
      <Button variant="link" icon="server" label={label} onPress={() => setChoosing(true)} />
      {choosing && <ServerSheet server={server} onClose={() => setChoosing(false)} />}
    </>
  );
}
