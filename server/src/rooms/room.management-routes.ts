import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import {
  createRoomSchema,
  roomListQuerySchema,
  roomSchema,
  updateRoomSchema,
} from '@hongdee/contract/schemas/property';

import type { ServerContext } from '../context';
import { createOnce } from '../database/create-once';
import type { AppInstance } from '../http/app-instance';

import { findRoom, getRoom, insertRoom, listRooms, updateRoom } from './room.repository';

export function registerRoomManagementRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/management/rooms',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List rooms by number',
        querystring: roomListQuerySchema,
        response: { 200: createPageSchema(roomSchema) },
      },
    },
    (request) => listRooms(database, request.property, request.query),
  );

  app.get(
    '/management/rooms/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a room', params: idParamsSchema, response: { 200: roomSchema } },
    },
    (request) => getRoom(database, request.property, request.params.id),
  );

  app.post(
    '/management/rooms',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Create a room',
        body: createRoomSchema,
        response: { 200: roomSchema, 201: roomSchema },
      },
    },
    async ({ property, body }, reply) => {
      const { statusCode, resource } = await createOnce({
        clientId: body.id,
        find: (id) => findRoom(database, property, id),
        create: (id) => insertRoom(database, { ...body, ...property, id }),
      });
      return reply.status(statusCode).send(resource);
    },
  );

  app.patch(
    '/management/rooms/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Update a room',
        params: idParamsSchema,
        body: updateRoomSchema,
        response: { 200: roomSchema },
      },
    },
    async ({ property, params, body }) => {
      const room = await getRoom(database, property, params.id);
      await updateRoom(database, room.id, body);
      return { ...room, ...body };
    },
  );
}
