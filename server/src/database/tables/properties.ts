import type { EventType } from '@hongdee/contract/schemas/event';
import type { PromptPay } from '@hongdee/contract/schemas/promptpay';
import type { Room } from '@hongdee/contract/schemas/property';
import type { TenancyStatus } from '@hongdee/contract/schemas/tenancy';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface PropertyTable {
  id: string;
  code: string;
  apiKeyHash: Buffer;
  name: string;
  bankName: string;
  bankAccountName: string;
  bankAccountNo: string;
  reminderDaysBefore: Generated<number>;
  contactPhone: string | null;
  promptPay: JSONColumnType<PromptPay | null, string | null | undefined, string | null>;
  createdAt: Date;
}

interface PropertyCounterTable {
  propertyId: string;
  receiptNumber: Generated<number>;
  eventSequence: Generated<number>;
}

export interface EventTable {
  propertyId: string;
  sequence: number;
  type: EventType;
  resourceId: string;
  createdAt: Date;
}

export interface RoomTable {
  id: string;
  propertyId: string;
  number: string;
  floor: number | null;
  occupancy: Generated<Room['occupancy']>;
}

export interface TenancyTable {
  id: string;
  userId: string;
  propertyId: string;
  roomId: string;
  status: TenancyStatus;
  rejectReason: string | null;
  requestedAt: Date;
  decidedAt: Date | null;
  endedAt: Date | null;
  /** `userId` while the tenancy is pending or approved. Unique. */
  activeUserId: GeneratedAlways<string | null>;
  /** `roomId` while the tenancy is approved. Unique. */
  approvedRoomId: GeneratedAlways<string | null>;
}

export interface PropertyTables {
  properties: PropertyTable;
  property_counters: PropertyCounterTable;
  events: EventTable;
  rooms: RoomTable;
  tenancies: TenancyTable;
}
