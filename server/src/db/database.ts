import { resolve } from 'node:path';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { DatabaseConnectionError, isDatabaseUnavailable } from '../core/errors';

const MIGRATIONS_DIRECTORY = resolve(import.meta.dirname, '../../migrations');
const MIGRATION_LOCK_ID = 1;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Both are below the app's 10 s request timeout, so that an outage gives it a 503. */
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;

export type Database = NodePgDatabase & { $client: Pool };
/** The pool or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** A lost connection also fails its pending query, and the pool discards it. Unhandled, the event ends the process. */
function ignoreConnectionError(): void {}

function createDatabase(connectionString: string, max: number, queryTimeoutMs?: number): Database {
  const pool = new Pool({
    connectionString,
    max,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Returns the pool that serves requests. It connects on demand, so it recovers from a database restart by itself. */
export function openDatabase(databaseUrl: string, poolSize: number): Database {
  return createDatabase(databaseUrl, poolSize, QUERY_TIMEOUT_MS);
}

/** Runs a one-off `operation` on a single connection with no query timeout. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl, 1);
  try {
    (await acquireClient(database)).release();
    return await operation(database);
  } finally {
    await database.$client.end();
  }
}

async function acquireClient(database: Database): Promise<PoolClient> {
  try {
    return await database.$client.connect();
  } catch (error) {
    throw new DatabaseConnectionError(error);
  }
}

/** A connection keeps its Drizzle instance, under which its prepared queries are cached. */
const connectionsByClient = new WeakMap<PoolClient, Queryable>();

/** Acquires the client itself, since Drizzle's pool transaction never releases a client whose BEGIN failed. */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await acquireClient(database);
  const connection = connectionsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  connectionsByClient.set(client, connection);
  try {
    const result = await connection.transaction(() => operation(connection));
    client.release();
    return result;
  } catch (error) {
    // After a timeout the transaction may still be open, so the connection must not be used again.
    client.release(isDatabaseUnavailable(error));
    throw error;
  }
}

/** Applies pending migrations. An advisory lock, released with the connection, serialises concurrent instances. */
export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithDatabase(databaseUrl, async (database) => {
    await database.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute(sql`select 1`);
}
