import { z } from 'zod';

import { billLineSchema, billLinesInputSchema } from './bill-line';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  deletedAtSchema,
  idSchema,
  nonNegativeAmountInputSchema,
  pageQuerySchema,
  periodSchema,
  timestampSchema,
} from './common';
import { bankAccountSchema } from './property';
import { RECEIPT_NUMBER_PREFIX, receiptSchema } from './receipt';
import { slipSchema } from './slip';

const billStatusSchema = z.enum(['unpaid', 'slip_submitted', 'paid', 'overdue']);
export type BillStatus = z.input<typeof billStatusSchema>;

export const billSchema = z.object({
  id: idSchema,
  tenancyId: idSchema,
  period: periodSchema,
  isFinal: z.boolean(),
  issuedAt: timestampSchema,
  dueDate: dateSchema,
  total: amountSchema,
  amountDue: amountSchema,
  status: billStatusSchema,
  paidAt: timestampSchema.nullable(),
  deletedAt: deletedAtSchema,
  isReadOnly: z.boolean().describe('The tenancy has ended, so the tenant cannot send or cancel slips.'),
  roomNumber: z.string(),
  propertyName: z.string(),
  bankAccount: bankAccountSchema,
  hasPromptPay: z.boolean(),
  lines: z.array(billLineSchema),
  slips: z.array(slipSchema).describe('Newest first.'),
  receipt: receiptSchema.nullable(),
});
export type Bill = z.input<typeof billSchema>;
export type BillResult = z.output<typeof billSchema>;

export const billListQuerySchema = pageQuerySchema.extend({
  status: billStatusSchema.optional(),
  isPaid: z.stringbool().optional().describe('`false` lists the bills of every status but `paid`.'),
  tenancyId: idSchema.optional(),
});
export type BillListQuery = z.output<typeof billListQuerySchema>;

export const correctBillSchema = z.strictObject({ dueDate: dateSchema, lines: billLinesInputSchema });
export type CorrectBillBody = z.input<typeof correctBillSchema>;
export type CorrectBillInput = z.output<typeof correctBillSchema>;

const importedPaymentSchema = z.strictObject({
  paidAt: timestampSchema,
  receiptNumber: createTextSchema(50).refine(
    (receiptNumber) => !receiptNumber.startsWith(RECEIPT_NUMBER_PREFIX),
    `The prefix ${RECEIPT_NUMBER_PREFIX} is reserved for numbers that the server issues.`,
  ),
});

export const issueBillSchema = correctBillSchema.extend({
  id: idSchema.optional(),
  tenancyId: idSchema,
  period: periodSchema,
  isFinal: z.boolean().default(false),
  issuedAt: timestampSchema.nullish().describe('Defaults to payment.paidAt, or else to the current time.'),
  payment: importedPaymentSchema.nullish().describe('Imports a paid bill. Nobody is notified.'),
});
export type IssueBillBody = z.input<typeof issueBillSchema>;
export type IssueBillInput = z.output<typeof issueBillSchema>;

export const paymentQrQuerySchema = z.object({
  amount: nonNegativeAmountInputSchema.describe("Must equal the bill's amountDue."),
});
