import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_BILL, TEST_PROPERTY, TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';

import {
  createUnreadAnnouncement,
  TEST_ANNOUNCEMENT,
} from '../../announcements/testing/announcement-fixtures';
import { createIssuedDocument, TEST_RENEWAL } from '../../leases/testing/lease-fixtures';
import { createWaitingPackage } from '../../packages/testing/package-fixtures';
import { createSubmittedRepair } from '../../repairs/testing/repair-fixtures';
import {
  createApprovedTenant,
  createPaidBill,
  createPendingTenant,
  createSubmittedSlip,
  createUnpaidBill,
} from '../../testing/fixtures';

import { defineSample, type SampleFactories } from './sample-request';

const ROOM = { number: '301', floor: 3, occupancy: 'vacant' };
const ANNOUNCEMENT = { ...TEST_ANNOUNCEMENT, pinned: true };
const REJECTION = { reason: 'ข้อมูลไม่ตรง' };
const LINES = [{ kind: 'water', label: 'ค่าน้ำ', meterPrev: '120', meterCurr: '135', unitRate: '18' }];

const createBillIdSample = defineSample(createUnpaidBill, ({ bill }) => ({ parameter: bill.id }));
const createTenancyIdSample = defineSample(createPendingTenant, ({ tenancyId }) => ({
  parameter: tenancyId,
}));
const createSlipIdSample = defineSample(createSubmittedSlip, ({ slip }) => ({ parameter: slip.id }));
const createPackageIdSample = defineSample(createWaitingPackage, ({ packageId }) => ({
  parameter: packageId,
}));
const createAnnouncementIdSample = defineSample(createUnreadAnnouncement, ({ announcement }) => ({
  parameter: announcement.id,
}));
const createDocumentIdSample = defineSample(createIssuedDocument, ({ document }) => ({
  parameter: document.id,
}));

