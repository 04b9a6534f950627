// A refresh token is signed and names its predecessor, so a session stores one token id however often it rotates.
import { randomUUID, timingSafeEqual } from 'node:crypto';

import { computeKeyedHash } from './keyed-hash';

interface RefreshTokenClaims {
  sessionId: string;
  tokenId: string;
  /** The id of the token that was exchanged for this one, or null for a session's first token. */
  predecessorId: string | null;
}

/** A base64url payload and its hexadecimal signature. */
const TOKEN_PATTERN = /^([\w-]+)\.([0-9a-f]{64})$/;

export function createRefreshToken(secret: string, sessionId: string, predecessorId: string | null): string {
  const claims: RefreshTokenClaims = { sessionId, tokenId: randomUUID(), predecessorId };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `${payload}.${computeKeyedHash(secret, 'refresh-token', payload).toString('hex')}`;
}

/** Returns undefined unless `refreshToken` was signed with `secret`. */
export function parseRefreshToken(secret: string, refreshToken: string): RefreshTokenClaims | undefined {
  const [, payload, signature] = TOKEN_PATTERN.exec(refreshToken) ?? [];
  if (!payload || !signature) return undefined;

  const expectedSignature = computeKeyedHash(secret, 'refresh-token', payload);
  if (!timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature)) return undefined;
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as RefreshTokenClaims;
}
