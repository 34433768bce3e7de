// Builds what is missing or stale in dist/: the server's command, and the web app beside it.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { root, whenChanged } from './fingerprint.mjs';
import { runWithProgress } from './run.mjs';

const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const web = join(root, 'dist/web');

const SHARED_INPUTS = ['packages/core/src', 'package-lock.json', 'scripts/build.mjs'];
const APP_CONFIG = readdirSync(join(root, 'apps/mobile')).filter(name => /\.(?:ts|js|json)$/.test(name));
const WEB_INPUTS = [...['src', 'assets', ...APP_CONFIG].map(name => `apps/mobile/${name}`), ...SHARED_INPUTS];
const SERVER_INPUTS = ['apps/server/src', 'packages/simulator/src', 'package.json', ...SHARED_INPUTS];

function webFiles(pattern) {
  return readdirSync(web, { recursive: true }).filter(name => pattern.test(name)).map(name => join(web, name));
}

/** Expo takes only a base path that is fixed at build time. Relative paths work under any that a proxy gives. */
function withRelativePaths(text) {
  return text.replace(/"\/(?=_expo\/|assets\/|favicon\.ico")/g, '"./');
}

/** Brotli is a fifth smaller, but browsers take it only over HTTPS or on loopback. */
async function compress(file) {
  for (const [ending, pack] of [['gz', gzip], ['br', brotliCompress]])
    writeFileSync(`${file}.${ending}`, await promisify(pack)(readFileSync(file)));
}

async function buildWebApp() {
  rmSync(web, { recursive: true, force: true });
  console.error('Building the web app…');
  await runWithProgress('npx', ['expo', 'export', '--platform', 'web', '--output-dir', web], {
    cwd: join(root, 'apps/mobile'),
    stdio: ['ignore', 'ignore', 'inherit'],
    progress: () => 'bundling the web app',
  });
  for (const file of webFiles(/\.(?:html|js)$/))
    writeFileSync(file, withRelativePaths(readFileSync(file, 'utf8')));
  await Promise.all(webFiles(/\.(?:js|css|ttf)$/).map(compress));
}

function buildServer() {
  return build({
    entryPoints: [join(root, 'apps/server/src/cli/main.ts')],
    outfile: join(root, 'dist/cli.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

await whenChanged({ inputs: WEB_INPUTS, stamp: 'dist/web/.built' }, buildWebApp);
await whenChanged({ inputs: SERVER_INPUTS, stamp: 'dist/.built' }, buildServer);
