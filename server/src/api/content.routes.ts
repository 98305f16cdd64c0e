import { contentQuerySchema, lessonParamsSchema } from '@blinkbench/contracts/api';
import { challengeSchema, courseSchema, lessonSchema } from '@blinkbench/contracts/content';
import etag from '@fastify/etag';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getLesson, listChallenges, listPublishedCourses } from '../services/content.service';

export const contentRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(etag);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-cache');
  });
  // Content is validated when it is published, possibly by a newer version, so it is sent as stored.
  app.setSerializerCompiler(() => (content) => JSON.stringify(content));

  app.route({
    method: 'GET',
    url: '/courses',
    schema: {
      summary: 'List the published courses',
      querystring: contentQuerySchema,
      response: { 200: courseSchema.array() },
    },
    handler: ({ query }) => listPublishedCourses(app.database, query.locale),
  });

  app.route({
    method: 'GET',
    url: '/lessons/:id',
    schema: {
      summary: 'Read one lesson of a published course',
      params: lessonParamsSchema,
      querystring: contentQuerySchema,
      response: { 200: lessonSchema },
    },
    handler: ({ params, query }) => getLesson(app.database, query.locale, params.id),
  });

  app.route({
    method: 'GET',
    url: '/challenges',
    schema: {
      summary: 'List the games and challenges',
      querystring: contentQuerySchema,
      response: { 200: challengeSchema.array() },
    },
    handler: ({ query }) => listChallenges(app.database, query.locale),
  });
};
