import { z } from 'zod';

import { allowBlank, parseName } from '../input';

import {
  createInputSchema,
  deletedAtSchema,
  idSchema,
  mediaKeySchema,
  pageQuerySchema,
  timestampSchema,
} from './common';

const packageStatusSchema = z.enum(['waiting', 'collected']);
export type PackageStatus = z.input<typeof packageStatusSchema>;

export const packageSchema = z.object({
  id: idSchema,
  tenancyId: idSchema,
  carrier: z.string().nullable(),
  photoKey: mediaKeySchema.nullable(),
  arrivedAt: timestampSchema,
  status: packageStatusSchema,
  collectedAt: timestampSchema.nullable(),
  deletedAt: deletedAtSchema,
});
export type Package = z.input<typeof packageSchema>;
export type PackageResult = z.output<typeof packageSchema>;

export const packageListQuerySchema = pageQuerySchema.extend({ status: packageStatusSchema.optional() });
export type PackageListQuery = z.output<typeof packageListQuerySchema>;

export const createPackageSchema = z.strictObject({
  id: idSchema.optional(),
  tenancyId: idSchema,
  carrier: createInputSchema(allowBlank(parseName)).nullish(),
  photoKey: mediaKeySchema.nullish(),
  arrivedAt: timestampSchema.nullish(),
});
export type CreatePackageBody = z.input<typeof createPackageSchema>;
export type CreatePackageInput = z.output<typeof createPackageSchema>;
