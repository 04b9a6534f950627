import { z } from 'zod';

import { convertThaiDigits, normalizeCode, parseText } from '../input';
import { MAX_ROOM_NUMBER_LENGTH } from '../limits';

import { createInputSchema, idSchema, nameInputSchema, pageQuerySchema, phoneInputSchema } from './common';
import { promptPayInputSchema, promptPaySchema } from './promptpay';

const occupancySchema = z.enum(['vacant', 'occupied']);

export const roomSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  number: z.string(),
  floor: z.int().nullable(),
  occupancy: occupancySchema,
});
export type Room = z.input<typeof roomSchema>;

export const roomListQuerySchema = pageQuerySchema.extend({ status: occupancySchema.optional() });
export type RoomListQuery = z.output<typeof roomListQuerySchema>;

export const createRoomSchema = z.strictObject({
  id: idSchema.optional(),
  number: createInputSchema((input) => parseText(convertThaiDigits(input), MAX_ROOM_NUMBER_LENGTH)),
  floor: z.int().min(-10).max(200).nullish(),
  occupancy: occupancySchema.optional(),
});
export type CreateRoomBody = z.input<typeof createRoomSchema>;

export const updateRoomSchema = createRoomSchema.omit({ id: true }).partial();
export type UpdateRoomInput = z.output<typeof updateRoomSchema>;

export const bankAccountSchema = z.object({
  bankName: z.string(),
  bankAccountName: z.string(),
  bankAccountNo: z.string(),
});
export type BankAccount = z.input<typeof bankAccountSchema>;

export const propertySummarySchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  contactPhone: z.string().nullable(),
});

export const propertySchema = propertySummarySchema.extend({
  ...bankAccountSchema.shape,
  reminderDaysBefore: z.int(),
  promptPay: promptPaySchema.nullable(),
});
export type Property = z.input<typeof propertySchema>;

export const propertyCodeParamsSchema = z.object({ code: z.string().max(40).transform(normalizeCode) });

export const propertyLookupSchema = z.object({
  id: idSchema,
  name: z.string(),
  rooms: z.array(roomSchema).describe('The rooms that have no approved tenancy.'),
});
export type PropertyLookup = z.input<typeof propertyLookupSchema>;

export const createPropertySchema = z.strictObject({
  name: nameInputSchema,
  bankName: nameInputSchema,
  bankAccountName: nameInputSchema,
  bankAccountNo: createInputSchema((input) => parseText(convertThaiDigits(input), 30)).refine(
    (accountNumber) => /^\d{6,20}$/.test(normalizeCode(accountNumber)),
    'Must have 6 to 20 digits, with optional spaces or dashes.',
  ),
});
export type CreatePropertyInput = z.output<typeof createPropertySchema>;

export const updatePropertySchema = createPropertySchema
  .extend({
    reminderDaysBefore: z.int().min(0).max(30),
    contactPhone: phoneInputSchema,
    promptPay: promptPayInputSchema.nullable(),
  })
  .partial();
export type UpdatePropertyBody = z.input<typeof updatePropertySchema>;
export type UpdatePropertyInput = z.output<typeof updatePropertySchema>;
