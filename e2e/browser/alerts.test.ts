import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';

it('a pump fault gives a notification, an alert and a banner', async () => {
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
  await phone.tap('Menu');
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

it('marks an alert read when it is viewed from its notice, and says so when it is over', async () => {
  const { machine, phone } = await ownerWithMachine();
  await machine.set({ fault: 'pump' });
  await phone.toast.getByRole('button', { name: 'View' }).click();
  await expect(phone.text(/^Pump fault\. /)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Alerts, 0 unread');
  await expect(phone.button(/^Hall has a pump fault, \d/)).toBeVisible();
  await machine.set({ fault: 'none' });
  await expect(phone.button(/^Hall has a pump fault, Over/)).toBeVisible();
});

it('shows an outage as one row, which follows the machines as they return', async () => {
  const stand = await standIn();
  const owner = await stand.signUp();
  const rooms = await stand.addMachines(owner, { name: 'Room', count: 12 });
  await rooms[0].set({ fault: 'fan' });
  await Promise.all(rooms.map(room => room.do('unplug')));
  await stand.clock.skip(11 * MINUTE);
  const phone = await stand.phone(owner);
  await phone.tap('Alerts, 13 unread');
  await expect(phone.button(/offline/)).toHaveCount(1);

  await Promise.all(rooms.slice(1).map(room => room.do('plug-in')));
  await phone.tap(/^12 machines went offline, Unread · 1 still offline/);
  await phone.sheet.getByRole('button', { name: /^Room 1 is offline/ }).click();
  await expect(phone.text(/^Offline since/)).toBeVisible();
  await phone.tap('Back');
  await expect(phone.button(/^12 machines went offline, 1 still offline/)).toBeVisible();
  await expect(phone.button(/^Room 1 has a fan fault, Unread · \d/)).toBeVisible();
});

it('drops the alerts of a machine that another phone removed, also those already read', async () => {
  const { stand, owner, machine, phone } = await ownerWithMachine();
  const [study] = await stand.addMachines(owner, { name: 'Study' });
  await machine.set({ fault: 'pump' });
  await expect(phone.button('Alerts, 1 unread')).toBeVisible();
  await study.set({ fault: 'fan' });
  await phone.tap('Alerts, 2 unread');
  await phone.tap('Mark all as read');
  await expect(phone.button('Mark all as read')).toBeDisabled();

  await owner.delete(`/machines/${machine.id}`);
  await expect(phone.button(/^Hall has a pump fault/)).toBeHidden();
  await expect(phone.button(/^Study has a fan fault/)).toBeVisible();
});
