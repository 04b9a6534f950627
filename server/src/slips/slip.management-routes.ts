import { createPageSchema, emptyBodySchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import {
  correctSlipSchema,
  rejectSlipSchema,
  slipListQuerySchema,
  slipSchema,
} from '@hongdee/contract/schemas/slip';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { acceptSlip, correctReceivedAmount, rejectSlip } from './slip-decision.service';
import { getSlip, listSlips } from './slip.repository';

export function registerSlipManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/management/slips',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List slips, newest first',
        querystring: slipListQuerySchema,
        response: { 200: createPageSchema(slipSchema) },
      },
    },
    (request) => listSlips(context.database, request.property, request.query),
  );

  app.get(
    '/management/slips/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a slip', params: idParamsSchema, response: { 200: slipSchema } },
    },
    (request) => getSlip(context.database, request.property, request.params.id),
  );

  app.post(
    '/management/slips/:id/accept',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Accept a slip, which pays its bill',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: slipSchema },
      },
    },
    (request) => acceptSlip(context, request.property, request.params.id),
  );

  app.post(
    '/management/slips/:id/reject',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Reject a slip',
        params: idParamsSchema,
        body: rejectSlipSchema,
        response: { 200: slipSchema },
      },
    },
    (request) => rejectSlip(context, request.property, request.params.id, request.body),
  );

  app.patch(
    '/management/slips/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: "Correct a rejected slip's received amount",
        params: idParamsSchema,
        body: correctSlipSchema,
        response: { 200: slipSchema },
      },
    },
    (request) =>
      correctReceivedAmount(context, request.property, request.params.id, request.body.receivedAmount),
  );
}
