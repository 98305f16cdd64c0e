import type { RecordReply, RecordWrite } from '@blinkbench/contracts/api';
import type { RecordKind, Tombstone } from '@blinkbench/contracts/records';
import { and, between, count, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { prepareQueryByKind } from '../db/prepared-query';
import { circuits, layouts, progress, submissions } from '../db/schema';

const RECORD_TABLES = {
  progress: { table: progress, ownerColumn: progress.userId, idColumn: progress.lessonId },
  circuits: { table: circuits, ownerColumn: circuits.ownerId, idColumn: circuits.id },
  submissions: { table: submissions, ownerColumn: submissions.userId, idColumn: submissions.id },
  layouts: { table: layouts, ownerColumn: layouts.ownerId, idColumn: layouts.id },
} satisfies Record<RecordKind, unknown>;

type RecordRow = (typeof RECORD_TABLES)[RecordKind]['table']['$inferSelect'];

/** One user's records of one kind. Every query on records or tombstones is limited to a scope. */
export interface RecordScope {
  kind: RecordKind;
  userId: string;
}

export interface Change {
  changeSequence: number;
  record: RecordReply;
}

/** Inclusive bounds on the change sequence, and the most rows to return. */
export interface ChangeRange {
  firstSequence: number;
  lastSequence: number;
  limit: number;
}

function matchOwner(kind: RecordKind, condition?: SQL): SQL | undefined {
  return and(eq(RECORD_TABLES[kind].ownerColumn, sql.placeholder('userId')), condition);
}

function matchRecord(kind: RecordKind): SQL | undefined {
  return matchOwner(kind, eq(RECORD_TABLES[kind].idColumn, sql.placeholder('id')));
}

/** Takes its placeholder values from a `ChangeRange`. */
export function matchChangeRange(sequenceColumn: Column): SQL {
  return between(sequenceColumn, sql.placeholder('firstSequence'), sql.placeholder('lastSequence'));
}

const selectRow = prepareQueryByKind('select', (database, kind) =>
  database.select().from(RECORD_TABLES[kind].table).where(matchRecord(kind)),
);

const selectChangedRows = prepareQueryByKind('select_changed', (database, kind) => {
  const { table } = RECORD_TABLES[kind];
  return database
    .select()
    .from(table)
    .where(matchOwner(kind, matchChangeRange(table.changeSequence)))
    .orderBy(table.changeSequence)
    .limit(sql.placeholder('limit'));
});

const countRows = prepareQueryByKind('count', (database, kind) =>
  database.select({ rowCount: count() }).from(RECORD_TABLES[kind].table).where(matchOwner(kind)),
);

const upsertRow = prepareQueryByKind('upsert', (database, kind) => {
  const { table, ownerColumn, idColumn } = RECORD_TABLES[kind];
  const values = Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([name, column]) => [
      name,
      sql`${sql.param(sql.placeholder(name), column)}`,
    ]),
  );
  return database
    .insert(table)
    .values(values as PgInsertValue<typeof table>)
    .onConflictDoUpdate({ target: [ownerColumn, idColumn], set: values })
    .returning();
});

const deleteRow = prepareQueryByKind('delete', (database, kind) =>
  database.delete(RECORD_TABLES[kind].table).where(matchRecord(kind)),
);

function convertRowToChange({ changeSequence, ...fields }: RecordRow): Change {
  return { changeSequence, record: 'ownerId' in fields ? { ...fields, deleted: false } : fields };
}

export async function findRecord(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<RecordReply | undefined> {
  const [row] = await selectRow(database, scope, { id });
  return row && convertRowToChange(row).record;
}

export async function listRecordChanges(
  database: Queryable,
  scope: RecordScope,
  range: ChangeRange,
): Promise<Change[]> {
  const rows = await selectChangedRows(database, scope, range);
  return rows.map(convertRowToChange);
}

export async function countRecords(database: Queryable, scope: RecordScope): Promise<number> {
  const [{ rowCount }] = await countRows(database, scope);
  return rowCount;
}

export async function upsertRecord(
  database: Queryable,
  scope: RecordScope,
  record: Exclude<RecordWrite, Tombstone>,
  changeSequence: number,
): Promise<RecordReply> {
  // A table names its owner `ownerId` or, like the scope, `userId`.
  const [row] = await upsertRow(database, scope, { ...record, ownerId: scope.userId, changeSequence });
  return convertRowToChange(row).record;
}

export async function deleteRecord(database: Queryable, scope: RecordScope, id: string): Promise<void> {
  await deleteRow(database, scope, { id });
}
