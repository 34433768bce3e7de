import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { freePort, scratchFolder } from '../../apps/server/src/testing/scratch';
import { root } from '../../scripts/fingerprint.mjs';

export const BUILT = join(root, 'dist/cli.js');

/** How a run ends that is refused: with one line, which has this text. */
export function oneLine(text) {
  return { status: 1, stderr: expect.stringMatching(new RegExp(`^[^\\n]*${text}[^\\n]*\\n$`)) };
}

export async function freshSettings() {
  return { PORT: await freePort(), MQTT_PORT: await freePort(), DATA_DIR: join(scratchFolder(), 'data') };
}

/** Starts the built command as a process of its own, with no settings but those given. */
export function launch(args, env = {}, { command = BUILT, cwd = scratchFolder() } = {}) {
  const child = spawn(command, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  const run = { stdout: '', stderr: '', status: undefined };
  child.stdout.on('data', text => run.stdout += text);
  child.stderr.on('data', text => run.stderr += text);
  run.ended = once(child, 'close')
    .catch(error => [run.stderr = error.message])
    .then(([status]) => Object.assign(run, { status }));
  run.signal = name => child.kill(name);
  run.stop = signal => child.kill(signal) && run.ended;
  onTestFinished(() => run.stop('SIGKILL'));
  return run;
}

/** Resolves once it listens. */
export async function running(args, env, options) {
  const run = launch(args, env, options);
  const startedOrEnded = () => run.status !== undefined || /Listening|Sign in/.test(run.stdout);
  await expect.poll(startedOrEnded, { timeout: 60_000 }).toBe(true);
  expect(run.stderr).toBe('');
  return Object.assign(run, { url: /https?:\/\/[\w.:]+/.exec(run.stdout)[0] });
}
