import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  // status is a cursor column, so it is no ENUM: MySQL sorts an ENUM by index but compares it as text.
  await createTable(
    database,
    'packages',
    `
    id ${UUID} PRIMARY KEY,
    tenancyId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    carrier VARCHAR(100),
    photoKey VARCHAR(100),
    arrivedAt DATETIME(3) NOT NULL,
    status VARCHAR(10) NOT NULL CHECK (status IN ('waiting', 'collected')),
    collectedAt DATETIME(3),
    deletedAt DATETIME(3),
    KEY packages_tenancy (tenancyId, status, arrivedAt),
    KEY packages_property (propertyId, status, arrivedAt),
    FOREIGN KEY (tenancyId) REFERENCES tenancies (id)`,
  );
}
