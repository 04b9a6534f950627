import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { requestTenancySchema, tenancySchema } from '@hongdee/contract/schemas/tenancy';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { cancelTenancy, requestTenancy } from './tenancy.service';

export function registerTenancyRoutes(app: AppInstance, context: ServerContext): void {
  app.post(
    '/tenancy-requests',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Request a room',
        body: requestTenancySchema,
        response: { 200: tenancySchema, 201: tenancySchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await requestTenancy(context, request.session, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.post(
    '/tenancy-requests/:id/cancel',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Cancel a pending room request',
        params: idParamsSchema,
        response: { 200: tenancySchema },
      },
    },
    (request) => cancelTenancy(context, request.session, request.params.id),
  );
}
