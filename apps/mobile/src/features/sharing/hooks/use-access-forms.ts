import type { GuestWindow, ManyResults } from '@scent/core';
import { DAY, emailSchema, grantEndProblem, isoTime, MINUTE, readableEmail } from '@scent/core';
import { z } from 'zod';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { sharingApi } from '@/lib/api/sharing';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';
import { skippedLines } from '../wording';
import { useRefreshSharing } from './use-sharing';

const timeSchema = z.number(t('sharing.pickTime'));

const fieldsSchema = z.object({
  guestEmail: emailSchema,
  startsAt: timeSchema,
  endsAt: timeSchema,
  canEditSchedule: z.boolean(),
});

/** What came of sharing, where at least one machine was shared. */
export type Shared = z.output<typeof fieldsSchema> & ManyResults;

function refuseEnd(context: z.RefinementCtx, message: string | undefined): void {
  if (message)
    context.addIssue({ code: 'custom', path: ['endsAt'], message });
}

export function useShareForm(machineIds: string[], onShared: (shared: Shared) => void) {
  const control = useControl();
  const refresh = useRefreshSharing();
  const thisMinute = Math.floor(control.now() / MINUTE) * MINUTE;
  return useSchemaForm({
    schema: fieldsSchema.superRefine((fields, context) => refuseEnd(context, grantEndProblem(fields, control.now()))),
    defaults: { guestEmail: '', startsAt: thisMinute, endsAt: thisMinute + DAY, canEditSchedule: false },
    async onSubmit(fields) {
      const window = { startsAt: isoTime(fields.startsAt), endsAt: isoTime(fields.endsAt) };
      const outcome = await sharingApi.share({ ...fields, ...window, machineIds });
      if (!outcome.results.some(({ ok }) => ok))
        throw new Error(skippedLines(outcome).join('\n'));
      await refresh();
      const startsAt = Math.max(fields.startsAt, control.now());
      onShared({ ...fields, ...outcome, startsAt, guestEmail: readableEmail(fields.guestEmail) });
    },
  });
}

export type Extendable = GuestWindow & { guestEmail: string };

export function useExtensionForm({ guestEmail, ...window }: Extendable, onDone: () => void) {
  const control = useControl();
  const refresh = useRefreshSharing();
  const startsAt = Date.parse(window.startsAt);
  return useSchemaForm({
    schema: fieldsSchema.pick({ endsAt: true })
      .superRefine(({ endsAt }, context) => refuseEnd(context, grantEndProblem({ startsAt, endsAt }, control.now()))),
    defaults: { endsAt: Date.parse(window.endsAt) + DAY },
    onSubmit: ({ endsAt }) => sharingApi.extendGuest({ guestEmail, window, endsAt: isoTime(endsAt) }).then(refresh),
    onDone,
  });
}
