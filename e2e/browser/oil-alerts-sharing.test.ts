import { DAY, MINUTE } from '@scent/core';
import dayjs from 'dayjs';
import { it } from 'vitest';
import { codeIn, testServer } from '../../apps/server/src/testing/test-server';
import { expect, standIn } from './harness';

async function ownerWithMachine() {
  const stand = await standIn();
  const owner = await stand.signUp();
  const [machine] = await stand.addMachines(owner, { name: 'Hall' });
  const phone = await stand.phone(owner);
  await expect(phone.card('Hall')).toBeVisible();
  return { stand, owner, machine, phone };
}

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
  await expect(phone.field('Guest\'s e-mail')).toHaveValue('guest@example.com');
  await phone.fill({ End: new Date(stand.clock.now() + DAY).toISOString().slice(0, 16) });
  await phone.tap('Share');
  await expect(guestPhone.card('Hall')).toBeVisible();
  await phone.tap(/^Revoke access/);
  await phone.tap('Revoke');
  await expect(guestPhone.card('Hall')).toBeHidden();
});

it('acceptance 10: a pump fault gives a notification, an alert and a banner', async () => {
  const { machine, phone } = await ownerWithMachine();
  await machine.set({ fault: 'pump' });
  await expect(phone.toast).toContainText('Hall has a pump fault');
  await phone.tap('Alerts, 1 unread');
  await phone.tap(/^Hall has a pump fault, Unread/);
  await expect(phone.text(/^Pump fault\. /)).toBeVisible();
  await machine.set({ fault: 'none' });
  await expect(phone.text(/^Pump fault\. /)).toBeHidden();
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.button('Alerts, 0 unread')).toBeVisible();
});

it('keeps the Account toggle, and then shows an alert only on the bell', async () => {
  const { owner, machine, phone } = await ownerWithMachine();
  await phone.tap('Account');
  await phone.page.getByRole('switch', { name: 'Notifications' }).click();
  await phone.tap(/^Name/);
  await phone.fill({ Name: ' Night  desk ' });
  await phone.tap('Save');
  await expect(phone.button('Name, Night desk')).toBeVisible();
  expect((await owner.get('/me')).body).toMatchObject({ displayName: 'Night desk', notifications: false });

  await phone.tap('Back');
  const looked = phone.page.waitForResponse(/alerts\?limit/);
  await machine.set({ fault: 'fan' });
  await looked;
  await phone.tap('Alerts, 1 unread');
  await expect(phone.text('Hall has a fan fault')).toBeVisible();
  await expect(phone.toast).toBeHidden();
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

it('pages through many alerts, which come as one summary', async () => {
  const { stand, owner, phone } = await ownerWithMachine();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 60 });
  await rooms[0].set({ fault: 'fan' });
  await Promise.all(rooms.slice(1).map(room => room.set({ fault: 'pump' })));
  await expect(phone.toast).toContainText(/\d+ new alerts/);
  await phone.tap('Alerts, 60 unread');
  await phone.page.mouse.move(200, 500);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000);
    await expect(phone.text('Room 1 has a fan fault')).toBeVisible({ timeout: 300 });
  }).toPass();
  await phone.tap('Mark all as read');
  await expect(phone.button('Mark all as read')).toBeDisabled();
});

it('resets a password with the mailed code, which signs the other phone out', async () => {
  const { stand, owner, phone: oldPhone } = await ownerWithMachine();
  const phone = await stand.phone();
  await phone.tap('Forgot your password?');
  await phone.fill({ 'E-mail': owner.email });
  await phone.tap('Send code');
  await phone.fill({ 'Code from the e-mail': '00000000', 'New password': 'a brand new password' });
  await phone.tap('Set password');
  await expect(phone.text('That code is wrong')).toBeVisible();
  const [mail] = (await stand.sim.get('/outbox')).body.mails;
  await phone.fill({ 'Code from the e-mail': codeIn(mail) });
  await phone.tap('Set password');
  await expect(phone.card('Hall')).toBeVisible();
  await expect(oldPhone.text('Your sign-in has expired')).toBeVisible();
});
