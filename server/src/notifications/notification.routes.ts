import { createPageSchema, noContentSchema, pageQuerySchema } from '@hongdee/contract/schemas/common';
import { notificationSchema, readNotificationsSchema } from '@hongdee/contract/schemas/notification';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { listNotifications, markNotificationsRead } from './notification.repository';

// `session` access lets a user with no approved tenancy read the decision on a room request.
export function registerNotificationRoutes(app: AppInstance, { database, clock }: ServerContext): void {
  app.get(
    '/notifications',
    {
      config: { access: 'session' },
      schema: {
        summary: "List the inbox in the user's locale, newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(database, request.session.userId, request.query),
  );

  app.post(
    '/notifications/read',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Mark notifications as read',
        body: readNotificationsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const { userId } = request.session;
      await markNotificationsRead(database, { userId, ids: request.body?.ids }, clock.now());
      return reply.status(204).send(null);
    },
  );
}
