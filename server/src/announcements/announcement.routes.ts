import { announcementSchema } from '@hongdee/contract/schemas/announcement';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@hongdee/contract/schemas/common';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { listTenantAnnouncements } from './announcement.repository';
import { markAnnouncementRead } from './announcement.service';

export function registerAnnouncementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/announcements',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: "List the property's announcements, pinned first and then newest first",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(announcementSchema) },
      },
    },
    (request) => listTenantAnnouncements(context.database, request.tenancy, request.query),
  );

  app.post(
    '/announcements/:id/read',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Mark an announcement as read',
        params: idParamsSchema,
        response: { 200: announcementSchema },
      },
    },
    (request) => markAnnouncementRead(context, request.tenancy, request.params.id),
  );
}