export const MANAGEMENT_SAMPLES: SampleFactories = {
  'GET /management/property': defineSample(createPendingTenant, ({ landlord }) => ({
    privateId: landlord.propertyId,
  })),
  'PATCH /management/property': defineSample(createPendingTenant, () => ({
    body: {
      ...TEST_PROPERTY,
      reminderDaysBefore: 5,
      contactPhone: '02-000-0000',
      promptPay: { type: 'phone', id: '0000000000' },
    },
  })),
  'GET /management/events': defineSample(createPendingTenant, ({ tenancyId }) => ({
    query: { afterSequence: 0 },
    privateId: tenancyId,
  })),

  'GET /management/rooms': defineSample(createPendingTenant, ({ room }) => ({ privateId: room.id })),
  'GET /management/rooms/:id': defineSample(createPendingTenant, ({ room }) => ({ parameter: room.id })),
  'POST /management/rooms': defineSample(createPendingTenant, () => ({ body: ROOM })),
  'PATCH /management/rooms/:id': defineSample(createPendingTenant, ({ room }) => ({
    parameter: room.id,
    body: ROOM,
  })),

  'GET /management/tenancies': defineSample(createPendingTenant, ({ tenancyId }) => ({
    privateId: tenancyId,
  })),
  'GET /management/tenancies/:id': createTenancyIdSample,
  'POST /management/tenancies/:id/approve': createTenancyIdSample,
  'POST /management/tenancies/:id/reject': defineSample(createPendingTenant, ({ tenancyId }) => ({
    parameter: tenancyId,
    body: REJECTION,
  })),
  'POST /management/tenancies/:id/end': defineSample(createApprovedTenant, ({ tenancyId }) => ({
    parameter: tenancyId,
    body: { allowUnpaidBills: true },
  })),

  'GET /management/bills': defineSample(createUnpaidBill, ({ bill, tenancyId }) => ({
    query: { tenancyId, isPaid: false },
    privateId: bill.id,
  })),
  'GET /management/bills/:id': createBillIdSample,
  'POST /management/bills': defineSample(createApprovedTenant, ({ tenancyId }) => ({
    body: {
      ...TEST_BILL,
      tenancyId,
      lines: LINES,
      isFinal: false,
      issuedAt: TEST_START_TIME,
      payment: { paidAt: TEST_START_TIME, receiptNumber: 'R-1' },
    },
  })),
  'PUT /management/bills/:id': defineSample(createUnpaidBill, ({ bill }) => ({
    parameter: bill.id,
    body: { dueDate: bill.dueDate, lines: LINES },
  })),
  'DELETE /management/bills/:id': createBillIdSample,
  'POST /management/bills/:id/payment': createBillIdSample,
  'DELETE /management/bills/:id/payment': defineSample(createPaidBill, ({ bill }) => ({
    parameter: bill.id,
  })),
  'GET /management/receipts': defineSample(createPaidBill, ({ bill }) => ({ privateId: bill.receipt.id })),
  'GET /management/receipts/:id': defineSample(createPaidBill, ({ bill }) => ({
    parameter: bill.receipt.id,
  })),

  'GET /management/slips': defineSample(createSubmittedSlip, ({ slip }) => ({
    query: { state: 'submitted' },
    privateId: slip.id,
  })),
  'GET /management/slips/:id': createSlipIdSample,
  'POST /management/slips/:id/accept': createSlipIdSample,
  'POST /management/slips/:id/reject': defineSample(createSubmittedSlip, ({ slip }) => ({
    parameter: slip.id,
    body: { ...REJECTION, receivedAmount: '100' },
  })),
  'PATCH /management/slips/:id': defineSample(createSubmittedSlip, async ({ managementClient, slip }) => {
    await managementClient.rejectSlip(slip.id, REJECTION);
    return { parameter: slip.id, body: { receivedAmount: '100' } };
  }),

  'POST /management/media': defineSample(createPendingTenant, () => ({
    query: { purpose: 'lease' },
    file: SAMPLE_IMAGE,
  })),
  'GET /management/media/*': defineSample(createSubmittedSlip, ({ slip }) => ({ parameter: slip.imageKey })),

  'GET /management/repairs': defineSample(createSubmittedRepair, ({ repair }) => ({ privateId: repair.id })),
  'GET /management/repairs/:id': defineSample(createSubmittedRepair, ({ repair }) => ({
    parameter: repair.id,
  })),
  'PATCH /management/repairs/:id': defineSample(createSubmittedRepair, ({ repair }) => ({
    parameter: repair.id,
    body: { status: 'acknowledged', note: 'ช่างจะเข้าพรุ่งนี้' },
  })),

  'GET /management/packages': defineSample(createWaitingPackage, ({ packageId }) => ({
    privateId: packageId,
  })),
  'GET /management/packages/:id': createPackageIdSample,
  'POST /management/packages': defineSample(createApprovedTenant, ({ tenancyId }) => ({
    body: { tenancyId, carrier: 'ไปรษณีย์ไทย', arrivedAt: TEST_START_TIME },
  })),
  'DELETE /management/packages/:id': createPackageIdSample,

  'GET /management/announcements': defineSample(createUnreadAnnouncement, ({ announcement }) => ({
    privateId: announcement.id,
  })),
  'GET /management/announcements/:id': createAnnouncementIdSample,
  'POST /management/announcements': defineSample(createApprovedTenant, () => ({ body: ANNOUNCEMENT })),
  'PATCH /management/announcements/:id': defineSample(createUnreadAnnouncement, ({ announcement }) => ({
    parameter: announcement.id,
    body: ANNOUNCEMENT,
  })),
  'DELETE /management/announcements/:id': createAnnouncementIdSample,

  'GET /management/lease-documents': defineSample(createIssuedDocument, ({ document }) => ({
    privateId: document.id,
  })),
  'GET /management/lease-documents/:id': createDocumentIdSample,
  'POST /management/lease-documents': defineSample(createApprovedTenant, ({ tenancyId }) => ({
    body: { ...TEST_RENEWAL, tenancyId },
  })),
  'DELETE /management/lease-documents/:id': createDocumentIdSample,
};
