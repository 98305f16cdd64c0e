import { join } from 'node:path';
import { loadContent } from '@blinkbench/cli/content';
import {
  CommandError,
  createServer,
  createUser,
  migrateDatabase,
  parseConfig,
  publishContent,
  runWithDatabase,
} from '@blinkbench/server';
import { PROJECT_DIRECTORY } from '../../scripts/lib/expo-export';
import { DATABASE_SETUP_HELP, DEFAULT_DATABASE_URL, createDatabaseIfMissing } from './local-database';
import { TEST_LOGINS } from './test-logins';

const CONTENT_DIRECTORIES = ['content', 'dev/content'].map((directory) => join(PROJECT_DIRECTORY, directory));

interface DevApi {
  /** The API's address and the test logins, or why there is no API and what to set. */
  statusText: string;
  close?: () => Promise<void>;
}

async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  await runWithDatabase(databaseUrl, async (database) => {
    await publishContent(database, loadContent(CONTENT_DIRECTORIES));
    for (const login of TEST_LOGINS) await createUser(database, login);
  });
}

/** Starts the API on `port`, unless PostgreSQL cannot be used. It listens on loopback, since its logins are public. */
export async function startDevApi(port: number): Promise<DevApi> {
  try {
    const config = parseConfig({
      HOST: 'localhost',
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
      PORT: String(port),
    });
    await prepareDatabase(config.databaseUrl);
    const app = await createServer(config);
    await app.listen({ host: config.host, port });
    const loginLines = TEST_LOGINS.map(({ email, password }) => `Test login: ${email} / ${password}`);
    return { statusText: [`API: http://localhost:${port}`, ...loginLines].join('\n'), close: () => app.close() };
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return {
      statusText: `Only guests can use it, since the API is not running.\n${error.message}\n${DATABASE_SETUP_HELP}`,
    };
  }
}
