import { ctr } from '@noble/ciphers/aes.js';
import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';

export type RandomBytes = (length: number) => Uint8Array;

/** Encrypts and decrypts alike. */
export type Cipher = (data: Uint8Array) => Uint8Array;

/**
 * One side of Espressif's security scheme 1, without a proof of possession: the press of the
 * machine's button that starts pairing mode is the proof.
 */
export function newKeyExchange(randomBytes: RandomBytes) {
  const secretKey = randomBytes(32);
  return {
    publicKey: x25519.getPublicKey(secretKey),
    cipherWith(theirPublicKey: Uint8Array, deviceRandom: Uint8Array): Cipher {
      const key = x25519.getSharedSecret(secretKey, theirPublicKey);
      let used = 0;
      // Both directions share one key stream, which runs on from message to message, mid-block too.
      return (data) => {
        const stream = ctr(key, deviceRandom).encrypt(concatBytes(new Uint8Array(used), data));
        used += data.length;
        return stream.slice(stream.length - data.length);
      };
    },
  };
}
