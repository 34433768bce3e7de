import { execFile } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { power, signIn, WAIT } from '../../apps/server/src/testing/http-client';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import manifest from '../../package.json';
import { root } from '../../scripts/fingerprint.mjs';
import { freshSettings, launch, running } from '../system/command-line';

const OF_THIS_RUN = /^(?:npm_(?:package|lifecycle|config_local_prefix)|NODE_ENV|VITEST)/;
const SLOW = { timeout: 1_800_000 };

async function npm(args, cwd) {
  // As from a shell: nothing of the npm run and the test run that started this.
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OF_THIS_RUN.test(name)));
  return (await promisify(execFile)('npm', args, { cwd, env: { ...env, JOBS: 'max' }, maxBuffer: 2 ** 26 })).stdout;
}

const SOURCES = {
  'a tarball': async (folder) => {
    const name = await npm(['pack', '--silent', '--pack-destination', folder], root);
    return join(folder, name.trim());
  },
  // This installs the last commit, not the working tree.
  'a git URL': async () => `git+${pathToFileURL(root).href.replace(/\/$/, '')}`,
};

it.each(Object.keys(SOURCES))('installs from %s, and runs the demo outside the checkout', SLOW, async (source) => {
  const cwd = scratchFolder();
  writeFileSync(join(cwd, 'package.json'), '{}');
  await npm(['install', await SOURCES[source](cwd)], cwd);
  expect(existsSync(join(cwd, 'node_modules/expo'))).toBe(false);

  const installed = { command: join(cwd, 'node_modules/.bin/scent-control'), cwd };
  expect((await launch(['--version'], {}, installed).ended).stdout.trim()).toBe(manifest.version);
  expect((await launch(['--help'], {}, installed).ended).stdout).toMatch(/serve[\s\S]*demo[\s\S]*backup[\s\S]*restore/);

  const { url } = await running(['demo'], await freshSettings(), installed);
  const user = await signIn(url, DEMO_ACCOUNT);
  const [, script] = /<script src="\.([^"]+)"/.exec((await user.get('/')).text);
  expect((await user.get(script)).text).toContain('No machines yet');
  const { machines } = (await user.get('/machines')).body;
  const allOff = machines.map(({ id }) => power('off', { machineId: id }));
  const { commands } = (await user.post('/commands', { commands: allOff }, WAIT)).body;
  expect(commands.filter(({ state }) => state === 'acked')).toHaveLength(6);
});
