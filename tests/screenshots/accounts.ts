// Accounts in the states that the seed data does not have.
import { addDaysToDate, addMonthsToPeriod, getBangkokDate, getBangkokPeriod } from '@hongdee/contract/dates';
import type { Registration, TokenPair } from '@hongdee/contract/schemas/auth';
import { ApiClient } from '@hongdee/dev/clients/api-client';
import { ManagementClient } from '@hongdee/dev/clients/management-client';
import { TenantClient } from '@hongdee/dev/clients/tenant-client';
import { SAMPLE_PASSWORD } from '@hongdee/dev/fixtures/credentials';
import { createSlipImage } from '@hongdee/dev/fixtures/slip-image';
import { TEST_BILL } from '@hongdee/dev/fixtures/test-data';

import type { Preview } from './preview';

export const ACCOUNTS = {
  pending: 'pending@example.com',
  rejected: 'rejected@example.com',
  ended: 'ended@example.com',
  /** Has a room and no data. */
  empty: 'empty@example.com',
  /** Has long texts, missing optional fields, an overdue bill and a short payment. */
  edgeCases: 'a-tenant-with-a-very-long-address@example.com',
};

export const SLIP_IMAGE = await createSlipImage({
  bankCode: '014',
  transactionRef: 'SAMPLE000000000001',
  amount: '5654.00',
});

const LONG_TEXT = 'ข้อความยาวมากที่ไม่มีช่องว่างเลยสักที่เดียว🙏';

async function createPendingTenant(preview: Preview, email: string, roomNumber = '204') {
  const { apiUrl } = preview;
  const { apiKey, propertyCode } = await preview.createTestProperty();
  const managementClient = new ManagementClient(apiUrl, apiKey);
  const room = await managementClient.createRoom({ number: roomNumber });

  const apiClient = new ApiClient(apiUrl);
  const registration = await apiClient.post<Registration>('/auth/register', {
    email,
    password: SAMPLE_PASSWORD,
    displayName: 'ผู้เช่าทดสอบ',
  });
  const verificationCode = await preview.waitForVerificationCode(email);
  const { accessToken } = await apiClient.post<TokenPair>('/auth/verify', {
    ...registration,
    verificationCode,
  });
  const tenantClient = new TenantClient(apiUrl, () => accessToken);
  const tenancy = await tenantClient.requestTenancy({ propertyCode, roomId: room.id });
  return { managementClient, tenantClient, tenancyId: tenancy.id };
}

async function addEdgeCases({
  managementClient,
  tenantClient,
  tenancyId,
}: Awaited<ReturnType<typeof createPendingTenant>>) {
  const today = getBangkokDate(new Date());
  const period = getBangkokPeriod(new Date());
  await managementClient.approveTenancy(tenancyId);
  await managementClient.updateProperty({ name: LONG_TEXT, bankAccountName: LONG_TEXT });
  await tenantClient.updateUser({ displayName: LONG_TEXT });

  const overdueBill = await managementClient.issueBill({
    ...TEST_BILL,
    tenancyId,
    period: addMonthsToPeriod(period, -1),
    dueDate: addDaysToDate(today, -28),
  });
  const imageKey = await tenantClient.uploadMedia('slip', SLIP_IMAGE);
  const shortSlip = await tenantClient.submitSlip(overdueBill.id, { imageKey, amount: '5000' });
  await managementClient.rejectSlip(shortSlip.id, { reason: 'ยอดโอนไม่ครบ', receivedAmount: '5000' });
  const currentBill = await managementClient.issueBill({
    tenancyId,
    period,
    dueDate: today,
    lines: [
      { kind: 'rent', label: LONG_TEXT, amount: '124500' },
      { kind: 'water', label: 'ค่าน้ำ', meterPrev: 140, meterCurr: 143, unitRate: 18, amount: 100 },
      { kind: 'electricity', label: 'ค่าไฟ', meterPrev: 2422, meterCurr: 31, units: 131, unitRate: '7.25' },
      { kind: 'other', label: 'ส่วนลด', amount: -200 },
    ],
  });
  await tenantClient.submitSlip(currentBill.id, { imageKey });

  const repair = await tenantClient.submitRepair({ category: 'other', description: LONG_TEXT.repeat(22) });
  await managementClient.updateRepair(repair.id, { note: LONG_TEXT.repeat(2) });
  await managementClient.createPackage({ tenancyId });
  await managementClient.createAnnouncement({ title: LONG_TEXT.repeat(4), body: LONG_TEXT.repeat(20) });
  await managementClient.createLeaseDocument({ tenancyId, kind: 'contract' });
  await managementClient.createLeaseDocument({
    tenancyId,
    kind: 'move_out',
    endDate: addDaysToDate(today, 30),
  });
  await tenantClient.post('/me/deletion');
}

export async function createAccounts(preview: Preview) {
  const [rejected, ended, empty, edgeCases] = await Promise.all([
    createPendingTenant(preview, ACCOUNTS.rejected),
    createPendingTenant(preview, ACCOUNTS.ended),
    createPendingTenant(preview, ACCOUNTS.empty),
    createPendingTenant(preview, ACCOUNTS.edgeCases, 'อาคาร B ชั้น 12/1204'),
    createPendingTenant(preview, ACCOUNTS.pending),
  ]);

  await rejected.managementClient.rejectTenancy(rejected.tenancyId, { reason: 'ห้องนี้มีคนจองแล้ว' });
  await empty.managementClient.approveTenancy(empty.tenancyId);
  await addEdgeCases(edgeCases);

  await ended.managementClient.approveTenancy(ended.tenancyId);
  const bill = await ended.managementClient.issueBill({ ...TEST_BILL, tenancyId: ended.tenancyId });
  await ended.managementClient.recordPayment(bill.id);
  await ended.managementClient.endTenancy(ended.tenancyId);
}
