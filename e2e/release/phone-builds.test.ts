import { execFile } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PAIRING_SERVICE_UUID } from '@scent/core/provisioning';
import { expect, it } from 'vitest';
import { scratchFolder } from '../../apps/server/src/testing/scratch';
import { root } from '../../scripts/fingerprint.mjs';

const APP = join(root, 'apps/mobile');
const OFFLINE = { NODE_ENV: 'production', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1' };

async function expo(args, env, cwd = APP) {
  const options = { cwd, env: { ...process.env, ...OFFLINE, ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(join(root, 'node_modules/.bin/expo'), args, options)).stdout;
}

it('bundles for Android and iOS, with the real radio and no stand-in even if one is asked for', async () => {
  const output = scratchFolder();
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'android', '--platform', 'ios'];
  await expo(['export', ...platforms, '--output-dir', output, ...bytecode], { EXPO_PUBLIC_RADIO: 'stand-in' });
  const realRadio = [PAIRING_SERVICE_UUID, 'writeCharacteristicWithResponseForService'];
  for (const platform of ['android', 'ios']) {
    const folder = join(output, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]));
    const found = [...realRadio, '/sim/radio', 'standInRadio'].filter(text => bundle.includes(text));
    expect(found, platform).toEqual(realRadio);
  }
}, 900_000);

it('asks for just the permissions that the app uses', async () => {
  const { android, ios } = JSON.parse(await expo(['config', '--type', 'introspect', '--json']))._internal.modResults;
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission'].map(({ $ }) => $).filter(entry => entry['tools:node'] !== 'remove');
  expect(asked.map(entry => entry['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'INTERNET',
    'VIBRATE',
  ]);
  const scan = asked.find(entry => entry['android:name'].endsWith('SCAN'));
  expect(scan['android:usesPermissionFlags']).toBe('neverForLocation');
  // Only this keeps the Bluetooth library's own manifest from adding them a second time.
  expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $)).toEqual([
    { 'android:name': 'android.permission.ACCESS_COARSE_LOCATION', 'tools:node': 'remove' },
    { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'tools:node': 'remove' },
  ]);
  expect(manifest.$).toHaveProperty('xmlns:tools');

  expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')).sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    // Never asked for, but the App Store refuses the location library without it.
    'NSMotionUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

// No Kotlin is compiled here, so this is what notices an upgrade that moves what the plugin relies on.
it('sets the ping where React Native takes its HTTP client from', () => {
  const folder = 'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network';
  const source = name => readFileSync(join(root, folder, `${name}.kt`), 'utf8');
  expect(source('NetworkingModule')).toContain('OkHttpClientProvider.createClient(context.applicationContext)');
  expect(source('OkHttpClientFactory')).toContain('public fun interface OkHttpClientFactory');
  const provider = source('OkHttpClientProvider');
  expect(provider).toContain('public fun setOkHttpClientFactory(factory: OkHttpClientFactory?)');
  expect(provider).toContain('public fun createClientBuilder(): OkHttpClient.Builder');
  expect(provider).toContain('factory?.createNewNetworkModuleClient() ?: createClientBuilder(context).build()');
});

it.each([
  ['APP_ID', 'com.my-hotel.scent'],
  ['APP_BUILD', '1.5'],
  ['EXPO_PUBLIC_SERVER_URL', 'scent.example.com'],
  ['EXPO_PUBLIC_RADIO', 'standin'],
])('refuses to build with %s=%s, and names the setting', async (name, value) => {
  await expect(expo(['config'], { [name]: value })).rejects.toThrow(`${name} must`);
});

it('writes native projects with the given id, scenes, pings, a splash screen and a notification icon', async () => {
  const copy = scratchFolder();
  for (const name of ['app.config.ts', 'package.json', 'index.ts', 'assets', 'plugins'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  await expo(['prebuild', '--no-install'], { APP_ID: 'com.hotel.scent', APP_BUILD: '7' }, copy);
  const written = path => readFileSync(join(copy, path), 'utf8');

  expect(written('ios/ScentControl.xcodeproj/project.pbxproj')).toMatch(/BUNDLE_IDENTIFIER = "?com\.hotel\.scent"?;/);
  const plist = written('ios/ScentControl/Info.plist');
  expect(plist).toMatch(/UIApplicationSceneManifest[\s\S]+EXExpoAppSceneDelegate/);
  expect(plist).toMatch(/NSMotionUsageDescription<\/key>\s*<string>Scent Control/);
  expect(plist).toContain('BGTaskSchedulerPermittedIdentifiers');
  expect(written('ios/ScentControl/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(written('ios/ScentControl/SplashScreen.storyboard')).toContain('image="SplashScreenLogo"');
  expect(written('ios/ScentControl/ScentControl.entitlements')).not.toContain('aps-environment');

  expect(written('android/app/build.gradle')).toMatch(/applicationId 'com\.hotel\.scent'[\s\S]+versionCode 7\b/);
  expect(written('android/gradle.properties')).toContain('android.minSdkVersion=26');
  const application = written('android/app/src/main/java/com/hotel/scent/MainApplication.kt');
  expect(application).toMatch(/super\.onCreate[\s\S]+ClientFactory \{[^}]+pingInterval\(10L[\s\S]+loadReactNative\(/);
  const manifest = written('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toMatch(/default_notification_icon" android:resource="@drawable\/notification_icon"/);
  expect(manifest).toContain('android:allowBackup="false"');
  const resources = 'android/app/src/main/res';
  expect(written(`${resources}/values/styles.xml`)).toMatch(/windowSplashScreenAnimatedIcon">@drawable\/splashscreen/);
  expect(written(`${resources}/values-night/colors.xml`)).toMatch(/splashscreen_background">#09090B/);
  expect(readdirSync(join(copy, resources, 'drawable-xxhdpi')))
    .toEqual(expect.arrayContaining(['notification_icon.png', 'splashscreen_logo.png']));
}, 300_000);
