import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'announcements',
    `
    id ${UUID} PRIMARY KEY,
    propertyId ${UUID} NOT NULL,
    title VARCHAR(200) NOT NULL,
    body TEXT NOT NULL,
    pinned BOOLEAN NOT NULL,
    startsAt DATETIME(3),
    endsAt DATETIME(3),
    publishedAt DATETIME(3) NOT NULL,
    deletedAt DATETIME(3),
    KEY announcements_property (propertyId, pinned, publishedAt),
    FOREIGN KEY (propertyId) REFERENCES properties (id)`,
  );

  await createTable(
    database,
    'announcement_reads',
    `
    announcementId ${UUID} NOT NULL,
    userId ${UUID} NOT NULL,
    readAt DATETIME(3) NOT NULL,
    PRIMARY KEY (announcementId, userId),
    FOREIGN KEY (announcementId) REFERENCES announcements (id),
    FOREIGN KEY (userId) REFERENCES users (id) ON DELETE CASCADE`,
  );
}
