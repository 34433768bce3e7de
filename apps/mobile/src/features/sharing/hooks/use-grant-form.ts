import { DAY, emailSchema, grantEndProblem, isoTime, MINUTE } from '@scent/core';
import { z } from 'zod';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { grantsApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';

const timeSchema = z.number(t('sharing.pickTime'));
const fieldsSchema = z.object({ guestEmail: emailSchema, startsAt: timeSchema, endsAt: timeSchema, canEditSchedule: z.boolean() });

export function useGrantForm(machineId: string, onShared: () => unknown) {
  const control = useControl();
  const startsAt = control.now() - (control.now() % MINUTE);
  return useSchemaForm({
    schema: fieldsSchema.superRefine((grant, context) => {
      const message = grantEndProblem(grant, control.now());
      if (message)
        context.addIssue({ code: 'custom', path: ['endsAt'], message });
    }),
    defaults: { guestEmail: '', startsAt, endsAt: startsAt + DAY, canEditSchedule: false },
    async onSubmit(grant) {
      await grantsApi.create(machineId, { ...grant, startsAt: isoTime(grant.startsAt), endsAt: isoTime(grant.endsAt) });
      await onShared();
    },
  });
}
