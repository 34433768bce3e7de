import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { POOL_SIZES } from '../db/action-pools';
import { prune } from '../fleet/prune';
import { power, WAIT } from '../testing/http-client';
import { pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

const idsOf = machines => machines.map(({ id }) => id);
const act = (user, value, machines) => user.post('/actions', power(value, { machineIds: idsOf(machines) }), WAIT);
const entriesFor = async (user, query = '') => (await user.get(`/activity${query}`)).body.entries;

async function lobby() {
  const rig = await testServer();
  const { owner, machine, view } = await rig.ownerWithMachine();
  const machines = [machine, await pairedMachine(owner, { clock: rig.clock })];
  await owner.patch('/me', { displayName: 'Host' });
  await owner.patch('/machines', { machineIds: idsOf(machines), place: 'Lobby' });

  async function guestOf(shared, displayName) {
    const guest = await rig.confirmedUser();
    await guest.patch('/me', { displayName });
    for (const { path } of shared)
      await owner.post(`${path}/grants`, rig.window(guest));
    return guest;
  }
  return { rig, owner, machines, view, guestOf };
}

describe('the activity', () => {
  it('has one entry for an action, a batch, a press or an empty bottle, and none for the rest', async () => {
    const { owner, machines, view } = await lobby();
    await act(owner, 'off', machines);
    await owner.post('/commands', { commands: machines.map(({ id }) => power('on', { machineId: id })) }, WAIT);
    await owner.patch(machines[0].path, { name: 'Desk' });
    machines[1].diffuser.pressButton();
    await expect.poll(() => entriesFor(owner)).toHaveLength(3);
    await owner.patch(`${machines[0].path}/oil`, { capacityMl: 50 });
    await machines[0].diffuser.addWork(10, 6000);
    await expect.poll(view).toMatchObject({ power: 'off' });

    const group = { source: 'user', by: 'Host', count: 2, place: 'Lobby', results: { done: 2 }, canPutBack: true };
    expect(await entriesFor(owner)).toMatchObject([
      { source: 'server', cause: 'oil_empty', by: null, names: ['Desk'], results: { done: 1 }, canPutBack: false },
      { source: 'machine', by: null, type: 'power', payload: { power: 'off' }, count: 1 },
      { ...group, payload: { power: 'on' } },
      { ...group, payload: { power: 'off' } },
    ]);
    const sources = (await entriesFor(owner, `?machineId=${machines[1].id}&before=`)).map(({ source }) => source);
    expect(sources).toEqual(['machine', 'user', 'user']);
  });

  it('comes in pages that leave nothing out, across own and shared machines', async () => {
    const { rig, machines, guestOf } = await lobby();
    const guest = await guestOf(machines, 'Visitor');
    const own = await pairedMachine(guest, { clock: rig.clock });
    for (const addressed of [[own], machines, [own, ...machines], [own], machines])
      await act(guest, 'on', addressed);

    const counts = [];
    for (let before = ''; before !== null;) {
      const { body } = await guest.get(`/activity?limit=2&before=${before}`);
      counts.push(...body.entries.map(({ count }) => count));
      before = body.next;
    }
    expect(counts).toEqual([2, 1, 3, 2, 1]);
    expect((await guest.get('/activity?before=yesterday')).body.field).toBe('before');
  });

  it('is cut to a guest\'s own machines and window, and names no other guest', async () => {
    const { rig, owner, machines, guestOf } = await lobby();
    const other = await guestOf(machines, 'Other guest');
    await act(owner, 'on', machines);
    const [earlier] = await entriesFor(owner);
    await rig.clock.skip(MINUTE);
    const guest = await guestOf([machines[0]], 'Visitor');
    expect((await guest.get('/machines')).body.machines[0].latest).toEqual({});
    const machineIds = idsOf(machines);
    const putBack = action => guest.post('/actions/put-back', { id: randomUUID(), action, machineIds }, WAIT);
    const { results } = (await putBack(earlier.id)).body;
    expect(results).toMatchObject([{ reason: 'before_unknown' }, { reason: 'not_found' }]);

    await act(owner, 'on', machines);
    await act(other, 'off', machines);
    const page = await guest.get('/activity');
    expect(page.body.entries).toMatchObject([{ by: null, count: 1 }, { by: 'Host', count: 1 }]);
    const detail = await guest.get(`/activity/${page.body.entries[0].id}`);
    expect(detail.body.machines).toMatchObject([{ machineId: machines[0].id, putBack: { power: 'on' } }]);
    const told = page.text + detail.text + (await guest.get('/machines')).text;
    ['Other guest', other.email, other.id, machines[1].id].forEach(secret => expect(told).not.toContain(secret));
    expect((await guest.get(`/activity/${earlier.id}`)).status).toBe(404);

    await putBack(page.body.entries[0].id);
    expect(machines.map(({ flash }) => flash.power)).toEqual(['on', 'off']);
    expect((await entriesFor(owner)).map(({ by }) => by)).toEqual(['Visitor', 'Other guest', 'Host', 'Host']);
  });

  it('loses a removed machine\'s part', async () => {
    const { owner, machines } = await lobby();
    await act(owner, 'on', machines);
    await act(owner, 'off', [machines[0]]);
    await owner.delete(machines[0].path);
    expect(await entriesFor(owner)).toMatchObject([{ count: 1, payload: { power: 'on' } }]);
  });

  it('keeps 30 days, and drops the oldest of an account that is over its cap', async () => {
    const { rig, owner, machines, guestOf } = await lobby();
    const guest = await guestOf(machines, 'Visitor');
    await act(guest, 'on', machines);
    await act(owner, 'on', machines);
    await act(owner, 'off', machines);
    const [{ id }] = await entriesFor(owner);
    await rig.context().db.sql.updateTable('actions').set({ size: POOL_SIZES.own }).where('id', '=', id).execute();
    rig.clock.jump(29 * DAY);
    await prune(rig.context());
    expect(await entriesFor(owner)).toMatchObject([{ id }, { by: 'Visitor' }]);

    rig.clock.jump(DAY + MINUTE);
    await prune(rig.context());
    expect(await Promise.all(['actions', 'commands', 'requests'].map(rig.rows))).toEqual([[], [], []]);
  });
});
