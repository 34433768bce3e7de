import 'react-native-gesture-handler/jestSetup';

// Only native modules are replaced. MMKV brings an in-memory version of its own under Jest.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({
  getRandomBytes: length => new Uint8Array(require('node:crypto').randomBytes(length)),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return { getItem: key => items.get(key) ?? null, setItem: (key, value) => void items.set(key, value) };
});
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'UTC', uses24hourClock: true }]),
}));
