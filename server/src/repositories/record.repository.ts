import type { RecordReply, RecordWrite } from '@blinkbench/contracts/api';
import type { RecordKind, Tombstone } from '@blinkbench/contracts/records';
import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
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

function matchScope({ kind, userId }: RecordScope, condition?: SQL): SQL | undefined {
  return and(eq(RECORD_TABLES[kind].ownerColumn, userId), condition);
}

function convertRowToChange({ changeSequence, ...fields }: RecordRow): Change {
  return { changeSequence, record: 'ownerId' in fields ? { ...fields, deleted: false } : fields };
}

export async function findRecord(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<RecordReply | undefined> {
  const { table, idColumn } = RECORD_TABLES[scope.kind];
  const [row] = await database
    .select()
    .from(table)
    .where(matchScope(scope, eq(idColumn, id)));
  return row && convertRowToChange(row).record;
}

export async function listRecordChanges(
  database: Queryable,
  scope: RecordScope,
  range: ChangeRange,
): Promise<Change[]> {
  const { table } = RECORD_TABLES[scope.kind];
  const rows = await database
    .select()
    .from(table)
    .where(matchScope(scope, between(table.changeSequence, range.firstSequence, range.lastSequence)))
    .orderBy(table.changeSequence)
    .limit(range.limit);
  return rows.map(convertRowToChange);
}

export async function countRecords(database: Queryable, scope: RecordScope): Promise<number> {
  return database.$count(RECORD_TABLES[scope.kind].table, matchScope(scope));
}

export async function upsertRecord(
  database: Queryable,
  { kind, userId }: RecordScope,
  record: Exclude<RecordWrite, Tombstone>,
  changeSequence: number,
): Promise<RecordReply> {
  const { table, ownerColumn, idColumn } = RECORD_TABLES[kind];
  // A table names its owner `ownerId` or `userId`, as the data model does. Drizzle ignores the other key.
  const values = { ...record, ownerId: userId, userId, changeSequence };
  const [row] = await database
    .insert(table)
    .values(values)
    .onConflictDoUpdate({ target: [ownerColumn, idColumn], set: values })
    .returning();
  return convertRowToChange(row).record;
}

export async function deleteRecord(database: Queryable, scope: RecordScope, id: string): Promise<void> {
  const { table, idColumn } = RECORD_TABLES[scope.kind];
  await database.delete(table).where(matchScope(scope, eq(idColumn, id)));
}
