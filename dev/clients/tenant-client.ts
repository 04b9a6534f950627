import type { Announcement } from '@hongdee/contract/schemas/announcement';
import type { Bill } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';
import type { LeaseDecision, LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { Device, Notification } from '@hongdee/contract/schemas/notification';
import type { Package } from '@hongdee/contract/schemas/package';
import type { PropertyLookup } from '@hongdee/contract/schemas/property';
import type { Receipt } from '@hongdee/contract/schemas/receipt';
import type { Repair, SubmitRepairBody } from '@hongdee/contract/schemas/repair';
import type { Slip, SubmitSlipBody } from '@hongdee/contract/schemas/slip';
import type { RequestTenancyBody, Tenancy } from '@hongdee/contract/schemas/tenancy';
import type { UpdateUserBody, User } from '@hongdee/contract/schemas/user';

import { SAMPLE_IMAGE } from '../fixtures/sample-image';

import { ApiClient, type QueryParameters } from './api-client';

/** Acts as a signed-in tenant's app. */
export class TenantClient extends ApiClient {
  getUser(): Promise<User> {
    return this.get('/me');
  }

  updateUser(body: UpdateUserBody): Promise<User> {
    return this.patch('/me', body);
  }

  registerDevice(device: Device): Promise<void> {
    return this.put('/devices', device);
  }

  lookUpProperty(propertyCode: string): Promise<PropertyLookup> {
    return this.get(`/property/${encodeURIComponent(propertyCode)}`);
  }

  requestTenancy(body: RequestTenancyBody): Promise<Tenancy> {
    return this.post('/tenancy-requests', body);
  }

  cancelTenancy(tenancyId: string): Promise<Tenancy> {
    return this.post(`/tenancy-requests/${tenancyId}/cancel`);
  }

  listBills(query?: QueryParameters): Promise<Page<Bill>> {
    return this.get('/bills', query);
  }

  getBill(billId: string): Promise<Bill> {
    return this.get(`/bills/${billId}`);
  }

  /** Uploads a sample image first, unless `body` has an `imageKey`. */
  async submitSlip(billId: string, body: Partial<SubmitSlipBody> = {}): Promise<Slip> {
    const imageKey = body.imageKey ?? (await this.uploadMedia('slip', SAMPLE_IMAGE));
    return this.post(`/bills/${billId}/slips`, { ...body, imageKey });
  }

  cancelSlip(slipId: string): Promise<Slip> {
    return this.post(`/slips/${slipId}/cancel`);
  }

  getReceipt(receiptId: string): Promise<Receipt> {
    return this.get(`/receipts/${receiptId}`);
  }

  listRepairs(query?: QueryParameters): Promise<Page<Repair>> {
    return this.get('/repairs', query);
  }

  getRepair(repairId: string): Promise<Repair> {
    return this.get(`/repairs/${repairId}`);
  }

  submitRepair(body: SubmitRepairBody): Promise<Repair> {
    return this.post('/repairs', body);
  }

  cancelRepair(repairId: string): Promise<Repair> {
    return this.post(`/repairs/${repairId}/cancel`);
  }

  listPackages(query?: QueryParameters): Promise<Page<Package>> {
    return this.get('/packages', query);
  }

  collectPackage(packageId: string): Promise<Package> {
    return this.post(`/packages/${packageId}/collect`);
  }

  listAnnouncements(query?: QueryParameters): Promise<Page<Announcement>> {
    return this.get('/announcements', query);
  }

  markAnnouncementRead(announcementId: string): Promise<Announcement> {
    return this.post(`/announcements/${announcementId}/read`);
  }

  listLeaseDocuments(query?: QueryParameters): Promise<Page<LeaseDocument>> {
    return this.get('/lease', query);
  }

  respondToLease(documentId: string, decision: LeaseDecision): Promise<LeaseDocument> {
    return this.post(`/lease/${documentId}/respond`, { decision });
  }

  listNotifications(query?: QueryParameters): Promise<Page<Notification>> {
    return this.get('/notifications', query);
  }
}
