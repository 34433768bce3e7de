import { once } from 'node:events';
import { connect } from 'node:net';
import { commandsTopic, reportsTopic } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { power, WAIT } from '../testing/http-client';
import { connectAs, handMadeMachine } from '../testing/machines';
import { testServer } from '../testing/test-server';

async function scene() {
  const rig = await testServer();
  const { owner, machine: neighbour } = await rig.ownerWithMachine();
  const machine = await handMadeMachine(owner);
  const listed = async () => (await owner.get('/machines')).body.machines;
  const view = async (wanted = machine) => (await listed()).find(({ id }) => id === wanted.id);
  async function expectNeighbourWorks() {
    expect((await owner.post(`${neighbour.path}/commands`, power('on'), WAIT)).body.command.state).toBe('acked');
  }
  return { rig, owner, neighbour, machine, view, expectNeighbourWorks };
}

describe('a machine speaks only for itself', () => {
  it('needs its own serial and claim', async () => {
    const { machine, neighbour, expectNeighbourWorks } = await scene();
    const asNeighbour = [{ clientId: neighbour.serial }, { clientId: neighbour.serial, username: neighbour.serial }];
    for (const options of [{ password: 'guess' }, { password: undefined }, ...asNeighbour])
      await expect(connectAs(machine, options)).rejects.toThrow(/Not authorized/);
    await expectNeighbourWorks();
  });

  it('can subscribe to nothing but its own commands', async () => {
    const { machine, neighbour } = await scene();
    const neighbours = [commandsTopic(neighbour.serial), reportsTopic(neighbour.serial)];
    for (const topic of ['#', 'machines/+/commands', '$SYS/#', 'scent/changes', ...neighbours])
      await expect(machine.client.subscribeAsync(topic), topic).rejects.toThrow();
  });

  it.each([reportsTopic, commandsTopic])('is cut off for publishing as another', async (topicOf) => {
    const { machine, neighbour, view } = await scene();
    const asReport = { boot: 1, rev: 999, uptimeMs: 1, seq: 99, power: 'on' };
    const asCommand = { id: 'x', applyBy: 9000, type: 'power', payload: { power: 'on' } };
    machine.client.publish(topicOf(neighbour.serial), JSON.stringify({ ...asReport, ...asCommand }));
    await expect.poll(view).toMatchObject({ connected: false });
    expect([(await view(neighbour)).power, neighbour.flash.power]).toEqual(['off', 'off']);
  });

  it('is cut off once it has been removed and has answered the reset', async () => {
    const { owner, machine } = await scene();
    await owner.delete(machine.path);
    await expect.poll(() => machine.commands.at(-1)?.type).toBe('reset');
    await machine.report({ ack: { id: machine.commands.at(-1).id, ok: true } });
    await expect.poll(() => machine.client.connected).toBe(false);
  });

  it('cannot acknowledge another machine\'s command', async () => {
    const { owner, machine } = await scene();
    const other = await handMadeMachine(owner);
    const { command } = (await owner.post(`${other.path}/commands`, power('on'))).body;
    await expect.poll(() => other.commands.at(-1)?.type).toBe('power');
    await machine.report({ intensity: 9, ack: { id: other.commands.at(-1).id, ok: true } });
    await expect.poll(async () => (await owner.get('/machines')).body.machines[1].intensity).toBe(9);
    expect((await owner.get(`/commands/${command.id}`)).body.command.state).toBe('sent');
  });
});

it('keeps its longest command under the 768 bytes that firmware makes room for', async () => {
  const { owner, machine, view } = await scene();
  await machine.report({ boot: 2 ** 32, uptimeMs: 2 ** 52, seq: 2 ** 52, firmware: 'old' });
  await expect.poll(view).toMatchObject({ firmware: 'old' });
  const days = [1, 2, 3, 4, 5, 6, 7];
  const slot = { start: '00:00', end: '24:00', workSec: 600, pauseSec: 3600, days, enabled: false };
  const schedule = { ...power(), type: 'schedule', payload: { slots: [slot, slot, slot, slot] } };
  await owner.post(`${machine.path}/commands`, schedule);
  await expect.poll(() => machine.commands.at(-1)?.type).toBe('schedule');
  expect(JSON.stringify(machine.commands.at(-1)).length).toBeLessThan(768);
});

describe('reports', () => {
  it('logs malformed ones, which harm nothing', async () => {
    const { rig, machine, view, expectNeighbourWorks } = await scene();
    const before = await view();
    const hugeRev = '{"boot":1,"rev":1e99,"uptimeMs":1,"seq":0,"power":"on"}';
    const notText = Buffer.from([0xFF, 0xFE]);
    const malformed = ['', 'not json', 'null', '[]', '{"boot":"1"}', '['.repeat(8000), notText, hugeRev];
    for (const payload of malformed)
      await machine.publish(payload);
    await expect.poll(() => rig.logs.at(-1)).toMatch(/"reason":"rev: .*malformed report/);
    expect(await view()).toEqual(before);
    await expectNeighbourWorks();
  });

  it('takes a burst of them in order, and then the closing of the link', async () => {
    const { machine, view } = await scene();
    for (let count = 1; count <= 100; count++)
      void machine.report({ firmware: `1.0.${count}` });
    await machine.client.endAsync();
    await expect.poll(view).toMatchObject({ firmware: '1.0.100', connected: false });
  });

  it('lets a machine report on and on at a pace that the server keeps up with', async () => {
    const { machine, view } = await scene();
    for (let count = 1; count <= 40; count++) {
      await machine.report({ firmware: `1.0.${count}`, padding: 'x'.repeat(15_000) });
      await expect.poll(view).toMatchObject({ firmware: `1.0.${count}`, connected: true });
    }
  });

  it('keeps a machine with newer firmware under control', async () => {
    const { owner, machine, view } = await scene();
    const newer = { firmware: '2.0.0', humidity: 40, fault: 'heater', intensity: 12, slots: 'v2' };
    await machine.report({ ...newer, power: 'standby' });
    await expect.poll(view).toMatchObject({ firmware: '2.0.0', unknownFault: 'heater', power: 'off', intensity: 5 });
    const answer = owner.post(`${machine.path}/commands`, power('on'), WAIT);
    await expect.poll(() => machine.commands.at(-1)?.type).toBe('power');
    await machine.report({ ...newer, power: 'on', ack: { id: machine.commands.at(-1).id, ok: true, tookMs: 3 } });
    expect((await answer).body).toMatchObject({ command: { state: 'acked' }, machine: { power: 'on' } });
  });

  it.each([
    ['one over 16 KiB', machine => machine.report({ power: 'on', padding: 'x'.repeat(17_000) })],
    ['a flood', ({ client, report }) => {
      client.stream.setMaxListeners(0);
      for (let count = 0; count < 12_100; count++)
        report().catch(() => {});
    }],
  ])('cuts a machine off for %s', async (_what, misbehave) => {
    const { machine, view, expectNeighbourWorks } = await scene();
    void misbehave(machine);
    await expect.poll(view).toMatchObject({ connected: false, power: 'off' });
    await expectNeighbourWorks();
  });

  it('does not buffer a huge packet from a client that has not signed in', async () => {
    const { settings } = await testServer();
    const socket = connect(settings.mqttPort, '127.0.0.1').on('error', () => {}).resume();
    await once(socket, 'connect');
    socket.write(Buffer.concat([Buffer.from([0x10, 0xFF, 0xFF, 0xFF, 0x7F]), Buffer.alloc(300_000)]));
    await expect.poll(() => socket.destroyed, { timeout: 8000 }).toBe(true);
  });
});
