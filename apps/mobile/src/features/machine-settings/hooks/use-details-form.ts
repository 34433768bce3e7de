import type { Machine, MachineChanges } from '@scent/core';
import type { SchemaForm } from '@/components/ui/use-schema-form';
import { machineLabelSchema } from '@scent/core';
import { z } from 'zod';
import { showToast } from '@/components/ui/toast';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { machinesApi } from '@/lib/api/machines';
import { t } from '@/lib/i18n';
import { useControl } from '@/stores/machines/use-machines';
import { useLocating } from './use-locating';
import { usePlaceToJoin } from './use-place-to-join';

const detailsSchema = machineLabelSchema.extend({
  location: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});

type Details = z.output<typeof detailsSchema>;

export type DetailsForm = SchemaForm<Details> & { locating: ReturnType<typeof useLocating> };

/** Only what the user changed is sent, so that what another phone changed meanwhile stays. */
function changesBetween(before: Details, { name, place, location }: Details): MachineChanges {
  const moved = location?.lat !== before.location?.lat || location?.lng !== before.location?.lng;
  return {
    ...name !== before.name && { name },
    ...place !== before.place && { place },
    ...moved && (location ?? { lat: null, lng: null }),
  };
}

/** A machine's name and place, for Settings and for the last step of adding one. */
export function useDetailsForm({ id, name, place, lat, lng }: Machine, onDone: () => void): DetailsForm {
  const control = useControl();
  const placeToJoin = usePlaceToJoin([id]);
  const form: SchemaForm<Details> = useSchemaForm({
    schema: detailsSchema,
    defaults: { name, place, location: lat === null || lng === null ? null : { lat, lng } },
    onSubmit: save,
    onDone,
  });
  const locating = useLocating(found => form.api.setFieldValue('location', found));

  async function save(): Promise<void> {
    const located = await locating.coming();
    // Read after the wait, as the location and more typing may have come in it.
    const typed = detailsSchema.safeParse(form.api.state.values);
    if (!typed.success)
      throw new Error(typed.error.issues[0]?.message);
    const changes = changesBetween(form.defaults, typed.data);
    if (changes.place)
      changes.place = placeToJoin(changes.place);
    if (Object.keys(changes).length > 0)
      control.takeMachine(await machinesApi.update(id, changes));
    if (located === null)
      showToast({ kind: 'warn', title: t('settings.locationFailed') });
  }

  return { ...form, edited: form.edited || locating.busy, locating };
}
