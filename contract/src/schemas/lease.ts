import { z } from 'zod';

import {
  amountSchema,
  dateSchema,
  deletedAtSchema,
  idSchema,
  mediaKeySchema,
  nonNegativeAmountInputSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';

const leaseKindSchema = z.enum(['contract', 'renewal', 'move_out']);
export type LeaseKind = z.input<typeof leaseKindSchema>;

const leaseStatusSchema = z.enum(['active', 'pending', 'accepted', 'declined', 'expired']);
export type LeaseStatus = z.input<typeof leaseStatusSchema>;

export const leaseDocumentSchema = z.object({
  id: idSchema,
  tenancyId: idSchema,
  kind: leaseKindSchema,
  startDate: dateSchema.nullable(),
  endDate: dateSchema.nullable().describe('For a move-out notice, the day of the move.'),
  monthlyRent: amountSchema.nullable(),
  deposit: amountSchema.nullable(),
  fileKey: mediaKeySchema.nullable().describe('Ends in .pdf, .jpg or .png.'),
  status: leaseStatusSchema,
  respondBy: dateSchema.nullable().describe('The last day to respond, in Bangkok time.'),
  respondedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  deletedAt: deletedAtSchema,
});
export type LeaseDocument = z.input<typeof leaseDocumentSchema>;
export type LeaseDocumentResult = z.output<typeof leaseDocumentSchema>;

export const leaseListQuerySchema = pageQuerySchema.extend({ status: leaseStatusSchema.optional() });
export type LeaseListQuery = z.output<typeof leaseListQuerySchema>;

export const createLeaseDocumentSchema = z.strictObject({
  id: idSchema.optional(),
  tenancyId: idSchema,
  kind: leaseKindSchema,
  startDate: dateSchema.nullish(),
  endDate: dateSchema.nullish(),
  monthlyRent: nonNegativeAmountInputSchema.nullish(),
  deposit: nonNegativeAmountInputSchema.nullish(),
  fileKey: mediaKeySchema.nullish(),
  respondBy: dateSchema.nullish(),
});
export type CreateLeaseDocumentBody = z.input<typeof createLeaseDocumentSchema>;
export type CreateLeaseDocumentInput = z.output<typeof createLeaseDocumentSchema>;

export const leaseResponseSchema = z.object({ decision: z.enum(['accept', 'decline']) });
export type LeaseDecision = z.input<typeof leaseResponseSchema>['decision'];
