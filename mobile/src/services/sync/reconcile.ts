import {
  getRecordContent,
  getRecordId,
  getRecordTimestamp,
  getVersionKey,
  hasKnownBase,
  includesVersion,
  isFurtherProgress,
  isTombstone,
  mergeVersionVectors,
  progressSchema,
  workSchema,
  type Circuit,
  type RecordKind,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import isDeepEqual from 'fast-deep-equal';
import { createEditedEntry, createRootEntry, createTimestamp, hasUnknownBase } from '../records/entry-versions';
import type { Transaction } from '../records/partition';
import type { WriteContext } from '../records/record-writes';
import { PENDING, SYNCED, type Entry } from '../records/stored-formats';
import { selectWork } from '../records/work-rules';

export interface ReconcileContext extends WriteContext {
  /** Called with the device's version of a circuit that another device deleted. */
  onCircuitDeleted(circuit: Circuit): void;
}

/** Merges the server's version of a record, from a pull or from the reply to a push, with the stored one. */
export async function reconcileRecord(
  context: ReconcileContext,
  transaction: Transaction,
  kind: RecordKind,
  remote: VersionedRecord,
): Promise<void> {
  const id = getRecordId(remote);
  const local = await transaction.readEntry(kind, id);
  const entry = local ? mergeEntry(context, kind, local, remote) : { record: remote, sync: SYNCED };
  if (entry === local) return;
  const isRemoved = entry.sync.status === 'synced' && isTombstone(entry.record);
  await transaction.writeEntry(kind, id, isRemoved ? null : entry);

  if (isRemoved && local && 'components' in local.record) context.onCircuitDeleted(local.record);
  // A copy precedes its original in a pull, so a device that pulls both for the first time reports nothing.
  if (!local && remote.conflictOf && (await transaction.readEntry(kind, remote.conflictOf))) {
    const { title, name } = getRecordContent(remote);
    context.onConflictCopy({ kind, title: String(title ?? name) });
  }
}

export function isSameEdit(record: VersionedRecord, other: VersionedRecord): boolean {
  return (
    getRecordTimestamp(record) === getRecordTimestamp(other) &&
    isDeepEqual(getRecordContent(record), getRecordContent(other))
  );
}

/** Returns `local` itself if it needs no change. */
function mergeEntry(context: WriteContext, kind: RecordKind, local: Entry, remote: VersionedRecord): Entry {
  const remoteEntry = { ...local, record: remote, sync: SYNCED };
  if (isSameEdit(local.record, remote) && includesVersion(remote, local.record)) {
    if (getVersionKey(local.record) !== getVersionKey(remote)) return remoteEntry;
    // Only the status changes, to a shorter one, so a full device can store it.
    return local.sync.status === 'synced' ? local : { ...local, sync: SYNCED };
  }
  if (kind === 'submissions') return remoteEntry;
  if (kind === 'progress') return mergeProgress(context, local, remote) ?? remoteEntry;

  if (!hasUnknownBase(local)) {
    if (includesVersion(remote, local.record)) return remoteEntry;
    if (includesVersion(local.record, remote)) return enqueueEntry(local);
  }
  const concurrent = hasKnownBase(local.record) ? enqueueEntry(local) : createRootEntry(local.record);
  // The server resolves concurrent circuits and layouts when this version is pushed.
  return kind === 'work' ? mergeConcurrentWork(context, concurrent, remote) : concurrent;
}

/** The server lacks a synced version only after the restore of a backup. */
function enqueueEntry(entry: Entry): Entry {
  return entry.sync.status === 'synced' ? { ...entry, sync: PENDING } : entry;
}

function mergeProgress(context: WriteContext, local: Entry, remote: VersionedRecord): Entry | undefined {
  const progress = progressSchema.parse(local.record);
  const remoteProgress = progressSchema.safeParse(remote).data;
  if (!remoteProgress || !isFurtherProgress(progress, remoteProgress)) return undefined;
  if (progress.updatedAt > remoteProgress.updatedAt) return enqueueEntry(local);
  return { record: { ...progress, updatedAt: createTimestamp(context, remote) }, sync: PENDING };
}

function mergeConcurrentWork(context: WriteContext, local: Entry, remote: VersionedRecord): Entry {
  const work = selectWork(workSchema.parse(local.record), workSchema.parse(remote));
  const newer = getRecordTimestamp(local.record) > getRecordTimestamp(remote) ? local.record : remote;
  // A merge is not an edit: with the current time it would outrank a later edit on a third device.
  const updatedAt = createTimestamp({ getTimeMs: () => 0 }, newer);
  const entry = createEditedEntry(context, { ...work, updatedAt }, local);
  return { ...entry, record: { ...entry.record, versionVector: mergeVersionVectors([entry.record, remote]) } };
}
