import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import { ApiError } from '@hongdee/server/http/api-error';
import type { AppInstance } from '@hongdee/server/http/app-instance';
import { registerBodyParsers } from '@hongdee/server/http/body-parsers';
import { handleError } from '@hongdee/server/http/error-handler';
import { fastify } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { DEV_JWT_SECRET } from '../fixtures/credentials';
import { allowPreviewOrigin } from '../server/preview-cors';

import { registerInboxRoutes, registerTenancyRoutes, registerUserRoutes } from './account.routes';
import { registerAuthRoutes } from './auth.routes';
import { registerBillRoutes } from './bill.routes';
import { registerMediaRoutes, registerServiceRoutes } from './service.routes';
import { createStubState } from './stub-state';

/** Serves the tenant API from memory. It records each action, and checks no permission, state or limit. */
export function buildStubServer(state = createStubState()): AppInstance {
  const app = fastify({
    logger: { level: 'warn' },
    forceCloseConnections: true,
  }).withTypeProvider<ZodTypeProvider>();
  app.register(jwt, { secret: DEV_JWT_SECRET });
  app.register(multipart);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method, url }) => {
    throw new ApiError(
      'NOT_FOUND',
      `The stub has no route ${method} ${url}. "npm run dev" starts the full API.`,
    );
  });
  registerBodyParsers(app);
  allowPreviewOrigin(app);

  registerAuthRoutes(app, state);
  registerUserRoutes(app, state);
  registerTenancyRoutes(app, state);
  registerInboxRoutes(app, state);
  registerBillRoutes(app, state);
  registerServiceRoutes(app, state);
  registerMediaRoutes(app, state);
  return app;
}
