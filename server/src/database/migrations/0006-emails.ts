import type { Kysely } from 'kysely';

import { createTable } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'email_outbox',
    `
    id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
    message JSON NOT NULL,
    attemptCount INT UNSIGNED NOT NULL DEFAULT 0,
    nextAttemptAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    KEY email_outbox_due (nextAttemptAt)`,
  );
}
