import { DAY } from '@scent/core';
import dayjs from 'dayjs';
import { it } from 'vitest';
import { expect } from './harness';
import { ownerWithMachine } from './owner-with-machine';

it('acceptance 6 and 7: 10,000 s at level 5 leave 150 ml, and a reset fills the bottle', async () => {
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
  await expect(phone.text(dayjs(new Date(stand.clock.now()).toISOString().slice(0, 10)).format('D MMM YYYY'))).toBeVisible();

  await phone.tap(/^Bottle capacity/);
  await phone.fill({ 'Capacity in ml': '187,5' });
  await phone.tap('Save');
  await expect(phone.text('Enter whole millilitres')).toBeVisible();
  await phone.fill({ 'Capacity in ml': '250 ml' });
  await phone.tap('Save');
  await expect(phone.button('Bottle capacity, 250 ml')).toBeVisible();
});
