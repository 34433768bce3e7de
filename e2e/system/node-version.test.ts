import { existsSync, readFileSync } from 'node:fs';
import semver from 'semver';
import { expect, it } from 'vitest';
import manifest from '../../package.json';
import { freshSettings, launch, oneLine, running } from './command-line';

/** Has this Node.js give another version's number. */
function posingAs(version) {
  const pose = `Object.defineProperty(process.versions, 'node', { value: '${version}' })`;
  return { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(pose)}` };
}

it.each(['18.20.8', '24.20.0'])('refuses Node.js %s in one line, before it touches the data', async (version) => {
  const settings = await freshSettings();
  const run = await launch(['serve'], { ...settings, ...posingAs(version) }).ended;
  expect(run).toMatchObject(oneLine(`Node.js ${version} can't run.*24\\.24`));
  expect(existsSync(settings.DATA_DIR)).toBe(false);
});

it.each(['20.19.2', '24.24.0'])('starts on Node.js %s', async (version) => {
  expect((await running(['serve'], { ...await freshSettings(), ...posingAs(version) })).status).toBeUndefined();
});

it.each(['react-native', 'metro', 'better-sqlite3'])('names only versions of Node.js that %s runs on', (name) => {
  const { engines } = JSON.parse(readFileSync(new URL(`../../node_modules/${name}/package.json`, import.meta.url)));
  expect(semver.subset(manifest.engines.node, engines.node)).toBe(true);
});
