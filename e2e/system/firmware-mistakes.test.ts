import { commandsTopic, reportsTopic } from '@scent/core';
import { describe, expect, it } from 'vitest';
import { power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { claimFor, connectAs, handMadeMachine, pairedMachine } from '../../apps/server/src/testing/machines';
import { makeCertificate } from './certificate';
import { freshSettings, running } from './command-line';

const REPORT = { boot: 1, rev: 0, uptimeMs: 1000, seq: 0, power: 'off' };

async function scene(env) {
  const settings = await freshSettings();
  const server = await running(['serve'], { ...settings, ...env });
  const lines = () => server.stdout.split('\n').slice(0, -1).map(line => JSON.parse(line));
  return { settings, server, problems: serial => lines().filter(line => line.problem && line.serial === serial) };
}

async function sceneWithOwner() {
  const parts = await scene();
  const owner = await signUp(parts.server.url);
  const view = async ({ id }) => (await owner.get('/machines')).body.machines.find(listed => listed.id === id);
  return { ...parts, owner, view };
}

/** A new connection of a machine, which says only what it is told to. */
async function connectAgain(binding) {
  const client = await connectAs(binding);
  await client.subscribeAsync(commandsTopic(binding.serial));
  const report = fields => client.publishAsync(reportsTopic(binding.serial), JSON.stringify({ ...REPORT, ...fields }));
  return { client, report };
}

describe('the log says why', () => {
  it('once for a refused machine that keeps trying, with its serial and never its password', async () => {
    const { server, owner, problems } = await sceneWithOwner();
    const mistakes = [
      ['protocol', () => ({ protocolVersion: 5 })],
      ['client_id', () => ({ clientId: 'ESP32_1A2B' })],
      ['user_name', ({ serial }) => ({ username: serial.toLowerCase() })],
      ['user_name', ({ serial, claim }) => ({ username: claim, password: serial })],
      ['claim', () => ({ password: undefined })],
      ['claim', ({ claim }) => ({ password: `${claim}\n` })],
    ];
    const bindings = [];
    for (const [, optionsFor] of mistakes) {
      const binding = await claimFor(owner);
      bindings.push(binding);
      for (let tries = 0; tries < 10; tries++)
        await expect(connectAs(binding, optionsFor(binding))).rejects.toThrow();
    }
    await server.stop('SIGTERM');
    const logged = bindings.map(({ serial }) => problems(serial).map(({ problem }) => problem).join());
    expect(logged).toEqual(mistakes.map(([problem]) => problem));
    expect(problems(undefined)).toEqual([]);
    expect(bindings.filter(({ claim }) => server.stdout.includes(claim))).toEqual([]);
  });

  it('once for each mistake of a connection, and again for the next connection', async () => {
    const { server, owner, view, problems } = await sceneWithOwner();
    const machine = await handMadeMachine(owner);
    const mistakes = {
      subscription: () => machine.client.subscribeAsync('machines/+/commands').catch(() => {}),
      malformed: () => machine.report({ uptimeMs: -5 }),
      dropped_field: () => machine.report({ intensity: '7', worksec: [] }),
      seq: () => machine.report({ seq: Number.MAX_SAFE_INTEGER }),
      deadlines: () => machine.report({ ack: { id: 'any', ok: false, reason: 'expired' } }),
      rev: () => machine.report({ rev: 0 }),
    };
    for (const make of Object.values(mistakes)) {
      for (let count = 0; count < 12; count++)
        await make();
    }
    await machine.report({ firmware: 'first' });
    await expect.poll(() => view(machine)).toMatchObject({ firmware: 'first' });
    await (await connectAgain(machine)).report({ boot: 2, fault: 3, firmware: 'second' });
    await expect.poll(() => view(machine)).toMatchObject({ firmware: 'second' });

    await server.stop('SIGTERM');
    const logged = problems(machine.serial);
    expect(logged.map(({ problem }) => problem)).toEqual([...Object.keys(mistakes), 'dropped_field']);
    expect(logged.map(({ reason }) => reason).join()).toMatch(/machines\/\+.*uptimeMs.*intensity, worksec.*fault/);
  });

  it('for plain MQTT on the TLS port', async () => {
    const { settings, problems } = await scene(makeCertificate().paths);
    await expect(connectAs({ serial: 'A', broker: `mqtt://127.0.0.1:${settings.MQTT_PORT}` })).rejects.toThrow();
    await expect.poll(() => problems(undefined)).toMatchObject([{ problem: 'tls', address: '127.0.0.1' }]);
  });

  it('nothing about a machine that follows the contract', async () => {
    const { server, owner, problems } = await sceneWithOwner();
    const machine = await pairedMachine(owner);
    await owner.post(`${machine.path}/commands`, power('on'), WAIT);
    machine.reboot();
    await expect.poll(() => machine.diffuser.status.offsetMinutes).not.toBeNull();
    await server.stop('SIGTERM');
    expect(problems(machine.serial).filter(({ problem }) => problem !== 'dropped')).toEqual([]);
  });
});

describe('damaged counters', () => {
  async function pairAgain(owner, machine) {
    machine.holdButton();
    machine.bind(await claimFor(owner, machine.flash.secret));
    await expect.poll(() => machine.flash.pairing).toBe(false);
  }

  async function switchTo(owner, machine, value) {
    return (await owner.post(`${machine.path}/commands`, power(value), WAIT)).body.command.state;
  }

  it.each([['fell', 40], ['stood still', 0]])('a boot that %s shows until it is paired again', async (_, boot) => {
    const { owner, view, problems } = await sceneWithOwner();
    const machine = await pairedMachine(owner, { boot });
    // It has been up for a while, so that a restart shows in its uptime.
    machine.diffuser.addWork(1, 600);
    await switchTo(owner, machine, 'off');
    expect((await view(machine)).bootCounterFell).toBeFalsy();
    machine.flash.boot = 0;
    machine.reboot();
    await expect.poll(() => view(machine)).toMatchObject({ bootCounterFell: true, connected: false });
    await expect.poll(() => problems(machine.serial).filter(({ problem }) => problem === 'boot')).toHaveLength(1);

    await pairAgain(owner, machine);
    expect((await view(machine)).bootCounterFell).toBeFalsy();
    expect(await switchTo(owner, machine, 'on')).toBe('acked');
  });

  it('a machine that once reported the highest seq goes on working', async () => {
    const { owner } = await sceneWithOwner();
    const machine = await pairedMachine(owner);
    machine.flash.done.name = { id: 'damaged', seq: Number.MAX_SAFE_INTEGER };
    expect(await switchTo(owner, machine, 'on')).toBe('acked');
    expect(await switchTo(owner, machine, 'off')).toBe('acked');
  });

  it('pairing again starts the numbers over', async () => {
    const { owner } = await sceneWithOwner();
    const machine = await pairedMachine(owner);
    machine.flash.done.power = { id: 'erased flash', seq: 2 ** 32 - 1 };
    await switchTo(owner, machine, 'on');
    await pairAgain(owner, machine);
    expect(await switchTo(owner, machine, 'off')).toBe('acked');
    expect(machine.flash.done.power.seq).toBeLessThan(10);
  });
});
