import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'lease_documents',
    `
    id ${UUID} PRIMARY KEY,
    tenancyId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    kind ENUM('contract', 'renewal', 'move_out') NOT NULL,
    startDate DATE,
    endDate DATE,
    monthlyRent DECIMAL(10, 2),
    deposit DECIMAL(10, 2),
    fileKey VARCHAR(100),
    status ENUM('active', 'pending', 'accepted', 'declined') NOT NULL,
    respondBy DATE,
    respondedAt DATETIME(3),
    createdAt DATETIME(3) NOT NULL,
    deletedAt DATETIME(3),
    lastValidDate DATE AS (CASE status WHEN 'pending' THEN respondBy WHEN 'active' THEN endDate END) STORED,
    KEY lease_documents_tenancy (tenancyId, createdAt),
    KEY lease_documents_property (propertyId, createdAt),
    KEY lease_documents_property_status (propertyId, status, createdAt),
    KEY lease_documents_property_expiry (propertyId, lastValidDate),
    FOREIGN KEY (tenancyId) REFERENCES tenancies (id)`,
  );
}
