import { ApiError, MAX_BODY_BYTES } from '@blinkbench/contracts/api';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import packageJson from '../package.json' with { type: 'json' };
import { accountRoutes } from './api/account.routes';
import { requireSession } from './api/authentication';
import { contentRoutes } from './api/content.routes';
import { handleError } from './api/error-handler';
import { publicRoutes } from './api/public.routes';
import { syncRoutes } from './api/sync.routes';
import { configureValidation } from './api/validation';
import type { Config } from './core/config';
import { redactError } from './core/errors';
import { openDatabase } from './db/database';
import { deleteExpiredRows } from './services/session.service';

const REQUEST_TIMEOUT_MS = 30_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const PREFLIGHT_MAX_AGE_SECONDS = 2 * 60 * 60;

/** Returns the API for a migrated database, ready to listen. Closing it also closes its connection pool. */
export async function createServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.logLevel, serializers: { err: redactError } },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies ?? false,
    frameworkErrors: handleError,
  });
  attachDatabase(app, config);
  closeConnectionsOnShutdown(app);
  configureValidation(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not-found', 'No route matches the method and path');
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await app.register(helmet);
  // Requests carry a bearer token and no cookie, so allowing any origin gives another site no access.
  await app.register(cors, {
    origin: config.corsOrigins ?? '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Blinkbench API', version: packageJson.version },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(publicRoutes);
  await app.register(async (scope) => {
    requireSession(scope);
    await scope.register(accountRoutes);
    await scope.register(syncRoutes);
    await scope.register(contentRoutes);
  });
  await app.ready();
  return app;
}

function attachDatabase(app: FastifyInstance, config: Config): void {
  const database = openDatabase(config.databaseUrl, config.databasePoolSize);
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => app.log.error({ err: error }, 'Cleanup failed'));
  }, CLEANUP_INTERVAL_MS).unref();
  app.decorate('database', database);
  app.addHook('onClose', async () => {
    clearInterval(cleanupTimer);
    await database.$client.end();
  });
}

/** Closing the server drops only idle connections. One with a request in flight would stay open after its reply. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
