import { DAY } from '@scent/core';
import { it } from 'vitest';
import { expect } from './harness';
import { ownerWithMachine } from './owner-with-machine';

const STOPPED = 'The empty bottle stopped this machine';

it('10,000 s at level 5 leave 150 ml, and a reset fills the bottle', async () => {
  const { stand, machine, phone } = await ownerWithMachine();
  await phone.open('Hall');
  await phone.tap(/^Oil/);
  await expect(phone.text('—')).toBeVisible();
  await machine.do('work', { level: 5, seconds: 10_000 });
  await expect(phone.text(/^150 ml$/)).toBeVisible();
  await expect(phone.text(/^75 %$/)).toBeVisible();

  stand.clock.jump(2 * DAY);
  await phone.tap('Reset to full');
  await phone.sheet.getByRole('button', { name: 'Reset to full' }).click();
  await expect(phone.text(/^100 %$/)).toBeVisible();
  const today = new Date(stand.clock.now()).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
  await expect(phone.text(today)).toBeVisible();

  await phone.tap(/^Bottle capacity/);
  await phone.fill({ 'Capacity in ml': '187,5' });
  await phone.tap('Save');
  await expect(phone.text('Enter whole millilitres')).toBeVisible();
  await phone.fill({ 'Capacity in ml': '250 ml' });
  await phone.tap('Save');
  await expect(phone.button('Bottle capacity, 250 ml')).toBeVisible();
});

it('asks before a capacity that leaves nothing, and offers On once the stopped machine is refilled', async () => {
  const { owner, machine, phone } = await ownerWithMachine();
  await phone.power('Hall').click();
  await machine.do('work', { level: 6, seconds: 10_000 });
  await phone.open('Hall');
  await phone.tap(/^Oil/);
  await expect(phone.text(/^70 %$/)).toBeVisible();
  await phone.tap(/^Bottle capacity/);
  await phone.fill({ 'Capacity in ml': '50' });
  await phone.tap('Save');
  await expect(phone.sheet).toContainText('a bottle of 50 ml counts as empty');
  expect(await machine.state()).toMatchObject({ power: 'on' });

  await phone.tap('Cancel');
  await expect(phone.field('Capacity in ml')).toHaveValue('50');
  await phone.tap('Save');
  await phone.tap('Save and switch off');
  await expect.poll(machine.state).toMatchObject({ power: 'off' });

  await phone.tap('Reset to full');
  await phone.sheet.getByRole('button', { name: 'Reset to full' }).click();
  await expect(phone.text(STOPPED)).toBeVisible();
  await phone.tap('Back');
  await phone.tap(/^Oil/);
  await phone.tap('Switch on');
  await expect.poll(machine.state).toMatchObject({ power: 'on' });

  await machine.do('press-button');
  await expect.poll(async () => (await owner.get('/machines')).body.machines[0].power).toBe('off');
  await phone.tap('Back');
  await expect(phone.power('Hall')).not.toBeChecked();
  await phone.tap(/^Oil/);
  await expect(phone.button('Reset to full')).toBeVisible();
  await expect(phone.text(STOPPED)).toBeHidden();
});

it('says that the level dates from a backup', async () => {
  const { phone } = await ownerWithMachine();
  await phone.page.route('**/oil', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...await response.json(), levelAsOf: '2027-01-03T04:00:00Z' } });
  });
  await phone.open('Hall');
  await phone.tap(/^Oil/);
  await expect(phone.text('This level dates from 3 Jan 2027')).toBeVisible();
});
