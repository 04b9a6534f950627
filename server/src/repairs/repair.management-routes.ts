import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import { repairListQuerySchema, repairSchema, updateRepairSchema } from '@hongdee/contract/schemas/repair';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getRepair, listRepairs } from './repair.repository';
import { updateRepair } from './repair.service';

export function registerRepairManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/management/repairs',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List repairs, newest first',
        querystring: repairListQuerySchema,
        response: { 200: createPageSchema(repairSchema) },
      },
    },
    (request) => listRepairs(context.database, request.property, request.query),
  );

  app.get(
    '/management/repairs/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a repair', params: idParamsSchema, response: { 200: repairSchema } },
    },
    (request) => getRepair(context.database, request.property, request.params.id),
  );

  app.patch(
    '/management/repairs/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Advance or cancel a repair, or add a note',
        params: idParamsSchema,
        body: updateRepairSchema,
        response: { 200: repairSchema },
      },
    },
    (request) => updateRepair(context, request.property, request.params.id, request.body),
  );
}
