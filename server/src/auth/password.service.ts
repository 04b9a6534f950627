import { RESET_CODE_LENGTH } from '@hongdee/contract/limits';
import type { ResetPasswordInput } from '@hongdee/contract/schemas/auth';
import type { ChangePasswordInput } from '@hongdee/contract/schemas/user';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { enqueueEmail } from '../emails/email-outbox';
import { ApiError } from '../http/api-error';
import {
  findUser,
  findUserByEmail,
  lockUser,
  requireUser,
  updateUser,
  type UserRow,
} from '../users/user.repository';

import { buildPasswordResetEmail } from './auth.emails';
import { generateCode, isCodeCorrect, isCodeExpired } from './one-time-code';
import { hashPassword, verifyPassword } from './password-hash';
import { deletePasswordReset, lockPasswordReset, upsertPasswordReset } from './password-reset.repository';
import { deleteUserSessions, type Session } from './session.repository';

/** Also revokes the user's reset code, and every session other than `exceptSessionId`. */
async function replacePassword(
  transaction: Database,
  user: UserRow,
  passwordHash: string,
  exceptSessionId?: string,
): Promise<void> {
  await updateUser(transaction, user.id, { passwordHash });
  await deletePasswordReset(transaction, user.email);
  await deleteUserSessions(transaction, user.id, exceptSessionId);
}

/** Stores a code for an unknown `email` too, without sending it, so that a guess runs the same statements. */
export async function requestPasswordReset(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  email: string,
): Promise<void> {
  await rateLimiter.consumePoint('resetEmailsPerAddress', email);
  const now = clock.now();
  const { code, codeColumns } = generateCode(jwtSecret, email, RESET_CODE_LENGTH, now);

  await runTransaction(database, async (transaction) => {
    await upsertPasswordReset(transaction, { email, ...codeColumns });
    const user = await findUserByEmail(transaction, email);
    if (user) await enqueueEmail(transaction, buildPasswordResetEmail(user, code), now);
  });
}

/** Reports every failure as `CODE_INVALID`, so the error reveals nothing about `email`. */
export async function resetPassword(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  { email, resetCode, password }: ResetPasswordInput,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  const isPasswordReplaced = await runTransaction(database, async (transaction) => {
    const passwordReset = await lockPasswordReset(transaction, email);
    if (!passwordReset || isCodeExpired(passwordReset, clock.now())) return false;

    const user = await findUserByEmail(transaction, email);
    if (!isCodeCorrect(jwtSecret, passwordReset, resetCode) || !user) {
      await upsertPasswordReset(transaction, {
        ...passwordReset,
        attemptCount: passwordReset.attemptCount + 1,
      });
      return false;
    }
    await replacePassword(transaction, user, passwordHash);
    return true;
  });
  if (!isPasswordReplaced)
    throw new ApiError('CODE_INVALID', 'resetCode is incorrect, expired or out of attempts.');
  await rateLimiter.resetPoints('loginsPerAddress', email);
}

function createCurrentPasswordError(): ApiError {
  return new ApiError('CURRENT_PASSWORD_INCORRECT', 'currentPassword is incorrect.');
}

export async function changePassword(
  { database, rateLimiter }: ServerContext,
  { userId, sessionId }: Session,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  await rateLimiter.consumePoint('passwordChangesPerUser', userId);
  const user = requireUser(await findUser(database, userId));
  if (!(await verifyPassword(user.passwordHash, currentPassword))) throw createCurrentPasswordError();
  const passwordHash = await hashPassword(newPassword);

  await runTransaction(database, async (transaction) => {
    // Another change or a reset may have committed while the passwords were hashed.
    const lockedUser = requireUser(await lockUser(transaction, userId));
    if (lockedUser.passwordHash !== user.passwordHash) throw createCurrentPasswordError();
    await replacePassword(transaction, user, passwordHash, sessionId);
  });
}
