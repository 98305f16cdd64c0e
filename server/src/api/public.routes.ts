import { loginRequestSchema, sessionReplySchema, signupRequestSchema } from '@blinkbench/contracts/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { pingDatabase } from '../db/database';
import { logIn, signUp } from '../services/account.service';

/** The routes that need no token. */
export const publicRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/auth/signup',
    { schema: { summary: 'Create an account', body: signupRequestSchema, response: { 201: sessionReplySchema } } },
    async (request, reply) => reply.status(201).send(await signUp(app.database, request.body, request.ip)),
  );

  app.post(
    '/auth/login',
    { schema: { summary: 'Create a session', body: loginRequestSchema, response: { 200: sessionReplySchema } } },
    (request) => logIn(app.database, request.body, request.ip),
  );

  app.get(
    '/health',
    { schema: { summary: 'Check that the database answers', response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await pingDatabase(app.database);
      return { status: 'ok' };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
};
