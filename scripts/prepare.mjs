// npm runs this after an install in the checkout, before packing, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import husky from 'husky';
import { root } from './fingerprint.mjs';
import { run } from './run.mjs';

run('node', ['scripts/install.mjs', '--just-installed']);
if (existsSync(join(root, '.git')))
  husky();
run('node', ['scripts/build.mjs']);
