import { expect, it } from 'vitest';
import { tour } from '../browser/tour';

it.each([
  ['dark', { colorScheme: 'dark' }],
  ['large', { textSize: '26px' }],
])('every screen, %s, passes axe, fits the width and can be tapped', async (look, options) => {
  expect(await tour(look, options)).toEqual([]);
}, 480_000);
