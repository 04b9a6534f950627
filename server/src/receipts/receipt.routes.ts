import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { receiptSchema } from '@hongdee/contract/schemas/receipt';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getReceipt } from './receipt.repository';

export function registerReceiptRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get(
    '/receipts/:id',
    {
      config: { access: 'history' },
      schema: { summary: 'Get a receipt', params: idParamsSchema, response: { 200: receiptSchema } },
    },
    (request) => getReceipt(database, request.session, request.params.id),
  );
}
