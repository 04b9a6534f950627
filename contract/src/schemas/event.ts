import { z } from 'zod';

import { MAX_PAGE_SIZE } from '../limits';

import { idSchema, pageQuerySchema, timestampSchema } from './common';

const eventTypeSchema = z.enum([
  'tenancy_requested',
  'tenancy_cancelled',
  'tenancy_ended',
  'tenant_updated',
  'deletion_requested',
  'deletion_cancelled',
  'account_deleted',
  'slip_submitted',
  'slip_cancelled',
  'repair_submitted',
  'repair_cancelled',
  'package_collected',
  'lease_accepted',
  'lease_declined',
]);
export type EventType = z.input<typeof eventTypeSchema>;

export const eventSchema = z.object({
  sequence: z.int(),
  type: eventTypeSchema,
  resourceId: idSchema.describe('For tenant, deletion and account events, the id of the tenancy.'),
  createdAt: timestampSchema,
});
export type ManagementEvent = z.input<typeof eventSchema>;
export type EventResult = z.output<typeof eventSchema>;

const sequenceInputSchema = z.coerce.number().int().min(0);

export const eventListQuerySchema = z.object({
  afterSequence: sequenceInputSchema.default(0),
  cursor: sequenceInputSchema.optional().describe('A nextCursor. With afterSequence, the later one applies.'),
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
});
export type EventListQuery = z.output<typeof eventListQuerySchema>;
