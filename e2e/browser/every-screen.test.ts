import { expect, it } from 'vitest';
import { tour } from './tour';

it.each([
  ['light', { colorScheme: 'light' }],
  ['small', { viewport: { width: 320, height: 568 } }],
])('every screen, %s, passes axe, fits the width and can be tapped', async (look, options) => {
  expect(await tour(look, options)).toEqual([]);
}, 480_000);
