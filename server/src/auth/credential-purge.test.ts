import { describe, expect, it } from 'vitest';

import {
  createAccount,
  createUnverifiedRegistration,
  publicClient,
  requestResetCode,
} from '../testing/account-fixtures';
import { clock, context, database } from '../testing/test-server';

import { purgeExpiredCredentials } from './credential-purge.job';
import { findRegistration } from './registration.repository';

describe('purgeExpiredCredentials', () => {
  it('keeps a registration for 30 days', async () => {
    const { email, registrationId } = await createUnverifiedRegistration();
    clock.advanceTime({ days: 30 });

    await purgeExpiredCredentials(context);

    expect(await findRegistration(database, registrationId)).toMatchObject({ email });
  });

  it('deletes a registration 30 days after its code expired', async () => {
    const { registrationId } = await createUnverifiedRegistration();
    clock.advanceTime({ days: 30, minutes: 10 });

    await purgeExpiredCredentials(context);

    await expect(publicClient.post('/auth/resend', { registrationId })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  it('deletes only the expired reset codes', async () => {
    const [expiredAccount, currentAccount] = [await createAccount(), await createAccount()];
    await requestResetCode(expiredAccount.email);
    clock.advanceTime({ minutes: 10 });
    await requestResetCode(currentAccount.email);

    await purgeExpiredCredentials(context);

    expect(await database.selectFrom('password_resets').select('email').execute()).toEqual([
      { email: currentAccount.email },
    ]);
  });

  it('deletes only the expired sessions', async () => {
    await createAccount();
    clock.advanceTime({ days: 90 });
    const { tenantClient } = await createAccount();

    await purgeExpiredCredentials(context);

    const { id } = await tenantClient.getUser();
    expect(await database.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: id }]);
  });

  it('deletes only the expired rate-limit counters, across several batches', async () => {
    const expiredCounters = Array.from({ length: 1200 }, (_, index) => ({
      key: `test:${index}`,
      points: 1,
      expire: Date.now() - 1,
    }));
    const currentCounter = { key: 'test:current', points: 1, expire: Date.now() + 600_000 };
    await database
      .insertInto('rate_limits')
      .values([...expiredCounters, currentCounter])
      .execute();

    await purgeExpiredCredentials(context);

    expect(
      await database.selectFrom('rate_limits').selectAll().where('key', 'like', 'test:%').execute(),
    ).toEqual([currentCounter]);
  });
});
