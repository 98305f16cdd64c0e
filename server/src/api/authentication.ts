import type { FastifyInstance } from 'fastify';
import type { Database } from '../db/database';
import { authenticateToken, type Session } from '../services/session.service';

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
  }
  interface FastifyRequest {
    /** Set only in a scope that called `requireSession`. */
    session: Session;
  }
}

const BEARER_HEADER = /^Bearer +(\S+)$/i;

/** Makes every route of `scope` answer 401, before its body is read, unless the request has a valid bearer token. */
export function requireSession(scope: FastifyInstance): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request) => {
    const token = BEARER_HEADER.exec(request.headers.authorization ?? '')?.[1];
    request.session = await authenticateToken(scope.database, token);
  });
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
}
