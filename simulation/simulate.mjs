// npm run simulate -- [--scenarios 100000] [--seed 1] [--without <rule>]
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { root } from '../scripts/fingerprint.mjs';
import { RULES } from './rules.mjs';

/** Each worker takes this many scenarios at a time, under the next seed. */
const SCENARIOS_PER_SEED = 1000;

const OPTIONS = {
  scenarios: { type: 'string', default: '100000' },
  seed: { type: 'string', default: '1' },
  without: { type: 'string' },
};

function withoutRule({ file, text, with: replacement }) {
  const path = join(root, file);
  const source = readFileSync(path, 'utf8');
  if (!source.includes(text))
    throw new Error(`${file} no longer contains "${text}": update simulation/rules.mjs`);
  const changed = { contents: source.replace(text, replacement), loader: 'ts' };
  return {
    name: 'without-rule',
    setup: ({ onLoad }) => onLoad({ filter: /\.ts$/ }, loaded => (loaded.path === path ? changed : undefined)),
  };
}

async function bundle(rule) {
  if (rule && !RULES[rule])
    throw new Error(`--without takes one of: ${Object.keys(RULES).join(', ')}`);
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const outfile = join(root, `node_modules/.cache/simulation/${rule ?? 'whole'}.mjs`);
  await build({
    entryPoints: [join(root, 'simulation/scenario.ts')],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: [...Object.keys(dependencies), 'fast-check'],
    plugins: rule ? [withoutRule(RULES[rule])] : [],
  });
  return pathToFileURL(outfile).href;
}

async function main() {
  const { values } = parseArgs({ options: OPTIONS });
  const module = await bundle(values.without);
  const totals = {};
  let [left, seed, passed] = [Number(values.scenarios), Number(values.seed), 0];

  await Promise.all(Array.from({ length: availableParallelism() }, async () => {
    while (left > 0) {
      // A failure that was asked for needs no shrinking.
      const endOnFailure = values.without !== undefined;
      const options = { seed: seed++, numRuns: Math.min(left, SCENARIOS_PER_SEED), endOnFailure };
      left -= options.numRuns;
      const worker = new Worker(new URL(import.meta.url), { workerData: { module, options } });
      const counts = await new Promise((resolve, reject) => worker.once('message', resolve).once('error', reject));
      Object.entries(counts).forEach(([name, count]) => totals[name] = (totals[name] ?? 0) + count);
      console.log(`seed ${options.seed}: ${passed += options.numRuns} scenarios so far`);
    }
  }));
  console.log(`All thirteen promises held in ${passed} scenarios.`, totals);
}

if (isMainThread) {
  await main().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
else {
  const { simulate } = await import(workerData.module);
  parentPort.postMessage(await simulate(workerData.options));
}
