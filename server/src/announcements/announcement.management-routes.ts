import {
  createAnnouncementSchema,
  managedAnnouncementSchema,
  updateAnnouncementSchema,
} from '@hongdee/contract/schemas/announcement';
import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
} from '@hongdee/contract/schemas/common';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getAnnouncement, listAnnouncements } from './announcement.repository';
import { deleteAnnouncement, editAnnouncement, publishAnnouncement } from './announcement.service';

export function registerAnnouncementManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/management/announcements',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List announcements, pinned first and then newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(managedAnnouncementSchema) },
      },
    },
    (request) => listAnnouncements(context.database, request.property, request.query),
  );

  app.get(
    '/management/announcements/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Get an announcement',
        params: idParamsSchema,
        response: { 200: managedAnnouncementSchema },
      },
    },
    (request) => getAnnouncement(context.database, request.property, request.params.id),
  );

  app.post(
    '/management/announcements',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Publish an announcement to every tenant',
        body: createAnnouncementSchema,
        response: { 200: managedAnnouncementSchema, 201: managedAnnouncementSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await publishAnnouncement(context, request.property, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.patch(
    '/management/announcements/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Edit an announcement; a new startsAt or endsAt notifies every tenant again',
        params: idParamsSchema,
        body: updateAnnouncementSchema,
        response: { 200: managedAnnouncementSchema },
      },
    },
    (request) => editAnnouncement(context, request.property, request.params.id, request.body),
  );

  app.delete(
    '/management/announcements/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Delete an announcement',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteAnnouncement(context, request.property, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
