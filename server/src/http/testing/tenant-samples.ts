import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

import { createUnreadAnnouncement } from '../../announcements/testing/announcement-fixtures';
import { hashPassword } from '../../auth/password-hash';
import { createIssuedDocument } from '../../leases/testing/lease-fixtures';
import { createWaitingPackage } from '../../packages/testing/package-fixtures';
import { createSubmittedRepair, TEST_REPAIR } from '../../repairs/testing/repair-fixtures';
import { NEW_PASSWORD, TEST_PASSWORD } from '../../testing/account-fixtures';
import {
  createApprovedTenant,
  createFormerTenant,
  createPaidBill,
  createSubmittedSlip,
  createUnpaidBill,
} from '../../testing/fixtures';
import { database } from '../../testing/test-server';
import { updateUser } from '../../users/user.repository';

import { defineSample, type SampleFactories, type Tenant } from './sample-request';

async function getNotificationId({ tenantClient }: Tenant) {
  return (await tenantClient.listNotifications()).items[0].id;
}

function buildRoomRequest({ landlord, room }: Tenant) {
  return { propertyCode: landlord.propertyCode, roomId: room.id };
}

export const TENANT_SAMPLES: SampleFactories = {
  'GET /me': defineSample(createApprovedTenant, ({ userId }) => ({ privateId: userId })),
  'PATCH /me': defineSample(createApprovedTenant, () => ({
    body: { displayName: 'ชื่อทดสอบ', phone: '080-000-0000', locale: 'en', notifyPrefs: { bills: false } },
  })),
  'POST /me/password': defineSample(createApprovedTenant, async ({ userId }) => {
    await updateUser(database, userId, { passwordHash: await hashPassword(TEST_PASSWORD) });
    return { body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD } };
  }),
  'POST /me/deletion': defineSample(createApprovedTenant),
  'DELETE /me/deletion': defineSample(createApprovedTenant, async ({ tenantClient }) => {
    await tenantClient.post('/me/deletion');
    return {};
  }),
  'PUT /devices': defineSample(createApprovedTenant, () => ({
    body: { token: randomUUID(), platform: 'ios' },
  })),
  'GET /notifications': defineSample(createApprovedTenant, async (owner) => ({
    privateId: await getNotificationId(owner),
  })),
  'POST /notifications/read': defineSample(createApprovedTenant, async (owner) => ({
    body: { ids: [await getNotificationId(owner)] },
  })),

  'GET /property/:code': defineSample(createApprovedTenant, ({ landlord }) => ({
    parameter: landlord.propertyCode,
  })),
  'POST /tenancy-requests': defineSample(createFormerTenant, (owner) => ({ body: buildRoomRequest(owner) })),
  'POST /tenancy-requests/:id/cancel': defineSample(createFormerTenant, async (owner) => {
    const tenancy = await owner.tenantClient.requestTenancy(buildRoomRequest(owner));
    return { parameter: tenancy.id };
  }),

  'GET /bills': defineSample(createUnpaidBill, ({ bill, tenancyId }) => ({
    query: { tenancyId, isPaid: false },
    privateId: bill.id,
  })),
  'GET /bills/:id': defineSample(createUnpaidBill, ({ bill }) => ({ parameter: bill.id })),
  'GET /bills/:id/payment-qr': defineSample(createUnpaidBill, async ({ managementClient, bill }) => {
    await managementClient.updateProperty({ promptPay: { type: 'phone', id: '0000000000' } });
    return { parameter: bill.id, query: { amount: bill.amountDue } };
  }),
  'POST /bills/:id/slips': defineSample(createUnpaidBill, async ({ tenantClient, bill }) => {
    const imageKey = await tenantClient.uploadMedia('slip', SAMPLE_IMAGE);
    return { parameter: bill.id, body: { imageKey, amount: bill.total, transferredAt: TEST_START_TIME } };
  }),
  'POST /slips/:id/cancel': defineSample(createSubmittedSlip, ({ slip }) => ({ parameter: slip.id })),
  'GET /receipts/:id': defineSample(createPaidBill, ({ bill }) => ({ parameter: bill.receipt.id })),
  'POST /media': defineSample(createApprovedTenant, () => ({
    query: { purpose: 'slip' },
    file: SAMPLE_IMAGE,
  })),
  'GET /media/*': defineSample(createSubmittedSlip, ({ slip }) => ({ parameter: slip.imageKey })),

  'GET /repairs': defineSample(createSubmittedRepair, ({ repair }) => ({ privateId: repair.id })),
  'GET /repairs/:id': defineSample(createSubmittedRepair, ({ repair }) => ({ parameter: repair.id })),
  'POST /repairs': defineSample(createApprovedTenant, async ({ tenantClient }) => ({
    body: { ...TEST_REPAIR, photoKeys: [await tenantClient.uploadMedia('repair', SAMPLE_IMAGE)] },
  })),
  'POST /repairs/:id/cancel': defineSample(createSubmittedRepair, ({ repair }) => ({ parameter: repair.id })),
  'GET /packages': defineSample(createWaitingPackage, ({ packageId }) => ({ privateId: packageId })),
  'POST /packages/:id/collect': defineSample(createWaitingPackage, ({ packageId }) => ({
    parameter: packageId,
  })),
  'GET /announcements': defineSample(createUnreadAnnouncement, ({ announcement }) => ({
    privateId: announcement.id,
  })),
  'POST /announcements/:id/read': defineSample(createUnreadAnnouncement, ({ announcement }) => ({
    parameter: announcement.id,
  })),
  'GET /lease': defineSample(createIssuedDocument, ({ document }) => ({ privateId: document.id })),
  'POST /lease/:id/respond': defineSample(createIssuedDocument, ({ document }) => ({
    parameter: document.id,
    body: { decision: 'accept' },
  })),
};
