import {
  RECORD_KINDS,
  computeChecksum,
  getRecordId,
  getVersionKey,
  type RecordKind,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { RequestError } from '../api/request-error';
import { pullRecords, pushRecord } from '../api/sync-api';
import { createRootEntry, hasUnknownBase } from '../records/entry-versions';
import { listEntriesByStatus } from '../records/record-reads';
import type { WriteContext } from '../records/record-writes';
import { SaveError } from '../records/save-error';
import { PENDING, parseDocument, serializeDocument, type Entry, type SyncState } from '../records/stored-formats';
import { isSameEdit, reconcileRecord, type ReconcileContext } from './reconcile';

interface SyncContext extends ReconcileContext {
  apiClient: AxiosInstance;
  /** The checksum difference that a full pull left, which refused and unreadable records cause. */
  checksumDifferences: Map<RecordKind, number>;
  onRecordRefused(): void;
}

interface PullResult {
  pulledIds: Set<string>;
  /** Zero if the server's records are exactly the device's synced ones. */
  checksumDifference: number;
}

const cursorSchema = z.string();

/** Pushes and pulls each of `kinds`. Rejects at the first failed request, or at the end if a local write failed. */
export async function runSyncPass(context: SyncContext, kinds: readonly RecordKind[] = RECORD_KINDS): Promise<void> {
  let saveError: SaveError | undefined;
  // A full device must still upload all its own work.
  function deferSaveError(error: unknown): undefined {
    if (!(error instanceof SaveError)) throw error;
    saveError = error;
  }

  for (const kind of kinds) {
    // The server cannot detect a conflict with a change that has no version vector, so the device looks for one first.
    const isBaseVerified =
      listEntries(context, kind, 'pending').some(hasUnknownBase) &&
      (await pullKind(context, kind).catch(deferSaveError)) !== undefined;
    for (const { record } of listEntries(context, kind, 'pending')) {
      const entry = await context.partition.runTransaction((transaction) =>
        transaction.readEntry(kind, getRecordId(record)),
      );
      if (entry?.sync.status !== 'pending') continue;
      const sent = hasUnknownBase(entry) && !isBaseVerified ? createRootEntry(entry.record) : entry;
      await pushVersion(context, kind, sent.record).catch(deferSaveError);
    }
    await pullAndVerifyKind(context, kind).catch(deferSaveError);
  }
  if (saveError) throw saveError;
}

/** Puts the records that the server refused back in the queue. */
export function requeueFailedEntries({ partition }: WriteContext): Promise<void> {
  return partition.runTransaction(async (transaction) => {
    for (const { kind, record } of listEntriesByStatus(partition.store.getState().entries, 'failed')) {
      const id = getRecordId(record);
      const entry = await transaction.readEntry(kind, id);
      if (entry) await transaction.writeEntry(kind, id, { ...entry, sync: PENDING });
    }
  });
}

function listEntries({ partition }: SyncContext, kind: RecordKind, status: SyncState['status']): Entry[] {
  return listEntriesByStatus(partition.store.getState().entries, status, [kind]);
}

/** If the checksums differ, as after a restored backup or a corrupt value, each side gets what only the other has. */
async function pullAndVerifyKind(context: SyncContext, kind: RecordKind): Promise<void> {
  const { checksumDifference } = await pullKind(context, kind);
  if (checksumDifference === 0) context.checksumDifferences.delete(kind);
  const expectedDifference = context.checksumDifferences.get(kind) ?? 0;
  if (checksumDifference === expectedDifference || listEntries(context, kind, 'pending').length > 0) return;

  await context.partition.runTransaction((transaction) =>
    transaction.writeText({ section: 'cursors', id: kind }, null),
  );
  // A copy that is fetched again is no new conflict.
  const { pulledIds } = await pullKind({ ...context, onConflictCopy() {} }, kind);
  const missingEntries = listEntries(context, kind, 'synced').filter(
    ({ record }) => !pulledIds.has(getRecordId(record)),
  );
  for (const { record } of [...missingEntries, ...listEntries(context, kind, 'pending')]) {
    await pushVersion(context, kind, record);
  }
  context.checksumDifferences.set(kind, (await pullKind(context, kind)).checksumDifference);
}

async function pullKind(context: SyncContext, kind: RecordKind): Promise<PullResult> {
  const { partition, apiClient } = context;
  const cursorAddress = { section: 'cursors', id: kind } as const;
  const pulledIds = new Set<string>();
  for (;;) {
    const cursorText = await partition.runTransaction((transaction) => transaction.readText(cursorAddress));
    const page = await pullRecords(apiClient, kind, parseDocument(cursorSchema, cursorText ?? ''));
    const hasMore = await partition.runTransaction(async (transaction) => {
      // Another browser tab has pulled meanwhile, so this page may be stale.
      if ((await transaction.readText(cursorAddress)) !== cursorText) return true;
      for (const record of page.records) {
        await reconcileRecord(context, transaction, kind, record);
        pulledIds.add(getRecordId(record));
      }
      await transaction.writeText(cursorAddress, serializeDocument(page.cursor));
      return page.hasMore;
    });
    if (hasMore) continue;
    const checksum = computeChecksum(listEntries(context, kind, 'synced').map(({ record }) => record));
    return { pulledIds, checksumDifference: checksum ^ (page.checksum ?? checksum) };
  }
}

async function pushVersion(context: SyncContext, kind: RecordKind, sent: VersionedRecord): Promise<void> {
  const id = getRecordId(sent);
  const outcome = await pushRecord(context.apiClient, kind, sent).catch((error: unknown) => {
    if (error instanceof RequestError && error.reason === 'refused') return error;
    throw error;
  });
  // The conflict copy of a losing version is fetched before the winner replaces that version.
  if (!(outcome instanceof RequestError) && getVersionKey(outcome) !== getVersionKey(sent)) {
    await pullKind(context, kind);
  }
  await context.partition.runTransaction(async (transaction) => {
    // The record may have been edited or removed while the request was in flight.
    const current = await transaction.readEntry(kind, id);
    if (!current || !isSameEdit(current.record, sent)) return;
    if (!(outcome instanceof RequestError)) return reconcileRecord(context, transaction, kind, outcome);
    await transaction.writeEntry(kind, id, { ...current, sync: createFailedState(outcome) });
    context.onRecordRefused();
  });
}

function createFailedState({ reply, status }: RequestError): SyncState {
  return { status: 'failed', errorCode: reply?.code ?? `http-${status}`, field: reply?.field };
}
