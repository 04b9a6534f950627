import { z } from 'zod';

import { idSchema, pageQuerySchema, reasonInputSchema, timestampSchema } from './common';
import { propertyCodeParamsSchema, propertySummarySchema, roomSchema } from './property';

const tenancyStatusSchema = z.enum(['pending', 'approved', 'rejected', 'cancelled', 'ended']);
export type TenancyStatus = z.input<typeof tenancyStatusSchema>;

export const tenancySchema = z.object({
  id: idSchema,
  userId: idSchema,
  roomId: idSchema,
  status: tenancyStatusSchema,
  rejectReason: z
    .string()
    .nullable()
    .describe('Null on a request that was rejected by the approval of another.'),
  requestedAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  room: roomSchema,
  property: propertySummarySchema,
});
export type Tenancy = z.input<typeof tenancySchema>;

export const managedTenancySchema = tenancySchema.extend({
  tenant: z
    .object({ displayName: z.string(), email: z.string(), phone: z.string().nullable() })
    .nullable()
    .describe('Null once the account is deleted.'),
});
export type ManagedTenancy = z.input<typeof managedTenancySchema>;
export type TenancyResult = z.output<typeof managedTenancySchema>;

export const tenancyListQuerySchema = pageQuerySchema.extend({ status: tenancyStatusSchema.optional() });
export type TenancyListQuery = z.output<typeof tenancyListQuerySchema>;

export const requestTenancySchema = z.object({
  id: idSchema.optional(),
  propertyCode: propertyCodeParamsSchema.shape.code,
  roomId: idSchema,
});
export type RequestTenancyBody = z.input<typeof requestTenancySchema>;
export type RequestTenancyInput = z.output<typeof requestTenancySchema>;

export const rejectTenancySchema = z.strictObject({ reason: reasonInputSchema });

export const endTenancySchema = z.strictObject({ allowUnpaidBills: z.boolean().optional() }).nullish();
