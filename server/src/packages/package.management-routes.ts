import { createPageSchema, idParamsSchema, noContentSchema } from '@hongdee/contract/schemas/common';
import {
  createPackageSchema,
  packageListQuerySchema,
  packageSchema,
} from '@hongdee/contract/schemas/package';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { getPackage, listPackages } from './package.repository';
import { createPackage, deletePackage } from './package.service';

export function registerPackageManagementRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/management/packages',
    {
      config: { access: 'management' },
      schema: {
        summary: 'List packages, waiting first and then newest first',
        querystring: packageListQuerySchema,
        response: { 200: createPageSchema(packageSchema) },
      },
    },
    (request) => listPackages(context.database, request.property, request.query),
  );

  app.get(
    '/management/packages/:id',
    {
      config: { access: 'management' },
      schema: { summary: 'Get a package', params: idParamsSchema, response: { 200: packageSchema } },
    },
    (request) => getPackage(context.database, request.property, request.params.id),
  );

  app.post(
    '/management/packages',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Record the arrival of a package',
        body: createPackageSchema,
        response: { 200: packageSchema, 201: packageSchema },
      },
    },
    async (request, reply) => {
      const { statusCode, resource } = await createPackage(context, request.property, request.body);
      return reply.status(statusCode).send(resource);
    },
  );

  app.delete(
    '/management/packages/:id',
    {
      config: { access: 'management' },
      schema: {
        summary: 'Delete a waiting package',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deletePackage(context, request.property, request.params.id);
      return reply.status(204).send(null);
    },
  );
}
