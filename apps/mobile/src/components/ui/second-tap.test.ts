import { isSecondTap } from './second-tap';

const LEFT = { left: 0, right: 100, top: 0, bottom: 48 };
const RIGHT = { left: 106, right: 206, top: 0, bottom: 48 };
const WIDE = { left: 0, right: 206, top: 0, bottom: 48 };

const button = { repeats: false, guardMs: 500 };
const first = { x: 95, y: 24, at: 1000, control: button, frame: LEFT };
const next = changes => ({ ...first, at: 1200, control: { ...button }, ...changes });
const appeared = { ...button, appearedAfter: first };

it.each([
  ['another control in the same place', next({})],
  ['a wider control, a little to the side', next({ x: 110, frame: WIDE })],
  ['a control that has just appeared next to it', next({ x: 110, frame: RIGHT, control: appeared })],
  ['a control with a longer guard, after half a second', next({ at: 1700, control: { ...button, guardMs: 1000 } })],
  ['the same button', next({ control: button })],
])('ignores a quick tap on %s', (_what, tap) => {
  expect(isSecondTap(first, tap)).toBe(true);
});

it.each([
  ['a neighbour that was already there', next({ x: 110, frame: RIGHT })],
  ['a new control further away', next({ x: 200, frame: RIGHT, control: appeared })],
  ['another control in the same place, after half a second', next({ at: 1501 })],
])('counts a tap on %s', (_what, tap) => {
  expect(isSecondTap(first, tap)).toBe(false);
});

it('counts every quick tap on one switch', () => {
  const control = { ...button, repeats: true };
  expect(isSecondTap({ ...first, control }, next({ control }))).toBe(false);
});
