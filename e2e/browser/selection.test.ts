import { DAY } from '@scent/core';
import { it } from 'vitest';
import { expect, standIn } from './harness';
import { addressed, hotel, powersOf, search, tab } from './hotel';

const levelsOf = machines => Promise.all(machines.map(async machine => (await machine.state()).intensity));

it('sets the level of machines picked on two tabs and in a search, and says when their levels differ', async () => {
  const { stand, owner, places, machines } = await hotel();
  const phone = await stand.phone(owner);
  await tab(phone, 'Bar').click();
  await phone.card('Bar 1').click({ delay: 700 });
  await phone.open('Bar 2');
  await tab(phone, 'Floor 2').click();
  await phone.open('Floor 2 3');
  await tab(phone, 'All').click();
  await search(phone, 'spa 5');
  await phone.open('Spa 5');
  await expect(phone.text('4 selected')).toBeVisible();
  await expect(addressed(phone)).toHaveText('Includes 3 that aren\'t in view');

  await phone.tap('Level');
  await expect(phone.sheet).not.toContainText('differ');
  await phone.page.getByRole('slider').press('ArrowRight');
  await phone.tap('Set level 6');
  await expect(phone.result).toContainText('4 at level 6');
  const levels = await levelsOf(machines);
  expect(machines.filter((_, index) => levels[index] === 6))
    .toEqual([places.Bar[0], places.Bar[1], places['Floor 2'][2], places.Spa[4]]);

  await search(phone, 'spa');
  await phone.tap('Select all');
  await phone.tap('Level');
  await expect(phone.sheet).toContainText('Level of 8 machines');
  await expect(phone.sheet).toContainText('Their levels differ, from 5 to 6.');
  await phone.tap('Close');
  await phone.tap('Select none');
  await expect(phone.text('4 selected'), 'what was picked by hand stays').toBeVisible();
});

it('picks a whole place, forgets a machine that is removed, and ends on Back', async () => {
  const { stand, owner, places } = await hotel();
  const phone = await stand.phone(owner);
  await phone.tap('Select');
  await phone.tap('Select Bar');
  await expect(phone.text('5 selected')).toBeVisible();
  await phone.page.keyboard.press('Escape');
  await expect(phone.button('All on (40)')).toBeVisible();

  await phone.tap('Select');
  await expect(phone.button('On')).toBeDisabled();
  await phone.tap('Select Bar');
  await tab(phone, 'Garden').click();
  await phone.tap('Select all');
  await owner.delete(`/machines/${places.Bar[4].id}`);
  await expect(phone.text('9 selected')).toBeVisible();
  await phone.tap('On');
  await expect(phone.result).toContainText('9 on');
  expect(await powersOf([places.Bar[0], places.Garden[4], places.Gym[0]])).toEqual(['on', 'on', 'off']);
});

it('offers a selection only what can change its machines, and leaves the shared ones out', async () => {
  const stand = await standIn();
  const [owner, neighbour] = [await stand.signUp(), await stand.signUp()];
  await stand.addMachines(owner, { name: 'Room', place: 'Upstairs', count: 2 });
  const [lent] = await stand.addMachines(neighbour, { name: 'Lent', place: 'Next door' });
  const window = { startsAt: new Date().toISOString(), endsAt: new Date(Date.now() + DAY).toISOString() };
  await neighbour.post(`/machines/${lent.id}/grants`, { guestEmail: owner.email, canEditSchedule: false, ...window });
  const phone = await stand.phone(owner);

  await phone.tap('Select');
  await phone.tap('Select Shared with me');
  await expect(phone.button('Level')).toBeEnabled();
  await expect(phone.button('More')).toBeHidden();

  await phone.tap('Select all');
  await phone.tap('More');
  await phone.tap('Move to a place, Skips 1 shared with you');
  await expect(phone.sheet).toContainText('Move 2 machines');
  await phone.fill({ Place: 'Attic' });
  await phone.tap('Move');
  await expect(phone.toast).toContainText('2 moved to Attic');
  await expect(phone.card('Lent')).toContainText('Next door');

  for (const name of ['More', /^Set a schedule/, 'Add slot', 'Done', 'Apply to 2'])
    await phone.tap(name);
  await expect(phone.result).toContainText('2 saved');
  expect((await lent.state()).slots).toEqual([]);
});
