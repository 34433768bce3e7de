import { toASCII, toUnicode } from 'tr46';
import isEmail from 'validator/lib/isEmail.js';
import { z } from 'zod';
import { tidyText } from './text';

const NOT_AN_ADDRESS = 'Enter an e-mail address, such as name@example.com';
const TOO_LONG = 'That e-mail address is too long';
const MAX_LENGTH = 254;

// Between quotes the rule would let line breaks and angle brackets into a mail's envelope.
const RULE = { ignore_max_length: true, blacklisted_chars: '\\x00-\\x1F\\x7F<>' };

function withDomain(email: string, respell: (domain: string) => string | null): string {
  const start = email.lastIndexOf('@') + 1;
  const domain = email.slice(start);
  return email.slice(0, start) + (respell(domain) ?? domain);
}

/** Every spelling of an address becomes one: lower case, with its domain in ASCII, as mail servers route it. */
const spellingSchema = z.string('Enter an e-mail address')
  .overwrite(typed => tidyText(typed.toLowerCase()))
  .max(MAX_LENGTH, { error: TOO_LONG, abort: true })
  .overwrite(email => withDomain(email, toASCII))
  .max(MAX_LENGTH, { error: TOO_LONG, abort: true })
  // Nothing is left to encode unless the domain has no ASCII form.
  .regex(/@[\w.-]+$/, { error: NOT_AN_ADDRESS, abort: true });

export const emailSchema = spellingSchema.refine(email => isEmail(email, RULE), NOT_AN_ADDRESS);

/** For signing in, where a stricter rule must not lock out an account that exists. */
export const accountEmailSchema = spellingSchema
  .refine(email => isEmail(email, RULE) || z.regexes.email.test(email), NOT_AN_ADDRESS);

/** As people write it: a@müller.example for a@xn--mller-kva.example. */
export function readableEmail(email: string): string {
  return withDomain(email, (ascii) => {
    const { domain, error } = toUnicode(ascii);
    return error ? null : domain;
  });
}
