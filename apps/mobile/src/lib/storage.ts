import type { MMKV } from 'react-native-mmkv';
import type { z } from 'zod';
import { createMMKV } from 'react-native-mmkv';
import { openEncrypted } from './encryption';

/** The token and everything cached. Signing out empties it. */
export const accountStorage = openEncrypted('account');

/** What outlasts a sign-out: the server's address. */
export const deviceStorage = createMMKV({ id: 'device' });

/** Tokens that were signed out without a network, until their server has been told. */
export const signOutStorage = openEncrypted('sign-outs');

export type Stored<Value> = { read: () => Value | undefined; write: (value: Value) => void };

/** One JSON value under one key. A key's format never changes: a new format takes a new key, and a migration. */
export function stored<Value>(storage: MMKV, key: string, schema: z.ZodType<Value>): Stored<Value> {
  return {
    read() {
      try {
        return schema.parse(JSON.parse(storage.getString(key) ?? ''));
      }
      catch {
        return undefined;
      }
    },
    write: value => storage.set(key, JSON.stringify(value)),
  };
}
