import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, it } from 'vitest';
import { DEMO_ACCOUNT } from '../../apps/server/src/stand-in/demo-data';
import { power, signIn, WAIT } from '../../apps/server/src/testing/http-client';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import manifest from '../../package.json';
import { root } from '../../scripts/fingerprint.mjs';
import { freshSettings, launch, running } from '../system/command-line';
import { npm, packInto, SLOW } from './npm';

const SOURCES = {
  'a tarball': packInto,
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
