import { createPageSchema, idParamsSchema } from '@hongdee/contract/schemas/common';
import { packageListQuerySchema, packageSchema } from '@hongdee/contract/schemas/package';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { listPackages } from './package.repository';
import { collectPackage } from './package.service';

export function registerPackageRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/packages',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'List the packages of the current tenancy, waiting first and then newest first',
        querystring: packageListQuerySchema,
        response: { 200: createPageSchema(packageSchema) },
      },
    },
    (request) => listPackages(context.database, request.tenancy, request.query),
  );

  app.post(
    '/packages/:id/collect',
    {
      config: { access: 'tenancy' },
      schema: {
        summary: 'Confirm that a package was received',
        params: idParamsSchema,
        response: { 200: packageSchema },
      },
    },
    (request) => collectPackage(context, request.tenancy, request.params.id),
  );
}
