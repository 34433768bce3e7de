import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { root } from '../../scripts/fingerprint.mjs';

const OF_THIS_RUN = /^(?:npm_(?:package|lifecycle|config_local_prefix)|NODE_ENV|VITEST)/;

/** SQLite's C takes a tenth of the time unoptimised. The module around it is C++, and is built as for a user. */
const QUICK_INSTALL = { JOBS: 'max', CFLAGS: '-O0', npm_config_prefer_offline: 'true', npm_config_audit: 'false' };

/** An install may have to compile SQLite. */
export const SLOW = { timeout: 1_800_000 };

/** As from a shell: with nothing of the npm run and the test run that started this. */
export async function npm(args, cwd, changes = {}) {
  const inherited = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OF_THIS_RUN.test(name)));
  const env = { ...inherited, ...QUICK_INSTALL, ...changes };
  return (await promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

/** Resolves with the tarball's path. */
export async function packInto(folder) {
  const name = await npm(['pack', '--silent', '--pack-destination', folder], root);
  return join(folder, name.trim());
}
