import { createHash, randomBytes } from 'node:crypto';

/** 128 bits for a link, 256 for a session. */
export function randomToken(bits: 128 | 256): string {
  return randomBytes(bits / 8).toString('base64url');
}

export function hashOf(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
