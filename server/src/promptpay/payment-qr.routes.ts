import { paymentQrQuerySchema } from '@hongdee/contract/schemas/bill';
import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { createFileResponseSchema } from '@hongdee/contract/schemas/media';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { sendFile } from '../http/file-response';

import { createPaymentQr } from './payment-qr.service';

export function registerPaymentQrRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/bills/:id/payment-qr',
    {
      config: { access: 'history' },
      schema: {
        summary: "Get the PromptPay QR code for a bill's amount due",
        params: idParamsSchema,
        querystring: paymentQrQuerySchema,
        response: {
          200: createFileResponseSchema('The QR code above the amount, room and period.', ['image/png']),
        },
      },
    },
    ({ session, params, query }, reply) =>
      sendFile(reply, session.userId, async () => ({
        content: await createPaymentQr(context, session, params.id, query.amount),
        contentType: 'image/png',
      })),
  );
}
