import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { prune } from '../fleet/prune';
import { heldAfter, power, WAIT } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

const held = (user, answer, { query = '', wait = 20 } = {}) => user.get(`/machines${query}`, heldAfter(answer, wait));

describe('the held poll', () => {
  it('ends in a 304 when only heartbeats came', async () => {
    const rig = await testServer();
    const { owner } = await rig.ownerWithMachine();
    const first = await owner.get('/machines');
    await rig.clock.skip(2 * MINUTE);
    expect(await held(owner, first, { wait: 1 })).toMatchObject({ status: 304, text: '' });
  });

  it('answers on a change with the whole list, or with just the change if asked', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    const other = await pairedMachine(owner);
    const first = await owner.get('/machines');
    const polls = [held(owner, first), held(owner, first, { query: '?only=changes' })];
    other.diffuser.pressButton();
    const [whole, change] = await Promise.all(polls);
    expect(whole.body).toMatchObject({ partial: false, machines: [{ id: machine.id }, { id: other.id, power: 'on' }] });
    expect(change.body).toMatchObject({ partial: true, removed: [], machines: [{ id: other.id }] });

    const { command } = (await owner.post(`${machine.path}/commands`, power('on'), WAIT)).body;
    await owner.delete(other.path);
    expect((await held(owner, change, { query: '?only=changes' })).body)
      .toMatchObject({ removed: [other.id], commands: [{ id: command.id, state: 'acked' }] });
  });

  it('is not woken by an open tap, but by its end or a refusal, even if the machine is as it was', async () => {
    const rig = await testServer();
    const { owner, machine, view } = await rig.ownerWithMachine();
    const first = await owner.get('/machines');
    machine.conditions.withholdAcks = true;
    const poll = held(owner, first);
    await sleep(100);
    const { command } = (await owner.post(`${machine.path}/commands`, power('off'))).body;
    await sleep(100);
    machine.conditions.withholdAcks = false;
    expect((await poll).body.commands).toMatchObject([{ id: command.id, state: 'acked' }]);

    machine.diffuser.addWork(10, 100_000);
    await expect.poll(view).toMatchObject({ fault: 'oil_empty' });
    const [empty, refused] = [await owner.get('/machines'), power('on')];
    await owner.post(`${machine.path}/commands`, refused);
    expect((await held(owner, empty, { wait: 0 })).body.commands)
      .toMatchObject([{ id: refused.id, reason: 'oil_empty' }]);
  });

  it('sends the whole list for a tag that it does not know, such as another user\'s', async () => {
    const rig = await testServer();
    const [{ owner }, { owner: other, machine }] = [await rig.ownerWithMachine(), await rig.ownerWithMachine()];
    expect((await held(other, await owner.get('/machines'), { query: '?only=changes' })).body)
      .toMatchObject({ partial: false, removed: [], machines: [{ id: machine.id }] });
  });
});

describe('removing a machine', () => {
  it('fails its open commands, deletes what hangs on it, and resets it when it next connects', async () => {
    const rig = await testServer();
    const { owner, machine, view } = await rig.ownerWithMachine({ power: 'on' });
    await owner.post(`${machine.path}/grants`, rig.window({ email: 'guest@example.com' }));
    await owner.patch(machine.path, { place: 'Bedroom' });
    machine.diffuser.setFault('pump');
    await expect.poll(view).toMatchObject({ fault: 'pump' });
    machine.unplug();
    const open = owner.post('/commands', { commands: [power('off', { machineId: machine.id })] }, WAIT);
    await expect.poll(() => rig.rows('commands')).toHaveLength(1);

    expect((await owner.delete(machine.path)).status).toBe(204);
    expect((await open).body.commands).toMatchObject([{ state: 'failed', reason: 'not_found' }]);
    expect(await Promise.all(['grants', 'alerts', 'commands'].map(rig.rows))).toEqual([[], [], []]);
    expect(JSON.stringify(await rig.rows('machines'))).not.toContain('Bedroom');
    expect((await owner.post('/machines', { serial: machine.serial, timeZone: 'UTC' })).body.code).toBe('not_joined');

    machine.plugIn();
    await expect.poll(() => machine.flash).toMatchObject({ binding: null, power: 'off' });
    await expect.poll(() => rig.rows('machines')).toEqual([]);
  });
});

describe('an idle fleet', () => {
  it('does not grow the database', async () => {
    const rig = await testServer();
    const { owner, machine, view } = await rig.ownerWithMachine();
    await owner.post(`${machine.path}/commands`, power('off'), WAIT);
    await owner.post(`${machine.path}/grants`, rig.window({ email: 'guest@example.com' }));
    await owner.post('/claims', { serial: machine.serial, secret: machine.flash.secret });
    const sizes = [];
    for (let day = 1; day <= 24; day++) {
      rig.clock.jump(DAY);
      machine.diffuser.addWork(1, 3000);
      await expect.poll(view).toMatchObject({ oilPercent: Math.round(100 - day * 1.5) });
      sizes.push((await rig.rows('machines'))[0].profile.length);
    }
    expect(Math.max(...sizes.slice(16))).toBeLessThan(Math.max(...sizes.slice(8, 16)) + 200);

    machine.unplug();
    rig.clock.jump(500 * DAY);
    await prune(rig.context());
    expect(await Promise.all(['commands', 'grants', 'claims', 'sessions'].map(rig.rows))).toEqual([[], [], [], []]);
    expect((await rig.rows('alerts')).length).toBeLessThanOrEqual(1);
    expect(await rig.rows('machines')).toHaveLength(1);
  });
});
