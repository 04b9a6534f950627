import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'repairs',
    `
    id ${UUID} PRIMARY KEY,
    tenancyId ${UUID} NOT NULL,
    userId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    category ENUM('plumbing', 'electrical', 'appliance', 'furniture', 'other') NOT NULL,
    description VARCHAR(1000) NOT NULL,
    photoKeys JSON NOT NULL,
    status ENUM('submitted', 'acknowledged', 'in_progress', 'done', 'cancelled') NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    KEY repairs_tenancy (tenancyId, createdAt),
    KEY repairs_user (userId),
    KEY repairs_property (propertyId, createdAt),
    KEY repairs_property_status (propertyId, status, createdAt),
    FOREIGN KEY (tenancyId) REFERENCES tenancies (id)`,
  );

  await createTable(
    database,
    'repair_updates',
    `
    repairId ${UUID} NOT NULL,
    position SMALLINT UNSIGNED NOT NULL,
    status ENUM('submitted', 'acknowledged', 'in_progress', 'done', 'cancelled'),
    note VARCHAR(1000),
    createdAt DATETIME(3) NOT NULL,
    PRIMARY KEY (repairId, position),
    FOREIGN KEY (repairId) REFERENCES repairs (id)`,
  );
}
