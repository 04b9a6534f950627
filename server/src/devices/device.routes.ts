import { noContentSchema } from '@hongdee/contract/schemas/common';
import { deviceSchema } from '@hongdee/contract/schemas/notification';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { saveDevice } from './device.repository';

export function registerDeviceRoutes(app: AppInstance, { database, clock }: ServerContext): void {
  app.put(
    '/devices',
    {
      config: { access: 'session' },
      schema: {
        summary: "Set the push token of this session's device",
        body: deviceSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await saveDevice(database, request.session.sessionId, request.body, clock.now());
      return reply.status(204).send(null);
    },
  );
}
