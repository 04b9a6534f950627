import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'properties',
    `
    id ${UUID} PRIMARY KEY,
    code VARCHAR(6) NOT NULL,
    apiKeyHash BINARY(32) NOT NULL,
    name VARCHAR(100) NOT NULL,
    bankName VARCHAR(100) NOT NULL,
    bankAccountName VARCHAR(100) NOT NULL,
    bankAccountNo VARCHAR(30) NOT NULL,
    reminderDaysBefore TINYINT UNSIGNED NOT NULL DEFAULT 3,
    contactPhone VARCHAR(20),
    promptPay JSON,
    createdAt DATETIME(3) NOT NULL,
    UNIQUE KEY properties_code (code),
    UNIQUE KEY properties_api_key (apiKeyHash)`,
  );

  // Separate from properties, whose rows are share-locked by every foreign key check.
  await createTable(
    database,
    'property_counters',
    `
    propertyId ${UUID} PRIMARY KEY,
    receiptNumber INT UNSIGNED NOT NULL DEFAULT 0,
    eventSequence INT UNSIGNED NOT NULL DEFAULT 0,
    FOREIGN KEY (propertyId) REFERENCES properties (id)`,
  );

  await createTable(
    database,
    'events',
    `
    propertyId ${UUID} NOT NULL,
    sequence INT UNSIGNED NOT NULL,
    type VARCHAR(40) NOT NULL,
    resourceId ${UUID} NOT NULL,
    createdAt DATETIME(3) NOT NULL,
    PRIMARY KEY (propertyId, sequence),
    FOREIGN KEY (propertyId) REFERENCES properties (id)`,
  );

  await createTable(
    database,
    'rooms',
    `
    id ${UUID} PRIMARY KEY,
    propertyId ${UUID} NOT NULL,
    number VARCHAR(20) NOT NULL,
    floor SMALLINT,
    occupancy ENUM('vacant', 'occupied') NOT NULL DEFAULT 'vacant',
    UNIQUE KEY rooms_number (propertyId, number),
    FOREIGN KEY (propertyId) REFERENCES properties (id)`,
  );

  // userId has no foreign key: a tenancy stays as the landlord's record after its user is deleted.
  await createTable(
    database,
    'tenancies',
    `
    id ${UUID} PRIMARY KEY,
    userId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    roomId ${UUID} NOT NULL,
    status ENUM('pending', 'approved', 'rejected', 'cancelled', 'ended') NOT NULL,
    rejectReason VARCHAR(500),
    requestedAt DATETIME(3) NOT NULL,
    decidedAt DATETIME(3),
    endedAt DATETIME(3),
    activeUserId ${UUID} AS (IF(status IN ('pending', 'approved'), userId, NULL)) STORED,
    approvedRoomId ${UUID} AS (IF(status = 'approved', roomId, NULL)) STORED,
    UNIQUE KEY tenancies_active_user (activeUserId),
    UNIQUE KEY tenancies_approved_room (approvedRoomId),
    KEY tenancies_user (userId, requestedAt),
    KEY tenancies_property (propertyId, requestedAt),
    KEY tenancies_property_status (propertyId, status, requestedAt),
    KEY tenancies_room (roomId, status),
    FOREIGN KEY (propertyId) REFERENCES properties (id),
    FOREIGN KEY (roomId) REFERENCES rooms (id)`,
  );
}
