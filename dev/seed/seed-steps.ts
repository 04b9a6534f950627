// Turns each sample resource into the API requests that lead to it.
import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { MediaPurpose } from '@hongdee/contract/schemas/media';
import type { Package } from '@hongdee/contract/schemas/package';
import type { Repair } from '@hongdee/contract/schemas/repair';
import type { Slip } from '@hongdee/contract/schemas/slip';

import type { ManagementClient } from '../clients/management-client';
import type { TenantClient } from '../clients/tenant-client';
import type { SampleData } from '../fixtures/sample/sample-data';

interface SeedContext {
  managementClient: ManagementClient;
  tenantClient: TenantClient;
  /** Resolves to the server's media key. */
  uploadSampleFile: (purpose: MediaPurpose, sampleKey: string) => Promise<string>;
}

interface SeedStep {
  timestamp: string;
  sendRequests: () => Promise<unknown>;
}

/** Returns no step for a null `timestamp`, which means that the event has not happened. */
function scheduleStep(timestamp: string | null, sendRequests: SeedStep['sendRequests']): SeedStep[] {
  return timestamp ? [{ timestamp, sendRequests }] : [];
}

function listSlipSteps(
  { managementClient, tenantClient, uploadSampleFile }: SeedContext,
  slip: Slip,
  paidAt: string | null,
): SeedStep[] {
  const { id, billId, amount, transferredAt } = slip;
  return [
    ...scheduleStep(slip.createdAt, async () => {
      const imageKey = await uploadSampleFile('slip', slip.imageKey);
      await tenantClient.submitSlip(billId, { id, imageKey, amount, transferredAt });
    }),
    ...scheduleStep(paidAt, () => managementClient.acceptSlip(id)),
  ];
}

function listBillSteps(context: SeedContext, bill: Bill): SeedStep[] {
  const { tenancyId, period, issuedAt, dueDate, receipt, slips } = bill;
  const isImported = receipt && slips.length === 0;
  const payment = isImported ? { paidAt: receipt.issuedAt, receiptNumber: receipt.number } : null;
  return [
    ...scheduleStep(payment?.paidAt ?? issuedAt, async () => {
      const lines = await Promise.all(
        bill.lines.map(async ({ id, billId, meterPhotoKey, ...line }) => ({
          ...line,
          meterPhotoKey: meterPhotoKey && (await context.uploadSampleFile('meter', meterPhotoKey)),
        })),
      );
      await context.managementClient.issueBill({
        id: bill.id,
        tenancyId,
        period,
        issuedAt,
        dueDate,
        lines,
        payment,
      });
    }),
    ...slips.flatMap((slip) => listSlipSteps(context, slip, bill.paidAt)),
  ];
}

function listRepairSteps(
  { managementClient, tenantClient, uploadSampleFile }: SeedContext,
  repair: Repair,
): SeedStep[] {
  const { id, category, description, statusHistory, notes } = repair;
  return [
    ...scheduleStep(repair.createdAt, async () => {
      const photoKeys = await Promise.all(repair.photoKeys.map((key) => uploadSampleFile('repair', key)));
      await tenantClient.submitRepair({ id, category, description, photoKeys });
    }),
    ...statusHistory.slice(1).flatMap(({ status, at }) =>
      scheduleStep(at, () => {
        if (status === 'cancelled') return tenantClient.cancelRepair(id);
        return managementClient.updateRepair(id, {
          status,
          note: notes.find((note) => note.at === at)?.text,
        });
      }),
    ),
  ];
}

function listPackageSteps(
  { managementClient, tenantClient, uploadSampleFile }: SeedContext,
  { id, tenancyId, carrier, photoKey: sampleKey, arrivedAt, collectedAt }: Package,
): SeedStep[] {
  return [
    ...scheduleStep(arrivedAt, async () => {
      const photoKey = sampleKey && (await uploadSampleFile('package', sampleKey));
      await managementClient.createPackage({ id, tenancyId, carrier, photoKey });
    }),
    ...scheduleStep(collectedAt, () => tenantClient.collectPackage(id)),
  ];
}

function listAnnouncementSteps(
  { managementClient, tenantClient }: SeedContext,
  { propertyId, deletedAt, publishedAt, readAt, ...body }: Announcement,
): SeedStep[] {
  return [
    ...scheduleStep(publishedAt, () => managementClient.createAnnouncement(body)),
    ...scheduleStep(readAt, () => tenantClient.markAnnouncementRead(body.id)),
  ];
}

function listLeaseSteps(
  { managementClient, uploadSampleFile }: SeedContext,
  { status, respondedAt, deletedAt, createdAt, ...body }: LeaseDocument,
): SeedStep[] {
  return scheduleStep(createdAt, async () => {
    const fileKey = body.fileKey && (await uploadSampleFile('lease', body.fileKey));
    await managementClient.createLeaseDocument({ ...body, fileKey });
  });
}

/** Returns the history of the approved tenancy, oldest step first. */
export function listSeedSteps(context: SeedContext, data: SampleData): SeedStep[] {
  return [
    ...data.bills.flatMap((bill) => listBillSteps(context, bill)),
    ...data.repairs.flatMap((repair) => listRepairSteps(context, repair)),
    ...data.packages.flatMap((item) => listPackageSteps(context, item)),
    ...data.announcements.flatMap((announcement) => listAnnouncementSteps(context, announcement)),
    ...data.leaseDocuments.flatMap((document) => listLeaseSteps(context, document)),
    ...scheduleStep(data.inboxReadAt, () => context.tenantClient.post('/notifications/read')),
  ].sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp));
}
