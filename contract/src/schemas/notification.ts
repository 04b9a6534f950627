import { z } from 'zod';

import { MAX_PAGE_SIZE } from '../limits';
import { NOTIFICATION_TYPES } from '../notifications';

import { idSchema, timestampSchema } from './common';

export const notificationSchema = z.object({
  id: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  resourceId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notification = z.input<typeof notificationSchema>;
export type NotificationResult = z.output<typeof notificationSchema>;

export const readNotificationsSchema = z
  .object({ ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional().describe('Omit to mark all as read.') })
  .nullish();

export const deviceSchema = z.object({
  token: z.string().min(1).max(512),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.input<typeof deviceSchema>;
