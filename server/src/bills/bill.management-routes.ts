import {
  billListQuerySchema,
  billSchema,
  correctBillSchema,
  issueBillSchema,
} from '@hongdee/contract/schemas/bill';
import {
  createPageSchema,
  emptyBodySchema,
  idParamsSchema,
  noContentSchema,
} from '@hongdee/contract/schemas/common';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getBill, listBills } from './bill.repository';
import { correctBill, deleteBill, issueBill } from './bill.service';
import { recordOfficePayment, reversePayment } from './payment.service';

export function registerBillManagementRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;

  app.get(
    '/management/bills',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List bills, newest first',
        querystring: billListQuerySchema,
        response: { 200: createPageSchema(billSchema) },
      },
    },
    (request) => listBills(database, request.property, request.query, clock.now()),
  );

  app.get(
    '/management/bills/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a bill', params: idParamsSchema, response: { 200: billSchema } },
    },
    (request) => getBill(database, request.property, request.params.id, clock.now()),
  );

  app.post(
    '/management/bills',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Issue a bill, or import a paid one',
        body: issueBillSchema,
        response: { 200: billSchema, 201: billSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await issueBill(context, request.property, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.put(
    '/management/bills/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Correct an unpaid bill',
        params: idParamsSchema,
        body: correctBillSchema,
        response: { 200: billSchema },
      },
    },
    async ({ property, params, body }) => {
      await correctBill(context, property, params.id, body);
      return getBill(database, property, params.id, clock.now());
    },
  );

  app.delete(
    '/management/bills/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Delete an unpaid bill',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteBill(context, request.property, request.params.id);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/management/bills/:id/payment',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Record payment of the whole amount due at the office',
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: billSchema },
      },
    },
    async ({ property, params }) => {
      await recordOfficePayment(context, property, params.id);
      return getBill(database, property, params.id, clock.now());
    },
  );

  app.delete(
    '/management/bills/:id/payment',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Reverse a mistaken payment and void its receipt',
        params: idParamsSchema,
        response: { 200: billSchema },
      },
    },
    async ({ property, params }) => {
      await reversePayment(context, property, params.id);
      return getBill(database, property, params.id, clock.now());
    },
  );
}
