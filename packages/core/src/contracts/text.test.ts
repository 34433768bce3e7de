import { expect, it } from 'vitest';
import { typedLine } from './text';

const name = typedLine('Name', { min: 1, max: 24 });
const place = typedLine('Place', { min: 0, max: 60 });

it.each([
  ['a zero-width space', '\u200B'],
  ['joiners between spaces', '\u200D \u2060'],
  ['a Hangul filler', '\u3164'],
  ['a blank Braille cell', '\u2800'],
  ['a variation selector', '\uFE0F'],
])('takes %s as nothing typed', (_what, typed) => {
  expect(name.safeParse(typed).error.issues).toMatchObject([{ message: 'Enter a name' }]);
  expect(place.parse(typed)).toBe('');
});

it('drops the invisible marks that pasting leaves at the ends', () => {
  expect(name.parse('\u200B \u202ALobby\u202C\u200B')).toBe('Lobby');
});

it.each(['👨‍👩‍👧 room', 'Spa ❤️', 'خانه\u200Cها'])('keeps the invisible characters that shape %s', (typed) => {
  expect(name.parse(typed)).toBe(typed);
});
