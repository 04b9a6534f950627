import type {
  CreateAnnouncementBody,
  ManagedAnnouncement,
  UpdateAnnouncementBody,
} from '@hongdee/contract/schemas/announcement';
import type { Bill, CorrectBillBody, IssueBillBody } from '@hongdee/contract/schemas/bill';
import type { Page } from '@hongdee/contract/schemas/common';
import type { ManagementEvent } from '@hongdee/contract/schemas/event';
import type { CreateLeaseDocumentBody, LeaseDocument } from '@hongdee/contract/schemas/lease';
import type { CreatePackageBody, Package } from '@hongdee/contract/schemas/package';
import type { CreateRoomBody, Property, Room, UpdatePropertyBody } from '@hongdee/contract/schemas/property';
import type { Repair, UpdateRepairBody } from '@hongdee/contract/schemas/repair';
import type { RejectSlipBody, Slip } from '@hongdee/contract/schemas/slip';
import type { ManagedTenancy } from '@hongdee/contract/schemas/tenancy';

import { ApiClient, type QueryParameters } from './api-client';

/** Acts as a landlord's management system. Paths are relative to `/management`. */
export class ManagementClient extends ApiClient {
  constructor(apiUrl: string, apiKey: string) {
    super(`${apiUrl}/management`, () => apiKey);
  }

  getProperty(): Promise<Property> {
    return this.get('/property');
  }

  updateProperty(body: UpdatePropertyBody): Promise<Property> {
    return this.patch('/property', body);
  }

  listRooms(query?: QueryParameters): Promise<Page<Room>> {
    return this.get('/rooms', query);
  }

  createRoom(body: CreateRoomBody): Promise<Room> {
    return this.post('/rooms', body);
  }

  listTenancies(query?: QueryParameters): Promise<Page<ManagedTenancy>> {
    return this.get('/tenancies', query);
  }

  getTenancy(tenancyId: string): Promise<ManagedTenancy> {
    return this.get(`/tenancies/${tenancyId}`);
  }

  approveTenancy(tenancyId: string): Promise<ManagedTenancy> {
    return this.post(`/tenancies/${tenancyId}/approve`);
  }

  rejectTenancy(tenancyId: string, body: { reason: string }): Promise<ManagedTenancy> {
    return this.post(`/tenancies/${tenancyId}/reject`, body);
  }

  endTenancy(tenancyId: string, body?: { allowUnpaidBills?: boolean }): Promise<ManagedTenancy> {
    return this.post(`/tenancies/${tenancyId}/end`, body);
  }

  listBills(query?: QueryParameters): Promise<Page<Bill>> {
    return this.get('/bills', query);
  }

  getBill(billId: string): Promise<Bill> {
    return this.get(`/bills/${billId}`);
  }

  issueBill(body: IssueBillBody): Promise<Bill> {
    return this.post('/bills', body);
  }

  correctBill(billId: string, body: CorrectBillBody): Promise<Bill> {
    return this.put(`/bills/${billId}`, body);
  }

  deleteBill(billId: string): Promise<void> {
    return this.delete(`/bills/${billId}`);
  }

  recordPayment(billId: string): Promise<Bill> {
    return this.post(`/bills/${billId}/payment`);
  }

  reversePayment(billId: string): Promise<Bill> {
    return this.delete(`/bills/${billId}/payment`);
  }

  listSlips(query?: QueryParameters): Promise<Page<Slip>> {
    return this.get('/slips', query);
  }

  acceptSlip(slipId: string): Promise<Slip> {
    return this.post(`/slips/${slipId}/accept`);
  }

  rejectSlip(slipId: string, body: RejectSlipBody): Promise<Slip> {
    return this.post(`/slips/${slipId}/reject`, body);
  }

  listRepairs(query?: QueryParameters): Promise<Page<Repair>> {
    return this.get('/repairs', query);
  }

  updateRepair(repairId: string, body: UpdateRepairBody): Promise<Repair> {
    return this.patch(`/repairs/${repairId}`, body);
  }

  listPackages(query?: QueryParameters): Promise<Page<Package>> {
    return this.get('/packages', query);
  }

  createPackage(body: CreatePackageBody): Promise<Package> {
    return this.post('/packages', body);
  }

  deletePackage(packageId: string): Promise<void> {
    return this.delete(`/packages/${packageId}`);
  }

  listAnnouncements(query?: QueryParameters): Promise<Page<ManagedAnnouncement>> {
    return this.get('/announcements', query);
  }

  createAnnouncement(body: CreateAnnouncementBody): Promise<ManagedAnnouncement> {
    return this.post('/announcements', body);
  }

  updateAnnouncement(announcementId: string, body: UpdateAnnouncementBody): Promise<ManagedAnnouncement> {
    return this.patch(`/announcements/${announcementId}`, body);
  }

  deleteAnnouncement(announcementId: string): Promise<void> {
    return this.delete(`/announcements/${announcementId}`);
  }

  listLeaseDocuments(query?: QueryParameters): Promise<Page<LeaseDocument>> {
    return this.get('/lease-documents', query);
  }

  createLeaseDocument(body: CreateLeaseDocumentBody): Promise<LeaseDocument> {
    return this.post('/lease-documents', body);
  }

  deleteLeaseDocument(documentId: string): Promise<void> {
    return this.delete(`/lease-documents/${documentId}`);
  }

  listEvents(query?: QueryParameters): Promise<Page<ManagementEvent>> {
    return this.get('/events', query);
  }
}
