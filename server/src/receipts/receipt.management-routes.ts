import { createPageSchema, idParamsSchema, pageQuerySchema } from '@hongdee/contract/schemas/common';
import { receiptSchema } from '@hongdee/contract/schemas/receipt';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getReceipt, listReceipts } from './receipt.repository';

export function registerReceiptManagementRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/management/receipts',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List receipts, voided ones included, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(receiptSchema) },
      },
    },
    (request) => listReceipts(database, request.property, request.query),
  );

  app.get(
    '/management/receipts/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a receipt', params: idParamsSchema, response: { 200: receiptSchema } },
    },
    (request) => getReceipt(database, request.property, request.params.id),
  );
}
