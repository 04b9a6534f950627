import { readNotificationsSchema } from '@hongdee/contract/schemas/notification';
import { propertyCodeParamsSchema } from '@hongdee/contract/schemas/property';
import { requestTenancySchema } from '@hongdee/contract/schemas/tenancy';
import { updateUserSchema, type User } from '@hongdee/contract/schemas/user';
import { ApiError, requireFound } from '@hongdee/server/http/api-error';
import type { AppInstance } from '@hongdee/server/http/app-instance';

import { buildTenancyRequest } from '../fixtures/sample/sample-accounts';

import type { InboxEntry } from './stub-inbox';
import {
  buildPage,
  getCurrentTimestamp,
  getItem,
  getRequestUser,
  type StubState,
  updateItem,
} from './stub-state';

export function registerUserRoutes(app: AppInstance, state: StubState): void {
  app.get('/me', (request) => getRequestUser(state, request));
  app.patch('/me', { schema: { body: updateUserSchema } }, (request) => {
    const user = getRequestUser(state, request);
    const notifyPrefs = { ...user.notifyPrefs, ...request.body.notifyPrefs };
    return updateItem(user, { ...request.body, notifyPrefs });
  });
  app.post('/me/deletion', (request) =>
    updateItem(getRequestUser(state, request), { deletionRequestedAt: getCurrentTimestamp() }),
  );
  app.delete('/me/deletion', (request) =>
    updateItem(getRequestUser(state, request), { deletionRequestedAt: null }),
  );
  app.post('/me/password', (_request, reply) => reply.status(204).send());
  app.put('/devices', (_request, reply) => reply.status(204).send());
}

export function registerTenancyRoutes(app: AppInstance, state: StubState): void {
  const { property, vacantRooms } = state;

  app.get('/property/:code', { schema: { params: propertyCodeParamsSchema } }, ({ params }) => {
    if (params.code === property.code) return { id: property.id, name: property.name, rooms: vacantRooms };
    throw new ApiError('PROPERTY_NOT_FOUND', `The stub's only property code is ${property.code}.`);
  });
  app.post('/tenancy-requests', { schema: { body: requestTenancySchema } }, (request, reply) => {
    const user = getRequestUser(state, request);
    const room = getItem(vacantRooms, request.body.roomId);
    user.tenancy = buildTenancyRequest(user.id, property, room, getCurrentTimestamp());
    return reply.status(201).send(user.tenancy);
  });
  app.post('/tenancy-requests/:id/cancel', (request) => {
    const tenancy = requireFound(getRequestUser(state, request).tenancy ?? undefined, 'The tenancy');
    return updateItem(tenancy, { status: 'cancelled' });
  });
}

export function registerInboxRoutes(app: AppInstance, state: StubState): void {
  function listEntries(user: User): InboxEntry[] {
    return state.inbox.filter(({ userId }) => userId === user.id);
  }

  app.get('/notifications', (request) => {
    const user = getRequestUser(state, request);
    return buildPage(
      listEntries(user).map(({ userId, texts, ...entry }) => ({ ...entry, ...texts[user.locale] })),
    );
  });
  app.post('/notifications/read', { schema: { body: readNotificationsSchema } }, (request, reply) => {
    const ids = request.body?.ids;
    for (const entry of listEntries(getRequestUser(state, request))) {
      if (!ids || ids.includes(entry.id)) entry.readAt ??= getCurrentTimestamp();
    }
    return reply.status(204).send();
  });
}
