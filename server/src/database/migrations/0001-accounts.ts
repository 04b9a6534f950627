import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

const CODE_COLUMNS = `
    codeHash BINARY(32) NOT NULL,
    codeExpiresAt DATETIME(3) NOT NULL,
    attemptCount TINYINT UNSIGNED NOT NULL`;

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
    lastUsedTokenId ${UUID},
    createdAt DATETIME(3) NOT NULL,
    expiresAt DATETIME(3) NOT NULL,
    KEY sessions_expiry (expiresAt),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  );

  await createTable(
    database,
    'registrations',
    `
    id ${UUID} PRIMARY KEY,
    email VARCHAR(254) NOT NULL,
    passwordHash VARCHAR(255) NOT NULL,
    displayName VARCHAR(100) NOT NULL,
    phone VARCHAR(20),
    locale ENUM('th', 'en') NOT NULL,
    ${CODE_COLUMNS},
    KEY registrations_email (email),
    KEY registrations_expiry (codeExpiresAt)`,
  );

  await createTable(
    database,
    'password_resets',
    `
    email VARCHAR(254) PRIMARY KEY,
    ${CODE_COLUMNS},
    KEY password_resets_expiry (codeExpiresAt)`,
  );
}
