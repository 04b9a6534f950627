import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  buildWrongCode,
  createAccount,
  createTenantClient,
  createUnverifiedRegistration,
  generateEmailAddress,
  NEW_PASSWORD,
  publicClient,
  readLatestCode,
  submitLogin,
  submitRegistration,
  submitVerification,
} from '../testing/account-fixtures';
import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import { clock, database } from '../testing/test-server';

import { findRegistration } from './registration.repository';

function requestResend(registrationId: string) {
  return publicClient.sendRequest({ method: 'POST', url: '/auth/resend', data: { registrationId } });
}

describe('POST /auth/register', () => {
  it('normalizes input as Thai users type it', async () => {
    const email = generateEmailAddress();

    const { registrationId } = await submitRegistration({
      email: `${email.toUpperCase()} `,
      displayName: ' ผู้เช่า\u200B  ทดสอบ ',
      phone: '+66 ๘๑-๒๓๔-๕๖๗๘',
    });

    const tokens = await submitVerification(registrationId, await readLatestCode(email));
    expect(await createTenantClient(tokens).getUser()).toMatchObject({
      email,
      displayName: 'ผู้เช่า ทดสอบ',
      phone: '0812345678',
    });
  });

  it.each([
    ['email', 'tenant@example'],
    ['password', 'สั้นไป'],
    ['displayName', '  '],
    ['displayName', 'ก'.repeat(101)],
    ['phone', '081-234'],
    ['locale', 'lo'],
  ])('names an invalid %s', async (field, value) => {
    await expect(submitRegistration({ email: generateEmailAddress(), [field]: value })).rejects.toMatchObject(
      {
        code: 'VALIDATION_FAILED',
        fields: { [field]: expect.any(String) },
      },
    );
  });

  it('creates no account before verification', async () => {
    const { email } = await createUnverifiedRegistration();

    await expect(submitLogin(email)).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
  });

  it('stores the password as an argon2id hash', async () => {
    const { registrationId } = await createUnverifiedRegistration();

    expect((await findRegistration(database, registrationId))?.passwordHash).toMatch(
      /^\$argon2id\$v=19\$m=19456,t=2,/,
    );
  });

  it("does not let a second registration change the first one's password", async () => {
    const { email, registrationId, code } = await createUnverifiedRegistration();

    await submitRegistration({ email, password: NEW_PASSWORD });

    await submitVerification(registrationId, code);
    await expect(submitLogin(email)).resolves.toHaveProperty('accessToken');
  });

  it('responds to an address that has an account as to a new one', async () => {
    const { email } = await createAccount();

    const response = await publicClient.sendRequest({
      method: 'POST',
      url: '/auth/register',
      data: { email, password: NEW_PASSWORD, displayName: 'ผู้เช่าทดสอบ' },
    });

    expect([response.status, response.data]).toEqual([202, { registrationId: expect.any(String) }]);
  });
});

