import { randomUUID } from 'node:crypto';
import { MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { power } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

async function withMissedOff() {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine({ power: 'on' });
  const missOff = async () => {
    await owner.post(`${machine.path}/commands`, power('off'));
    await rig.clock.skip(11_000);
    await expect.poll(view).toMatchObject({ missed: [{ type: 'power' }] });
    return (await view()).missed[0];
  };
  machine.conditions.withholdAcks = true;
  return { rig, owner, machine, view, missOff, miss: await missOff() };
}

describe('a miss', () => {
  it('is dismissed by its time only if it is still that very one', async () => {
    const { owner, machine, view, miss, missOff } = await withMissedOff();
    const off = { type: 'power', payload: { power: 'off' } };
    const [{ id: action }] = (await owner.get('/activity')).body.entries;
    expect(miss).toEqual({ ...off, reason: 'timeout', at: expect.any(String), action });
    const newer = await missOff();
    expect((await owner.delete(`${machine.path}/missed/power?at=${miss.at}`)).status).toBe(204);
    expect((await view()).missed).toEqual([newer]);
    await owner.delete(`${machine.path}/missed/power?at=${newer.at}`);
    expect((await view()).missed).toEqual([]);
    expect((await owner.put(`${machine.path}/off-when-back`)).status).toBe(409);
  });

  it('is neither left, ended nor seen by a stranger or a guest whose access has ended', async () => {
    const { rig, owner, machine, view, miss } = await withMissedOff();
    const [stranger, guest] = [await rig.confirmedUser(), await rig.confirmedUser()];
    await owner.post(`${machine.path}/grants`, rig.window(guest, { to: MINUTE }));
    expect((await guest.get('/machines')).body.machines).toMatchObject([{ missed: [miss] }]);
    await rig.clock.skip(MINUTE);

    const level = { id: randomUUID(), type: 'intensity', payload: { intensity: 2 } };
    for (const outsider of [stranger, guest]) {
      const answers = [
        await outsider.post('/actions', power('on', { machineIds: [machine.id] })),
        await outsider.post('/actions', { ...level, machineIds: [machine.id] }),
        await outsider.delete(`${machine.path}/missed/power`),
        await outsider.put(`${machine.path}/off-when-back`),
        await outsider.get('/machines'),
      ];
      expect(answers.map(({ text }) => text).join()).not.toContain(miss.at);
    }
    await rig.clock.skip(11_000);
    expect(await view()).toMatchObject({ missed: [miss], offWhenBack: null });
  });

  it('is not ended by a command that is expired, overtaken or under a used id', async () => {
    const { rig, owner, machine, view } = await withMissedOff();
    const send = command => owner.post('/commands', { commands: [{ ...command, machineId: machine.id }], ...command });
    const first = power('off', { clientId: 'phone', seq: 5 });
    await send(first);
    await rig.clock.skip(11_000);
    await expect.poll(view).toMatchObject({ missed: [{ type: 'power' }] });
    const { missed } = await view();

    const refused = [
      power('on', { expiresAt: new Date(0).toISOString() }),
      power('on', { clientId: 'phone', seq: 4 }),
      power('on', { id: first.id }),
    ];
    const reasons = await Promise.all(refused.map(async command => (await send(command)).body.commands[0].reason));
    expect(reasons).toEqual(['expired', 'superseded', 'id_reused']);
    expect((await view()).missed).toEqual(missed);
  });

  it('and its order outlast a new pairing, and are dropped by a restore', async () => {
    const { rig, owner, machine, view, miss } = await withMissedOff();
    machine.unplug();
    await expect.poll(view).toMatchObject({ connected: false });
    expect((await owner.put(`${machine.path}/off-when-back`)).body.offWhenBack).toMatchObject({ canCancel: true });
    await rig.context().fleet.apply(machine.id, { type: 'pairAgain', claim: { hash: 'new', userId: owner.id } });
    expect(await view()).toMatchObject({ missed: [miss], offWhenBack: { canCancel: true } });

    await rig.context().fleet.apply(machine.id, { type: 'restoreFromBackup' });
    expect(await view()).toMatchObject({ missed: [], offWhenBack: null });
  });
});

describe('an order for many machines', () => {
  const unknownIds = length => Array.from({ length }, () => randomUUID());

  it('is taken or refused by each alone, in whichever slice it is', async () => {
    const { rig, owner, machine, view } = await withMissedOff();
    const healthy = await pairedMachine(owner, { clock: rig.clock });
    const machineIds = [...unknownIds(300), healthy.id, machine.id];
    const { results } = (await owner.put('/off-when-back', { machineIds })).body;
    expect(results.slice(-3)).toEqual([
      { machineId: machineIds[299], ok: false, reason: 'not_found' },
      { machineId: healthy.id, ok: false, reason: 'no_missed_off' },
      { machineId: machine.id, ok: true },
    ]);
    expect((await view()).offWhenBack).not.toBeNull();
  });

  it('counts towards the account\'s budget, and leaves it able to switch', async () => {
    const { owner, machine } = await (await testServer()).ownerWithMachine();
    const order = () => owner.put('/off-when-back', { machineIds: unknownIds(5000) });
    for (let requests = 0; requests < 10; requests++)
      expect((await order()).status).toBe(200);
    expect((await order()).status).toBe(429);
    expect((await owner.post(`${machine.path}/commands`, power('on'))).status).toBeLessThan(300);
  });
});
