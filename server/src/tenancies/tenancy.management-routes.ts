import { createPageSchema, emptyBodySchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import {
  endTenancySchema,
  managedTenancySchema,
  rejectTenancySchema,
  tenancyListQuerySchema,
} from '@hongdee/contract/schemas/tenancy';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getTenancy, listTenancies } from './tenancy.repository';
import { approveTenancy, endTenancy, rejectTenancy } from './tenancy.service';

export function registerTenancyManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/management/tenancies',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List tenancies, newest first',
        querystring: tenancyListQuerySchema,
        response: { 200: createPageSchema(managedTenancySchema) },
      },
    },
    (request) => listTenancies(context.database, request.property, request.query),
  );

  app.get(
    '/management/tenancies/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a tenancy', params: idParamsSchema, response: { 200: managedTenancySchema } },
    },
    (request) => getTenancy(context.database, request.property, request.params.id),
  );

  app.post(
    '/management/tenancies/:id/approve',
    {
      config: { access: 'management' },
      schema: {
        summary: "Approve a request, and reject the room's other requests",
        params: idParamsSchema,
        body: emptyBodySchema,
        response: { 200: managedTenancySchema },
      },
    },
    (request) => approveTenancy(context, request.property, request.params.id),
  );

  app.post(
    '/management/tenancies/:id/reject',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Reject a request',
        params: idParamsSchema,
        body: rejectTenancySchema,
        response: { 200: managedTenancySchema },
      },
    },
    (request) => rejectTenancy(context, request.property, request.params.id, request.body.reason),
  );

  app.post(
    '/management/tenancies/:id/end',
    {
      config: { access: 'management' },
      schema: {
        summary: 'End a tenancy, which makes its bills read-only',
        params: idParamsSchema,
        body: endTenancySchema,
        response: { 200: managedTenancySchema },
      },
    },
    (request) => endTenancy(context, request.property, request.params.id, request.body ?? {}),
  );
}
