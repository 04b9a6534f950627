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
    'devices',
    `
    sessionId ${UUID} PRIMARY KEY,
    token VARCHAR(512) NOT NULL,
    platform ENUM('ios', 'android') NOT NULL,
    updatedAt DATETIME(3) NOT NULL,
    UNIQUE KEY devices_token (token),
    FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE`,
  );

  // sessionId has no foreign key, so that a concurrent logout cannot fail the change that notifies.
  await createTable(
    database,
    'push_outbox',
    `
    id BIGINT UNSIGNED AUTO_INCREMENT PRIMARY KEY,
    notificationId ${UUID} NOT NULL,
    sessionId ${UUID} NOT NULL,
    attemptCount INT UNSIGNED NOT NULL DEFAULT 0,
    nextAttemptAt DATETIME(3) NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    KEY push_outbox_due (nextAttemptAt),
    FOREIGN KEY (notificationId) REFERENCES notifications (id) ON DELETE CASCADE`,
  );

  await createTable(
    database,
    'bill_reminders',
    `
    billId ${UUID} NOT NULL,
    dueDate DATE NOT NULL,
    PRIMARY KEY (billId, dueDate),
    FOREIGN KEY (billId) REFERENCES bills (id)`,
  );
}
