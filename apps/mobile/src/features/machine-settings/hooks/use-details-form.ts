import type { Machine } from '@scent/core';
import { machineLabelSchema } from '@scent/core';
import { z } from 'zod';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { machinesApi } from '@/lib/api/machines';
import { useControl } from '@/stores/machines/use-machines';

const detailsSchema = machineLabelSchema.extend({ location: z.object({ lat: z.number(), lng: z.number() }).nullable() });

/** A machine's name and place, for Settings and for the last step of adding one. */
export function useDetailsForm({ id, name, place, lat, lng }: Machine, onDone: () => void) {
  const control = useControl();
  return useSchemaForm({
    schema: detailsSchema,
    defaults: { name, place, location: lat === null || lng === null ? null : { lat, lng } },
    async onSubmit({ location, ...label }) {
      control.takeMachine(await machinesApi.update(id, { ...label, ...location ?? { lat: null, lng: null } }));
    },
    onDone,
  });
}
