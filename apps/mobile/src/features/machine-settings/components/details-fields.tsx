import type { useDetailsForm } from '../hooks/use-details-form';
import type { Coordinates } from '@/lib/location';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormInput } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useFormField } from '@/components/ui/use-schema-form';
import { foldText } from '@/lib/fold-text';
import { t } from '@/lib/i18n';
import { currentCoordinates } from '@/lib/location';
import { placesOf } from '@/lib/places';
import { useControl } from '@/stores/machines/use-machines';

const SUGGESTIONS = 6;

type Props = { form: ReturnType<typeof useDetailsForm> };

export const coordinatesText = ({ lat, lng }: Coordinates): string => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

function PlaceField({ form }: Props) {
  const { store } = useControl();
  const { value, onChange, error } = useFormField(form, 'place');
  const [places] = useState(() => placesOf(Array.from(store.getState().entries.values(), entry => entry.confirmed.place)));
  const typed = value === form.defaults.place ? '' : foldText(value);
  const suggestions = places.filter(({ key }) => key && key !== foldText(value) && key.includes(typed)).slice(0, SUGGESTIONS);
  return (
    <View className="gap-1">
      <Input label={t('settings.place')} value={value} onChangeText={onChange} error={error} onSubmitEditing={form.submit} />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(({ key, name }) => <Chip key={key} label={name} onPress={() => onChange(name)} />)}
      </View>
    </View>
  );
}

function LocationField({ form }: Props) {
  const { value, onChange } = useFormField(form, 'location');
  const { mutate, isPending, data } = useMutation({ mutationFn: currentCoordinates, onSuccess: onChange });
  return (
    <View className="items-start">
      {value && <Text variant="note" tone="muted">{coordinatesText(value)}</Text>}
      {value
        ? <Button variant="link" icon="x" label={t('settings.removeLocation')} onPress={() => onChange(null)} />
        : <Button variant="link" icon="map-pin" label={t('settings.useLocation')} busy={isPending} onPress={mutate} />}
      {data === null && <Text role="alert" variant="note" tone="muted">{t('settings.locationFailed')}</Text>}
    </View>
  );
}

export function DetailsFields({ form }: Props) {
  return (
    <>
      <FormInput form={form} name="name" label={t('settings.name')} selectTextOnFocus />
      <PlaceField form={form} />
      <LocationField form={form} />
    </>
  );
}
