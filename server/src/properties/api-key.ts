import { createHash, randomBytes } from 'node:crypto';

export function generateApiKey(): string {
  return `hd_${randomBytes(32).toString('base64url')}`;
}

/** A key has 256 random bits, so an unsalted fast hash is enough. */
export function hashApiKey(apiKey: string): Buffer {
  return createHash('sha256').update(apiKey).digest();
}
