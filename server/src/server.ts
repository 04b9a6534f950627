import { randomUUID } from 'node:crypto';

import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import multipart from '@fastify/multipart';
import { MAX_JSON_BODY_BYTES } from '@hongdee/contract/limits';
import { fastify, type FastifyBaseLogger, type FastifyReply, type FastifyServerOptions } from 'fastify';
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

const HEADERS_TIMEOUT_MS = 15_000;
/** For receiving a whole request. The app allows an upload 120 s. */
const REQUEST_TIMEOUT_MS = 150_000;
/** Closes the connection of a client that stops reading its response. */
const SOCKET_IDLE_TIMEOUT_MS = 180_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;

interface ServerOptions {
  logger: FastifyBaseLogger;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

/** `no-store` keeps tokens and bills out of the phone's HTTP cache, which a sign-out does not clear. */
function setDefaultHeaders(reply: FastifyReply): void {
  reply.headers({ 'X-Request-Id': reply.request.id, 'Cache-Control': 'no-store' });
}

/** Builds the API without listening. */
export function buildServer(context: ServerContext, { logger, trustProxy }: ServerOptions): AppInstance {
  const app = fastify({
    loggerInstance: logger,
    trustProxy,
    bodyLimit: MAX_JSON_BODY_BYTES,
    http: { headersTimeout: HEADERS_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    genReqId: () => randomUUID(),
    // No hook runs for a URL that the router refuses.
    frameworkErrors: (error, request, reply) => {
      setDefaultHeaders(reply);
      handleError(error, request, reply);
    },
  }).withTypeProvider<ZodTypeProvider>();

  app.addHook('onRequest', (request, reply, done) => {
    setDefaultHeaders(reply);
    done();
  });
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