describe('POST /auth/verify', () => {
  it('creates a user with every notification enabled and no tenancy', async () => {
    const { email, registrationId, code } = await createUnverifiedRegistration();

    const tokens = await submitVerification(registrationId, code);

    expect(await createTenantClient(tokens).getUser()).toEqual({
      id: expect.any(String),
      email,
      displayName: 'ผู้เช่าทดสอบ',
      phone: null,
      locale: 'th',
      notifyPrefs: { bills: true, reminders: true, packages: true, repairs: true, notices: true },
      createdAt: clock.now().toISOString(),
      deletionRequestedAt: null,
      tenancy: null,
      hasBillHistory: false,
    });
  });

  it('accepts a code in spaced Thai digits', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    const typedCode = code.replace(/\d/g, (digit) => `${'๐๑๒๓๔๕๖๗๘๙'[Number(digit)]} `);

    await expect(submitVerification(registrationId, typedCode)).resolves.toHaveProperty('accessToken');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    await countOutcomes(startConcurrently(() => submitVerification(registrationId, buildWrongCode(code)), 4));

    await expect(submitVerification(registrationId, code)).resolves.toHaveProperty('accessToken');
  });

  it('refuses the correct code after five wrong ones', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    await countOutcomes(startConcurrently(() => submitVerification(registrationId, buildWrongCode(code)), 5));

    await expect(submitVerification(registrationId, code)).rejects.toMatchObject({
      status: 400,
      code: 'CODE_EXPIRED',
    });
  });

  it('checks only five of 20 concurrent guesses', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();

    const outcomeCounts = await countOutcomes(
      startConcurrently(() => submitVerification(registrationId, buildWrongCode(code))),
    );

    expect(outcomeCounts).toEqual({ CODE_INVALID: 5, CODE_EXPIRED: 15 });
  });

  it('counts guesses in the same way for an address that has an account', async () => {
    const { email } = await createAccount();
    const { registrationId } = await submitRegistration({ email });

    const outcomeCounts = await countOutcomes(
      startConcurrently(() => submitVerification(registrationId, '000000')),
    );

    expect(outcomeCounts).toEqual({ CODE_INVALID: 5, CODE_EXPIRED: 15 });
  });

  it('accepts a code just under 10 minutes old', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    clock.advanceTime({ minutes: 9, seconds: 59 });

    await expect(submitVerification(registrationId, code)).resolves.toHaveProperty('accessToken');
  });

  it('refuses a code after 10 minutes', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();
    clock.advanceTime({ minutes: 10 });

    await expect(submitVerification(registrationId, code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
  });

  it('accepts a code once among 20 concurrent requests', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();

    const outcomeCounts = await countOutcomes(
      startConcurrently(() => submitVerification(registrationId, code)),
    );

    expect(outcomeCounts).toEqual({ succeeded: 1, CODE_EXPIRED: 19 });
  });

  it('tells the holder of a correct code that another registration was verified first', async () => {
    const { email, registrationId, code } = await createUnverifiedRegistration();
    await createAccount({ email });

    await expect(submitVerification(registrationId, code)).rejects.toMatchObject({
      status: 409,
      code: 'EMAIL_ALREADY_REGISTERED',
    });
  });

  it('does not reveal to a wrong guess that another registration was verified', async () => {
    const { email, registrationId, code } = await createUnverifiedRegistration();
    await createAccount({ email });

    await expect(submitVerification(registrationId, buildWrongCode(code))).rejects.toMatchObject({
      status: 400,
      code: 'CODE_INVALID',
    });
  });
});

describe('POST /auth/resend', () => {
  it('sends a code with new attempts', async () => {
    const { email, registrationId, code } = await createUnverifiedRegistration();
    await countOutcomes(startConcurrently(() => submitVerification(registrationId, buildWrongCode(code)), 5));

    await requestResend(registrationId);

    await expect(submitVerification(registrationId, await readLatestCode(email))).resolves.toHaveProperty(
      'accessToken',
    );
  });

  it('sends a valid code a week after the registration', async () => {
    const { email, registrationId } = await createUnverifiedRegistration();
    clock.advanceTime({ days: 7 });

    await requestResend(registrationId);

    await expect(submitVerification(registrationId, await readLatestCode(email))).resolves.toHaveProperty(
      'accessToken',
    );
  });

  it('invalidates the previous code', async () => {
    const { registrationId, code } = await createUnverifiedRegistration();

    await requestResend(registrationId);

    await expect(submitVerification(registrationId, code)).rejects.toMatchObject({ code: 'CODE_INVALID' });
  });

  it('responds to an address that has an account as to a new one', async () => {
    const { email } = await createAccount();
    const registrations = [await submitRegistration({ email }), await createUnverifiedRegistration()];

    const responses = await Promise.all(
      registrations.map(({ registrationId }) => requestResend(registrationId)),
    );

    expect(responses.map(({ status, data }) => [status, data])).toEqual([
      [202, {}],
      [202, {}],
    ]);
  });

  it('returns 404 for an unknown registration', async () => {
    expect(await requestResend(randomUUID())).toMatchObject({ status: 404, data: { code: 'NOT_FOUND' } });
  });
});
