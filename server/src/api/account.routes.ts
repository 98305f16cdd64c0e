import { accountUpdateSchema } from '@blinkbench/contracts/api';
import { userSchema } from '@blinkbench/contracts/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { deleteAccount, updateAccount } from '../services/account.service';
import { revokeSession } from '../services/session.service';

const NO_CONTENT = { 204: z.undefined() };

export const accountRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/logout',
    { schema: { summary: 'Revoke the token', response: NO_CONTENT } },
    async (request, reply) => {
      await revokeSession(app.database, request.session);
      return reply.status(204).send();
    },
  );

  app.get(
    '/account',
    { schema: { summary: 'Read the profile', response: { 200: userSchema } } },
    (request) => request.session.user,
  );

  app.patch(
    '/account',
    { schema: { summary: 'Change the profile or password', body: accountUpdateSchema, response: { 200: userSchema } } },
    (request) => updateAccount(app.database, request.session, request.body, request.ip),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT } },
    async (request, reply) => {
      await deleteAccount(app.database, request.session);
      return reply.status(204).send();
    },
  );
};
