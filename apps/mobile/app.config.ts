import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { version } from './package.json';

const LIME = '#A3E635';

/** Read from the environment, or from a .env file beside this one. */
const settingsSchema = z.object({
  // What both stores allow: Android takes no hyphen, and iOS no underscore.
  APP_ID: z.string()
    .regex(/^[a-z][a-z\d]*(?:\.[a-z][a-z\d]*)+$/i, 'must be letters and digits between dots, such as com.hotel.scent')
    .default('com.example.scentcontrol'),
  APP_BUILD: z.string().regex(/^[1-9]\d{0,8}$/, 'must be a whole number from 1').default('1'),
  EXPO_PUBLIC_SERVER_URL: z.url({ protocol: /^https?$/, error: 'must start with https:// or http://' }).optional(),
  EXPO_PUBLIC_RADIO: z.literal('stand-in', 'must be "stand-in", or not set').optional(),
});

function readSettings() {
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('')} ${message}`).join('\n'));
  return data;
}

const settings = readSettings();

const config: ExpoConfig = {
  name: 'Scent Control',
  slug: 'scent-control',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings.APP_ID,
    buildNumber: settings.APP_BUILD,
    infoPlist: { NSLocalNetworkUsageDescription: 'To reach a Scent Control server on your own network.' },
  },
  android: {
    package: settings.APP_ID,
    versionCode: Number(settings.APP_BUILD),
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: LIME },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    './plugins/trim-permissions',
    './plugins/ping-connections',
    ['expo-build-properties', {
      // Built with Xcode 27, an app without scenes stops at launch.
      ios: { enableSceneSupport: true },
      // Android 8. Version 7.0 doesn't trust Let's Encrypt's root.
      android: { minSdkVersion: 26 },
    }],
    ['expo-splash-screen', {
      image: './assets/splash.png',
      imageWidth: 160,
      backgroundColor: '#F9FAFB',
      dark: { backgroundColor: '#09090B' },
    }],
    ['react-native-ble-plx', {
      neverForLocation: true,
      bluetoothAlwaysPermission: 'To find your diffusers and give them your Wi-Fi details.',
    }],
    ['expo-location', {
      locationWhenInUsePermission: 'To note where a diffuser stands, if you choose to.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // Never asked for. The library links Core Motion, and the App Store refuses that without a text.
      motionUsagePermission: 'Scent Control does not use your motion data. Its location library includes this feature.',
    }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#65A30D' }],
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
