import { randomUUID } from 'node:crypto';

import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import { MAX_JSON_BODY_BYTES } from '@hongdee/contract/limits';
import { fastify, type FastifyBaseLogger, type FastifyServerOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ServerContext } from './context';
import { registerAccessControl } from './http/access';
import { ApiError } from './http/api-error';
import type { AppInstance } from './http/app-instance';
import { registerBodyParsers } from './http/body-parsers';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { compileSerializer } from './http/serializer';
import { registerRoutes } from './routes';

export interface ServerOptions {
  logger: FastifyBaseLogger;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

/** Builds the API without listening. */
export function buildServer(context: ServerContext, { logger, trustProxy }: ServerOptions): AppInstance {
  const app = fastify({
    loggerInstance: logger,
    trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    genReqId: () => randomUUID(),
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  registerBodyParsers(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `Route ${request.method} ${request.url} does not exist.`);
  });

  app.register(helmet);
  // verifyAccessToken checks the expiry, against the injected clock.
  app.register(jwt, { secret: context.jwtSecret, verify: { algorithms: ['HS256'], ignoreExpiration: true } });
  app.register(multipart);
  app.register(async (api: AppInstance) => {
    registerAccessControl(api, context);
    await registerOpenApi(api);
    registerRoutes(api, context);
  });
  return app;
}
