import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';

const ROUTER = { 'Network name': 'Demo', 'Wi-Fi password': 'demo-wifi' };

const choose = (phone, machine) => phone.tap(new RegExp(`^Diffuser ${machine.serial.slice(-4)}`));

async function pair(phone, machine, wifi = ROUTER) {
  await phone.tap('Continue');
  await choose(phone, machine);
  await phone.fill(wifi);
  await phone.tap('Connect');
}

async function newOwner(options) {
  const stand = await standIn(options);
  const owner = await stand.signUp();
  const listed = async () => (await owner.get('/machines')).body.machines;
  return { stand, owner, listed };
}

it('acceptance 2: an added machine appears online with its name and place, and the next keeps the Wi-Fi details', async () => {
  const { stand, owner, listed } = await newOwner();
  const [first, second] = await stand.addMachines(undefined, { count: 2 });
  const phone = await stand.phone(owner, { timezoneId: 'Asia/Tokyo', geolocation: { latitude: 35.68, longitude: 139.76 }, permissions: ['geolocation'] });
  await phone.tap('Add machine');
  await pair(phone, first);
  await phone.fill({ Name: '玄関 🌸', Place: 'Hall' });
  await phone.tap('Use current location');
  await expect(phone.text('35.6800, 139.7600')).toBeVisible();
  await phone.tap('Save and add another');

  await choose(phone, second);
  await expect(phone.field('Network name')).toHaveValue('Demo');
  await phone.tap('Connect');
  await phone.tap('Hall');
  await phone.tap('Save');
  await expect(phone.card('玄関 🌸').getByRole('button')).toHaveAccessibleName(/玄関 🌸, Hall, Off.*Online/);
  expect(await listed()).toMatchObject([{ timeZone: 'Asia/Tokyo', lat: 35.68 }, { name: `Diffuser ${second.serial.slice(-4)}`, place: 'Hall' }]);
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('demo-wifi');
});

it('acceptance 3: a wrong Wi-Fi password creates nothing, and the retry creates exactly one machine', async () => {
  const { stand, owner, listed } = await newOwner();
  const [machine] = await stand.addMachines();
  const phone = await stand.phone(owner);
  await phone.tap('Add machine');
  await pair(phone, machine, { ...ROUTER, 'Wi-Fi password': 'not the password' });
  await expect(phone.text('Wrong password')).toBeVisible();
  expect(await listed()).toEqual([]);

  await phone.tap('Retry');
  await phone.fill({ 'Network name': 'é'.repeat(17) });
  await phone.tap('Connect');
  await expect(phone.text('at most 32 bytes')).toBeVisible();
  await phone.fill(ROUTER);
  await phone.tap('Connect');
  await expect(phone.text('Name your machine')).toBeVisible();
  expect(await listed()).toHaveLength(1);
});

it('refuses another account\'s machine, changes Wi-Fi keeping everything, and removes a machine', async () => {
  const { stand, owner, listed } = await newOwner();
  const [machine] = await stand.addMachines(owner, { name: 'Hall', place: 'Home', power: 'on' });
  await machine.do('hold-button');
  const stranger = await stand.phone(DEMO_ACCOUNT);
  await stranger.tap('Add machine');
  await pair(stranger, machine);
  await expect(stranger.text('Machine belongs to another account')).toBeVisible();

  await machine.set({ wifi: { ssid: 'New router', password: '' } });
  const phone = await stand.phone(owner);
  await phone.open('Hall');
  await phone.tap('Settings');
  await phone.tap('Change Wi-Fi');
  await pair(phone, machine, { 'Network name': 'New router' });
  await expect(phone.toast).toContainText('Hall is on the new network');
  expect(await listed()).toMatchObject([{ id: machine.id, name: 'Hall', place: 'Home', power: 'on', connected: true }]);

  await phone.tap('Remove machine');
  await phone.sheet.getByRole('button', { name: 'Remove machine' }).click();
  await expect(phone.text('No machines yet')).toBeVisible();
  await expect.poll(machine.state).toMatchObject({ bound: false, power: 'off' });
});

async function addSlot(phone, times) {
  await phone.tap('Add slot');
  await phone.fill(times);
  await phone.tap('Done');
}

it('acceptance 5: overlapping slots block the save; a failed save keeps what was typed', async () => {
  const stand = await standIn({ start: '2027-01-11T06:00:00Z' });
  const { Reception } = await stand.demoMachines();
  const phone = await stand.phone(DEMO_ACCOUNT);
  await phone.open('Reception');
  await phone.tap(/^Schedule/);
  await addSlot(phone, { Start: '9:00', End: '12:00' });
  await addSlot(phone, { Start: '22:00', End: '02:00' });
  await expect(phone.text(/End must be after start.*22:00–24:00 and 00:00–02:00/)).toBeVisible();
  await phone.fill({ Start: '11:00', End: '24:00' });
  await phone.tap('Done');
  await expect(phone.text('Slots 1 and 2 overlap on Monday')).toBeVisible();
  await expect(phone.button('Save')).toBeDisabled();

  await phone.tap(/^Edit slot 2/);
  await phone.fill({ Start: '12:00' });
  await phone.tap('Done');
  await Reception.set({ withholdAcks: true });
  await phone.tap('Save');
  await expect(phone.toast).toContainText('Machine didn\'t respond');
  await expect(phone.text('12:00–24:00')).toBeVisible();

  await Reception.set({ withholdAcks: false });
  await phone.tap('Save');
  await expect(phone.toast).toContainText('Schedule saved');
  expect((await Reception.state()).slots).toMatchObject([{ start: '09:00', end: '12:00' }, { start: '12:00', end: '24:00' }]);

  for (const _slot of [2, 1]) {
    await phone.tap(/^Edit slot 1/);
    await phone.tap('Delete slot');
  }
  await expect(phone.sheet).toContainText('will work all day');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Discard changes');
  await expect(phone.text('Next run Mon 09:00')).toBeVisible();
});

it('acceptance 11: the zone stays when the phone travels, and summer time is pushed by itself', async () => {
  const { stand, owner, listed } = await newOwner({ start: '2027-03-28T00:57:00Z' });
  const [machine] = await stand.addMachines(owner, { name: 'Hall', timeZone: 'Europe/Berlin' });
  const phone = await stand.phone(owner, { timezoneId: 'America/New_York' });
  await machine.do('reboot');
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: 60 });
  await stand.clock.skip(4 * MINUTE);
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: 120 });
  await phone.open('Hall');
  await expect(phone.text(/Machine time Sun 03:0/)).toBeVisible();
  expect(await listed()).toMatchObject([{ timeZone: 'Europe/Berlin' }]);

  await phone.tap('Settings');
  await phone.tap(/Use this phone's time zone/);
  await expect(phone.button(/Use this phone's time zone/)).toBeHidden();
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: -240 });
});
