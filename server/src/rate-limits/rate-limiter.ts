import { createHash } from 'node:crypto';

import type { Pool } from 'mysql2';
import { RateLimiterMemory, RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../http/api-error';

import { RATE_LIMITS, type RateLimitName, REQUEST_RATE_LIMITS } from './rate-limits';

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

async function consumeCounterPoint(
  counter: RateLimiterMySQL | RateLimiterMemory,
  key: string,
): Promise<void> {
  try {
    await counter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'RATE_LIMITED',
      `Rate limit ${counter.keyPrefix} allows ${counter.points} requests in ${counter.duration} seconds.`,
      { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / 1000) },
    );
  }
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
    consumePoint: (name, subject) => consumeCounterPoint(createCounter(name), hashSubject(subject)),
    async resetPoints(name, subject) {
      // Deleting the row would deadlock concurrent calls of consumePoint, which each insert it again.
      await createCounter(name).set(hashSubject(subject), 0, RATE_LIMITS[name].duration);
    },
  };
}

/** Counts in this process's memory, so a request costs no SQL statement. */
export interface RequestLimiter {
  /** Counts one request of a user or property, and throws `RATE_LIMITED` past the limit. */
  consumePoint: (subjectId: string) => Promise<void>;
}

export function createRequestLimiter(name: keyof typeof REQUEST_RATE_LIMITS): RequestLimiter {
  const counter = new RateLimiterMemory({ ...REQUEST_RATE_LIMITS[name], keyPrefix: name });
  return { consumePoint: (subjectId) => consumeCounterPoint(counter, subjectId) };
}
