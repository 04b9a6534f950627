import type { Kysely } from 'kysely';

import { createTable } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  // rate-limiter-flexible requires these three columns, in this order.
  await createTable(
    database,
    'rate_limits',
    `
    \`key\` VARCHAR(255) PRIMARY KEY,
    points INT NOT NULL DEFAULT 0,
    expire BIGINT UNSIGNED,
    KEY rate_limits_expiry (expire)`,
  );
}
