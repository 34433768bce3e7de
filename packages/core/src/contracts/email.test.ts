import { expect, it } from 'vitest';
import { signInSchema } from './account';
import { emailSchema, readableEmail } from './email';

it.each([
  'b&b@example.com',
  'o\'neil+spa@example.co.uk',
  'a=b/c#d@example.com',
  '"front desk"@example.com',
  'jürgen@example.com',
  'a@müller.example',
  'a@straße.example',
  '用户@例子.中国',
])('takes %s, and shows it as it was written', (email) => {
  expect(readableEmail(emailSchema.parse(email))).toBe(email);
});

it.each([
  ['with its umlaut', 'a@müller.example'],
  ['in capitals, with spaces around it', ' A@MÜLLER.Example '],
  ['with a combining umlaut', 'a@mu\u0308ller.example'],
  ['in punycode', 'a@XN--mller-kva.example'],
  ['in full-width letters', 'a@ｍüller。example'],
  ['pasted with invisible marks', '\u202Aa@müller.example\u200B'],
])('reads an address %s as the same one', (_how, typed) => {
  expect(emailSchema.parse(typed)).toBe('a@xn--mller-kva.example');
});

it.each([
  '',
  'anna',
  'anna@example',
  'anna@exam ple.com',
  'anna@example.com, bob@example.com',
  'Anna <anna@example.com>',
  '"a>b"@example.com',
  '"a\u0001b"@example.com',
  'a..b@example.com',
  'a@\uFFFD.example',
])('refuses %j with one message', (typed) => {
  expect(emailSchema.safeParse(typed).error.issues).toMatchObject([{ message: expect.stringMatching(/^Enter an/) }]);
});

it('refuses an address that is too long as typed, or once encoded', () => {
  for (const typed of [`${'a'.repeat(250)}@example.com`, `${'a'.repeat(235)}@müller.example`])
    expect(emailSchema.safeParse(typed).error.issues).toMatchObject([{ message: 'That e-mail address is too long' }]);
});

it('signs in an address that an account may have, though no new account can take it', () => {
  expect(emailSchema.safeParse('a@b-.com').success).toBe(false);
  expect(signInSchema.parse({ email: 'a@b-.com', password: 'x' }).email).toBe('a@b-.com');
});
