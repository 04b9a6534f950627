import { CompiledQuery, Kysely, MysqlDialect } from 'kysely';
import { createPool, type Pool, type PoolOptions } from 'mysql2';

import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 2000;

// READ COMMITTED makes each read after a row lock see the latest commit, and takes no gap locks.
const SESSION_SETTINGS = CompiledQuery.raw(
  "SET SESSION transaction_isolation = 'READ-COMMITTED', time_zone = '+00:00'",
);

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Lets a statement run for any length of time. The server uses `createPoolWithTimeouts`. */
export function createConnectionPool(databaseUrl: string, options?: PoolOptions): Pool {
  return createPool({
    uri: databaseUrl,
    charset: 'utf8mb4_0900_ai_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    connectionLimit: POOL_SIZE,
    connectTimeout: CONNECT_TIMEOUT_MS,
    ...options,
  });
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new MysqlDialect({
      pool,
      onCreateConnection: async (connection) => {
        await connection.executeQuery(SESSION_SETTINGS);
      },
    }),
  });
}
