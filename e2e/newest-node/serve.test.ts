import { execFileSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { expect, it } from 'vitest';
import { power, signUp, WAIT } from '../../apps/server/src/testing/http-client';
import { pairedMachine } from '../../apps/server/src/testing/machines';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { npm, packInto, SLOW } from '../release/npm';
import { freshSettings, launch, running } from '../system/command-line';

const NEWEST_LTS = 26;

it(`installs on Node.js ${NEWEST_LTS}, switches a machine, backs up and stops cleanly`, SLOW, async () => {
  const folder = scratchFolder();
  const prefix = join(folder, 'node');
  execFileSync('micromamba', ['create', '--yes', '--quiet', '-p', prefix, '-c', 'conda-forge', `nodejs=${NEWEST_LTS}`]);
  const PATH = [join(prefix, 'bin'), process.env.PATH].join(delimiter);
  const tarball = await packInto(folder);
  await npm(['install', '--global', '--prefix', prefix, tarball], folder, { PATH, npm_config_nodedir: prefix });

  const settings = { ...await freshSettings(), PATH };
  const installed = { command: join(prefix, 'bin/scent-control') };
  const server = await running(['serve'], settings, installed);
  expect(server.stdout).toContain(`"node":"${NEWEST_LTS}.`);

  const owner = await signUp(server.url);
  const machine = await pairedMachine(owner);
  // Enough work for garbage collections, which is when a mismatch with SQLite's module shows.
  for (let count = 0; count < 500; count++) {
    const wanted = count % 2 ? 'off' : 'on';
    const { command } = (await owner.post(`${machine.path}/commands`, power(wanted), WAIT)).body;
    expect([command.state, machine.flash.power]).toEqual(['acked', wanted]);
  }
  const backup = await launch(['backup', join(folder, 'backup.db')], settings, installed).ended;
  expect(backup).toMatchObject({ status: 0, stderr: '' });
  expect(await server.stop('SIGTERM')).toMatchObject({ status: 0, stderr: '' });
});
