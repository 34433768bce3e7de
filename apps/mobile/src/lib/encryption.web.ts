import type * as Native from './encryption';
import { createMMKV } from 'react-native-mmkv';

/** A browser has no secure store, and MMKV's web version takes no key. */
export const openEncrypted: typeof Native.openEncrypted = id => createMMKV({ id });
