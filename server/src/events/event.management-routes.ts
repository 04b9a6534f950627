import { createPageSchema } from '@hongdee/contract/schemas/common';
import { eventListQuerySchema, eventSchema } from '@hongdee/contract/schemas/event';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { listEvents } from './event.repository';

export function registerEventManagementRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/management/events',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List the changes that the management system did not make, in order',
        querystring: eventListQuerySchema,
        response: { 200: createPageSchema(eventSchema) },
      },
    },
    (request) => listEvents(database, request.property.propertyId, request.query),
  );
}
