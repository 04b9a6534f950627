import type { Clock } from '@hongdee/contract/dates';

import { createDatabase, type Database, getDatabaseName } from './database/connection';
import { createPoolWithTimeouts } from './database/timeouts';
import type { MediaStorage } from './media/media-storage';
import { createRateLimiter, type RateLimiter } from './rate-limits/rate-limiter';

/** The dependencies of routes, services and jobs. */
export interface ServerContext {
  database: Database;
  rateLimiter: RateLimiter;
  clock: Clock;
  mediaStorage: MediaStorage;
  jwtSecret: string;
}

interface ServerContextOptions extends Pick<ServerContext, 'clock' | 'mediaStorage' | 'jwtSecret'> {
  databaseUrl: string;
}

/** The caller closes the connection pool with `database.destroy()`. */
export function createServerContext({ databaseUrl, ...dependencies }: ServerContextOptions): ServerContext {
  const pool = createPoolWithTimeouts(databaseUrl);
  return {
    ...dependencies,
    database: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, getDatabaseName(databaseUrl)),
  };
}
