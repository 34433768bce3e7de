import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { codeIn, testServer } from '../../apps/server/src/testing/test-server';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';

it('acceptance 8 and 9: a guest controls the machine without the owner\'s controls, until the grant ends', async () => {
  const { stand, machine, phone } = await ownerWithMachine();
  const guest = await stand.signUp('Guest@Example.com ');
  const guestPhone = await stand.phone(guest);
  await phone.open('Hall');
  await phone.tap('Sharing');
  await phone.tap('Add guest');
  await phone.fill({ 'Guest\'s e-mail': 'guest@example.com', 'End': '2020-01-01T10:00' });
  await phone.tap('Share');
  await expect(phone.text('End must be after start')).toBeVisible();
  await phone.fill({ End: new Date(stand.clock.now() + 2 * MINUTE).toISOString().slice(0, 16) });
  await phone.tap('Share');
  await expect(phone.text('Active')).toBeVisible();

  await expect(guestPhone.text('Shared with me')).toBeVisible();
  await expect(guestPhone.card('Hall')).toContainText('Until');
  await guestPhone.tap('All on (1)');
  await expect.poll(machine.state).toMatchObject({ power: 'on' });
  await guestPhone.open('Hall');
  await expect(guestPhone.button(/^Schedule/)).toBeVisible();
  await expect(guestPhone.button(/Sharing|Settings|Remove|Name/)).toHaveCount(0);
  await guestPhone.tap(/^Oil/);
  await expect(guestPhone.text('Bottle capacity')).toBeVisible();
  await expect(guestPhone.button(/Reset|capacity/)).toHaveCount(0);

  await stand.clock.skip(2 * MINUTE);
  await expect(guestPhone.text('No machines yet')).toBeVisible();
  expect(await guestPhone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(machine.id);
  const refused = await guest.post(`/machines/${machine.id}/commands`, { id: crypto.randomUUID(), type: 'power', payload: { power: 'off' } });
  expect(refused).toMatchObject({ status: 403, body: { message: 'Access expired' } });
  await expect(phone.text('Expired')).toBeVisible();

  await phone.tap('Add guest');
  await expect(phone.field('Guest\'s e-mail')).toHaveValue('');
  await phone.fill({ 'Guest\'s e-mail': guest.email });
  await phone.tap('Share');
  await expect(guestPhone.card('Hall')).toBeVisible();
  await phone.tap(/^Revoke access/);
  await phone.tap('Revoke');
  await expect(guestPhone.card('Hall')).toBeHidden();
});

it('has a guest confirm their address with the mailed code before a shared machine appears', async () => {
  const stand = await standIn();
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const guest = await rig.signUp();
  await owner.patch(machine.path, { name: 'Hall' });
  await owner.post(`${machine.path}/grants`, rig.window(guest));
  const phone = await stand.phone();
  await phone.tap(/^Server/);
  await phone.fill({ 'Server address': rig.url });
  await phone.tap('Check and use');
  await expect(phone.sheet).toBeHidden();
  await phone.signIn(guest);

  await phone.tap('Confirm');
  await phone.tap('Send code');
  await expect(phone.text('A code is on its way')).toBeVisible();
  await phone.fill({ 'Code from the e-mail': codeIn(rig.mails[0]) });
  await phone.sheet.getByRole('button', { name: 'Confirm' }).click();
  await expect(phone.card('Hall')).toBeVisible();
});
