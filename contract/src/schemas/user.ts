import { z } from 'zod';

import { parseExistingPassword, parseNewPassword } from '../input';
import { LOCALES } from '../locales';

import { createInputSchema, idSchema, nameInputSchema, phoneInputSchema, timestampSchema } from './common';
import { tenancySchema } from './tenancy';

export const localeSchema = z.enum(LOCALES);

const notifyPrefsSchema = z.object({
  bills: z.boolean(),
  reminders: z.boolean(),
  packages: z.boolean(),
  repairs: z.boolean(),
  notices: z.boolean(),
});
export type NotifyPrefs = z.input<typeof notifyPrefsSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  locale: localeSchema,
  notifyPrefs: notifyPrefsSchema,
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
  tenancy: tenancySchema.nullable().describe('The latest tenancy.'),
  hasBillHistory: z.boolean(),
});
export type User = z.input<typeof userSchema>;
export type UserResult = z.output<typeof userSchema>;

export const updateUserSchema = z
  .object({
    displayName: nameInputSchema,
    phone: phoneInputSchema,
    locale: localeSchema,
    notifyPrefs: notifyPrefsSchema.partial(),
  })
  .partial();
export type UpdateUserBody = z.input<typeof updateUserSchema>;
export type UpdateUserInput = z.output<typeof updateUserSchema>;

export const changePasswordSchema = z.object({
  currentPassword: createInputSchema(parseExistingPassword),
  newPassword: createInputSchema(parseNewPassword),
});
export type ChangePasswordBody = z.input<typeof changePasswordSchema>;
export type ChangePasswordInput = z.output<typeof changePasswordSchema>;
