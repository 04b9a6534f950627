import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { describe, expect, it, vi } from 'vitest';

import { purgeExpiredCredentials } from '../auth/credential-purge.job';
import { purgeUnreferencedMedia } from '../media/media-purge.job';
import { createApprovedTenant, createSignedInUser } from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';
import { deleteDueAccounts } from '../users/account-deletion.job';

describe('an hourly job with an aborted signal', () => {
  it('deletes no further account', async () => {
    const { userId, tenantClient } = await createSignedInUser();
    await tenantClient.post('/me/deletion');
    clock.advanceTime({ days: 31 });

    await deleteDueAccounts(context, AbortSignal.abort());

    expect(await tenantClient.getUser()).toMatchObject({ id: userId });
  });

  it('deletes no further credentials', async () => {
    const expiredCounter = { key: 'test:expired', points: 1, expire: 1 };
    await database.insertInto('rate_limits').values(expiredCounter).execute();

    await purgeExpiredCredentials(context, AbortSignal.abort());

    expect(await database.selectFrom('rate_limits').selectAll().execute()).toContainEqual(expiredCounter);
  });

  it('deletes only the current batch of 20 files', async () => {
    const { tenantClient } = await createApprovedTenant();
    for (let index = 0; index < 21; index++) await tenantClient.uploadMedia('repair', SAMPLE_IMAGE);
    clock.advanceTime({ days: 31 });
    const deleteFile = vi.spyOn(context.mediaStorage, 'deleteFile');

    await purgeUnreferencedMedia(context, AbortSignal.abort());

    expect(deleteFile).toHaveBeenCalledTimes(20);
  });
});
