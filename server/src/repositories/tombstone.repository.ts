import type { Tombstone, VersionedRecord } from '@blinkbench/contracts/records';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { prepareQuery } from '../db/prepared-query';
import { tombstones } from '../db/schema';
import { matchChangeRange, omitNullVector, type Change, type ChangeRange, type RecordScope } from './record.repository';

const TOMBSTONE_COLUMNS = {
  id: tombstones.id,
  updatedAt: tombstones.updatedAt,
  versionVector: tombstones.versionVector,
  deleted: sql<true>`true`,
};

const SCOPE_PLACEHOLDERS = { kind: sql.placeholder('kind'), userId: sql.placeholder('userId') };

function matchScope(
  { kind, userId }: RecordScope | Record<keyof RecordScope, Placeholder>,
  condition?: SQL,
): SQL | undefined {
  return and(eq(tombstones.ownerId, userId), eq(tombstones.kind, kind), condition);
}

const selectTombstone = prepareQuery('select_tombstone', (database) =>
  database
    .select(TOMBSTONE_COLUMNS)
    .from(tombstones)
    .where(matchScope(SCOPE_PLACEHOLDERS, eq(tombstones.id, sql.placeholder('id')))),
);

const selectChangedTombstones = prepareQuery('select_changed_tombstones', (database) =>
  database
    .select({ changeSequence: tombstones.changeSequence, record: TOMBSTONE_COLUMNS })
    .from(tombstones)
    .where(matchScope(SCOPE_PLACEHOLDERS, matchChangeRange(tombstones.changeSequence)))
    .orderBy(tombstones.changeSequence)
    .limit(sql.placeholder('limit')),
);

export async function findTombstone(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<VersionedRecord | undefined> {
  const [tombstone] = await selectTombstone(database, { ...scope, id });
  return tombstone && omitNullVector(tombstone);
}

export async function listTombstoneChanges(
  database: Queryable,
  scope: RecordScope,
  range: ChangeRange,
): Promise<Change[]> {
  const rows = await selectChangedTombstones(database, { ...scope, ...range });
  return rows.map(({ changeSequence, record }) => ({ changeSequence, record: omitNullVector(record) }));
}

export async function countTombstones(database: Queryable, scope: RecordScope): Promise<number> {
  return database.$count(tombstones, matchScope(scope));
}

export async function upsertTombstone(
  database: Queryable,
  { kind, userId }: RecordScope,
  { id, updatedAt, versionVector }: Tombstone & VersionedRecord,
  changeSequence: number,
): Promise<void> {
  await database
    .insert(tombstones)
    .values({ ownerId: userId, kind, id, updatedAt, versionVector, changeSequence })
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: { updatedAt, versionVector, changeSequence },
    });
}

export async function deleteTombstone(database: Queryable, scope: RecordScope, id: string): Promise<void> {
  await database.delete(tombstones).where(matchScope(scope, eq(tombstones.id, id)));
}
