import type { Kysely } from 'kysely';

import { createTable, UUID } from './create-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTable(
    database,
    'bills',
    `
    id ${UUID} PRIMARY KEY,
    tenancyId ${UUID} NOT NULL,
    userId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    period VARCHAR(7) NOT NULL,
    isFinal BOOLEAN NOT NULL,
    issuedAt DATETIME(3) NOT NULL,
    dueDate DATE NOT NULL,
    total DECIMAL(10, 2) NOT NULL CHECK (total > 0),
    status ENUM('unpaid', 'slip_submitted', 'paid') NOT NULL,
    paidAt DATETIME(3),
    deletedAt DATETIME(3),
    activePeriod VARCHAR(7) AS (IF(deletedAt IS NULL, period, NULL)) STORED INVISIBLE,
    UNIQUE KEY bills_period (tenancyId, activePeriod, isFinal),
    KEY bills_user (userId, period, issuedAt),
    KEY bills_property (propertyId, period, issuedAt),
    KEY bills_property_status (propertyId, status, period, issuedAt),
    KEY bills_due (status, dueDate),
    FOREIGN KEY (tenancyId) REFERENCES tenancies (id)`,
  );

  await createTable(
    database,
    'bill_lines',
    `
    billId ${UUID} NOT NULL,
    position TINYINT UNSIGNED NOT NULL,
    id ${UUID} NOT NULL,
    kind ENUM('rent', 'water', 'electricity', 'other') NOT NULL,
    label VARCHAR(100) NOT NULL,
    meterPrev DECIMAL(12, 3),
    meterCurr DECIMAL(12, 3),
    units DECIMAL(12, 3),
    unitRate DECIMAL(10, 4),
    amount DECIMAL(10, 2) NOT NULL,
    meterPhotoKey VARCHAR(100),
    PRIMARY KEY (billId, position),
    FOREIGN KEY (billId) REFERENCES bills (id)`,
  );

  await createTable(
    database,
    'slips',
    `
    id ${UUID} PRIMARY KEY,
    billId ${UUID} NOT NULL,
    userId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    imageKey VARCHAR(100) NOT NULL,
    amount DECIMAL(10, 2),
    transferredAt DATETIME(3),
    state ENUM('submitted', 'accepted', 'rejected') NOT NULL,
    rejectReason VARCHAR(500),
    receivedAmount DECIMAL(10, 2) CHECK (receivedAmount > 0),
    cancelledAt DATETIME(3),
    reversedAt DATETIME(3),
    bankCode VARCHAR(10),
    transactionRef VARCHAR(100),
    isDuplicate BOOLEAN NOT NULL,
    duplicateBillPeriod VARCHAR(7),
    createdAt DATETIME(3) NOT NULL,
    KEY slips_bill (billId),
    KEY slips_property (propertyId, createdAt),
    KEY slips_property_state (propertyId, state, createdAt),
    KEY slips_reference (transactionRef, propertyId),
    FOREIGN KEY (billId) REFERENCES bills (id)`,
  );

  await createTable(
    database,
    'receipts',
    `
    id ${UUID} PRIMARY KEY,
    billId ${UUID} NOT NULL,
    userId ${UUID} NOT NULL,
    propertyId ${UUID} NOT NULL,
    number VARCHAR(50) NOT NULL,
    issuedAt DATETIME(3) NOT NULL,
    amount DECIMAL(10, 2) NOT NULL,
    period VARCHAR(7) NOT NULL,
    propertyName VARCHAR(100) NOT NULL,
    roomNumber VARCHAR(20) NOT NULL,
    tenantName VARCHAR(100),
    \`lines\` JSON NOT NULL,
    voidedAt DATETIME(3),
    activeBillId ${UUID} AS (IF(voidedAt IS NULL, billId, NULL)) STORED INVISIBLE,
    UNIQUE KEY receipts_active_bill (activeBillId),
    UNIQUE KEY receipts_number (propertyId, number),
    KEY receipts_property (propertyId, issuedAt),
    FOREIGN KEY (billId) REFERENCES bills (id)`,
  );
}
