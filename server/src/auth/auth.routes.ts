import {
  acceptedSchema,
  forgotPasswordSchema,
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  registrationSchema,
  resetPasswordSchema,
  type TokenPair,
  tokenPairSchema,
  verifySchema,
} from '@hongdee/contract/schemas/auth';
import { noContentSchema } from '@hongdee/contract/schemas/common';

import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { signAccessToken } from './access-token';
import { requestPasswordReset, resetPassword } from './password.service';
import { createRegistration, resendVerificationCode, verifyRegistration } from './registration.service';
import { logInUser, refreshSession, revokeSession, type SessionGrant } from './session.service';

export function registerAuthRoutes(app: AppInstance, context: ServerContext): void {
  const { clock, rateLimiter } = context;

  function buildTokenPair(grant: SessionGrant): TokenPair {
    return { accessToken: signAccessToken(app.jwt, grant, clock.now()), refreshToken: grant.refreshToken };
  }

  app.post(
    '/auth/register',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Start a registration and e-mail its code',
        body: registerSchema,
        response: { 202: registrationSchema },
      },
    },
    async (request, reply) => {
      await rateLimiter.consumePoint('emailRequestsPerIp', request.ip);
      return reply.status(202).send(await createRegistration(context, request.body));
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Create the account with the e-mailed code',
        body: verifySchema,
        response: { 200: tokenPairSchema },
      },
    },
    async (request) => {
      await rateLimiter.consumePoint('credentialChecksPerIp', request.ip);
      return buildTokenPair(await verifyRegistration(context, request.body));
    },
  );

  app.post(
    '/auth/resend',
    {
      config: { access: 'public' },
      schema: {
        summary: 'E-mail a new verification code',
        body: registrationSchema,
        response: { 202: acceptedSchema },
      },
    },
    async (request, reply) => {
      await rateLimiter.consumePoint('emailRequestsPerIp', request.ip);
      await resendVerificationCode(context, request.body.registrationId);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { summary: 'Start a session', body: loginSchema, response: { 200: tokenPairSchema } },
    },
    async (request) => {
      await rateLimiter.consumePoint('credentialChecksPerIp', request.ip);
      return buildTokenPair(await logInUser(context, request.body));
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshTokenSchema,
        response: { 200: tokenPairSchema },
      },
    },
    async (request) => buildTokenPair(await refreshSession(context, request.body.refreshToken)),
  );

  app.post(
    '/auth/logout',
    {
      config: { access: 'public' },
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshTokenSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await revokeSession(context, request.body.refreshToken);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/forgot',
    {
      config: { access: 'public' },
      schema: {
        summary: 'E-mail a password reset code',
        body: forgotPasswordSchema,
        response: { 202: acceptedSchema },
      },
    },
    async (request, reply) => {
      await rateLimiter.consumePoint('emailRequestsPerIp', request.ip);
      await requestPasswordReset(context, request.body.email);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/reset',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a new password with the e-mailed code, and end all sessions',
        body: resetPasswordSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await rateLimiter.consumePoint('credentialChecksPerIp', request.ip);
      await resetPassword(context, request.body);
      return reply.status(204).send(null);
    },
  );
}
