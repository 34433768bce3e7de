import { MINUTE } from '@scent/core';
import { it } from 'vitest';
import { expect, standIn } from './harness';
import { ownerWithMachine } from './owner-with-machine';

const firstMachineOf = async owner => (await owner.get('/machines')).body.machines[0];

it('the zone stays when the phone travels, and summer time is pushed by itself', async () => {
  const stand = await standIn({ start: '2027-03-28T00:57:00Z' });
  const owner = await stand.signUp();
  const [machine] = await stand.addMachines(owner, { name: 'Hall', timeZone: 'Europe/Berlin' });
  const phone = await stand.phone(owner, { timezoneId: 'America/New_York' });
  await machine.do('reboot');
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: 60 });
  await stand.clock.skip(4 * MINUTE);
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: 120 });
  await phone.open('Hall');
  await expect(phone.text(/Machine time 03:0/)).toBeVisible();
  expect(await firstMachineOf(owner)).toMatchObject({ timeZone: 'Europe/Berlin' });

  await phone.tap('Settings');
  await phone.tap(/Use this phone's time zone/);
  await expect(phone.sheet).toContainText('will follow the clock of America/New_York instead of Europe/Berlin');
  expect(await firstMachineOf(owner)).toMatchObject({ timeZone: 'Europe/Berlin' });
  await phone.tap('Change time zone');
  await expect(phone.button(/Use this phone's time zone/)).toBeHidden();
  await expect.poll(machine.state).toMatchObject({ offsetMinutes: -240 });
});

it('saves only what was changed, and waits for a location that is still coming', async () => {
  const { owner, machine, phone } = await ownerWithMachine();
  await phone.page.context().grantPermissions(['geolocation']);
  await phone.page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (answer) => {
      window.giveFix = () => answer({ coords: { latitude: 52.52, longitude: 13.4 }, timestamp: Date.now() });
    };
  });
  await phone.open('Hall');
  await phone.tap('Settings');
  await phone.tap(/^Name/);
  await owner.patch(`/machines/${machine.id}`, { name: 'Renamed elsewhere' });

  await phone.fill({ Place: 'Berlin' });
  await phone.tap('Use current location');
  await phone.tap('Save');
  await expect(phone.button('Save')).toHaveAttribute('aria-busy', 'true');
  await phone.page.evaluate(() => window.giveFix());
  await expect(phone.sheet).toBeHidden();
  expect(await firstMachineOf(owner)).toMatchObject({ name: 'Renamed elsewhere', place: 'Berlin', lat: 52.52 });
});
