import type { DateTimeFieldProps } from './date-time-field';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Field, FieldBox } from './field';

/** The community picker has no web version, so this is the browser's own. Half-typed, it gives NaN. */
export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  const [initial] = useState(() => dayjs(value).format('YYYY-MM-DDTHH:mm'));
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <input
          type="datetime-local"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          className="min-h-12 w-full rounded-xl px-3.5 font-regular text-base text-ink scheme-light dark:scheme-dark"
          defaultValue={initial}
          onChange={event => onChange(dayjs(event.target.value).valueOf())}
        />
      </FieldBox>
    </Field>
  );
}
