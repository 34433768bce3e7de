import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { httpClient, power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { claimFor, connectAs, pairedMachine } from '../../apps/server/src/testing/machines';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { BUILT, freshSettings, launch } from './command-line';

/** Starts the server from a shell's command line, in which "$0" is the built command. */
async function servingBy(commandLine) {
  const settings = await freshSettings();
  const server = launch(['-c', commandLine, BUILT], settings, { command: 'sh' });
  const url = `http://127.0.0.1:${settings.PORT}`;
  await expect.poll(async () => (await httpClient(url).get('/health')).status, { timeout: 60_000 }).toBe(200);
  const owner = await signUp(url);
  const machine = await pairedMachine(owner);
  return {
    server,
    causeALogLine: async () => expect(connectAs(await claimFor(owner), { password: 'wrong' })).rejects.toThrow(),
    switchTo: async value => (await owner.post(`${machine.path}/commands`, power(value), WAIT)).body.command.state,
  };
}

describe('a log that cannot be written', () => {
  it('stops nothing while its file has no room, and goes on once it has', async () => {
    // A sparse file past the limit on sizes refuses writes as a full disk does, and needs no root.
    const file = join(scratchFolder(), 'log');
    writeFileSync(file, '');
    truncateSync(file, 2 ** 30);
    const { server, causeALogLine, switchTo } = await servingBy(`ulimit -f 100000; exec "$0" serve >> "${file}"`);
    await causeALogLine();
    expect(await switchTo('on')).toBe('acked');

    truncateSync(file, 0);
    await causeALogLine();
    await expect.poll(() => readFileSync(file, 'utf8')).toContain('"level":40');
    expect(await switchTo('off')).toBe('acked');
    expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, stderr: '' });
  });

  it.runIf(process.platform === 'linux')('does not keep the server from stopping on a full device', async () => {
    const { server, causeALogLine, switchTo } = await servingBy('exec "$0" serve > /dev/full');
    await causeALogLine();
    expect(await switchTo('on')).toBe('acked');
    expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, stderr: '' });
  });
});
