import { randomBytes } from 'node:crypto';
import { runWithDatabase } from '@blinkbench/server';
import {
  DATABASE_SETUP_HELP,
  DEFAULT_DATABASE_URL,
  createDatabaseIfMissing,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../../dev/scripts/local-database';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Creates an empty database with a random name on the server of DATABASE_URL, whose own database is never used. */
export async function createTestDatabase() {
  const name = `blinkbench_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(url).catch((error: Error) => {
    throw new Error(`These tests need PostgreSQL. ${error.message}\n${DATABASE_SETUP_HELP}`);
  });
  return {
    name,
    url,
    queryRows: (text: string, values: unknown[] = []) =>
      runWithDatabase(url, async ({ $client }) => (await $client.query(text, values)).rows),
    drop: () => runMaintenanceStatement(url, `drop database ${name} with (force)`),
  };
}

const OWNER_COLUMN_BY_TABLE = {
  users: 'id',
  sessions: 'user_id',
  circuits: 'owner_id',
  layouts: 'owner_id',
  progress: 'user_id',
  submissions: 'user_id',
  tombstones: 'owner_id',
  work: 'user_id',
};

/** Returns the function that restores the user's rows to their present state, as the restore of a backup does. */
export async function backUpUserRows(database: TestDatabase, userId: string) {
  const columns = Object.entries(OWNER_COLUMN_BY_TABLE).map(
    ([table, column]) =>
      `(select quote_literal(coalesce(json_agg(${table}), '[]')) from ${table} where ${column} = $1) as ${table}`,
  );
  const [literalsByTable] = await database.queryRows(`select ${columns.join(', ')}`, [userId]);
  const inserts = Object.entries(literalsByTable).map(
    ([table, literal]) => `insert into ${table} select * from json_populate_recordset(null::${table}, ${literal})`,
  );
  return async () =>
    void (await database.queryRows([`delete from users where id = '${userId}'`, ...inserts].join(';')));
}

/** Returns the row count of each table that holds any row of `userId`. */
export async function countUserRows(database: TestDatabase, userId: string): Promise<Record<string, number>> {
  const columns = Object.entries(OWNER_COLUMN_BY_TABLE).map(
    ([table, column]) => `(select count(*)::int from ${table} where ${column} = $1) as ${table}`,
  );
  const [rowCounts] = await database.queryRows(`select ${columns.join(', ')}`, [userId]);
  return Object.fromEntries(Object.entries<number>(rowCounts).filter(([, rowCount]) => rowCount > 0));
}
