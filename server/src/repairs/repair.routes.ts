import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import { repairListQuerySchema, repairSchema, submitRepairSchema } from '@hongdee/contract/schemas/repair';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getRepair, listRepairs } from './repair.repository';
import { cancelRepair, submitRepair } from './repair.service';

export function registerRepairRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/repairs',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'List the repairs of the current tenancy, newest first',
        querystring: repairListQuerySchema,
        response: { 200: createPageSchema(repairSchema) },
      },
    },
    (request) => listRepairs(context.database, request.tenancy, request.query),
  );

  app.get(
    '/repairs/:id',
    {
      config: { access: 'tenancy' },
      schema: { summary: 'Get a repair', params: idParamsSchema, response: { 200: repairSchema } },
    },
    (request) => getRepair(context.database, request.tenancy, request.params.id),
  );

  app.post(
    '/repairs',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Request a repair',
        body: submitRepairSchema,
        response: { 200: repairSchema, 201: repairSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await submitRepair(context, request.tenancy, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.post(
    '/repairs/:id/cancel',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Cancel a submitted repair',
        params: idParamsSchema,
        response: { 200: repairSchema },
      },
    },
    (request) => cancelRepair(context, request.tenancy, request.params.id),
  );
}
