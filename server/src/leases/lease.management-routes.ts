import { createPageSchema, idParamsSchema, noContentSchema } from '@hongdee/contract/schemas/common';
import {
  createLeaseDocumentSchema,
  leaseDocumentSchema,
  leaseListQuerySchema,
} from '@hongdee/contract/schemas/lease';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getLeaseDocument, listLeaseDocuments } from './lease.repository';
import { deleteLeaseDocument, issueLeaseDocument } from './lease.service';

export function registerLeaseManagementRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;

  app.get(
    '/management/lease-documents',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List lease documents, newest first',
        querystring: leaseListQuerySchema,
        response: { 200: createPageSchema(leaseDocumentSchema) },
      },
    },
    (request) => listLeaseDocuments(database, request.property, request.query, clock.now()),
  );

  app.get(
    '/management/lease-documents/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Get a lease document',
        params: idParamsSchema,
        response: { 200: leaseDocumentSchema },
      },
    },
    (request) => getLeaseDocument(database, request.property, request.params.id, clock.now()),
  );

  app.post(
    '/management/lease-documents',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Issue a contract, renewal offer or move-out notice',
        body: createLeaseDocumentSchema,
        response: { 200: leaseDocumentSchema, 201: leaseDocumentSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await issueLeaseDocument(context, request.property, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.delete(
    '/management/lease-documents/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: "Delete an unanswered lease document and end the tenant's access to its file",
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteLeaseDocument(context, request.property, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
