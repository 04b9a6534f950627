import { randomUUID } from 'node:crypto';

import { announcementSchema } from '@hongdee/contract/schemas/announcement';
import { buildPublishedTexts } from '@hongdee/server/announcements/announcement.notifications';
import {
  buildBillIssuedNotification,
  buildPaymentConfirmedNotification,
} from '@hongdee/server/bills/bill.notifications';
import { buildLeaseDocumentNotification } from '@hongdee/server/leases/lease.notifications';
import type { NewNotification } from '@hongdee/server/notifications/notify';
import { buildPackageArrivedNotification } from '@hongdee/server/packages/package.notifications';

import type { SampleData } from '../fixtures/sample/sample-data';

export interface InboxEntry extends NewNotification {
  id: string;
  createdAt: string;
  readAt: string | null;
}

/** Returns the sample tenant's notifications with the real server's texts, newest first. */
export function buildStubInbox({
  tenant,
  inboxReadAt,
  bills,
  packages,
  leaseDocuments,
  announcements,
}: SampleData): InboxEntry[] {
  const userId = tenant.id;
  const entries: InboxEntry[] = [];

  function addEntry(createdAt: string, notification: NewNotification): void {
    const readAt = createdAt <= inboxReadAt ? inboxReadAt : null;
    entries.push({ ...notification, id: randomUUID(), createdAt, readAt });
  }

  for (const bill of bills) {
    if (bill.paidAt) addEntry(bill.paidAt, buildPaymentConfirmedNotification({ ...bill, userId }));
    else addEntry(bill.issuedAt, buildBillIssuedNotification({ ...bill, userId }));
  }
  for (const item of packages) addEntry(item.arrivedAt, buildPackageArrivedNotification({ ...item, userId }));
  for (const document of leaseDocuments) {
    addEntry(document.createdAt, buildLeaseDocumentNotification({ ...document, userId }));
  }
  for (const announcement of announcements) {
    const texts = buildPublishedTexts(announcementSchema.parse(announcement));
    addEntry(announcement.publishedAt, {
      userId,
      type: 'announcement_published',
      resourceId: announcement.id,
      texts,
    });
  }
  return entries.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}
