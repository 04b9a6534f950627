import { describe, expect, it } from 'vitest';

import {
  buildWrongCode,
  createAccount,
  createTenantClient,
  generateEmailAddress,
  listEmails,
  NEW_PASSWORD,
  publicClient,
  requestResetCode,
  runDuringWrite,
  submitLogin,
  submitRefresh,
  submitReset,
  TEST_PASSWORD,
} from '../testing/account-fixtures';
import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import { clock } from '../testing/test-server';
import { updateUser } from '../users/user.repository';

import { hashPassword } from './password-hash';

const CODE_INVALID_ERROR = { status: 400, code: 'CODE_INVALID' };
const PASSWORD_CHANGE = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

async function createAccountWithResetCode() {
  const account = await createAccount();
  return { ...account, code: await requestResetCode(account.email) };
}

describe('POST /auth/forgot', () => {
  it('responds to an unknown address as to a known one', async () => {
    const addresses = [(await createAccount()).email, generateEmailAddress()];

    const responses = await Promise.all(
      addresses.map((email) =>
        publicClient.sendRequest({ method: 'POST', url: '/auth/forgot', data: { email } }),
      ),
    );

    expect(responses.map(({ status, data }) => [status, data])).toEqual([
      [202, {}],
      [202, {}],
    ]);
  });

  it('sends nothing to an unknown address', async () => {
    const email = generateEmailAddress();

    await publicClient.post('/auth/forgot', { email });

    expect(await listEmails(email)).toEqual([]);
  });

  it('invalidates the previous code', async () => {
    const { email, code } = await createAccountWithResetCode();

    await requestResetCode(email);

    await expect(submitReset(email, code)).rejects.toMatchObject(CODE_INVALID_ERROR);
  });

  it('sends a code with new attempts', async () => {
    const { email, code } = await createAccountWithResetCode();
    await countOutcomes(startConcurrently(() => submitReset(email, buildWrongCode(code)), 5));

    await submitReset(email, await requestResetCode(email));

    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });
});

describe('POST /auth/reset', () => {
  it('sets the password, given an address with capitals and a spaced code', async () => {
    const { email, code } = await createAccountWithResetCode();

    await submitReset(email.toUpperCase(), `${code.slice(0, 4)} ${code.slice(4)}`);

    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });

  it('ends every session', async () => {
    const { email, code, tenantClient } = await createAccountWithResetCode();

    await submitReset(email, code);

    await expect(tenantClient.getUser()).rejects.toMatchObject({ status: 401 });
  });

  it('accepts a code once among 20 concurrent requests', async () => {
    const { email, code } = await createAccountWithResetCode();

    expect(await countOutcomes(startConcurrently(() => submitReset(email, code)))).toEqual({
      succeeded: 1,
      CODE_INVALID: 19,
    });
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const { email, code } = await createAccountWithResetCode();
    await countOutcomes(startConcurrently(() => submitReset(email, buildWrongCode(code)), 4));

    await submitReset(email, code);

    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });

  it('refuses the correct code after five concurrent wrong ones', async () => {
    const { email, code } = await createAccountWithResetCode();
    await countOutcomes(startConcurrently(() => submitReset(email, buildWrongCode(code)), 5));

    await expect(submitReset(email, code)).rejects.toMatchObject(CODE_INVALID_ERROR);
  });

  it('refuses a code after 10 minutes', async () => {
    const { email, code } = await createAccountWithResetCode();
    clock.advanceTime({ minutes: 10 });

    await expect(submitReset(email, code)).rejects.toMatchObject(CODE_INVALID_ERROR);
  });

  it("refuses another account's code", async () => {
    const { email } = await createAccountWithResetCode();
    const otherAccount = await createAccountWithResetCode();

    await expect(submitReset(email, otherAccount.code)).rejects.toMatchObject(CODE_INVALID_ERROR);
  });

  it('gives an unknown address the error of a wrong code', async () => {
    const { email, code } = await createAccountWithResetCode();
    const wrongCodeError = await submitReset(email, buildWrongCode(code)).catch((error) => error);

    await expect(submitReset(generateEmailAddress(), code)).rejects.toEqual(wrongCodeError);
  });

  it('keeps the code valid when the new password is too short', async () => {
    const { email, code } = await createAccountWithResetCode();
    await expect(submitReset(email, code, 'สั้นไป')).rejects.toMatchObject({ code: 'VALIDATION_FAILED' });

    await submitReset(email, code);

    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });
});

describe('POST /me/password', () => {
  it('sets the password', async () => {
    const { email, tenantClient } = await createAccount();

    const response = await tenantClient.sendRequest({
      method: 'POST',
      url: '/me/password',
      data: PASSWORD_CHANGE,
    });

    expect(response.status).toBe(204);
    await expect(submitLogin(email, NEW_PASSWORD)).resolves.toHaveProperty('accessToken');
  });

  it('ends the other sessions', async () => {
    const { email, tenantClient } = await createAccount();
    const otherClient = createTenantClient(await submitLogin(email));

    await tenantClient.post('/me/password', PASSWORD_CHANGE);

    await expect(otherClient.getUser()).rejects.toMatchObject({ status: 401 });
  });

  it('keeps the session of the request', async () => {
    const { tokens, tenantClient } = await createAccount();

    await tenantClient.post('/me/password', PASSWORD_CHANGE);

    await expect(submitRefresh(tokens)).resolves.toHaveProperty('accessToken');
  });

  it('revokes an unused reset code', async () => {
    const { email, code, tenantClient } = await createAccountWithResetCode();

    await tenantClient.post('/me/password', PASSWORD_CHANGE);

    await expect(submitReset(email, code)).rejects.toMatchObject(CODE_INVALID_ERROR);
  });

  it('refuses a wrong currentPassword with 400, which does not sign the app out', async () => {
    const { tenantClient } = await createAccount();

    await expect(
      tenantClient.post('/me/password', { ...PASSWORD_CHANGE, currentPassword: 'ผิด' }),
    ).rejects.toMatchObject({
      status: 400,
      code: 'CURRENT_PASSWORD_INCORRECT',
    });
  });

  it('refuses a currentPassword that is replaced during the request', async () => {
    const { tenantClient } = await createAccount();
    const { id } = await tenantClient.getUser();
    const passwordHash = await hashPassword('another password');

    const change = runDuringWrite(
      (transaction) => updateUser(transaction, id, { passwordHash }),
      () => tenantClient.post('/me/password', PASSWORD_CHANGE),
    );

    await expect(change).rejects.toMatchObject({ code: 'CURRENT_PASSWORD_INCORRECT' });
  });
});
