import type { JWT } from '@fastify/jwt';
import { getUnixTime } from 'date-fns/getUnixTime';

import { ApiError } from '../http/api-error';

import type { Session } from './session.repository';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

interface AccessTokenClaims {
  /** The user id. */
  sub: string;
  /** The session id. */
  sid: string;
  iat: number;
  exp: number;
}

export function signAccessToken(jwt: JWT, { sessionId, userId }: Session, now: Date): string {
  const issuedAt = getUnixTime(now);
  const claims: AccessTokenClaims = {
    sub: userId,
    sid: sessionId,
    iat: issuedAt,
    exp: issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  return jwt.sign(claims);
}

function readClaims(jwt: JWT, accessToken: string): AccessTokenClaims {
  try {
    return jwt.verify<AccessTokenClaims>(accessToken);
  } catch (error) {
    throw new ApiError('UNAUTHORIZED', 'The access token is invalid.', { cause: error });
  }
}

/** Returns the session id of `accessToken`, or throws `UNAUTHORIZED`. */
export function verifyAccessToken(jwt: JWT, accessToken: string, now: Date): string {
  const claims = readClaims(jwt, accessToken);
  if (claims.exp > getUnixTime(now)) return claims.sid;
  throw new ApiError('UNAUTHORIZED', 'The access token has expired.');
}
