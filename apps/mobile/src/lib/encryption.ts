import type { MMKV } from 'react-native-mmkv';
import { base64 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';

const KEY_NAME = 'storage-key';
// The background check for alerts runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** A passing key could not be kept, and serves until the app closes. */
type Key = { text: string; kind: 'kept' | 'new' | 'passing' };

function readKey(): string | null {
  try {
    return SecureStore.getItem(KEY_NAME, OPTIONS);
  }
  catch (error) {
    // A key that Android can't decrypt is lost. An iPhone may only be locked, so its key is never replaced.
    if (Platform.OS === 'android')
      return null;
    throw error;
  }
}

function obtainKey(): Key {
  // MMKV takes at most 32 bytes of text, which is 24 random bytes.
  const text = base64.encode(getRandomBytes(24));
  try {
    const kept = readKey();
    if (kept)
      return { text: kept, kind: 'kept' };
    SecureStore.setItem(KEY_NAME, text, OPTIONS);
    return { text, kind: 'new' };
  }
  catch {
    return { text, kind: 'passing' };
  }
}

const key = obtainKey();

/** Without the key it was written with, it opens empty, and the user signs in again. */
export function openEncrypted(name: string): MMKV {
  // The real file stays as it is, for a launch that can read its key.
  const id = key.kind === 'passing' ? `${name}-passing` : name;
  if (key.kind !== 'kept')
    deleteMMKV(id);
  return createMMKV({ id, encryptionKey: key.text, encryptionType: 'AES-256' });
}
