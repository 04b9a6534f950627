import { z } from 'zod';

import { billLineSchema } from './bill-line';
import { amountSchema, idSchema, mediaKeySchema, periodSchema, timestampSchema } from './common';

/** Starts every number that the server issues. An imported number cannot use it. */
export const RECEIPT_NUMBER_PREFIX = 'HD-';

export const receiptSchema = z.object({
  id: idSchema,
  billId: idSchema,
  number: z.string(),
  issuedAt: timestampSchema,
  amount: amountSchema,
  fileKey: mediaKeySchema.nullable().describe('Null: the app renders the PDF.'),
  voidedAt: timestampSchema.nullable(),
  period: periodSchema,
  propertyName: z.string(),
  roomNumber: z.string(),
  tenantName: z.string().nullable().describe('Null if the account was deleted before the payment.'),
  lines: z.array(billLineSchema),
});
export type Receipt = z.input<typeof receiptSchema>;
export type ReceiptResult = z.output<typeof receiptSchema>;
