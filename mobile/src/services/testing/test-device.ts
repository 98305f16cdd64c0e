import { randomUUID } from 'node:crypto';
import { appendToTitle, type Circuit, type RecordByKind, type RecordKind } from '@blinkbench/contracts/records';
import { Partition } from '../records/partition';
import { listEntriesByStatus, listLiveRecords } from '../records/record-reads';
import type { ConflictCopy } from '../records/record-writes';
import type { SyncState } from '../records/stored-formats';

class MemoryStorage {
  readonly values = new Map<string, string>();
  /** Once this reaches zero, every write that adds a key is rejected, as by a full localStorage. */
  freeKeyCount = Infinity;
  /** Rejects every write that adds a key or lengthens a value. */
  isFull = false;

  getAllKeys = async () => [...this.values.keys()];
  getItem = async (key: string) => this.values.get(key) ?? null;
  multiGet = async (keys: readonly string[]) =>
    keys.map((key): [string, string | null] => [key, this.values.get(key) ?? null]);
  multiRemove = async (keys: readonly string[]) => keys.forEach((key) => this.values.delete(key));
  setItem = async (key: string, value: string) => {
    if (!this.values.has(key) && this.freeKeyCount-- <= 0) throw new Error('QuotaExceededError');
    if (this.isFull && value.length > (this.values.get(key)?.length ?? 0)) throw new Error('QuotaExceededError');
    this.values.set(key, value);
  };
}

/** Starts the record layer on `storage`, as a launch of the app or a new browser tab does. */
export async function openTestDevice({ ownerId = 'user', storage = new MemoryStorage(), getTimeMs = Date.now } = {}) {
  const partition = new Partition(storage, ownerId, { getTimeMs, createId: randomUUID });
  await partition.load();
  const conflictCopies: ConflictCopy[] = [];
  return {
    storage,
    partition,
    conflictCopies,
    getTimeMs,
    createId: (): string => randomUUID(),
    formatCopyTitle: (title: string) => appendToTitle(title, ' (copy)'),
    onConflictCopy: (copy: ConflictCopy) => void conflictCopies.push(copy),
    listRecords: <Kind extends RecordKind>(kind: Kind) =>
      listLiveRecords<RecordByKind[Kind]>(partition.store.getState().entries[kind]),
    listCircuitTitles: () =>
      listLiveRecords<Circuit>(partition.store.getState().entries.circuits)
        .map(({ title }) => title)
        .sort(),
    listEntries: (status: SyncState['status']) => listEntriesByStatus(partition.store.getState().entries, status),
  };
}
