import type { SelectionSheetProps } from '@/features/control/selection-sheet-props';
import { machineLabelSchema } from '@scent/core';
import { FormSheet } from '@/components/ui/form';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { selectionOutcome } from '@/features/control/selection-outcome';
import { machinesApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { PlaceField } from './components/place-field';
import { usePlaceToJoin } from './hooks/use-place-to-join';

// The form starts empty, so an empty place would let one stray tap erase the places of a whole selection.
const destinationSchema = machineLabelSchema.pick({ place: true })
  .refine(({ place }) => place !== '', { path: ['place'], error: () => t('settings.move.noPlace') });

export function MoveSelectionSheet({ machineIds, onDone, onClose }: SelectionSheetProps) {
  const placeToJoin = usePlaceToJoin(machineIds);
  const form = useSchemaForm({
    schema: destinationSchema,
    defaults: { place: '' },
    async onSubmit(typed) {
      const place = placeToJoin(typed.place);
      const answer = await machinesApi.moveMany(machineIds, place);
      showToast(selectionOutcome(answer, count => t('settings.move.done', { count, place })));
    },
    onDone,
  });
  const title = t('settings.move.title', { count: machineIds.length });
  return (
    <FormSheet form={form} title={title} action={t('settings.move.action')} onClose={onClose}>
      <PlaceField form={form} />
    </FormSheet>
  );
}
