import type { DetailsForm } from '../hooks/use-details-form';
import type { Coordinates } from '@/lib/location';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/form';
import { Text } from '@/components/ui/text';
import { useFormField } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { PlaceField } from './place-field';

export const coordinatesText = ({ lat, lng }: Coordinates): string => `${lat.toFixed(4)}, ${lng.toFixed(4)}`;

function LocationField({ form }: { form: DetailsForm }) {
  const { value, onChange } = useFormField(form, 'location');
  const { start, busy, failed } = form.locating;
  return (
    <View className="items-start">
      {value && <Text variant="note" tone="muted">{coordinatesText(value)}</Text>}
      {value
        ? <Button variant="link" icon="x" label={t('settings.removeLocation')} onPress={() => onChange(null)} />
        : <Button variant="link" icon="map-pin" label={t('settings.useLocation')} busy={busy} onPress={start} />}
      {failed && <Text role="alert" variant="note" tone="muted">{t('settings.locationFailed')}</Text>}
    </View>
  );
}

export function DetailsFields({ form }: { form: DetailsForm }) {
  return (
    <>
      <FormInput form={form} name="name" label={t('settings.name')} selectTextOnFocus />
      <PlaceField form={form} />
      <LocationField form={form} />
    </>
  );
}
