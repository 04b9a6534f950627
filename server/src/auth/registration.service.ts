// A registration for an address that has an account is stored and checked like any other. Only its
// e-mail differs, so no response reveals the account.
import { randomUUID } from 'node:crypto';

import { VERIFICATION_CODE_LENGTH } from '@hongdee/contract/limits';
import type { RegisterInput, Registration, VerifyInput } from '@hongdee/contract/schemas/auth';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { enqueueEmail } from '../emails/email-outbox';
import { ApiError, requireFound } from '../http/api-error';
import type { RateLimiter } from '../rate-limits/rate-limiter';
import { findUserByEmail, insertUser } from '../users/user.repository';

import { buildExistingAccountEmail, buildVerificationEmail, type Recipient } from './auth.emails';
import { generateCode, isCodeCorrect, isCodeExpired } from './one-time-code';
import { hashPassword } from './password-hash';
import {
  deleteRegistration,
  findRegistration,
  insertRegistration,
  lockRegistration,
  updateRegistration,
} from './registration.repository';
import { createSession, type SessionGrant } from './session.service';

async function consumeEmailPoints(rateLimiter: RateLimiter, email: string): Promise<void> {
  await rateLimiter.consumePoint('registrationEmailsPerAddress', email);
  await rateLimiter.consumePoint('dailyRegistrationEmailsPerAddress', email);
}

async function enqueueRegistrationEmail(
  transaction: Database,
  recipient: Recipient,
  code: string,
  now: Date,
): Promise<void> {
  const user = await findUserByEmail(transaction, recipient.email);
  const message = user ? buildExistingAccountEmail(user) : buildVerificationEmail(recipient, code);
  await enqueueEmail(transaction, message, now);
}

export async function createRegistration(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  { password, phone = null, ...profile }: RegisterInput,
): Promise<Registration> {
  await consumeEmailPoints(rateLimiter, profile.email);
  const passwordHash = await hashPassword(password);
  // Not time-ordered, because the id alone authorizes a resend.
  const id = randomUUID();
  const now = clock.now();
  const { code, codeColumns } = generateCode(jwtSecret, profile.email, VERIFICATION_CODE_LENGTH, now);

  await runTransaction(database, async (transaction) => {
    await insertRegistration(transaction, { ...profile, ...codeColumns, id, passwordHash, phone });
    await enqueueRegistrationEmail(transaction, profile, code, now);
  });
  return { registrationId: id };
}

/** Replaces the registration's code. */
export async function resendVerificationCode(
  { database, rateLimiter, clock, jwtSecret }: ServerContext,
  registrationId: string,
): Promise<void> {
  const registration = requireFound(
    await findRegistration(database, registrationId),
    `Registration ${registrationId}`,
  );
  await consumeEmailPoints(rateLimiter, registration.email);
  const now = clock.now();
  const { code, codeColumns } = generateCode(jwtSecret, registration.email, VERIFICATION_CODE_LENGTH, now);

  await runTransaction(database, async (transaction) => {
    await updateRegistration(transaction, registrationId, codeColumns);
    await enqueueRegistrationEmail(transaction, registration, code, now);
  });
}

/** Creates the user and its first session. */
export async function verifyRegistration(
  { database, clock, jwtSecret }: ServerContext,
  { registrationId, verificationCode }: VerifyInput,
): Promise<SessionGrant> {
  const now = clock.now();
  const grant = await runTransaction(database, async (transaction) => {
    const registration = await lockRegistration(transaction, registrationId);
    if (!registration || isCodeExpired(registration, now)) {
      throw new ApiError('CODE_EXPIRED', 'verificationCode is expired, already used or out of attempts.');
    }
    if (!isCodeCorrect(jwtSecret, registration, verificationCode)) {
      // Throwing here would roll attemptCount back.
      await updateRegistration(transaction, registrationId, { attemptCount: registration.attemptCount + 1 });
      return undefined;
    }

    const userId = await insertUser(transaction, registration, now);
    await deleteRegistration(transaction, registrationId);
    return createSession(transaction, jwtSecret, userId, now);
  });
  if (!grant) throw new ApiError('CODE_INVALID', 'verificationCode is incorrect.');
  return grant;
}
