import type { Slot } from '@scent/core';
import { slotSchema, WEEKDAY_NAMES } from '@scent/core';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ErrorText, Field } from '@/components/ui/field';
import { FormInput, FormSubmit } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { useFormField, useSchemaForm } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { TimeWheels } from './time-wheels';

const typedSeconds = z.string().transform(typed => Number(/^\s*(\d+)(?:[.,]0)?\s*(?:(?:s|sec|seconds)\s*)?$/i.exec(typed)?.[1]));

const slotFormSchema = z.object({ start: z.string(), end: z.string(), workSec: typedSeconds, pauseSec: typedSeconds, days: z.array(z.number()), enabled: z.boolean() })
  .pipe(slotSchema);

type SlotSheetProps = { title: string; slot: Slot; onDone: (slot: Slot) => void; onDelete?: () => void; onClose: () => void };

export function SlotSheet({ title, slot, onDone, onDelete, onClose }: SlotSheetProps) {
  const form = useSchemaForm({ schema: slotFormSchema, defaults: { ...slot, workSec: String(slot.workSec), pauseSec: String(slot.pauseSec) }, onSubmit: onDone });
  const times = { start: useFormField(form, 'start'), end: useFormField(form, 'end') };
  const days = useFormField(form, 'days');
  const [picking, setPicking] = useState<keyof typeof times>();

  function toggleWheels(name: keyof typeof times) {
    Keyboard.dismiss();
    setPicking(picking === name ? undefined : name);
  }

  return (
    <Sheet fixed title={title} edited={form.edited} onClose={onClose}>
      <View className="flex-row gap-3">
        {(['start', 'end'] as const).map(name => (
          <Input
            key={name}
            label={t(`schedule.${name}`)}
            className="flex-1"
            keyboardType="numbers-and-punctuation"
            value={times[name].value}
            onChangeText={times[name].onChange}
            invalid={Boolean(times[name].error)}
            accessory={TimeWheels && <IconButton icon={picking === name ? 'chevron-up' : 'clock'} label={t(`schedule.pick.${name}`)} onPress={() => toggleWheels(name)} />}
          />
        ))}
      </View>
      <ErrorText>{times.start.error ?? times.end.error}</ErrorText>
      {picking && TimeWheels && <TimeWheels key={picking} value={times[picking].value} onChange={times[picking].onChange} />}
      <View className="flex-row gap-3">
        <FormInput form={form} name="workSec" label={t('schedule.work')} className="flex-1" keyboardType="number-pad" />
        <FormInput form={form} name="pauseSec" label={t('schedule.pause')} className="flex-1" keyboardType="number-pad" />
      </View>
      <Field label={t('schedule.days')} error={days.error}>
        <View className="flex-row flex-wrap gap-x-2">
          {WEEKDAY_NAMES.map((name, index) => {
            const day = index + 1;
            const selected = days.value.includes(day);
            const toggle = () => days.onChange(selected ? days.value.filter(other => other !== day) : [...days.value, day].sort());
            return <Chip key={name} role="checkbox" aria-label={name} label={name.slice(0, 3)} selected={selected} onPress={toggle} />;
          })}
        </View>
      </Field>
      <FormSubmit form={form} label={t('common.done')} />
      {onDelete && <Button variant="danger" label={t('schedule.delete')} onPress={onDelete} />}
    </Sheet>
  );
}
