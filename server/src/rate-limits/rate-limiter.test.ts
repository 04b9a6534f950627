import { describe, expect, it } from 'vitest';

import { countOutcomes, startConcurrently } from '../testing/concurrent-requests';
import { context, database } from '../testing/test-server';

const { rateLimiter } = context;

describe('createRateLimiter', () => {
  it('does not deadlock when one counter is consumed and reset concurrently', async () => {
    const outcomeCounts = await countOutcomes(
      startConcurrently(async () => {
        for (let iteration = 0; iteration < 20; iteration++) {
          await rateLimiter.consumePoint('credentialChecksPerIp', '127.0.0.2');
          await rateLimiter.resetPoints('credentialChecksPerIp', '127.0.0.2');
        }
      }),
    );

    expect(outcomeCounts).toEqual({ succeeded: 20 });
  });

  it('stores a hash in place of the subject', async () => {
    await rateLimiter.consumePoint('loginsPerAddress', 'tenant@example.com');

    const counters = await database
      .selectFrom('rate_limits')
      .select('key')
      .where('key', 'like', 'loginsPerAddress:%')
      .execute();
    expect(counters).toEqual([{ key: expect.not.stringContaining('tenant@example.com') }]);
  });
});
