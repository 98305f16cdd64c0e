import type { RecordHeader, RecordKind, VersionedRecord, VersionVector } from '@blinkbench/contracts/records';
import { and, between, count, eq, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database';
import { prepareQueryByKind } from '../db/prepared-query';
import { circuits, layouts, progress, submissions, work } from '../db/schema';

const RECORD_TABLES = {
  progress: { table: progress, ownerColumn: progress.userId, idColumn: progress.lessonId },
  circuits: { table: circuits, ownerColumn: circuits.ownerId, idColumn: circuits.id },
  submissions: { table: submissions, ownerColumn: submissions.userId, idColumn: submissions.id },
  layouts: { table: layouts, ownerColumn: layouts.ownerId, idColumn: layouts.id },
  work: { table: work, ownerColumn: work.userId, idColumn: work.id },
} satisfies Record<RecordKind, unknown>;

type RecordRow = (typeof RECORD_TABLES)[RecordKind]['table']['$inferSelect'];

/** One user's records of one kind. Every query on records or tombstones is limited to a scope. */
export interface RecordScope {
  kind: RecordKind;
  userId: string;
}

export interface Change {
  changeSequence: number;
  record: VersionedRecord;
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

const selectVersions = prepareQueryByKind('select_versions', (database, kind) => {
  const { table, idColumn } = RECORD_TABLES[kind];
  return database
    .select({
      id: idColumn,
      updatedAt: 'submittedAt' in table ? table.submittedAt : table.updatedAt,
      versionVector: 'versionVector' in table ? table.versionVector : sql<null>`null`,
    })
    .from(table)
    .where(matchOwner(kind));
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

export function omitNullVector(row: RecordHeader & { versionVector: VersionVector | null }): VersionedRecord {
  const { versionVector, ...fields } = row;
  return versionVector ? { ...fields, versionVector } : fields;
}

function convertRowToChange({ changeSequence, ...row }: RecordRow): Change {
  if (!('extraFields' in row)) return { changeSequence, record: row };
  const { extraFields, ...fields } = row;
  return {
    changeSequence,
    record: omitNullVector({ ...extraFields, ...fields, ...('ownerId' in row && { deleted: false }) }),
  };
}

export async function findRecord(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<VersionedRecord | undefined> {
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

/** Returns the id and version of every record in `scope`, without the content. */
export async function listRecordVersions(database: Queryable, scope: RecordScope): Promise<VersionedRecord[]> {
  return (await selectVersions(database, scope)).map(omitNullVector);
}

export async function countRecords(database: Queryable, scope: RecordScope): Promise<number> {
  const [{ rowCount }] = await countRows(database, scope);
  return rowCount;
}

export async function upsertRecord(
  database: Queryable,
  scope: RecordScope,
  record: VersionedRecord,
  changeSequence: number,
): Promise<VersionedRecord> {
  const storedKeys = [...Object.keys(getTableColumns(RECORD_TABLES[scope.kind].table)), 'ownerId', 'userId', 'deleted'];
  const extraFields = Object.fromEntries(Object.entries(record).filter(([key]) => !storedKeys.includes(key)));
  // A table names its owner `ownerId` or, like the scope, `userId`.
  const values = { versionVector: null, ...record, extraFields, ownerId: scope.userId, changeSequence };
  const [row] = await upsertRow(database, scope, values);
  return convertRowToChange(row).record;
}

export async function deleteRecord(database: Queryable, scope: RecordScope, id: string): Promise<void> {
  await deleteRow(database, scope, { id });
}
