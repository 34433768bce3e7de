import type { DateTimeFieldProps } from './date-time-field';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { FilledField, SecondTapCover, useFilledSize } from './field';

/** The community picker has no web version, so this is the browser's own. Half-typed, it gives NaN. */
export function DateTimeField({ value, onChange, ...field }: DateTimeFieldProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const [initial] = useState(() => dayjs(value).format('YYYY-MM-DDTHH:mm'));
  return (
    <FilledField {...field}>
      <input
        ref={inputRef}
        type="datetime-local"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        className="relative w-full rounded-xl px-3.5 font-regular text-base text-ink scheme-light dark:scheme-dark"
        style={useFilledSize()}
        defaultValue={initial}
        onChange={event => onChange(dayjs(event.target.value).valueOf())}
      />
      <SecondTapCover onPress={() => inputRef.current?.focus()} />
    </FilledField>
  );
}
