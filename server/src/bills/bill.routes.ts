import { billListQuerySchema, billSchema } from '@hongdee/contract/schemas/bill';
import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getBill, listBills } from './bill.repository';

export function registerBillRoutes(app: AppInstance, { database, clock }: ServerContext): void {
  app.get(
    '/bills',
    {
      config: { access: 'history' },
      schema: {
        summary: "List the bills of all the user's tenancies, newest first",
        querystring: billListQuerySchema,
        response: { 200: createPageSchema(billSchema) },
      },
    },
    (request) => listBills(database, request.session, request.query, clock.now()),
  );

  app.get(
    '/bills/:id',
    {
      config: { access: 'history' },
      schema: { summary: 'Get a bill', params: idParamsSchema, response: { 200: billSchema } },
    },
    (request) => getBill(database, request.session, request.params.id, clock.now()),
  );
}
