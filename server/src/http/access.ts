import type { FastifyRequest, RouteOptions } from 'fastify';

import { verifyAccessToken } from '../auth/access-token';
import { findSession, type Session } from '../auth/session.repository';
import type { ServerContext } from '../context';
import type { PropertyOwner } from '../database/owner';
import { hashApiKey } from '../properties/api-key';
import { findPropertyIdByApiKeyHash } from '../properties/property.repository';
import { createRequestLimiter, type RequestLimiter } from '../rate-limits/rate-limiter';
import { hasEndedTenancy, type TenancyKeys } from '../tenancies/tenancy.repository';

import { ApiError } from './api-error';
import type { AppInstance } from './app-instance';

/**
 * What a route requires of its caller.
 * - `session`: an access token of a live session. Sets `request.session`.
 * - `history`: that, and an approved or ended tenancy.
 * - `tenancy`: that, and an approved tenancy. Sets `request.tenancy`.
 * - `management`: a property's API key. Sets `request.property`.
 */
export type AccessLevel = 'public' | 'session' | 'history' | 'tenancy' | 'management';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    session: Session;
    tenancy: TenancyKeys;
    property: PropertyOwner;
  }
}

function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('UNAUTHORIZED', 'The Authorization header must be "Bearer <token>".');
  return token;
}

async function authorizeProperty(
  request: FastifyRequest,
  { database }: ServerContext,
  limiter: RequestLimiter,
): Promise<void> {
  const propertyId = await findPropertyIdByApiKeyHash(database, hashApiKey(getBearerToken(request)));
  if (!propertyId) throw new ApiError('UNAUTHORIZED', 'The API key is invalid or was rotated.');
  await limiter.consumePoint(propertyId);
  request.property = { propertyId };
}

async function authorizeTenant(
  request: FastifyRequest,
  { database, clock }: ServerContext,
  limiter: RequestLimiter,
  access: AccessLevel,
): Promise<void> {
  const now = clock.now();
  const sessionId = verifyAccessToken(request.server.jwt, getBearerToken(request), now);
  const result = await findSession(database, sessionId, now);
  if (!result) throw new ApiError('UNAUTHORIZED', 'The session is revoked or expired.');

  const { session, tenancy } = result;
  await limiter.consumePoint(session.userId);
  request.session = session;
  if (tenancy) {
    request.tenancy = tenancy;
    return;
  }
  if (access === 'session') return;
  if (access === 'history' && (await hasEndedTenancy(database, session.userId))) return;
  throw new ApiError('TENANCY_REQUIRED', `User ${session.userId} has no approved tenancy.`);
}

/** Enforces each route's `config.access` and the request rate. A route without `access` fails at startup. */
export function registerAccessControl(app: AppInstance, context: ServerContext): void {
  const userLimiter = createRequestLimiter('requestsPerUser');
  const propertyLimiter = createRequestLimiter('requestsPerProperty');

  app.decorateRequest('session');
  app.decorateRequest('tenancy');
  app.decorateRequest('property');

  app.addHook('onRoute', (route: RouteOptions) => {
    if (!route.config?.access) throw new Error(`Route ${route.url} must declare config.access.`);
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === undefined || access === 'public') return;
    await (access === 'management'
      ? authorizeProperty(request, context, propertyLimiter)
      : authorizeTenant(request, context, userLimiter, access));
  });
}
