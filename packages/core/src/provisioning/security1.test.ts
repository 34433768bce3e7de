import { createCipheriv, randomBytes } from 'node:crypto';
import { x25519 } from '@noble/curves/ed25519.js';
import { expect, it } from 'vitest';
import { CONFIG_STEP, configMessage } from './messages';
import { newKeyExchange } from './security1';

it('runs one AES-256-CTR stream on from message to message, as OpenSSL does', () => {
  const [theirSecret, deviceRandom] = [randomBytes(32), Buffer.alloc(16, 0xFF).fill(1, 0, 1)];
  const ours = newKeyExchange(randomBytes);
  const cipher = ours.cipherWith(x25519.getPublicKey(theirSecret), deviceRandom);
  const reference = createCipheriv('aes-256-ctr', x25519.getSharedSecret(theirSecret, ours.publicKey), deviceRandom);
  for (const message of [32, 5, 0, 27, 100].map(length => randomBytes(length)))
    expect(Buffer.from(cipher(message))).toEqual(reference.update(message));
});

it('writes Espressif\'s field numbers, and a zero that is part of a oneof', () => {
  const hex = message => Buffer.from(configMessage.toBinary(message)).toString('hex');
  const set = { ssid: Uint8Array.of(0x41), passphrase: Uint8Array.of(0x42) };
  expect(hex({ msg: CONFIG_STEP.set, set })).toBe('080262060a0141120142');
  expect(hex({ msg: CONFIG_STEP.status, status: { status: 0, state: 3, failReason: 0 } })).toBe('08015a0410035000');
});
