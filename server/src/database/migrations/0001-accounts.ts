import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'users',
    `
    id ${UUID} PRIMARY KEY,
    email VARCHAR(254) NOT NULL,
    passwordHash VARCHAR(255) NOT NULL,
    displayName VARCHAR(100) NOT NULL,
    phone VARCHAR(20),
    locale ENUM('th', 'en') NOT NULL,
    notifyPrefs JSON NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    deletionRequestedAt DATETIME(3),
    UNIQUE KEY users_email (email),
    KEY users_deletion (deletionRequestedAt)`,
  );

  await createTable(
    database,
    'sessions',
    `
    id ${UUID} PRIMARY KEY,
    userId ${UUID} NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    KEY sessions_expiry (expiresAt),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  );
}
