import { CommandError, getErrorCode, runWithDatabase } from '@blinkbench/server';
import { escapeIdentifier } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://blinkbench:blinkbench@localhost:5432/blinkbench';

export const DATABASE_SETUP_HELP = `Start PostgreSQL, then either create the default role:
  sudo -u postgres psql -c "CREATE ROLE blinkbench LOGIN CREATEDB PASSWORD 'blinkbench'"
or set DATABASE_URL to a role that may create databases. The default is
  ${DEFAULT_DATABASE_URL}`;

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: databaseName }).href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    return await runWithDatabase(databaseUrl, () => Promise.resolve());
  } catch (error) {
    if (getErrorCode(error) !== UNKNOWN_DATABASE_SQLSTATE) throw error;
  }
  const identifier = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  await runMaintenanceStatement(databaseUrl, `create database ${identifier} encoding 'UTF8' template template0`);
}

/** Runs `statement` in the `postgres` database of the same server. */
export function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return runWithDatabase(replaceDatabaseName(databaseUrl, 'postgres'), async ({ $client }) => {
    await $client.query(statement).catch((error: Error) => {
      throw new CommandError(`PostgreSQL refused "${statement}": ${error.message}.`);
    });
  });
}
