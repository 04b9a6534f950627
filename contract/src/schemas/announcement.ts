import { z } from 'zod';

import { MAX_ANNOUNCEMENT_BODY_LENGTH, MAX_ANNOUNCEMENT_TITLE_LENGTH } from '../limits';

import { createTextSchema, deletedAtSchema, idSchema, timestampSchema } from './common';

export const managedAnnouncementSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  title: z.string(),
  body: z.string(),
  pinned: z.boolean(),
  startsAt: timestampSchema.nullable().describe('The start of the event, not of visibility.'),
  endsAt: timestampSchema.nullable(),
  publishedAt: timestampSchema,
  deletedAt: deletedAtSchema,
});
export type ManagedAnnouncement = z.input<typeof managedAnnouncementSchema>;
export type ManagedAnnouncementResult = z.output<typeof managedAnnouncementSchema>;

export const announcementSchema = managedAnnouncementSchema.extend({ readAt: timestampSchema.nullable() });
export type Announcement = z.input<typeof announcementSchema>;
export type AnnouncementResult = z.output<typeof announcementSchema>;

const announcementInputSchema = z.strictObject({
  title: createTextSchema(MAX_ANNOUNCEMENT_TITLE_LENGTH),
  body: createTextSchema(MAX_ANNOUNCEMENT_BODY_LENGTH),
  pinned: z.boolean().optional(),
  startsAt: timestampSchema.nullish(),
  endsAt: timestampSchema.nullish(),
});

export const createAnnouncementSchema = announcementInputSchema.extend({ id: idSchema.optional() });
export type CreateAnnouncementBody = z.input<typeof createAnnouncementSchema>;
export type CreateAnnouncementInput = z.output<typeof createAnnouncementSchema>;

export const updateAnnouncementSchema = announcementInputSchema.partial();
export type UpdateAnnouncementBody = z.input<typeof updateAnnouncementSchema>;
export type UpdateAnnouncementInput = z.output<typeof updateAnnouncementSchema>;
