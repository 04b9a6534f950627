// Responses in the contract's shapes, with defaults that a test overrides.
import { randomUUID } from 'node:crypto';

import { sumAmounts } from '@hongdee/contract/money';
import type { TokenPair } from '@hongdee/contract/schemas/auth';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { Page } from '@hongdee/contract/schemas/common';
import type { Slip } from '@hongdee/contract/schemas/slip';
import type { Tenancy } from '@hongdee/contract/schemas/tenancy';
import type { User } from '@hongdee/contract/schemas/user';
import { TEST_PROPERTY, TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

export const USER_ID = 'user-1';
export const TENANCY_ID = 'tenancy-1';
export const PROPERTY_ID = 'property-1';

const { name: propertyName, ...bankAccount } = TEST_PROPERTY;

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

/** The access token is unsigned, and different on each call. */
export function buildTokens(userId = USER_ID): TokenPair {
  const claims = Buffer.from(JSON.stringify({ sub: userId, iat: 0, exp: 900 })).toString('base64url');
  return { accessToken: `e30.${claims}.${randomUUID()}`, refreshToken: randomUUID() };
}

export function buildTenancy(overrides: Partial<Tenancy> = {}): Tenancy {
  return {
    id: TENANCY_ID,
    userId: USER_ID,
    roomId: 'room-204',
    status: 'approved',
    rejectReason: null,
    requestedAt: TEST_START_TIME,
    decidedAt: TEST_START_TIME,
    endedAt: null,
    room: { id: 'room-204', propertyId: PROPERTY_ID, number: '204', floor: 2, occupancy: 'occupied' },
    property: { id: PROPERTY_ID, code: 'RK2570', name: propertyName, contactPhone: null },
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'tenant@example.com',
    displayName: 'Test Tenant',
    phone: null,
    locale: 'en',
    notifyPrefs: { bills: true, reminders: true, packages: true, repairs: true, notices: true },
    createdAt: TEST_START_TIME,
    deletionRequestedAt: null,
    tenancy: buildTenancy(),
    hasBillHistory: false,
    ...overrides,
  };
}

export function buildLine(overrides: Partial<BillLine> = {}): BillLine {
  return {
    id: randomUUID(),
    billId: 'bill-2027-01',
    kind: 'rent',
    label: 'Rent',
    meterPrev: null,
    meterCurr: null,
    units: null,
    unitRate: null,
    amount: '4500.00',
    meterPhotoKey: null,
    ...overrides,
  };
}

/** 120 → 135 at 18. */
export function buildWaterLine(overrides: Partial<BillLine> = {}): BillLine {
  return buildLine({
    kind: 'water',
    label: 'Water',
    meterPrev: '120.000',
    meterCurr: '135.000',
    units: '15.000',
    unitRate: '18.0000',
    amount: '270.00',
    ...overrides,
  });
}

/** An unpaid bill of 4,770.00 with the id `bill-<period>`, due on the 11th. */
export function buildBill(overrides: Partial<Bill> = {}): Bill {
  const { period = '2027-01', lines = [buildLine(), buildWaterLine()] } = overrides;
  const total = sumAmounts(lines.map((line) => line.amount));
  return {
    id: `bill-${period}`,
    tenancyId: TENANCY_ID,
    period,
    isFinal: false,
    issuedAt: `${period}-01T09:00:00+07:00`,
    dueDate: `${period}-11`,
    total,
    amountDue: total,
    status: 'unpaid',
    paidAt: null,
    deletedAt: null,
    isReadOnly: false,
    roomNumber: '204',
    propertyName,
    bankAccount,
    hasPromptPay: false,
    lines,
    slips: [],
    receipt: null,
    ...overrides,
  };
}

export function buildPaidBill(overrides: Partial<Bill> = {}): Bill {
  const bill = buildBill(overrides);
  const { id: billId, period, roomNumber, lines } = bill;
  const paidAt = `${period}-04T00:30:00+07:00`;
  const receipt = {
    id: `receipt-${period}`,
    billId,
    number: 'HD-000001',
    issuedAt: paidAt,
    amount: bill.total,
    fileKey: null,
    voidedAt: null,
    period,
    propertyName: bill.propertyName,
    roomNumber,
    tenantName: 'Test Tenant',
    lines,
  };
  return { ...bill, status: 'paid', amountDue: '0.00', paidAt, receipt };
}

export function buildSlip(overrides: Partial<Slip> = {}): Slip {
  return {
    id: randomUUID(),
    billId: 'bill-2027-01',
    imageKey: 'slips/1.jpg',
    amount: null,
    transferredAt: null,
    state: 'submitted',
    rejectReason: null,
    receivedAmount: null,
    cancelledAt: null,
    reversedAt: null,
    bankCode: null,
    transactionRef: null,
    isDuplicate: false,
    duplicateBillPeriod: null,
    createdAt: TEST_START_TIME,
    ...overrides,
  };
}
