import {
  RECORD_REPLY_SCHEMAS,
  RECORD_WRITE_METHODS,
  RECORD_WRITE_SCHEMAS,
  createPageSchema,
  deleteQuerySchema,
  pullQuerySchema,
} from '@blinkbench/contracts/api';
import { RECORD_KINDS, type Tombstone } from '@blinkbench/contracts/records';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { pullRecords, writeRecord } from '../services/sync.service';

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  for (const kind of RECORD_KINDS) {
    app.route({
      method: 'GET',
      url: `/${kind}`,
      schema: {
        summary: 'List the records that changed after the cursor',
        querystring: pullQuerySchema,
        response: { 200: createPageSchema(RECORD_REPLY_SCHEMAS[kind]) },
      },
      handler: ({ session, query }) => pullRecords(app.database, session, kind, query),
    });

    app.route({
      method: RECORD_WRITE_METHODS[kind],
      url: `/${kind}`,
      schema: {
        summary: 'Write one record and return the version that won',
        body: RECORD_WRITE_SCHEMAS[kind],
        response: { 200: RECORD_REPLY_SCHEMAS[kind] },
      },
      handler: ({ session, body }) => writeRecord(app.database, session, kind, body),
    });
  }

  app.route({
    method: 'DELETE',
    url: '/circuits',
    schema: {
      summary: 'Delete one circuit, as a PUT with `deleted: true` does',
      querystring: deleteQuerySchema,
      response: { 200: RECORD_REPLY_SCHEMAS.circuits },
    },
    handler: ({ session, query }) => {
      const tombstone: Tombstone = { ...query, deleted: true };
      return writeRecord(app.database, session, 'circuits', tombstone);
    },
  });
};
