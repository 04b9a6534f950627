import { propertyCodeParamsSchema, propertyLookupSchema } from '@hongdee/contract/schemas/property';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { listOpenRooms } from '../rooms/room.repository';

import { lookUpProperty } from './property.service';

export function registerPropertyRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/property/:code',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Find a property and its open rooms by code',
        params: propertyCodeParamsSchema,
        response: { 200: propertyLookupSchema },
      },
    },
    async (request) => {
      const { id, name } = await lookUpProperty(context, request.session.userId, request.params.code);
      return { id, name, rooms: await listOpenRooms(context.database, id) };
    },
  );
}
