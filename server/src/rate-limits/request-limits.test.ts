import { describe, expect, it, vi } from 'vitest';

import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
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
      users.map(({ tenantClient }) => countOutcomes(startConcurrently(() => tenantClient.getUser(), 6))),
    );

    expect(outcomeCounts).toEqual([
      { succeeded: 5, RATE_LIMITED: 1 },
      { succeeded: 5, RATE_LIMITED: 1 },
    ]);
  });

  it('counts each property separately', async () => {
    const landlords = [await createLandlord(), await createLandlord()];

    const outcomeCounts = await Promise.all(
      landlords.map(({ managementClient }) =>
        countOutcomes(startConcurrently(() => managementClient.getProperty(), 9)),
      ),
    );

    expect(outcomeCounts).toEqual([
      { succeeded: 8, RATE_LIMITED: 1 },
      { succeeded: 8, RATE_LIMITED: 1 },
    ]);
  });
});
