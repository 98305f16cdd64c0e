import type { ContentByLocale } from '@blinkbench/contracts/content';
import { createServer, migrateDatabase, parseConfig, publishContent } from '@blinkbench/server';
import { backUpUserRows, createTestDatabase } from './test-database';

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

/** Starts one instance of the production API on a free loopback port. */
export async function startInstance(databaseUrl: string, environment: Record<string, string> = {}) {
  await migrateDatabase(databaseUrl);
  const app = await createServer(parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent', ...environment }));
  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Starts the production API on a throwaway database. */
export async function startRealServer(content?: ContentByLocale) {
  const database = await createTestDatabase();
  const { app, url } = await startInstance(database.url);
  if (content) await publishContent(app.database, content);
  return {
    app,
    url,
    database,
    publishContent: (newContent: ContentByLocale) => publishContent(app.database, newContent),
    backUpRecords: (userId: string) => backUpUserRows(database, userId),
    async close() {
      await app.close();
      await database.drop();
    },
  };
}
