// Builds what is missing or stale in dist/: the server's command, and the web app beside it.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { root, whenChanged } from './fingerprint.mjs';
import { run } from './run.mjs';

const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
const web = join(root, 'dist/web');

const webInputs = ['apps/mobile/src', 'apps/mobile/assets', 'apps/mobile/app.json', 'apps/mobile/index.ts', 'apps/mobile/metro.config.js', 'packages/core/src', 'package-lock.json'];
await whenChanged({ inputs: webInputs, stamp: 'dist/web/.built' }, () => {
  rmSync(web, { recursive: true, force: true });
  console.error('Building the web app…');
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', web], { cwd: join(root, 'apps/mobile'), stdio: ['ignore', 'ignore', 'inherit'] });
  for (const name of readdirSync(web, { recursive: true }).filter(name => /\.(?:js|css|ttf)$/.test(name)))
    writeFileSync(join(web, `${name}.gz`), gzipSync(readFileSync(join(web, name))));
});

await whenChanged({ inputs: ['apps/server/src', 'packages/core/src', 'packages/simulator/src', 'package.json', 'package-lock.json', 'scripts/build.mjs'], stamp: 'dist/.built' }, () => build({
  entryPoints: { 'cli': join(root, 'apps/server/src/cli/main.ts'), 'broker-thread': join(root, 'apps/server/src/cli/broker-thread.ts') },
  outdir: join(root, 'dist'),
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
}));
