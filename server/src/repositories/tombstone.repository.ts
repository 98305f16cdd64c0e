import type { Tombstone } from '@blinkbench/contracts/records';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { tombstones } from '../db/schema';
import type { Change, ChangeRange, RecordScope } from './record.repository';

const TOMBSTONE_COLUMNS = { id: tombstones.id, updatedAt: tombstones.updatedAt, deleted: sql<true>`true` };

function matchScope({ kind, userId }: RecordScope, condition?: SQL): SQL | undefined {
  return and(eq(tombstones.ownerId, userId), eq(tombstones.kind, kind), condition);
}

export async function findTombstone(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<Tombstone | undefined> {
  const [tombstone] = await database
    .select(TOMBSTONE_COLUMNS)
    .from(tombstones)
    .where(matchScope(scope, eq(tombstones.id, id)));
  return tombstone;
}

export function listTombstoneChanges(database: Queryable, scope: RecordScope, range: ChangeRange): Promise<Change[]> {
  return database
    .select({ changeSequence: tombstones.changeSequence, record: TOMBSTONE_COLUMNS })
    .from(tombstones)
    .where(matchScope(scope, between(tombstones.changeSequence, range.firstSequence, range.lastSequence)))
    .orderBy(tombstones.changeSequence)
    .limit(range.limit);
}

export async function countTombstones(database: Queryable, scope: RecordScope): Promise<number> {
  return database.$count(tombstones, matchScope(scope));
}

export async function upsertTombstone(
  database: Queryable,
  { kind, userId }: RecordScope,
  { id, updatedAt }: Tombstone,
  changeSequence: number,
): Promise<void> {
  await database
    .insert(tombstones)
    .values({ ownerId: userId, kind, id, updatedAt, changeSequence })
    .onConflictDoUpdate({
      target: [tombstones.ownerId, tombstones.kind, tombstones.id],
      set: { updatedAt, changeSequence },
    });
}

export async function deleteTombstone(database: Queryable, scope: RecordScope, id: string): Promise<void> {
  await database.delete(tombstones).where(matchScope(scope, eq(tombstones.id, id)));
}
