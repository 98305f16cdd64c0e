import { ApiError, type PullQuery, type RecordPage } from '@blinkbench/contracts/api';
import {
  computeChecksum,
  getRecordId,
  isTombstone,
  submissionSchema,
  type RecordKind,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import { runTransaction, type Database, type Queryable } from '../db/database';
import {
  countRecords,
  deleteRecord,
  findRecord,
  listRecordChanges,
  listRecordVersions,
  upsertRecord,
  type RecordScope,
} from '../repositories/record.repository';
import {
  countTombstones,
  deleteTombstone,
  findTombstone,
  listTombstoneChanges,
  upsertTombstone,
} from '../repositories/tombstone.repository';
import { incrementChangeSequence } from '../repositories/user.repository';
import { assertChallengeOpen } from './content.service';
import { createUnauthorizedError, type Session } from './session.service';
import { omitTombstoneVector, resolveWrite } from './write-resolution';

interface KindLimits {
  pageSize: number;
  maxRecordCount: number;
  /** Absent for a kind that cannot be deleted. */
  maxTombstoneCount?: number;
}

const LIMITS_BY_KIND: Record<RecordKind, KindLimits> = {
  progress: { pageSize: 200, maxRecordCount: 5000 },
  circuits: { pageSize: 50, maxRecordCount: 2000, maxTombstoneCount: 50_000 },
  submissions: { pageSize: 200, maxRecordCount: 20_000 },
  layouts: { pageSize: 200, maxRecordCount: 200, maxTombstoneCount: 5000 },
  work: { pageSize: 50, maxRecordCount: 5000 },
};

/** Returns the records and tombstones that changed after `cursor`, oldest change first. */
export async function pullRecords(
  database: Database,
  session: Session,
  kind: RecordKind,
  { cursor, include }: PullQuery,
): Promise<RecordPage<VersionedRecord>> {
  const page = await readPage(database, session, kind, cursor);
  if (include !== 'versions') return { ...page, records: page.records.map(omitTombstoneVector) };
  if (page.hasMore) return page;
  return { ...page, checksum: computeChecksum(await listRecordVersions(database, { kind, userId: session.user.id })) };
}

async function readPage(
  database: Database,
  session: Session,
  kind: RecordKind,
  cursor: string,
): Promise<RecordPage<VersionedRecord>> {
  // Both queries stop at the sequence that was read with the session, so a write between them is left for the next pull.
  const lastSequence = session.changeSequence;
  // A cursor ahead of the counter predates the restore of a backup, so the client starts again.
  const firstSequence = Number(cursor) > lastSequence ? 1 : Number(cursor) + 1;
  if (firstSequence > lastSequence) return { records: [], cursor: String(lastSequence), hasMore: false };

  const { pageSize, maxTombstoneCount } = LIMITS_BY_KIND[kind];
  const scope = { kind, userId: session.user.id };
  const range = { firstSequence, lastSequence, limit: pageSize + 1 };
  const changes = await listRecordChanges(database, scope, range);
  if (maxTombstoneCount) changes.push(...(await listTombstoneChanges(database, scope, range)));
  changes.sort((first, second) => first.changeSequence - second.changeSequence);

  const hasMore = changes.length > pageSize;
  return {
    records: changes.slice(0, pageSize).map((change) => change.record),
    cursor: String(hasMore ? changes[pageSize - 1].changeSequence : lastSequence),
    hasMore,
  };
}

/**
 * Returns the version that is stored after conflict resolution. The user's row is locked first, so racing writes are
 * resolved one after the other.
 */
export async function writeRecord(
  database: Database,
  { user }: Session,
  kind: RecordKind,
  record: VersionedRecord,
): Promise<VersionedRecord> {
  const scope = { kind, userId: user.id };
  const resolvedRecord = await runTransaction(database, async (transaction) => {
    let changeSequence = await takeChangeSequence(transaction, scope);
    const stored = await findStoredVersion(transaction, scope, getRecordId(record));
    const resolution = resolveWrite(kind, stored, record, user.locale);
    if (!resolution) return stored ?? record;

    const { conflictCopy } = resolution;
    if (conflictCopy && !(await findStoredVersion(transaction, scope, getRecordId(conflictCopy)))) {
      await replaceVersion(transaction, scope, undefined, conflictCopy, changeSequence);
      changeSequence = await takeChangeSequence(transaction, scope);
    }
    return replaceVersion(transaction, scope, stored, resolution.record, changeSequence);
  });
  return record.versionVector ? resolvedRecord : omitTombstoneVector(resolvedRecord);
}

async function takeChangeSequence(transaction: Queryable, { userId }: RecordScope): Promise<number> {
  const changeSequence = await incrementChangeSequence(transaction, userId);
  if (changeSequence === undefined) throw createUnauthorizedError();
  return changeSequence;
}

async function replaceVersion(
  transaction: Queryable,
  scope: RecordScope,
  stored: VersionedRecord | undefined,
  record: VersionedRecord,
  changeSequence: number,
): Promise<VersionedRecord> {
  const id = getRecordId(record);
  const hasLiveRow = stored !== undefined && !isTombstone(stored);
  if (isTombstone(record)) {
    if (hasLiveRow) await deleteRecord(transaction, scope, id);
    if (hasLiveRow || !stored) await assertTombstoneCapacity(transaction, scope);
    await upsertTombstone(transaction, scope, record, changeSequence);
    return record;
  }
  if (scope.kind === 'submissions') await assertChallengeOpen(transaction, submissionSchema.parse(record));
  if (!hasLiveRow) await assertRecordCapacity(transaction, scope);
  if (stored && !hasLiveRow) await deleteTombstone(transaction, scope, id);
  return upsertRecord(transaction, scope, record, changeSequence);
}

async function findStoredVersion(
  database: Queryable,
  scope: RecordScope,
  id: string,
): Promise<VersionedRecord | undefined> {
  const record = await findRecord(database, scope, id);
  return record ?? (LIMITS_BY_KIND[scope.kind].maxTombstoneCount ? findTombstone(database, scope, id) : undefined);
}

async function assertRecordCapacity(database: Queryable, scope: RecordScope): Promise<void> {
  const { maxRecordCount } = LIMITS_BY_KIND[scope.kind];
  if ((await countRecords(database, scope)) < maxRecordCount) return;
  throw new ApiError('record-limit', `An account holds at most ${maxRecordCount} records in /${scope.kind}`);
}

async function assertTombstoneCapacity(database: Queryable, scope: RecordScope): Promise<void> {
  const { maxTombstoneCount = 0 } = LIMITS_BY_KIND[scope.kind];
  if ((await countTombstones(database, scope)) < maxTombstoneCount) return;
  throw new ApiError('record-limit', `An account holds at most ${maxTombstoneCount} deletions in /${scope.kind}`);
}
