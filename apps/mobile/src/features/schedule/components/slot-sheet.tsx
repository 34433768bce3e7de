import type { Slot } from '@scent/core';
import { ALL_DAY_RHYTHM, plainDigits, slotSchema } from '@scent/core';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { Button, IconButton } from '@/components/ui/button';
import { ErrorText, Field } from '@/components/ui/field';
import { FormInput, FormSubmit } from '@/components/ui/form';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { TimeWheels } from '@/components/ui/time-wheels';
import { useFormField, useSchemaForm } from '@/components/ui/use-schema-form';
import { formatTimeOfDay } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { readTime } from '@/lib/typed-time';
import { withoutSlot, withSlot } from '../slot-list';
import { DayPicker } from './day-picker';

const NEW_SLOT: Slot = { start: '09:00', end: '17:00', ...ALL_DAY_RHYTHM, days: [1, 2, 3, 4, 5], enabled: true };

const SECONDS_INPUT = { className: 'flex-1', keyboardType: 'number-pad' } as const;
const TYPED_SECONDS = /^\s*(\d+)(?:[.,]0)?\s*(?:(?:s|sec|seconds)\s*)?$/i;
const typedSeconds = z.string().transform(typed => Number(TYPED_SECONDS.exec(plainDigits(typed))?.[1]));
// What can't be read goes on as it is, to be refused with the slot's own message.
const typedTime = z.string().transform(typed => readTime(typed) ?? typed);

const slotFormSchema = z.object({
  start: typedTime,
  end: typedTime,
  workSec: typedSeconds,
  pauseSec: typedSeconds,
  days: z.array(z.number()),
  enabled: z.boolean(),
}).pipe(slotSchema);

type SlotSheetProps = {
  slots: Slot[];
  /** One past the last is a new slot. */
  index: number;
  /** Gets the whole list, with the slot changed, added or deleted. */
  onDone: (slots: Slot[]) => void;
  onClose: () => void;
};

export function SlotSheet({ slots, index, onDone, onClose }: SlotSheetProps) {
  const slot = slots[index] ?? NEW_SLOT;
  const form = useSchemaForm({
    schema: slotFormSchema,
    defaults: {
      ...slot,
      start: formatTimeOfDay(slot.start),
      end: formatTimeOfDay(slot.end),
      workSec: String(slot.workSec),
      pauseSec: String(slot.pauseSec),
    },
    onSubmit: typed => onDone(withSlot(slots, index, typed)),
  });
  const times = { start: useFormField(form, 'start'), end: useFormField(form, 'end') };
  const days = useFormField(form, 'days');
  const [picking, setPicking] = useState<keyof typeof times>();

  function toggleWheels(name: keyof typeof times) {
    Keyboard.dismiss();
    setPicking(picking === name ? undefined : name);
  }

  return (
    <Sheet fixed title={t('schedule.slot', { number: index + 1 })} edited={form.edited} onClose={onClose}>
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
            accessory={TimeWheels && (
              <IconButton
                icon={picking === name ? 'chevron-up' : 'clock'}
                label={t(`schedule.pick.${name}`)}
                onPress={() => toggleWheels(name)}
              />
            )}
          />
        ))}
      </View>
      <ErrorText>{times.start.error ?? times.end.error}</ErrorText>
      {picking && TimeWheels && (
        <TimeWheels
          key={picking}
          value={times[picking].value}
          onChange={time => times[picking].onChange(formatTimeOfDay(time))}
        />
      )}
      <View className="flex-row gap-3">
        <FormInput form={form} name="workSec" label={t('schedule.work')} {...SECONDS_INPUT} />
        <FormInput form={form} name="pauseSec" label={t('schedule.pause')} {...SECONDS_INPUT} />
      </View>
      <Field label={t('schedule.days')} error={days.error}>
        <DayPicker days={days.value} onChange={days.onChange} />
      </Field>
      <FormSubmit form={form} label={t('common.done')} />
      {index < slots.length && (
        <Button variant="danger" label={t('schedule.delete')} onPress={() => onDone(withoutSlot(slots, index))} />
      )}
    </Sheet>
  );
}
