import type { SchemaForm } from '@/components/ui/use-schema-form';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Input } from '@/components/ui/input';
import { useFormField } from '@/components/ui/use-schema-form';
import { foldText } from '@/lib/fold-text';
import { t } from '@/lib/i18n';
import { placesOf } from '@/lib/places';
import { useControl } from '@/stores/machines/use-machines';

const SUGGESTIONS = 8;

/** A place as text, with the account's other places one tap away. */
export function PlaceField({ form }: { form: SchemaForm<{ place: string }> }) {
  const { entries } = useControl().store.getState();
  const { value, onChange, error } = useFormField(form, 'place');
  const [places] = useState(() => placesOf(Array.from(entries.values(), entry => entry.confirmed.place)));
  const current = foldText(value);
  const typed = value === form.defaults.place ? '' : current;
  const suggestions = places.filter(({ key }) => key && key !== current && key.includes(typed)).slice(0, SUGGESTIONS);
  return (
    <View className="gap-1">
      <Input
        label={t('settings.place')}
        value={value}
        onChangeText={onChange}
        error={error}
        onSubmitEditing={form.submit}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(({ key, name }) => <Chip key={key} label={name} onPress={() => onChange(name)} />)}
      </View>
    </View>
  );
}
