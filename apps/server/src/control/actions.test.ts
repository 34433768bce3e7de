import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { MINUTE } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { heldAfter, power, WAIT } from '../testing/http-client';
import { handMadeMachine, pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

const PACKED_JSON = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

const act = (user, value, fields) => user.post('/actions', power(value, fields), WAIT);

describe('an action', () => {
  it('ends on each machine by itself: an unknown, foreign or offline one fails alone', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    const { machine: foreign } = await rig.ownerWithMachine();
    const offline = await pairedMachine(owner, { clock: rig.clock });
    offline.unplug();
    await rig.clock.skip(11 * MINUTE);

    const { body } = await act(owner, 'on', { machineIds: ['nowhere', foreign.id, offline.id, machine.id] });
    expect(body.results).toMatchObject([
      { state: 'failed', reason: 'not_found', machine: null },
      { state: 'failed', reason: 'not_found', machine: null },
      { state: 'failed', reason: 'offline', before: { power: 'off' }, machine: { missed: [{ reason: 'offline' }] } },
      { state: 'acked', before: { power: 'off' }, machine: { power: 'on' } },
    ]);
    expect([machine.flash.power, foreign.flash.power]).toEqual(['on', 'off']);
  });

  it('is carried out once however often it comes, and its id serves no other content', async () => {
    const rig = await testServer();
    const { owner, machine, view } = await rig.ownerWithMachine();
    const other = await pairedMachine(owner);
    const request = { id: randomUUID(), machineIds: [machine.id] };
    await Promise.all([act(owner, 'on', request), act(owner, 'on', request)]);
    machine.diffuser.pressButton();
    await expect.poll(view).toMatchObject({ power: 'off' });

    const repeated = await act(owner, 'on', request);
    expect(repeated.body.results).toMatchObject([{ state: 'acked', machine: { power: 'off' } }]);
    const reused = await act(owner, 'off', { ...request, machineIds: [machine.id, other.id] });
    expect(reused.body.results).toMatchObject([{ reason: 'id_reused' }, { reason: 'id_reused' }]);
    expect((await owner.get(`/actions/${request.id}`)).body.results).toMatchObject([{ machineId: machine.id }]);
    expect((await owner.get(`/actions/${randomUUID()}`)).body).toEqual({ results: [] });
  });

  it.each([
    ['no machine', () => [], 'machineIds: Name at least one machine'],
    ['one twice', id => [id, id.toUpperCase()], 'machineIds.1: This machine is named twice'],
    ['too many', id => [id, ...Array.from({ length: 5000 }, () => randomUUID())], 'at most 5000 machines'],
  ])('that names %s is refused whole, with the cause', async (_what, idsAround, cause) => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    const answer = await act(owner, 'on', { machineIds: idsAround(machine.id) });
    expect(answer).toMatchObject({ status: 400, body: { message: expect.stringContaining(cause) } });
    expect(await rig.rows('commands')).toEqual([]);
  });

  it('fails when the only sending is answered with ok in a report that shows another value', async () => {
    const rig = await testServer();
    const owner = await rig.signUp();
    const machine = await handMadeMachine(owner);
    const answer = act(owner, 'on', { machineIds: [machine.id] });
    await expect.poll(() => machine.commands.some(({ type }) => type === 'power')).toBe(true);
    const { id, seq } = machine.commands.find(({ type }) => type === 'power');
    await machine.report({ power: 'off', seq, ack: { id, ok: true } });

    const [result] = (await answer).body.results;
    expect(result).toMatchObject({ state: 'failed', reason: 'unchanged' });
    expect(result.machine.missed).toMatchObject([{ reason: 'unchanged' }]);
    expect((await owner.get('/activity')).body.entries).toMatchObject([{ source: 'user', results: { failed: 1 } }]);
  });
});

describe('on the wire', () => {
  it('an action and a poll answer with only the fields that changed since the caller\'s list', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    await pairedMachine(owner);
    await owner.put(`${machine.path}/schedule`, { slots: [] }, WAIT);
    const list = await owner.get('/machines?only=fields');
    const { body } = await act(owner, 'on', { machineIds: [machine.id], since: list.headers.get('ETag') });
    expect(Object.keys(body.results[0].machine).sort()).toEqual(['newLatest', 'power', 'version']);

    await owner.patch(machine.path, { place: 'Hall' });
    const changes = (await owner.get('/machines?only=fields', heldAfter(list, 1))).body;
    expect(changes).toMatchObject({ partial: true, machines: [], patches: [{ id: machine.id }] });
    const had = list.body.machines.find(({ id }) => id === machine.id);
    const whole = (await owner.get('/machines')).body.machines.find(({ id }) => id === machine.id);
    expect(Object.keys(changes.patches[0]).sort()).toEqual(['id', 'newLatest', 'place', 'power', 'version']);
    const { newLatest, ...fields } = changes.patches[0];
    expect([Object.keys(had.latest), Object.keys(newLatest)]).toEqual([['schedule'], ['power']]);
    expect({ ...had, ...fields, latest: { ...had.latest, ...newLatest }, lastSeen: whole.lastSeen }).toEqual(whole);
  });

  it('long answers are compressed, and a compressed body is limited by its unpacked size', async () => {
    const rig = await testServer();
    const { owner, machine } = await rig.ownerWithMachine();
    const send = (path, body) => fetch(rig.url + path, {
      method: 'POST',
      headers: { ...PACKED_JSON, Authorization: `Bearer ${owner.token}` },
      body,
    });
    const packed = value => gzipSync(JSON.stringify(value));
    const machineIds = [machine.id, ...Array.from({ length: 100 }, () => randomUUID())];
    const taken = await send('/actions', packed(power('on', { machineIds })));
    expect([taken.status, taken.headers.get('Content-Encoding')]).toEqual([200, 'gzip']);

    const swollen = packed(power('on', { machineIds, padding: ' '.repeat(8_000_000) }));
    expect(swollen.length).toBeLessThan(16 * 1024);
    for (const path of ['/actions', `${machine.path}/commands`])
      expect(await (await send(path, swollen)).json()).toMatchObject({ code: 'too_large' });
    expect((await send('/actions', 'not packed at all')).status).toBe(400);
  });
});
