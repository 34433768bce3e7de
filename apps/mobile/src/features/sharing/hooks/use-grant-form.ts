import { DAY, emailSchema, grantEndProblem, isoTime, MINUTE } from '@scent/core';
import { z } from 'zod';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { grantsApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { accountStorage, stored } from '@/lib/storage';
import { useControl } from '@/stores/machines/use-machines';

const timeSchema = z.number(t('sharing.pickTime'));
const fieldsSchema = z.object({ guestEmail: emailSchema, startsAt: timeSchema, endsAt: timeSchema, canEditSchedule: z.boolean() });

/** A guest often gets several machines for the same stay. */
export const lastGrant = stored(accountStorage, 'last-grant', fieldsSchema);

function startingValues(now: number): z.input<typeof fieldsSchema> {
  const startsAt = now - (now % MINUTE);
  const last = lastGrant.read();
  return last && last.endsAt > now ? last : { guestEmail: '', canEditSchedule: false, ...last, startsAt, endsAt: startsAt + DAY };
}

export function useGrantForm(machineId: string, onShared: () => unknown) {
  const control = useControl();
  return useSchemaForm({
    schema: fieldsSchema.superRefine((grant, context) => {
      const message = grantEndProblem(grant, control.now());
      if (message)
        context.addIssue({ code: 'custom', path: ['endsAt'], message });
    }),
    defaults: startingValues(control.now()),
    async onSubmit(grant) {
      await grantsApi.create(machineId, { ...grant, startsAt: isoTime(grant.startsAt), endsAt: isoTime(grant.endsAt) });
      lastGrant.write(grant);
      await onShared();
    },
  });
}
