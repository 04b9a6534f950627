import { createHmac } from 'node:crypto';

/** Returns an HMAC-SHA256 of `value`. `purpose` keeps a hash made for one use from being valid for another. */
export function computeKeyedHash(
  secret: string,
  purpose: 'one-time-code' | 'refresh-token',
  value: string,
): Buffer {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
}
