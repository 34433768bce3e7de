import type { TimerForm } from '../hooks/use-timer-form';
import type { DraftField } from '../timer-draft';
import { DAY, HOUR } from '@scent/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { TimeWheels } from '@/components/ui/time-wheels';
import { formatTimeOfDay, formatWallDate, formatWallTime, formatWallWeekday } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { dayOn } from '@/lib/wall-clock';
import { endDayOf, endOfDraft, ENDS, possibleDays, startsLater } from '../timer-draft';
import { Choices } from './choices';

function dayChoices({ scene: { clock, now }, draft }: TimerForm, today: string) {
  const named = [today, t('timer.tomorrow')];
  return possibleDays(draft, clock, now).map((day, ahead) => (
    { value: day, label: named[ahead] ?? `${formatWallWeekday(day * DAY)} ${formatWallDate(day * DAY)}` }
  ));
}

function TimeInput({ form, field }: { form: TimerForm; field: DraftField }) {
  const [picking, setPicking] = useState(false);
  const value = form.draft[`${field}Time`];
  const onChange = (time: string) => form.change({ [`${field}Time`]: time });

  function toggleWheels() {
    Keyboard.dismiss();
    setPicking(!picking);
  }

  return (
    <>
      <Input
        label={t(`timer.time.${field}`)}
        placeholder={formatWallTime(18 * HOUR)}
        keyboardType="numbers-and-punctuation"
        value={value}
        onChangeText={onChange}
        invalid={form.errorOf(field) !== undefined}
        accessory={TimeWheels && (
          <IconButton icon={picking ? 'chevron-up' : 'clock'} label={t(`timer.pick.${field}`)} onPress={toggleWheels} />
        )}
      />
      {picking && TimeWheels && <TimeWheels value={value} onChange={time => onChange(formatTimeOfDay(time))} />}
    </>
  );
}

export function StartField({ form }: { form: TimerForm }) {
  return (
    <Field label={t('timer.start')} error={form.errorOf('start')}>
      <Choices<number | undefined>
        scrolls
        label={t('timer.start')}
        choices={[{ value: undefined, label: t('timer.now') }, ...dayChoices(form, t('timer.laterToday'))]}
        chosen={form.draft.startDay}
        onChoose={startDay => form.change({ startDay })}
      />
      {startsLater(form.draft) && <TimeInput form={form} field="start" />}
    </Field>
  );
}

export function EndField({ form }: { form: TimerForm }) {
  const { draft, scene: { clock, now } } = form;
  const words = draft.kind === 'off' ? 'timer.offEnds' : 'timer.ends';
  const label = t(`${words}.label`);
  return (
    <Field label={label} error={form.errorOf('end')}>
      <Choices
        label={label}
        choices={ENDS.map(value => ({ value, label: t(`${words}.${value}`) }))}
        chosen={endOfDraft(draft)}
        onChoose={end => form.change({ end })}
      />
      {endOfDraft(draft) === 'other' && (
        <>
          <Choices
            scrolls
            label={t('timer.endDay')}
            choices={dayChoices(form, t('timer.today'))}
            chosen={endDayOf(draft, dayOn(clock, now))}
            onChoose={endDay => form.change({ endDay })}
          />
          <TimeInput form={form} field="end" />
        </>
      )}
    </Field>
  );
}
