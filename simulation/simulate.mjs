// npm run simulate -- [--scenarios 100000] [--seed 1] [--workers 4] [--without <rule>]
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { root } from '../scripts/fingerprint.mjs';
import { RULES, SHORTCUTS } from './rules.mjs';

/** Each worker takes this many scenarios at a time, under the next seed. */
const SCENARIOS_PER_SEED = 1000;

const ROOM = { maxYoungGenerationSizeMb: 96 };

const OPTIONS = {
  scenarios: { type: 'string', default: '100000' },
  seed: { type: 'string', default: '1' },
  workers: { type: 'string', default: String(availableParallelism()) },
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

function wholeNumber(values, name) {
  if (!/^[1-9]\d*$/.test(values[name]))
    throw new Error(`--${name} takes a whole number from 1`);
  return Number(values[name]);
}

async function main() {
  const { values } = parseArgs({ options: OPTIONS });
  let [left, seed, passed] = [wholeNumber(values, 'scenarios'), wholeNumber(values, 'seed'), 0];
  const workers = Math.min(wholeNumber(values, 'workers'), Math.ceil(left / SCENARIOS_PER_SEED));
  const module = await bundle(values.without);
  const steps = SHORTCUTS[values.without];
  const examples = steps ? [[{ faultsAtStart: [], steps }]] : [];
  const totals = {};

  await Promise.all(Array.from({ length: workers }, async () => {
    // It stays for all its seeds, as the first few hundred scenarios of a new one take twice as long.
    const worker = new Worker(new URL(import.meta.url), { workerData: module, resourceLimits: ROOM });
    while (left > 0) {
      // A failure that was asked for needs no shrinking.
      const endOnFailure = values.without !== undefined;
      const options = { seed: seed++, numRuns: Math.min(left, SCENARIOS_PER_SEED), endOnFailure, examples };
      left -= options.numRuns;
      worker.postMessage(options);
      const [counts] = await once(worker, 'message');
      Object.entries(counts).forEach(([name, count]) => totals[name] = (totals[name] ?? 0) + count);
      console.log(`seed ${options.seed}: ${passed += options.numRuns} scenarios so far`);
    }
    await worker.terminate();
  }));
  console.log(`All fourteen promises held in ${passed} scenarios.`, totals);
}

if (isMainThread) {
  await main().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}
else {
  const { simulate } = await import(workerData);
  parentPort.on('message', async options => parentPort.postMessage(await simulate(options)));
}
