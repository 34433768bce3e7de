import { standIn } from './harness';

export const PLACES = ['Bar', 'Floor 2', 'Floor 10', 'Garden', 'Gym', 'Lobby', 'Restaurant', 'Spa'];

export const powersOf = machines => Promise.all(machines.map(async machine => (await machine.state()).power));

/** An owner with 40 machines in 8 places, which are named "Bar 1" to "Spa 5". */
export async function hotel({ power = 'off' } = {}) {
  const stand = await standIn();
  const owner = await stand.signUp();
  const places = {};
  for (const place of PLACES.toReversed())
    places[place] = await stand.addMachines(owner, { name: place, place, count: 5, power });
  return { stand, owner, places, machines: PLACES.flatMap(place => places[place]) };
}

/** Counts the touches that reach the page from now on. */
export async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('pointerdown', () => window.taps++, { capture: true });
  });
  return () => page.evaluate(() => window.taps);
}

/** The names on the cards that are drawn, in reading order. The list recycles cards, so the page's order won't do. */
export function cardNames({ page }) {
  return page.getByTestId('machine-card').evaluateAll(cards => cards
    .filter(card => card.checkVisibility({ opacityProperty: true }))
    .map(card => ({ box: card.getBoundingClientRect(), label: card.querySelector('[aria-label]').ariaLabel }))
    .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
    .map(({ label }) => label.split(',')[0]));
}

export const tab = ({ page }, name) => page.getByRole('tab', { name, exact: typeof name === 'string' });

export const section = ({ page }, title) => page.getByTestId('section').filter({ hasText: title });

export const addressed = ({ page }) => page.getByTestId('addressed');

export async function search(phone, words) {
  if (!await phone.field('Search').isVisible())
    await phone.tap('Search');
  await phone.field('Search').fill(words);
}
