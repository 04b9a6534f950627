import { describe, expect, it } from 'vitest';

import { environment } from '../testing/production-environment';

import {
  PASSWORD,
  publicClient,
  receiveCode,
  registerTenant,
  serverProcess,
} from './testing/production-server';

function waitForResponseLog({ headers }) {
  return serverProcess.waitForLog(new RegExp(`"reqId":"${headers['x-request-id']}","res"`));
}

describe('the log of a production process', () => {
  it.each([
    ['a success', '/health'],
    ['a refused credential', '/me'],
    ['an unknown route', '/unknown'],
    ['a malformed path', '/bills/%E0%B8'],
  ])('has the X-Request-Id of %s', async (_description, url) => {
    const { headers } = await publicClient.sendRequest({ url });

    await expect
      .poll(() => serverProcess.output.stdout, { timeout: 10_000 })
      .toContain(`"reqId":"${headers['x-request-id']}"`);
  });

  it('has no password, code, token, key or e-mail address', async () => {
    const { tenantClient, email, verificationCode, accessToken, refreshToken, apiKey } =
      await registerTenant();
    const deviceToken = 'test-device-token';
    await tenantClient.registerDevice({ token: deviceToken, platform: 'ios' });
    await tenantClient.post('/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });
    const refreshedTokens = await publicClient.post('/auth/refresh', { refreshToken });
    const loginTokens = await publicClient.post('/auth/login', { email, password: PASSWORD });
    await publicClient.post('/auth/logout', { refreshToken });
    await publicClient.post('/auth/forgot', { email });
    const resetCode = await receiveCode();
    await publicClient.post('/auth/reset', { email, resetCode, password: PASSWORD });

    await waitForResponseLog(await tenantClient.sendRequest({ url: '/me' }));

    const { stdout, stderr } = serverProcess.output;
    const tokens = [
      accessToken,
      refreshToken,
      ...Object.values(refreshedTokens),
      ...Object.values(loginTokens),
    ];
    const secrets = [
      ...tokens,
      PASSWORD,
      verificationCode,
      resetCode,
      deviceToken,
      apiKey,
      environment.JWT_SECRET,
      email,
    ];
    // Digits next to a match make it part of a timestamp or a duration, not a code.
    expect(secrets.filter((secret) => new RegExp(`(?<!\\d)${secret}(?!\\d)`).test(stdout + stderr))).toEqual(
      [],
    );
  });
});
