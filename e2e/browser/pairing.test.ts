import { it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { expect, standIn } from './harness';

const ROUTER = { 'Network name': 'Demo', 'Wi-Fi password': 'demo-wifi' };

const choose = (phone, machine) => phone.tap(new RegExp(`Diffuser ${machine.serial.slice(-4)}`));

async function pair(phone, machine, wifi = ROUTER) {
  await phone.tap('Continue');
  await choose(phone, machine);
  await phone.fill(wifi);
  await phone.tap('Connect');
}

async function newOwner() {
  const stand = await standIn();
  const owner = await stand.signUp();
  const listed = async () => (await owner.get('/machines')).body.machines;
  return { stand, owner, listed };
}

it('an added machine appears online with its name and place, and the next keeps the Wi-Fi details', async () => {
  const { stand, owner, listed } = await newOwner();
  const [first, second] = await stand.addMachines(undefined, { count: 2 });
  const phone = await stand.phone(owner, {
    timezoneId: 'Asia/Tokyo',
    geolocation: { latitude: 35.68, longitude: 139.76 },
    permissions: ['geolocation'],
  });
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
  expect(await listed()).toMatchObject([
    { timeZone: 'Asia/Tokyo', lat: 35.68 },
    { name: `Diffuser ${second.serial.slice(-4)}`, place: 'Hall' },
  ]);
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('demo-wifi');
});

it('a wrong Wi-Fi password creates nothing, and the retry creates exactly one machine', async () => {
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
  await phone.fill({ 'Network name': 'Demo ', 'Wi-Fi password': 'ab'.repeat(32) });
  await expect(phone.text('This ends with a space')).toBeVisible();
  await expect(phone.text('This is a key of 64 hex digits')).toBeVisible();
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
  await expect(phone.text('Hall is on the new network')).toBeVisible();
  await phone.tap('Done');
  expect(await listed()).toMatchObject([{ id: machine.id, name: 'Hall', place: 'Home', power: 'on', connected: true }]);

  await phone.tap('Remove machine');
  await phone.sheet.getByRole('button', { name: 'Remove machine' }).click();
  await expect(phone.text('No machines yet')).toBeVisible();
  await expect.poll(machine.state).toMatchObject({ bound: false, power: 'off' });
});

async function changeWifiOfHall(stand, owner) {
  const phone = await stand.phone(owner);
  await phone.open('Hall');
  await phone.tap('Settings');
  await phone.tap('Change Wi-Fi');
  return phone;
}

it('gives the next machine the new Wi-Fi details in two taps, and offers only one\'s own', async () => {
  const { stand, owner } = await newOwner();
  const [hall] = await stand.addMachines(owner, { name: 'Hall' });
  const [bar] = await stand.addMachines(owner, { name: 'Bar' });
  for (const machine of [hall, bar]) {
    await machine.set({ wifi: { ssid: 'New router', password: 'new password' } });
    await machine.do('hold-button');
  }
  const phone = await changeWifiOfHall(stand, owner);
  await pair(phone, hall, { 'Network name': 'New router', 'Wi-Fi password': 'new password' });
  await phone.tap('Next machine');
  await expect(phone.button(/signal$/)).toHaveText([/^.?Bar/]);
  await phone.tap(/^Bar,/);
  await expect(phone.text('Bar is on the new network')).toBeVisible();
});

it('never takes an earlier attempt\'s success for that of other Wi-Fi details', async () => {
  const { stand, owner, listed } = await newOwner();
  const [machine] = await stand.addMachines(owner, { name: 'Hall' });
  await machine.do('hold-button');
  const phone = await changeWifiOfHall(stand, owner);
  // The phone hears nothing of the first attempt's end.
  await phone.page.route(`${stand.url}/machines`, route => route.abort());
  await pair(phone, machine);
  await expect(phone.page.getByLabel(/^Sending the settings, done/)).toBeVisible();
  await phone.tap('Back');
  await expect.poll(listed).toMatchObject([{ connected: true }]);
  await expect.poll(machine.state).toMatchObject({ pairing: false });
  await phone.page.unrouteAll();

  await machine.set({ wifi: { ssid: 'Other', password: 'demo-wifi' } });
  await phone.fill({ 'Network name': 'Other' });
  await phone.tap('Connect');
  await expect(phone.text('had already joined “Demo”')).toBeVisible();
  await machine.do('hold-button');
  await phone.tap('Retry');
  await expect(phone.text('Hall is on the new network')).toBeVisible();
  await expect.poll(machine.state).toMatchObject({ pairing: false });
});

it('finishes when every answer to the registration is lost, and asks before a typed name is dropped', async () => {
  const { stand, owner, listed } = await newOwner();
  const [machine] = await stand.addMachines();
  const phone = await stand.phone(owner);
  await phone.page.route(`${stand.url}/machines`, async (route) => {
    if (route.request().method() !== 'POST')
      return route.continue();
    await route.fetch();
    await route.abort();
  });
  await phone.tap('Add machine');
  await pair(phone, machine);
  await phone.fill({ Name: 'Hall' });

  await phone.tap('Back');
  await expect(phone.sheet).toContainText('The machine is added');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await expect(phone.card('Hall')).toBeVisible();
  expect(await listed()).toHaveLength(1);
});

it('goes back one step at a time with Android\'s Back, and keeps what was typed', async () => {
  const { stand, owner } = await newOwner();
  const [machine] = await stand.addMachines();
  await machine.set({ pairingScript: 'timeout' });
  const phone = await stand.phone(owner);
  const pressBack = () => phone.page.keyboard.press('Escape');
  await phone.tap('Add machine');
  await pair(phone, machine);
  await expect(phone.text('Step 4 of 5')).toBeVisible();

  await pressBack();
  await phone.fill({ 'Network name': 'Half typed' });
  await phone.field('Network name').blur();
  await pressBack();
  await expect(phone.text('Step 2 of 5')).toBeVisible();
  await pressBack();
  await phone.tap('Continue');
  await choose(phone, machine);
  await expect(phone.field('Network name')).toHaveValue('Half typed');
});

it.each(['+05:30', 'Asia/Newtown'])('pairs from a phone whose zone is %s, with its offset', async (zone) => {
  const { stand, owner, listed } = await newOwner();
  const [machine] = await stand.addMachines();
  const phone = await stand.phone(undefined, { timezoneId: 'Asia/Kolkata' });
  await phone.page.evaluate((timeZone) => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), timeZone };
    };
  }, zone);
  await phone.signIn(owner);
  await phone.tap('Add machine');
  await pair(phone, machine);
  await expect(phone.text('Name your machine')).toBeVisible();
  expect(await listed()).toMatchObject([{ timeZone: '+05:30' }]);
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: 330 });
  expect((await owner.get('/me')).body.timeZone).toBe('+05:30');
});
