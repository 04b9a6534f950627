import type { BillStatus } from '@hongdee/contract/schemas/bill';
import type { BillLine } from '@hongdee/contract/schemas/bill-line';
import type { SlipState } from '@hongdee/contract/schemas/slip';
import type { GeneratedAlways, JSONColumnType, SqlBool } from 'kysely';

export interface BillTable {
  id: string;
  tenancyId: string;
  userId: string;
  propertyId: string;
  period: string;
  isFinal: SqlBool;
  issuedAt: Date;
  dueDate: string;
  total: string;
  status: Exclude<BillStatus, 'overdue'>;
  paidAt: Date | null;
  deletedAt: Date | null;
}

interface BillLineTable extends BillLine {
  position: number;
}

export interface SlipTable {
  id: string;
  billId: string;
  userId: string;
  propertyId: string;
  imageKey: string;
  amount: string | null;
  transferredAt: Date | null;
  state: SlipState;
  rejectReason: string | null;
  receivedAmount: string | null;
  cancelledAt: Date | null;
  reversedAt: Date | null;
  bankCode: string | null;
  transactionRef: string | null;
  isDuplicate: SqlBool;
  duplicateBillPeriod: string | null;
  createdAt: Date;
}

interface ReceiptTable {
  id: string;
  billId: string;
  userId: string;
  propertyId: string;
  number: string;
  issuedAt: Date;
  amount: string;
  period: string;
  propertyName: string;
  roomNumber: string;
  tenantName: string | null;
  lines: JSONColumnType<BillLine[]>;
  voidedAt: Date | null;
  /** `billId` unless the receipt is voided. Unique. */
  activeBillId: GeneratedAlways<string | null>;
}

export interface BillTables {
  bills: BillTable;
  bill_lines: BillLineTable;
  slips: SlipTable;
  receipts: ReceiptTable;
}
