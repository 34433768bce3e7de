import type { OilState } from '@scent/core';
import { oilChangesSchema, remainingMl } from '@scent/core';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormInput, FormSheet } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { oilApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { millilitres } from '../hooks/use-oil';

type CapacitySheetProps = { oil: OilState; onSaved: (oil: OilState) => void; onClose: () => void };

export function CapacitySheet({ oil, onSaved, onClose }: CapacitySheetProps) {
  // A capacity that leaves nothing switches the machine off, so it waits here for a yes.
  const [emptying, setEmptying] = useState<number>();
  const usedMl = oil.capacityMl - oil.remainingMl;
  const save = (capacityMl: number) => oilApi.setCapacity(oil.machineId, capacityMl).then(onSaved).then(onClose);
  const form = useSchemaForm({
    schema: oilChangesSchema,
    defaults: { capacityMl: String(oil.capacityMl) },
    onSubmit({ capacityMl }) {
      const empties = oil.remainingMl > 0 && remainingMl({ capacityMl, usedMl }) === 0;
      return empties ? setEmptying(capacityMl) : save(capacityMl);
    },
  });

  if (emptying !== undefined) {
    return (
      <ConfirmSheet
        title={t('oil.emptiesTitle')}
        message={t('oil.emptiesHelp', { used: millilitres(usedMl), capacity: millilitres(emptying) })}
        action={t('oil.empties')}
        onConfirm={() => save(emptying)}
        onClose={() => setEmptying(undefined)}
      />
    );
  }
  return (
    <FormSheet form={form} title={t('oil.capacity')} action={t('common.save')} onClose={onClose}>
      <FormInput
        form={form}
        name="capacityMl"
        label={t('oil.capacityField')}
        keyboardType="number-pad"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
