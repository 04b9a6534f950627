import { paymentQrQuerySchema } from '@hongdee/contract/schemas/bill';
import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { createFileResponseSchema } from '@hongdee/contract/schemas/media';

import type { ServerContext } from '../context';
import { createPaymentQr } from './payment-qr.service';
import type { AppInstance } from '../http/app-instance';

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
    async (request, reply) => {
      const image = await createPaymentQr(context, request.session, request.params.id, request.query.amount);
      return reply.type('image/png').send(image);
    },
  );
}
