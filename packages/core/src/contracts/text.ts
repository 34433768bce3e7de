import { z } from 'zod';

const CONTROL_OR_BROKEN = /[\p{Cc}\p{Cs}]/u;

export function tidyText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** One line that a person typed. Its length counts code points, so an emoji is not two letters. */
export function typedLine(label: string, { min, max }: { min: 0 | 1; max: number }) {
  return z.string(`${label} must be text`)
    .overwrite(tidyText)
    .refine(text => text.length >= min, `Enter a ${label.toLowerCase()}`)
    .refine(text => [...text].length <= max, `${label} can have at most ${max} characters`)
    .refine(text => !CONTROL_OR_BROKEN.test(text), `${label} has a character that can't be shown`)
    .meta({ minLength: min, maxLength: max });
}

export function wholeNumber(label: string, { min, max }: { min: number; max: number }) {
  const message = `${label} must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const uuidSchema = z.guid('Must be a UUID').toLowerCase();

/** Any id in a path or a command. One that we never gave out is simply not found. */
export const idSchema = z.string().regex(/^[\x20-\x7E]{1,64}$/, 'Must be an id').toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true, error: 'Must be an ISO 8601 time with its offset, such as 2027-01-31T09:00:00Z' });
