import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { slipSchema, submitSlipSchema } from '@hongdee/contract/schemas/slip';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { cancelSlip } from './slip-decision.service';
import { submitSlip } from './slip-submission.service';

// `history` access lets a repeated request return its slip after the tenancy has ended.
export function registerSlipRoutes(app: AppInstance, context: ServerContext): void {
  app.post(
    '/bills/:id/slips',
    {
      config: { access: 'history' },
      schema: {
        summary: 'Attach a transfer slip to a bill',
        params: idParamsSchema,
        body: submitSlipSchema,
        response: { 200: slipSchema, 201: slipSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await submitSlip(
        context,
        request.session,
        request.params.id,
        request.body,
      );
      return reply.status(statusCode).send(resource);
    },
  );

  app.post(
    '/slips/:id/cancel',
    {
      config: { access: 'history' },
      schema: { summary: 'Cancel a submitted slip', params: idParamsSchema, response: { 200: slipSchema } },
    },
    (request) => cancelSlip(context, request.session, request.params.id),
  );
}
