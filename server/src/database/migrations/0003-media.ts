import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'media',
    `
    mediaKey VARCHAR(100) PRIMARY KEY,
    propertyId ${UUID} NOT NULL,
    uploaderUserId ${UUID},
    purpose ENUM('slip', 'repair', 'package', 'meter', 'lease') NOT NULL,
    contentType VARCHAR(40) NOT NULL,
    bankCode VARCHAR(10),
    transactionRef VARCHAR(100),
    isStored BOOLEAN NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    unreferencedSince DATETIME(3),
    KEY media_unreferenced (unreferencedSince),
    KEY media_uploader (uploaderUserId, purpose),
    FOREIGN KEY (propertyId) REFERENCES properties (id)`,
  );

  await createTable(
    database,
    'media_references',
    `
    resourceId ${UUID} NOT NULL,
    mediaKey VARCHAR(100) NOT NULL,
    userId ${UUID} NOT NULL,
    PRIMARY KEY (resourceId, mediaKey),
    KEY media_references_reader (mediaKey, userId),
    FOREIGN KEY (mediaKey) REFERENCES media (mediaKey)`,
  );
}
