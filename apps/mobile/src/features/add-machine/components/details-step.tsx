import type { Machine } from '@scent/core';
import { Button } from '@/components/ui/button';
import { FormSubmit } from '@/components/ui/form';
import { DetailsFields } from '@/features/machine-settings/components/details-fields';
import { useDetailsForm } from '@/features/machine-settings/hooks/use-details-form';
import { t } from '@/lib/i18n';
import { StepTitle } from './step-title';

/** The machine is registered by now, under a default name, so leaving here strands nothing. */
export function DetailsStep({ machine, onDone, onAnother }: { machine: Machine; onDone: () => void; onAnother: () => void }) {
  const form = useDetailsForm(machine, onDone);
  return (
    <>
      <StepTitle title={t('add.nameTitle')} />
      <DetailsFields form={form} />
      <FormSubmit form={form} label={t('common.save')} />
      <Button variant="secondary" label={t('add.another')} disabled={form.busy} onPress={() => form.submitThen(onAnother)} />
    </>
  );
}
