import {
  loginSchema,
  refreshTokenSchema,
  registerSchema,
  type TokenPair,
  verifySchema,
} from '@hongdee/contract/schemas/auth';
import type { User } from '@hongdee/contract/schemas/user';
import { signAccessToken } from '@hongdee/server/auth/access-token';
import { ApiError } from '@hongdee/server/http/api-error';
import type { AppInstance } from '@hongdee/server/http/app-instance';

import { buildUser } from '../fixtures/sample/sample-accounts';

import { getCurrentTimestamp, getItem, getTokenUser, type StubState } from './stub-state';

/** The user id also serves as the registration id, the session id and the refresh token. */
export function registerAuthRoutes(app: AppInstance, state: StubState): void {
  function createTokens({ id }: User): TokenPair {
    return {
      accessToken: signAccessToken(app.jwt, { userId: id, sessionId: id }, new Date()),
      refreshToken: id,
    };
  }

  app.post('/auth/register', { schema: { body: registerSchema } }, ({ body }, reply) => {
    const { email, displayName, locale, phone = null } = body;
    const user = { ...buildUser(email, displayName, getCurrentTimestamp()), locale, phone };
    state.users.push(user);
    return reply.status(202).send({ registrationId: user.id });
  });
  app.post('/auth/verify', { schema: { body: verifySchema } }, ({ body }) =>
    createTokens(getItem(state.users, body.registrationId)),
  );
  app.post('/auth/login', { schema: { body: loginSchema } }, ({ body }) => {
    const user = state.users.find(({ email }) => email === body.email);
    if (!user) throw new ApiError('CREDENTIALS_INVALID', `The stub has no user ${body.email}.`);
    return createTokens(user);
  });
  app.post('/auth/refresh', { schema: { body: refreshTokenSchema } }, ({ body }) =>
    createTokens(getTokenUser(state, body.refreshToken)),
  );
  app.post('/auth/resend', (_request, reply) => reply.status(202).send({}));
  app.post('/auth/forgot', (_request, reply) => reply.status(202).send({}));
  app.post('/auth/reset', (_request, reply) => reply.status(204).send());
  app.post('/auth/logout', (_request, reply) => reply.status(204).send());
}
