import type { Configuration } from 'react-native-mmkv';
import { base64 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

const KEY_NAME = 'storage-key';
// The background check for alerts runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function encryptionSettings(): Partial<Configuration> {
  let encryptionKey = SecureStore.getItem(KEY_NAME, OPTIONS);
  if (!encryptionKey) {
    // MMKV takes at most 32 bytes of text, which is 24 random bytes.
    encryptionKey = base64.encode(getRandomBytes(24));
    SecureStore.setItem(KEY_NAME, encryptionKey, OPTIONS);
  }
  return { encryptionKey, encryptionType: 'AES-256' };
}
