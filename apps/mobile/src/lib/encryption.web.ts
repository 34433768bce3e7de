import type { Configuration } from 'react-native-mmkv';

/** A browser has no secure store, and MMKV's web version takes no key. */
export function encryptionSettings(): Partial<Configuration> {
  return {};
}
