import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { root } from '../../scripts/fingerprint.mjs';
import { freshSettings, running } from '../system/command-line';

it.each(['ios', 'android'])('runs the whole app with its %s files against the server', async (platform) => {
  const { url } = await running(['demo'], await freshSettings());
  // The query cache's timers would keep Jest waiting for minutes, and answers from a real server come outside `act`.
  const options = ['--runInBand', '--forceExit', '--silent'];
  const args = ['--config', 'apps/mobile/jest.phones.config.js', '--selectProjects', platform, ...options];
  const env = { ...process.env, TEST_SERVER_URL: url };
  const jest = spawn(join(root, 'node_modules/.bin/jest'), args, { cwd: root, env, stdio: 'inherit' });
  onTestFinished(() => void jest.kill());
  const [status] = await once(jest, 'close');
  expect(status).toBe(0);
}, 900_000);
