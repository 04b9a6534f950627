import { z } from 'zod';

import { parseRepairDescription } from '../input';
import { MAX_REPAIR_NOTE_LENGTH, MAX_REPAIR_PHOTO_COUNT } from '../limits';
import { REPAIR_CATEGORIES } from '../repairs';

import {
  createInputSchema,
  createTextSchema,
  idSchema,
  mediaKeySchema,
  pageQuerySchema,
  timestampSchema,
} from './common';

const repairCategorySchema = z.enum(REPAIR_CATEGORIES);

const repairStatusSchema = z.enum(['submitted', 'acknowledged', 'in_progress', 'done', 'cancelled']);
export type RepairStatus = z.input<typeof repairStatusSchema>;

export const repairSchema = z.object({
  id: idSchema,
  tenancyId: idSchema,
  category: repairCategorySchema,
  description: z.string(),
  photoKeys: z.array(mediaKeySchema),
  status: repairStatusSchema,
  statusHistory: z
    .array(z.object({ status: repairStatusSchema, at: timestampSchema }))
    .describe('Oldest first.'),
  notes: z.array(z.object({ at: timestampSchema, text: z.string() })).describe('Oldest first.'),
  createdAt: timestampSchema,
});
export type Repair = z.input<typeof repairSchema>;
export type RepairResult = z.output<typeof repairSchema>;

export const repairListQuerySchema = pageQuerySchema.extend({ status: repairStatusSchema.optional() });
export type RepairListQuery = z.output<typeof repairListQuerySchema>;

export const submitRepairSchema = z.object({
  id: idSchema.optional(),
  category: repairCategorySchema,
  description: createInputSchema(parseRepairDescription),
  photoKeys: z.array(mediaKeySchema).max(MAX_REPAIR_PHOTO_COUNT).default([]),
});
export type SubmitRepairBody = z.input<typeof submitRepairSchema>;
export type SubmitRepairInput = z.output<typeof submitRepairSchema>;

export const updateRepairSchema = z.strictObject({
  status: repairStatusSchema.optional(),
  note: createTextSchema(MAX_REPAIR_NOTE_LENGTH).optional(),
});
export type UpdateRepairBody = z.input<typeof updateRepairSchema>;
export type UpdateRepairInput = z.output<typeof updateRepairSchema>;
