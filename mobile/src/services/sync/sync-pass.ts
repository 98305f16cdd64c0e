import { RECORD_KINDS, getRecordId, getRecordTimestamp, type RecordKind } from '@blinkbench/contracts/records';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import { RequestError } from '../api/request-error';
import { pullRecords, pushRecord } from '../api/sync-api';
import { listEntriesByStatus } from '../records/record-reads';
import type { WriteContext } from '../records/record-writes';
import { SaveError } from '../records/save-error';
import { PENDING, parseDocument, serializeDocument, type SyncState } from '../records/stored-formats';
import { reconcileRecord } from './reconcile';

interface SyncContext extends WriteContext {
  apiClient: AxiosInstance;
  onRecordRefused(): void;
}

const cursorSchema = z.string();

/** Pulls and then pushes each of `kinds`. Rejects at the first failure that a later pass may overcome. */
export async function runSyncPass(context: SyncContext, kinds: readonly RecordKind[] = RECORD_KINDS): Promise<void> {
  let saveError: SaveError | undefined;
  for (const kind of kinds) {
    try {
      await pullKind(context, kind);
    } catch (error) {
      // A full device must still upload its own work.
      if (!(error instanceof SaveError)) throw error;
      saveError = error;
    }
    for (const { record } of listEntriesByStatus(context.partition.store.getState().entries, 'pending', [kind])) {
      await pushEntry(context, kind, getRecordId(record));
    }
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

async function pullKind(context: SyncContext, kind: RecordKind): Promise<void> {
  const { partition, apiClient } = context;
  const cursorAddress = { section: 'cursors', id: kind } as const;
  for (let hasMore = true; hasMore;) {
    const cursorText = await partition.runTransaction((transaction) => transaction.readText(cursorAddress));
    const page = await pullRecords(apiClient, kind, parseDocument(cursorSchema, cursorText ?? ''));
    hasMore = await partition.runTransaction(async (transaction) => {
      // Another browser tab has pulled meanwhile, so this page may be stale.
      if ((await transaction.readText(cursorAddress)) !== cursorText) return true;
      for (const record of page.records) await reconcileRecord(context, transaction, kind, record);
      await transaction.writeText(cursorAddress, serializeDocument(page.cursor));
      return page.hasMore;
    });
  }
}

async function pushEntry(context: SyncContext, kind: RecordKind, id: string): Promise<void> {
  const { partition, apiClient } = context;
  const sent = await partition.runTransaction((transaction) => transaction.readEntry(kind, id));
  if (sent?.sync.status !== 'pending') return;
  const outcome = await pushRecord(apiClient, kind, sent.record).catch((error: unknown) => {
    if (error instanceof RequestError && error.reason === 'refused') return error;
    throw error;
  });
  // The record is read again, since it may have been edited or removed while the request was in flight.
  await partition.runTransaction(async (transaction) => {
    const current = await transaction.readEntry(kind, id);
    if (!current) return;
    if (!(outcome instanceof RequestError)) return reconcileRecord(context, transaction, kind, outcome);
    if (getRecordTimestamp(current.record) !== getRecordTimestamp(sent.record)) return;
    await transaction.writeEntry(kind, id, { record: current.record, sync: createFailedState(outcome) });
    context.onRecordRefused();
  });
}

function createFailedState({ reply, status }: RequestError): SyncState {
  return { status: 'failed', errorCode: reply?.code ?? `http-${status}`, field: reply?.field };
}
