import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import {
  leaseDocumentSchema,
  leaseListQuerySchema,
  leaseResponseSchema,
} from '@hongdee/contract/schemas/lease';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { listLeaseDocuments } from './lease.repository';
import { respondToLeaseDocument } from './lease.service';

export function registerLeaseRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/lease',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'List the lease documents of the current tenancy, newest first',
        querystring: leaseListQuerySchema,
        response: { 200: createPageSchema(leaseDocumentSchema) },
      },
    },
    (request) => listLeaseDocuments(context.database, request.tenancy, request.query, context.clock.now()),
  );

  app.post(
    '/lease/:id/respond',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Accept or decline a renewal, or accept a move-out notice',
        params: idParamsSchema,
        body: leaseResponseSchema,
        response: { 200: leaseDocumentSchema },
      },
    },
    (request) => respondToLeaseDocument(context, request.tenancy, request.params.id, request.body.decision),
  );
}
