import { describe, expect, it, vi } from 'vitest';

import { sendConcurrentRequests } from '../testing/account-fixtures';
import { createLandlord, createSignedInUser } from '../testing/fixtures';

vi.mock(import('./rate-limits'), async (importOriginal) => ({
  ...(await importOriginal()),
  REQUEST_RATE_LIMITS: {
    requestsPerUser: { points: 5, duration: 60 },
    requestsPerProperty: { points: 8, duration: 60 },
  },
}));

describe('the request rate limit', () => {
  it('counts each user separately', async () => {
    const users = [await createSignedInUser(), await createSignedInUser()];

    const outcomeCounts = await Promise.all(
      users.map(({ tenantClient }) => sendConcurrentRequests(6, () => tenantClient.getUser())),
    );

    expect(outcomeCounts).toEqual([
      { OK: 5, RATE_LIMITED: 1 },
      { OK: 5, RATE_LIMITED: 1 },
    ]);
  });

  it('counts each property separately', async () => {
    const landlords = [await createLandlord(), await createLandlord()];

    const outcomeCounts = await Promise.all(
      landlords.map(({ managementClient }) =>
        sendConcurrentRequests(9, () => managementClient.getProperty()),
      ),
    );

    expect(outcomeCounts).toEqual([
      { OK: 8, RATE_LIMITED: 1 },
      { OK: 8, RATE_LIMITED: 1 },
    ]);
  });
});
