import { noContentSchema } from '@hongdee/contract/schemas/common';
import { changePasswordSchema, updateUserSchema, userSchema } from '@hongdee/contract/schemas/user';

import { changePassword } from '../auth/password.service';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';

import { cancelAccountDeletion, getUser, requestAccountDeletion, updateProfile } from './user.service';

export function registerUserRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/me',
    {
      config: { access: 'session' },
      schema: { summary: 'Get the user and the latest tenancy', response: { 200: userSchema } },
    },
    (request) => getUser(context.database, request.session.userId),
  );

  app.patch(
    '/me',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Change the name, phone, language or notification preferences',
        body: updateUserSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateProfile(context, request.session.userId, request.body),
  );

  app.post(
    '/me/password',
    {
      config: { access: 'session' },
      schema: {
        summary: 'Change the password, and end the other sessions',
        body: changePasswordSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await changePassword(context, request.session, request.body);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/me/deletion',
    {
      config: { access: 'session' },
      schema: { summary: 'Request the deletion of the account', response: { 200: userSchema } },
    },
    (request) => requestAccountDeletion(context, request.session.userId),
  );

  app.delete(
    '/me/deletion',
    {
      config: { access: 'session' },
      schema: { summary: 'Cancel the deletion of the account', response: { 200: userSchema } },
    },
    (request) => cancelAccountDeletion(context, request.session.userId),
  );
}
