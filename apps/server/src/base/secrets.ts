import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens and claims are long and random, so a fast hash is enough to store them by. */
export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
