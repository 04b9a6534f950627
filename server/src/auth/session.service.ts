import type { LoginInput } from '@hongdee/contract/schemas/auth';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { milliseconds } from 'date-fns/milliseconds';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { ApiError } from '../http/api-error';
import { findUserByEmail, lockUser } from '../users/user.repository';

import { verifyPassword } from './password-hash';
import { createRefreshToken, parseRefreshToken } from './refresh-token';
import { deleteSession, insertSession, lockSession, type Session, updateSession } from './session.repository';

const SESSION_IDLE_TIMEOUT_MS = milliseconds({ days: 90 });

export interface SessionGrant extends Session {
  refreshToken: string;
}

export async function createSession(
  transaction: Database,
  jwtSecret: string,
  userId: string,
  now: Date,
): Promise<SessionGrant> {
  const sessionId = createId();
  await insertSession(transaction, {
    id: sessionId,
    userId,
    lastUsedTokenId: null,
    createdAt: now,
    expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
  });
  return { sessionId, userId, refreshToken: createRefreshToken(jwtSecret, sessionId, null) };
}

function createCredentialsError(): ApiError {
  return new ApiError('CREDENTIALS_INVALID', 'email or password is incorrect.');
}

export async function logInUser(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  { email, password }: LoginInput,
): Promise<SessionGrant> {
  await rateLimiter.consumePoint('loginsPerAddress', email);
  const user = await findUserByEmail(database, email);
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createCredentialsError();
  await rateLimiter.resetPoints('loginsPerAddress', email);

  return runTransaction(database, async (transaction) => {
    // A password reset may have committed while verifyPassword ran.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsError();
    return createSession(transaction, jwtSecret, user.id, clock.now());
  });
}

/**
 * Exchanges `refreshToken` for a successor. The last used token and all its successors are valid, so a
 * lost response signs nobody out. Any other token of the session indicates a copy, and revokes the session.
 */
export async function refreshSession(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  refreshToken: string,
): Promise<SessionGrant> {
  const claims = parseRefreshToken(jwtSecret, refreshToken);
  if (!claims) throw new ApiError('UNAUTHORIZED', 'refreshToken is invalid.');
  const { sessionId, tokenId, predecessorId } = claims;
  await rateLimiter.consumePoint('refreshesPerSession', sessionId);

  const now = clock.now();
  const userId = await runTransaction(database, async (transaction) => {
    const session = await lockSession(transaction, sessionId, now);
    if (!session) return undefined;

    const isTokenValid = session.lastUsedTokenId === tokenId || session.lastUsedTokenId === predecessorId;
    if (!isTokenValid) {
      await deleteSession(transaction, sessionId);
      return undefined;
    }
    await updateSession(transaction, sessionId, {
      lastUsedTokenId: tokenId,
      expiresAt: addMilliseconds(now, SESSION_IDLE_TIMEOUT_MS),
    });
    return session.userId;
  });
  if (!userId) throw new ApiError('UNAUTHORIZED', 'The session is revoked or expired.');
  return { sessionId, userId, refreshToken: createRefreshToken(jwtSecret, sessionId, tokenId) };
}

/** Accepts any token that the session ever had, and ignores an invalid one. */
export async function revokeSession(
  { database, jwtSecret }: ServerContext,
  refreshToken: string,
): Promise<void> {
  const claims = parseRefreshToken(jwtSecret, refreshToken);
  if (!claims) return;
  await runTransaction(database, (transaction) => deleteSession(transaction, claims.sessionId));
}
