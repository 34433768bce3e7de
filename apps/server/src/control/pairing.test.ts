import { MINUTE, reportsTopic } from '@scent/core';
import { expect, it } from 'vitest';
import { power, WAIT } from '../testing/http-client';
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
  await expect.poll(async () => (await register(owner, binding)).body).toMatchObject({ name: `Diffuser ${binding.serial.slice(-4)}`, oilPercent: 100 });
  expect((await register(other, binding)).body).toEqual({ code: 'owned_by_other', message: 'Machine belongs to another account' });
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
  await expect.poll(async () => (await register(owner, fresh, { claim: fresh.claim })).body).toMatchObject({ id: machine.id, name: 'Hall', oilPercent: 75, timeZone: 'Europe/Berlin' });
  expect((await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body.machine.power).toBe('on');
  await expect(connectAs(old)).rejects.toThrow(/Not authorized/);
});

it('lets a removed machine go to a new owner, with nothing of the old one\'s and no reset', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  machine.unplug();
  await owner.delete(machine.path);
  const buyer = await rig.signUp();
  machine.flash.binding = await claimFor(buyer, machine.flash.secret);
  machine.plugIn();
  await expect.poll(async () => (await register(buyer, machine)).status).toBe(200);
  const [{ id }] = (await buyer.get('/machines')).body.machines;
  expect((await buyer.post(`/machines/${id}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
  expect([id === machine.id, machine.flash.done.reset]).toEqual([false, undefined]);
});
