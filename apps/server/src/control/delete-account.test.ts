import { SECOND } from '@scent/core';
import { expect, it } from 'vitest';
import { heldAfter, PASSWORD, power, WAIT } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

const deleteAccount = user => user.post('/me/delete', { password: PASSWORD });

/** Asks the database for its tables, so that one added later is looked at too. */
async function everythingStored(rig) {
  const tables = await rig.context().db.sql.introspection.getTables();
  const names = [...new Set(tables.map(({ name }) => name))];
  return JSON.stringify(await Promise.all(names.map(async name => [name, await rig.rows(name)])));
}

it('removes the account\'s machines as Remove does, and frees its address', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const guest = await rig.confirmedUser();
  await owner.post(`${machine.path}/grants`, rig.window(guest));
  const poll = guest.get('/machines', heldAfter(await guest.get('/machines'), 20));

  expect((await deleteAccount(owner)).status).toBe(204);
  expect((await poll).body.machines).toEqual([]);
  await expect.poll(() => machine.flash.binding).toBeFalsy();
  expect((await owner.get('/me')).status).toBe(401);
  expect((await (await rig.signUp(owner.email)).get('/machines')).body.machines).toEqual([]);
});

it('leaves nothing of the person, as an owner or as a guest, also on machines that are away', async () => {
  const rig = await testServer();
  const user = await rig.confirmedUser('leaving@example.com');
  await user.patch('/me', { displayName: 'Leaving Person' });
  const kept = await pairedMachine(user, { clock: rig.clock });
  const removed = await pairedMachine(user, { clock: rig.clock });
  await user.patch(kept.path, { name: 'Private bedroom' });
  await user.post(`${kept.path}/grants`, rig.window({ email: 'their.friend@example.com' }));
  await user.post(`${kept.path}/commands`, power('on'), WAIT);
  kept.diffuser.setFault('pump');
  await expect.poll(() => rig.rows('alerts')).toHaveLength(1);
  await user.post('/me/email', { email: 'next.address@example.com', password: PASSWORD });

  const host = await rig.ownerWithMachine();
  await host.owner.post(`${host.machine.path}/grants`, rig.window(user));
  await user.post(`${host.machine.path}/commands`, power('on'), WAIT);
  for (const machine of [kept, removed, host.machine])
    machine.conditions.withholdAcks = true;
  await user.post(`${host.machine.path}/commands`, power('off'));
  await rig.clock.skip(11 * SECOND);
  await expect.poll(async () => (await user.put(`${host.machine.path}/off-when-back`, {})).status).toBe(200);
  await user.post(`${host.machine.path}/commands`, { ...power('on'), type: 'intensity', payload: { intensity: 9 } });
  await user.delete(removed.path);

  const traces = [user.id, user.email, 'Leaving Person', 'Private bedroom', 'their.friend', 'next.address'];
  const tracesLeft = stored => traces.filter(trace => stored.includes(trace));
  expect(tracesLeft(await everythingStored(rig))).toEqual(traces);
  await deleteAccount(user);
  await rig.clock.skip(11 * SECOND);
  expect(tracesLeft(await everythingStored(rig))).toEqual([]);
  expect(await host.view()).toMatchObject({ power: 'on' });
});

it('keeps what was shared with an address that the account never confirmed', async () => {
  const rig = await testServer();
  const { owner, machine } = await rig.ownerWithMachine();
  const squatter = await rig.signUp();
  await owner.post(`${machine.path}/grants`, rig.window(squatter));
  await deleteAccount(squatter);
  const guest = await rig.confirmedUser(squatter.email);
  expect((await guest.get('/machines')).body.machines).toMatchObject([{ id: machine.id }]);
});
