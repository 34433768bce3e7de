import { MINUTE, reportsTopic } from '@scent/core';
import { expect, it } from 'vitest';
import { PASSWORD, power, WAIT } from '../testing/http-client';
import { claimFor, connectAs } from '../testing/machines';
import { testServer } from '../testing/test-server';

const REPORT = JSON.stringify({ boot: 1, rev: 0, uptimeMs: 0, seq: 0, power: 'off' });
const register = (user, { serial }, extra) => user.post('/machines', { serial, timeZone: 'UTC', ...extra });

it('registers a machine only once it has reported under the caller\'s own claim', async () => {
  const rig = await testServer();
  const [owner, other] = [await rig.signUp(), await rig.signUp()];
  const binding = await claimFor(owner);
  const rival = await claimFor(other, binding.secret);
  const client = await connectAs(binding);
  expect(await register(owner, binding)).toMatchObject({ status: 409, body: { code: 'not_joined' } });

  await client.publishAsync(reportsTopic(binding.serial), REPORT, { qos: 1 });
  expect((await register(other, binding)).body.code).toBe('not_joined');
  await expect.poll(async () => (await register(owner, binding)).body)
    .toMatchObject({ name: `Diffuser ${binding.serial.slice(-4)}`, oilPercent: 100 });
  expect((await register(other, binding)).body)
    .toEqual({ code: 'owned_by_other', message: 'Machine belongs to another account' });
  await expect(connectAs(rival), 'a claim from before it was owned').rejects.toThrow(/Not authorized/);
  expect(JSON.stringify(await Promise.all(['machines', 'claims'].map(rig.rows)))).not.toContain(binding.claim);
});

it('voids a claim that is not used within 10 minutes, and keeps one that is', async () => {
  const rig = await testServer();
  const owner = await rig.signUp();
  const [used, unused] = [await claimFor(owner), await claimFor(owner)];
  await connectAs(used);
  rig.clock.jump(10 * MINUTE);
  await expect(connectAs(unused)).rejects.toThrow(/Not authorized/);
  expect((await connectAs(used)).connected).toBe(true);
});

it('keeps all data when the owner pairs a machine again, and ends the old password', async () => {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine({ boot: 40 });
  await owner.patch(machine.path, { name: 'Hall' });
  machine.diffuser.addWork(5, 10_000);
  await expect.poll(view).toMatchObject({ oilPercent: 75 });
  const old = { serial: machine.serial, ...machine.flash.binding };
  const fresh = await claimFor(owner, machine.flash.secret);
  expect((await register(owner, fresh, { claim: fresh.claim })).body.code).toBe('not_joined');

  machine.unplug();
  Object.assign(machine.flash, { boot: 0, binding: fresh });
  machine.plugIn();
  await expect.poll(async () => (await register(owner, fresh, { claim: fresh.claim })).body)
    .toMatchObject({ id: machine.id, name: 'Hall', oilPercent: 75, timeZone: 'Europe/Berlin' });
  expect((await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.machine.power).toBe('on');
  await expect(connectAs(old)).rejects.toThrow(/Not authorized/);
});

const SLOT = { start: '09:00', end: '17:00', workSec: 15, pauseSec: 120, days: [1], enabled: true };
const FIRST_OWNERS = { power: 'on', intensity: 9, slots: [SLOT] };
const FACTORY = { power: 'off', intensity: 5, slots: [] };

async function joinAs(user, machine) {
  machine.unplug();
  machine.flash.binding = await claimFor(user, machine.flash.secret);
  machine.plugIn();
}

async function firstSight(user, machine) {
  let answer;
  await expect.poll(async () => (answer = await register(user, machine)).status).toBe(200);
  return answer.body;
}

async function removedWhileUnplugged() {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine({ ...FIRST_OWNERS, name: 'Bedroom' });
  machine.unplug();
  await owner.delete(machine.path);
  return { rig, machine, buyer: await rig.signUp() };
}

it('gives a machine that missed its reset to the next owner with factory settings, and keeps its Wi-Fi', async () => {
  const { machine, buyer } = await removedWhileUnplugged();
  await joinAs(buyer, machine);
  const seen = await firstSight(buyer, machine);
  expect(seen).toMatchObject(FACTORY);
  expect(machine.flash).toMatchObject({ ...FACTORY, name: seen.name });
  expect([seen.missed, (await buyer.get('/activity')).body.entries]).toEqual([[], []]);
  expect([seen.id === machine.id, machine.flash.done.reset]).toEqual([false, undefined]);
  expect((await buyer.post(`/machines/${seen.id}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
});

it('shows nobody the old settings while the machine has them, through a second try at pairing too', async () => {
  const { rig, machine, buyer } = await removedWhileUnplugged();
  machine.conditions.withholdAcks = true;
  await joinAs(buyer, machine);
  await expect.poll(async () => JSON.parse((await rig.rows('machineStates'))[0].state).intensity).toBe(9);
  expect((await register(buyer, machine)).body.code).toBe('not_joined');

  machine.conditions.withholdAcks = false;
  await joinAs(buyer, machine);
  expect(await firstSight(buyer, machine)).toMatchObject(FACTORY);
});

it('leaves the settings of a machine that was owed no reset', async () => {
  const { view } = await (await testServer()).ownerWithMachine(FIRST_OWNERS);
  expect(await view()).toMatchObject(FIRST_OWNERS);
});

it('takes a fixed offset as the zone of an account and of a machine', async () => {
  const rig = await testServer();
  const account = { email: 'new@example.com', password: PASSWORD, timeZone: 'GMT+0530' };
  expect((await rig.nobody.post('/auth/register', account)).body.user.timeZone).toBe('+05:30');

  const { owner, machine } = await rig.ownerWithMachine();
  expect((await owner.patch(machine.path, { timeZone: 'UTC-3:30' })).body.timeZone).toBe('-03:30');
  await expect.poll(() => machine.diffuser.status.offsetMinutes).toBe(-210);
  for (const timeZone of ['+15:00', 'Mars/Olympus', 'constructor'])
    expect((await owner.patch(machine.path, { timeZone })).body).toMatchObject({ code: 'invalid', field: 'timeZone' });
});
