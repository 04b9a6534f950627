// Builds accounts through the API, for tests that need a real password, code or refresh token.
import { randomUUID } from 'node:crypto';

import type { RegisterBody, Registration, TokenPair } from '@hongdee/contract/schemas/auth';
import { ApiClient } from '@hongdee/dev/clients/api-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { sql } from 'kysely';
import { vi } from 'vitest';

import type { Database } from '../database/connection';
import { deliverEmails } from '../emails/email-outbox';

import { apiUrl, context, database } from './test-server';

export const TEST_PASSWORD = 'รหัสผ่าน เดิม๑๒๓';
export const NEW_PASSWORD = 'รหัสผ่าน ใหม่๔๕๖';

export const publicClient = new ApiClient(apiUrl);

export function generateEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Delivers the outbox, and returns every e-mail that `email` has received. */
export async function listEmails(email: string) {
  await deliverEmails(context);
  return context.emailSender.sentEmails.filter((message) => message.to === email);
}

export async function readLatestEmail(email: string) {
  const message = (await listEmails(email)).at(-1);
  if (!message) throw new Error(`No e-mail was sent to ${email}.`);
  return message;
}

export async function readLatestCode(email: string) {
  const code = /\d{6,}/.exec((await readLatestEmail(email)).text)?.[0];
  if (!code) throw new Error(`The latest e-mail to ${email} has no code.`);
  return code;
}

/** Returns a code of the same length that differs from `code`. */
export function buildWrongCode(code: string) {
  return (code.startsWith('0') ? '1' : '0') + code.slice(1);
}

export function submitRegistration(body: Partial<RegisterBody> & { email: string }) {
  return publicClient.post<Registration>('/auth/register', {
    password: TEST_PASSWORD,
    displayName: 'ผู้เช่าทดสอบ',
    ...body,
  });
}

export function submitVerification(registrationId: string, verificationCode: string) {
  return publicClient.post<TokenPair>('/auth/verify', { registrationId, verificationCode });
}

export function submitLogin(email: string, password = TEST_PASSWORD) {
  return publicClient.post<TokenPair>('/auth/login', { email, password });
}

export function submitRefresh({ refreshToken }: { refreshToken: string }) {
  return publicClient.post<TokenPair>('/auth/refresh', { refreshToken });
}

export function submitReset(email: string, resetCode: string, password = NEW_PASSWORD) {
  return publicClient.post('/auth/reset', { email, resetCode, password });
}

export async function requestResetCode(email: string) {
  await publicClient.post('/auth/forgot', { email });
  return readLatestCode(email);
}

export function createTenantClient({ accessToken }: { accessToken: string }) {
  return new TenantClient(apiUrl, () => accessToken);
}

export async function createUnverifiedRegistration(body: Partial<RegisterBody> = {}) {
  const email = body.email ?? generateEmailAddress();
  const { registrationId } = await submitRegistration({ ...body, email });
  return { email, registrationId, code: await readLatestCode(email) };
}

export async function createAccount(body?: Partial<RegisterBody>) {
  const { email, registrationId, code } = await createUnverifiedRegistration(body);
  const tokens = await submitVerification(registrationId, code);
  return { email, tokens, tenantClient: createTenantClient(tokens) };
}

/** Resolves once a statement on the test database waits for a row lock. */
async function waitUntilBlocked() {
  const lockWaitQuery = sql`
    SELECT 1 FROM performance_schema.data_locks WHERE OBJECT_SCHEMA = DATABASE() AND LOCK_STATUS = 'WAITING'`;
  await vi.waitUntil(async () => (await lockWaitQuery.execute(database)).rows.length > 0, { timeout: 9000 });
}

/** Starts `operation` while `write` is uncommitted, and commits once `operation` waits for its lock. */
export async function runDuringWrite<Result>(
  write: (transaction: Database) => Promise<unknown>,
  operation: () => Promise<Result>,
) {
  const { pendingResult } = await database.transaction().execute(async (transaction) => {
    await write(transaction);
    const pendingResult = operation();
    await waitUntilBlocked();
    return { pendingResult };
  });
  return pendingResult;
}
