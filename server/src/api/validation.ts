import { ApiError, errorReplySchema, parseRequest } from '@blinkbench/contracts/api';
import type { FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

/** Makes the routes of `app` parse requests and serialise replies with their zod schemas. */
export function configureValidation(app: FastifyInstance): void {
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseRequest(schema, input) };
    } catch (error) {
      if (error instanceof ApiError) return { error };
      throw error;
    }
  });
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, response: { '4xx': errorReplySchema, ...(route.schema?.response ?? {}) } };
  });

  // Many clients send a JSON content type with every request, also with a DELETE that has no body.
  const parseJsonBody = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJsonBody(request, body, done),
  );
}
