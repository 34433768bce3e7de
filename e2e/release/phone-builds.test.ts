import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { expect, it } from 'vitest';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { root } from '../../scripts/fingerprint.mjs';

async function expo(args, env) {
  const options = { cwd: join(root, 'apps/mobile'), env: { ...process.env, NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)('npx', ['expo', ...args], options)).stdout;
}

it('bundles for Android and iOS, with the real radio and no stand-in even if one is asked for', { timeout: 900_000 }, async () => {
  const output = scratchFolder();
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', output, ...bytecode], { EXPO_PUBLIC_RADIO: 'stand-in' });
  for (const platform of ['android', 'ios']) {
    const folder = join(output, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]));
    expect([PAIRING_SERVICE_UUID, 'writeCharacteristicWithResponseForService', '/sim/radio', 'standInRadio'].map(text => bundle.includes(text)), platform).toEqual([true, true, false, false]);
  }
});

it('asks for just the permissions that the app uses', async () => {
  const { android, ios } = JSON.parse(await expo(['config', '--type', 'introspect', '--json']))._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission'].map(({ $ }) => $).filter(permission => permission['tools:node'] !== 'remove');
  expect(asked.map(permission => permission['android:name'].replace('android.permission.', '')).sort())
    .toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN', 'INTERNET', 'VIBRATE']);
  expect(asked.find(permission => permission['android:name'].endsWith('SCAN'))['android:usesPermissionFlags']).toBe('neverForLocation');
  expect(manifest['uses-permission-sdk-23']).toBeUndefined();

  expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')).sort())
    .toEqual(['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});
