import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'notifications',
    `
    id ${UUID} PRIMARY KEY,
    userId ${UUID} NOT NULL,
    type VARCHAR(40) NOT NULL,
    resourceId ${UUID} NOT NULL,
    texts JSON NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    readAt DATETIME(3),
    KEY notifications_user (userId, createdAt),
    KEY notifications_resource (resourceId),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  );

  await createTable(
    database,
    'push_outbox',
    `
    notificationId ${UUID} PRIMARY KEY,
    attemptCount INT UNSIGNED NOT NULL DEFAULT 0,
    nextAttemptAt DATETIME(3) NOT NULL,
    KEY push_outbox_due (nextAttemptAt),
    FOREIGN KEY (notificationId) REFERENCES notifications (id) ON DELETE CASCADE`,
  );
}
