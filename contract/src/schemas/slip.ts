import { z } from 'zod';

import {
  amountSchema,
  idSchema,
  mediaKeySchema,
  nonNegativeAmountInputSchema,
  pageQuerySchema,
  periodSchema,
  positiveAmountInputSchema,
  reasonInputSchema,
  timestampSchema,
} from './common';

// The fourth state, `uploading`, exists only in the app's upload queue.
const slipStateSchema = z.enum(['submitted', 'accepted', 'rejected']);
export type SlipState = z.input<typeof slipStateSchema>;

export const slipSchema = z.object({
  id: idSchema,
  billId: idSchema,
  imageKey: mediaKeySchema,
  amount: amountSchema.nullable(),
  transferredAt: timestampSchema.nullable(),
  state: slipStateSchema,
  rejectReason: z.string().nullable(),
  receivedAmount: amountSchema.nullable().describe("This bill's share of a transfer that did not cover it."),
  cancelledAt: timestampSchema.nullable().describe('Set when the tenant cancelled the slip.'),
  reversedAt: timestampSchema.nullable().describe('Set when the landlord reversed the payment.'),
  bankCode: z.string().nullable().describe("Read from the slip's QR code, which proves no payment."),
  transactionRef: z.string().nullable(),
  isDuplicate: z.boolean().describe('Another bill of the property already had this transactionRef.'),
  duplicateBillPeriod: periodSchema.nullable().describe("That bill's period, if it is the same tenant's."),
  createdAt: timestampSchema,
});
export type Slip = z.input<typeof slipSchema>;
export type SlipResult = z.output<typeof slipSchema>;

export const slipListQuerySchema = pageQuerySchema.extend({ state: slipStateSchema.optional() });
export type SlipListQuery = z.output<typeof slipListQuerySchema>;

export const submitSlipSchema = z.object({
  id: idSchema.optional(),
  imageKey: mediaKeySchema,
  amount: positiveAmountInputSchema.nullish(),
  transferredAt: timestampSchema.nullish(),
});
export type SubmitSlipBody = z.input<typeof submitSlipSchema>;
export type SubmitSlipInput = z.output<typeof submitSlipSchema>;

/** 0 and null both mean that no money arrived. */
const receivedAmountInputSchema = nonNegativeAmountInputSchema
  .transform((amount) => (amount === '0.00' ? null : amount))
  .nullable();

export const rejectSlipSchema = z.strictObject({
  reason: reasonInputSchema,
  receivedAmount: receivedAmountInputSchema.default(null),
});
export type RejectSlipBody = z.input<typeof rejectSlipSchema>;
export type RejectSlipInput = z.output<typeof rejectSlipSchema>;

export const correctSlipSchema = z.strictObject({ receivedAmount: receivedAmountInputSchema });
