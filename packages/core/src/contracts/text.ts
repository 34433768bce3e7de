import { z } from 'zod';

const CONTROL_OR_BROKEN = /[\p{Cc}\p{Cs}]/u;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\u2800]/u;
/** Spaces, and the zero-width and direction marks that come along with pasted text. */
const PADDING = /[ \u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/;

/** Text with nothing to see is empty. Joiners inside it stay, as emoji and several scripts need them. */
export function tidyText(text: string): string {
  if (!VISIBLE.test(text))
    return '';
  const line = text.normalize('NFC').replace(/\s+/g, ' ');
  let [start, end] = [0, line.length];
  while (PADDING.test(line.charAt(start)))
    start++;
  while (PADDING.test(line.charAt(end - 1)))
    end--;
  return line.slice(start, end);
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

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Must be an ISO 8601 time with its offset, such as 2027-01-31T09:00:00Z',
});
