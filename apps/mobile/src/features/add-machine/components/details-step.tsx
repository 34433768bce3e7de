import type { Machine } from '@scent/core';
import { useEffect, useState } from 'react';
import { LeaveGuard } from '@/components/base/leave-guard';
import { Button } from '@/components/ui/button';
import { FormSubmit } from '@/components/ui/form';
import { DetailsFields } from '@/features/machine-settings/components/details-fields';
import { useDetailsForm } from '@/features/machine-settings/hooks/use-details-form';
import { t } from '@/lib/i18n';
import { StepTitle } from './step-title';

type DetailsStepProps = { machine: Machine; onDone: () => void; onAnother: () => void };

/** The machine is registered by now, under a default name, so leaving here strands nothing. */
export function DetailsStep({ machine, onDone, onAnother }: DetailsStepProps) {
  const [saved, setSaved] = useState(false);
  const form = useDetailsForm(machine, () => setSaved(true));
  // It leaves a render later, once the guard has stood down.
  useEffect(() => {
    if (saved)
      onDone();
  }, [saved, onDone]);
  return (
    <>
      <StepTitle title={t('add.nameTitle')} />
      <DetailsFields form={form} />
      <FormSubmit form={form} label={t('common.save')} />
      <Button
        variant="secondary"
        label={t('add.another')}
        disabled={form.busy}
        onPress={() => form.submitThen(onAnother)}
      />
      <LeaveGuard
        unsent={form.edited && !saved}
        message={form.inDoubt ? t('add.nameInDoubt') : t('add.unsavedName', { name: machine.name })}
      />
    </>
  );
}
