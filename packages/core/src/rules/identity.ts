import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A serial follows from the machine's secret, so the server needs no factory list. */
export function serialOf(secret: string): string {
  return bytesToHex(sha256(utf8ToBytes(secret))).slice(0, 20).toUpperCase();
}

/** The digits by which people tell machines apart while pairing. */
export function serialEnding(serial: string): string {
  return serial.slice(-4);
}
