import { describe, expect, it } from 'vitest';

import {
  createAccount,
  createTenantClient,
  generateEmailAddress,
  NEW_PASSWORD,
  publicClient,
  runDuringWrite,
  submitLogin,
  submitRefresh,
} from '../testing/account-fixtures';
import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import { createSignedInUser } from '../testing/fixtures';
import { app, clock } from '../testing/test-server';
import { updateUser } from '../users/user.repository';

import { hashPassword } from './password-hash';
import { createRefreshToken } from './refresh-token';

const UNAUTHORIZED_ERROR = { status: 401, code: 'UNAUTHORIZED' };

function submitLogout({ refreshToken }: { refreshToken: string }) {
  return publicClient.sendRequest({ method: 'POST', url: '/auth/logout', data: { refreshToken } });
}

describe('POST /auth/login', () => {
  it('accepts an address with capitals and a trailing space', async () => {
    const { email } = await createAccount();

    const tokens = await submitLogin(`${email.toUpperCase()} `);

    expect(await createTenantClient(tokens).getUser()).toMatchObject({ email });
  });

  it('accepts a Thai password whose vowel and tone mark are typed in the other order', async () => {
    const { email } = await createAccount({ password: 'ผ\u0E39\u0E49เช่าทดสอบ' });

    await expect(submitLogin(email, 'ผ\u0E49\u0E39เช่าทดสอบ')).resolves.toHaveProperty('accessToken');
  });

  it('refuses a wrong password', async () => {
    const { email } = await createAccount();

    await expect(submitLogin(email, 'ผิด')).rejects.toMatchObject({
      status: 401,
      code: 'CREDENTIALS_INVALID',
    });
  });

  it('gives an unknown address the error of a wrong password', async () => {
    const { email } = await createAccount();
    const wrongPasswordError = await submitLogin(email, 'ผิด').catch((error) => error);

    await expect(submitLogin(generateEmailAddress(), 'ผิด')).rejects.toEqual(wrongPasswordError);
  });

  it('refuses a password that is replaced during the login', async () => {
    const { email, tenantClient } = await createAccount();
    const { id } = await tenantClient.getUser();
    const passwordHash = await hashPassword(NEW_PASSWORD);

    const login = runDuringWrite(
      (transaction) => updateUser(transaction, id, { passwordHash }),
      () => submitLogin(email),
    );

    await expect(login).rejects.toMatchObject({ code: 'CREDENTIALS_INVALID' });
  });
});

describe('an access token', () => {
  it('has the user id as its subject', async () => {
    const { tokens, tenantClient } = await createAccount();

    expect(app.jwt.decode(tokens.accessToken)).toMatchObject({ sub: (await tenantClient.getUser()).id });
  });

  it('expires after 15 minutes', async () => {
    const { tenantClient } = await createAccount();
    clock.advanceTime({ minutes: 15 });

    await expect(tenantClient.getUser()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('cannot be replaced by a refresh token', async () => {
    const { tokens } = await createAccount();

    await expect(createTenantClient({ accessToken: tokens.refreshToken }).getUser()).rejects.toMatchObject(
      UNAUTHORIZED_ERROR,
    );
  });
});

describe('POST /auth/refresh', () => {
  it('returns a valid access token after the previous one expired', async () => {
    const { email, tokens } = await createAccount();
    clock.advanceTime({ days: 31 });

    const successor = await submitRefresh(tokens);

    expect(await createTenantClient(successor).getUser()).toMatchObject({ email });
  });

  it('accepts one token in 20 concurrent requests', async () => {
    const { tokens } = await createAccount();

    expect(await countOutcomes(startConcurrently(() => submitRefresh(tokens)))).toEqual({ succeeded: 20 });
  });

  it.each([0, 1, 2])('accepts successor %i of three while none is used', async (index) => {
    const { tokens } = await createAccount();
    const successors = [
      await submitRefresh(tokens),
      await submitRefresh(tokens),
      await submitRefresh(tokens),
    ];

    await expect(submitRefresh(successors[index])).resolves.toHaveProperty('refreshToken');
  });

  it('refuses a token once its successor was used', async () => {
    const { tokens } = await createAccount();
    await submitRefresh(await submitRefresh(tokens));

    await expect(submitRefresh(tokens)).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('revokes the session when a superseded token is reused', async () => {
    const { tokens } = await createAccount();
    const latestTokens = await submitRefresh(await submitRefresh(tokens));

    await Promise.allSettled([submitRefresh(tokens)]);

    await expect(createTenantClient(latestTokens).getUser()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('accepts only one of two successors that are used concurrently', async () => {
    const { tokens } = await createAccount();
    const successors = [await submitRefresh(tokens), await submitRefresh(tokens)];

    const results = await Promise.allSettled(successors.map(submitRefresh));

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('restarts the 90 idle days', async () => {
    const { tokens } = await createAccount();
    clock.advanceTime({ days: 89, hours: 23, minutes: 59 });
    const successor = await submitRefresh(tokens);
    clock.advanceTime({ days: 89, hours: 23, minutes: 59 });

    await expect(submitRefresh(successor)).resolves.toHaveProperty('refreshToken');
  });

  it('refuses a session after 90 idle days', async () => {
    const { tokens } = await createAccount();
    clock.advanceTime({ days: 90 });

    await expect(submitRefresh(tokens)).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('refuses a token that is signed with another secret', async () => {
    const { sessionId } = await createSignedInUser();
    const refreshToken = createRefreshToken('another secret', sessionId, null);

    await expect(submitRefresh({ refreshToken })).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('refuses an access token', async () => {
    const { tokens } = await createAccount();

    await expect(submitRefresh({ refreshToken: tokens.accessToken })).rejects.toMatchObject(
      UNAUTHORIZED_ERROR,
    );
  });
});

describe('POST /auth/logout', () => {
  it('revokes the access token at once', async () => {
    const { tokens, tenantClient } = await createAccount();

    await submitLogout(tokens);

    await expect(tenantClient.getUser()).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('accepts a superseded token of the session', async () => {
    const { tokens } = await createAccount();
    const latestTokens = await submitRefresh(await submitRefresh(tokens));

    await submitLogout(tokens);

    await expect(submitRefresh(latestTokens)).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it("keeps the user's other sessions", async () => {
    const { email, tenantClient } = await createAccount();

    await submitLogout(await submitLogin(email));

    expect(await tenantClient.getUser()).toMatchObject({ email });
  });

  it('keeps the session that a token with a wrong signature names', async () => {
    const { email, sessionId, tenantClient } = await createSignedInUser();

    await submitLogout({ refreshToken: createRefreshToken('another secret', sessionId, null) });

    expect(await tenantClient.getUser()).toMatchObject({ email });
  });

  it('returns 204 for a revoked token', async () => {
    const { tokens } = await createAccount();
    await submitLogout(tokens);

    expect((await submitLogout(tokens)).status).toBe(204);
  });

  it('returns 204 for an unknown token', async () => {
    expect((await submitLogout({ refreshToken: 'unknown' })).status).toBe(204);
  });
});
