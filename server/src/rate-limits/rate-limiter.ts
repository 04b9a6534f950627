import { createHash } from 'node:crypto';

import type { Pool } from 'mysql2';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';

import { RATE_LIMITS, type RateLimitName } from './rate-limits';
import { ApiError } from '../http/api-error';

/** Takes its own connection, so call it outside a transaction. `subject` is a user id or an address. */
export interface RateLimiter {
  /** Counts one request, and throws `RATE_LIMITED` past the limit. */
  consumePoint: (name: RateLimitName, subject: string) => Promise<void>;
  resetPoints: (name: RateLimitName, subject: string) => Promise<void>;
}

/** Keeps e-mail and IP addresses out of the table, and every key within its column. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}

export function createRateLimiter(pool: Pool, databaseName: string): RateLimiter {
  function createCounter(name: RateLimitName): RateLimiterMySQL {
    return new RateLimiterMySQL({
      ...RATE_LIMITS[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: 'pool',
      dbName: databaseName,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async consumePoint(name, subject) {
      try {
        await createCounter(name).consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { points, duration } = RATE_LIMITS[name];
        throw new ApiError(
          'RATE_LIMITED',
          `Rate limit ${name} allows ${points} requests in ${duration} seconds.`,
          {
            retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000),
          },
        );
      }
    },
    async resetPoints(name, subject) {
      await createCounter(name).delete(hashSubject(subject));
    },
  };
}
