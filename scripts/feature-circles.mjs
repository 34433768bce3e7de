// Fails if the app's feature folders import each other in a circle, type imports included. The import
// check's own rule for circles follows files, and misses one that runs through different files of a folder.
import { execFileSync } from 'node:child_process';
import { root } from './fingerprint.mjs';

const FEATURES = 'apps/mobile/src/features';
const featureOf = path => new RegExp(`^${FEATURES}/([^/]+)`).exec(path)?.[1];

const command = ['depcruise', FEATURES, '--include-only', `^${FEATURES}`, '--output-type', 'json'];
const { modules } = JSON.parse(execFileSync('npx', command, { cwd: root, maxBuffer: Infinity }));

const imports = modules
  .flatMap(({ source, dependencies }) => dependencies.map(({ resolved }) => ({ source, target: resolved })))
  .filter(({ source, target }) => featureOf(source) !== featureOf(target));

/** The imports that lead from `feature` back to a feature on `path`, if any do. */
function findCircle(feature, path, cleared) {
  const start = path.findIndex(({ source }) => featureOf(source) === feature);
  if (start >= 0)
    return path.slice(start);
  if (cleared.has(feature))
    return;
  for (const next of imports.filter(({ source }) => featureOf(source) === feature)) {
    const circle = findCircle(featureOf(next.target), [...path, next], cleared);
    if (circle)
      return circle;
  }
  cleared.add(feature);
}

const cleared = new Set();
const circle = imports.map(({ source }) => findCircle(featureOf(source), [], cleared)).find(Boolean);
if (circle) {
  const lines = circle.map(({ source, target }) => `  ${source} → ${target}`);
  console.error(['Features import each other in a circle:', ...lines].join('\n'));
  process.exit(1);
}
