import { randomUUID } from 'node:crypto';
import { isoTime, MINUTE, SECOND } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { power, WAIT } from '../testing/http-client';
import { handMadeMachine, pairedMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

async function scene() {
  const rig = await testServer();
  const made = await rig.ownerWithMachine();
  const send = (body, headers) => made.owner.post(`${made.machine.path}/commands`, body, headers);
  const stateOf = async ({ id }) => (await made.owner.get(`/commands/${id}`)).body.command;
  return { rig, send, stateOf, ...made };
}

describe('one command', () => {
  it('is answered with the machine\'s own confirmation when the caller waits', async () => {
    const { send, machine, view } = await scene();
    const before = await view();
    const { body } = await send(power('on'), WAIT);
    expect(body).toMatchObject({
      command: { state: 'acked', type: 'power' },
      machine: { power: 'on', connected: true, role: 'owner' },
    });
    expect(body.machine.version).toBeGreaterThan(before.version);
    expect(machine.flash.power).toBe('on');
  });

  it('fails for good after 10 s of silence, however far off the caller put its expiry', async () => {
    const { rig, send, stateOf, machine } = await scene();
    machine.conditions.withholdAcks = true;
    const command = power('on', { expiresAt: isoTime(rig.clock.now() + 5 * MINUTE) });
    expect((await send(command)).body.command.state).toBe('sent');
    rig.clock.jump(10 * SECOND);
    await expect.poll(() => stateOf(command)).toMatchObject({ state: 'failed', reason: 'timeout' });
    machine.conditions.withholdAcks = false;
    expect((await send(command, WAIT)).body).toMatchObject({ command: { state: 'failed' }, machine: { power: 'off' } });
  });

  it('is the same command when its id comes again, also at the same moment, unless it differs', async () => {
    const { rig, send, machine } = await scene();
    const command = power('on');
    await Promise.all([1, 2, 3].map(() => send(command, WAIT)));
    machine.diffuser.pressButton();
    expect((await send(command, WAIT)).body.command.state).toBe('acked');
    expect(await send({ ...command, payload: { power: 'off' } }))
      .toMatchObject({ status: 409, body: { code: 'id_reused' } });
    expect(machine.flash.power).toBe('off');
    expect((await rig.rows('commands')).filter(({ id }) => id === command.id)).toHaveLength(1);
  });

  it('is really carried out when another user has used its id on the same machine', async () => {
    const { rig, send, owner, machine } = await scene();
    const guest = await rig.confirmedUser();
    await owner.post(`${machine.path}/grants`, rig.window(guest));
    const { id } = (await send(power('on'), WAIT)).body.command;
    expect((await guest.post(`${machine.path}/commands`, power('off', { id }), WAIT)).body)
      .toMatchObject({ command: { state: 'acked' }, machine: { power: 'off' } });
  });

  it('is refused as expired with under a second left, and can be tried again', async () => {
    const { rig, send } = await scene();
    const command = power('on');
    expect(await send({ ...command, expiresAt: isoTime(rig.clock.now() + 900) }))
      .toMatchObject({ status: 409, body: { code: 'expired' } });
    expect((await send(command, WAIT)).body.command.state).toBe('acked');
  });

  it('is superseded by a later tap of the same phone that came first, also across a restart', async () => {
    const { rig, send, machine } = await scene();
    await send(power('off', { clientId: 'a', seq: 8 }), WAIT);
    await rig.stop();
    await rig.start();
    expect((await send(power('on', { clientId: 'a', seq: 7 }), WAIT)).body.command)
      .toMatchObject({ state: 'failed', reason: 'superseded' });
    expect(machine.flash.power).toBe('off');
    expect((await send(power('on', { clientId: 'b', seq: 1 }), WAIT)).body.command.state).toBe('acked');
  });

  it('stays refused when the machine is back before a late repeat arrives', async () => {
    const { rig, send, machine, view } = await scene();
    machine.unplug();
    await expect.poll(view).toMatchObject({ connected: false });
    rig.clock.jump(11 * MINUTE);
    const command = power('on');
    expect(await send(command)).toMatchObject({ status: 409, body: { code: 'offline' } });
    machine.plugIn();
    await expect.poll(view).toMatchObject({ online: true });
    expect((await send(command, WAIT)).status).toBe(409);
    expect(machine.flash.power).toBe('off');
  });

  it('has its deadline on the machine\'s uptime, a number above its own, and its reason if refused', async () => {
    const owner = await (await testServer()).signUp();
    const machine = await handMadeMachine(owner);
    await machine.report({ boot: 7, uptimeMs: 81_000, seq: 500, intensity: 6 });
    await expect.poll(async () => (await owner.get('/machines')).body.machines[0].intensity).toBe(6);
    const answer = owner.post(`${machine.path}/commands`, power('on'), WAIT);
    await expect.poll(() => machine.commands.some(({ type }) => type === 'power')).toBe(true);

    const { id, seq, boot, applyBy } = machine.commands.find(({ type }) => type === 'power');
    expect([seq > 500, boot, applyBy >= 89_900 && applyBy < 95_000]).toEqual([true, 7, true]);
    await machine.report({ boot: 7, ack: { id, ok: false, reason: 'child_lock' } });
    expect((await answer).body.command).toMatchObject({ state: 'failed', reason: 'child_lock' });
  });
});

describe('a batch', () => {
  it('gives an outcome per command, in order; an unknown or foreign machine fails alone', async () => {
    const { rig, owner, machine } = await scene();
    const [second, { machine: foreign }] = [await pairedMachine(owner), await rig.ownerWithMachine()];
    const machineIds = [machine.id, randomUUID(), foreign.id, second.id, second.id];
    const commands = machineIds.map(machineId => power('on', { machineId }));
    const { body } = await owner.post('/commands', { commands }, WAIT);
    const outcomes = ['acked', 'not_found', 'not_found', 'superseded', 'acked'];
    expect(body.commands.map(({ id, state, reason }) => [id, reason ?? state]))
      .toEqual(outcomes.map((outcome, index) => [commands[index].id, outcome]));
    expect(body.machines.map(({ id, power }) => [id, power]).sort())
      .toEqual([[machine.id, 'on'], [second.id, 'on']].sort());
    expect(foreign.flash.power).toBe('off');
  });

  it('takes 1,000 commands', async () => {
    const { owner, machine } = await scene();
    const toggle = (_, index) => power(index % 2 ? 'on' : 'off', { machineId: machine.id });
    const { body } = await owner.post('/commands', { commands: Array.from({ length: 1000 }, toggle) }, WAIT);
    expect(body.commands.filter(({ reason }) => reason === 'superseded')).toHaveLength(999);
    expect(machine.flash.power).toBe('on');
  });
});
