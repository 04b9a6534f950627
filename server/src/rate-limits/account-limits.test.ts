import { describe, expect, it, onTestFinished, vi } from 'vitest';

import {
  createAccount,
  createUnverifiedRegistration,
  generateEmailAddress,
  NEW_PASSWORD,
  publicClient,
  requestResetCode,
  submitLogin,
  submitRefresh,
  submitRegistration,
  submitReset,
  TEST_PASSWORD,
} from '../testing/account-fixtures';
import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import { app, database } from '../testing/test-server';

import { RATE_LIMITS, type RateLimitName } from './rate-limits';

function exhaustLogins(email: string) {
  return countOutcomes(startConcurrently(() => submitLogin(email, 'ผิด'), 10));
}

/** Sets every existing counter of `name` to its limit, until the test ends. */
async function exhaustCounters(name: RateLimitName) {
  const counters = database.updateTable('rate_limits').where('key', 'like', `${name}:%`);
  await counters.set({ points: RATE_LIMITS[name].points }).execute();
  onTestFinished(async () => {
    await counters.set({ points: 0 }).execute();
  });
}

/** rate-limiter-flexible reads the system time. */
function advanceSystemTime(minuteCount: number) {
  vi.setSystemTime(Date.now() + minuteCount * 60_000);
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

describe('the login limit', () => {
  it('checks only 10 of 20 concurrent wrong passwords', async () => {
    const { email } = await createAccount();

    expect(await countOutcomes(startConcurrently(() => submitLogin(email, 'ผิด')))).toEqual({
      CREDENTIALS_INVALID: 10,
      RATE_LIMITED: 10,
    });
  });

  it('applies equally to an unknown address', async () => {
    const email = generateEmailAddress();

    expect(await countOutcomes(startConcurrently(() => submitLogin(email, 'ผิด')))).toEqual({
      CREDENTIALS_INVALID: 10,
      RATE_LIMITED: 10,
    });
  });

  it('refuses the correct password, with Retry-After', async () => {
    const { email } = await createAccount();
    await exhaustLogins(email);

    const response = await publicClient.sendRequest({
      method: 'POST',
      url: '/auth/login',
      data: { email, password: TEST_PASSWORD },
    });

    expect(response.status).toBe(429);
    expect(Math.ceil(Number(response.headers['retry-after']) / 60)).toBe(15);
  });

  it('counts every spelling of an address together', async () => {
    const { email } = await createAccount();
    await exhaustLogins(email);

    await expect(submitLogin(` ${email.toUpperCase()}`)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('ends after 15 minutes', async () => {
    const { email } = await createAccount();
    await exhaustLogins(email);

    advanceSystemTime(15);

    await expect(submitLogin(email)).resolves.toHaveProperty('accessToken');
  });

  it('does not count successful logins', async () => {
    const { email } = await createAccount();
    await countOutcomes(startConcurrently(() => submitLogin(email), 10));

    expect(await countOutcomes(startConcurrently(() => submitLogin(email), 10))).toEqual({ succeeded: 10 });
  });

  it('does not affect another account on the same IP address', async () => {
    const { email } = await createAccount();
    await exhaustLogins(generateEmailAddress());

    await expect(submitLogin(email)).resolves.toHaveProperty('accessToken');
  });

  it('does not affect a refresh', async () => {
    const { email, tokens } = await createAccount();
    await exhaustLogins(email);
    await exhaustCounters('credentialChecksPerIp');

    await expect(submitRefresh(tokens)).resolves.toHaveProperty('accessToken');
  });

  it('is cleared by a password reset', async () => {
    const { email } = await createAccount();
    await exhaustLogins(email);

    await submitReset(email, await requestResetCode(email));

    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });
});

describe('the e-mail limits of an address', () => {
  it('allow six registrations and resends in an hour', async () => {
    const { registrationId } = await createUnverifiedRegistration();

    expect(
      await countOutcomes(startConcurrently(() => publicClient.post('/auth/resend', { registrationId }), 6)),
    ).toEqual({ succeeded: 5, RATE_LIMITED: 1 });
  });

  it('allow 20 registrations in a day', async () => {
    const email = generateEmailAddress();
    for (let hour = 0; hour < 4; hour++) {
      await countOutcomes(startConcurrently(() => submitRegistration({ email }), 4));
      advanceSystemTime(60);
    }

    expect(await countOutcomes(startConcurrently(() => submitRegistration({ email }), 5))).toEqual({
      succeeded: 4,
      RATE_LIMITED: 1,
    });
  });

  it('allow six reset requests in an hour, also without an account', async () => {
    const email = generateEmailAddress();

    expect(
      await countOutcomes(startConcurrently(() => publicClient.post('/auth/forgot', { email }), 7)),
    ).toEqual({
      succeeded: 6,
      RATE_LIMITED: 1,
    });
  });
});

describe('the limits of a signed-in user', () => {
  it('allow 10 guesses at currentPassword', async () => {
    const { tenantClient } = await createAccount();
    const body = { currentPassword: 'ผิด', newPassword: NEW_PASSWORD };

    expect(await countOutcomes(startConcurrently(() => tenantClient.post('/me/password', body), 11))).toEqual(
      {
        CURRENT_PASSWORD_INCORRECT: 10,
        RATE_LIMITED: 1,
      },
    );
  });

  it('refuse an excess refresh with 429, which does not sign the app out', async () => {
    const { tokens } = await createAccount();
    await submitRefresh(tokens);
    await exhaustCounters('refreshesPerSession');

    await expect(submitRefresh(tokens)).rejects.toMatchObject({ status: 429 });
  });
});

describe('the limits of an IP address', () => {
  function sendFromIpAddress(remoteAddress: string, url: string) {
    const body = {
      email: generateEmailAddress(),
      password: TEST_PASSWORD,
      displayName: 'ผู้เช่าทดสอบ',
      registrationId: crypto.randomUUID(),
      verificationCode: '000000',
      resetCode: '00000000',
    };
    return app.inject({ method: 'POST', url, remoteAddress, body });
  }

  it.each([
    ['/auth/register', 'emailRequestsPerIp'],
    ['/auth/resend', 'emailRequestsPerIp'],
    ['/auth/forgot', 'emailRequestsPerIp'],
    ['/auth/verify', 'credentialChecksPerIp'],
    ['/auth/login', 'credentialChecksPerIp'],
    ['/auth/reset', 'credentialChecksPerIp'],
  ] as const)('refuse %s past %s', async (url, name) => {
    await sendFromIpAddress('127.0.0.2', url);
    await exhaustCounters(name);

    expect((await sendFromIpAddress('127.0.0.2', url)).statusCode).toBe(429);
  });

  it('do not affect another IP address', async () => {
    await sendFromIpAddress('127.0.0.2', '/auth/register');
    await exhaustCounters('emailRequestsPerIp');

    expect((await sendFromIpAddress('127.0.0.3', '/auth/register')).statusCode).toBe(202);
  });

  it('let the 500th tenant register, verify and log in', async () => {
    await database.deleteFrom('rate_limits').execute();
    await submitLogin((await createAccount()).email);
    await database
      .updateTable('rate_limits')
      .set((builder) => ({ points: builder('points', '*', 499) }))
      .where('key', 'like', '%PerIp:%')
      .execute();

    const { email } = await createAccount();

    await expect(submitLogin(email)).resolves.toHaveProperty('accessToken');
  });
});
