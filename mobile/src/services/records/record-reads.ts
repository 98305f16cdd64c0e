import {
  RECORD_KINDS,
  getRecordTimestamp,
  type RecordHeader,
  type RecordKind,
  type Tombstone,
} from '@blinkbench/contracts/records';
import type { EntryMaps } from './partition-state';
import { getLiveRecord, type Entry, type RecordEntry, type SyncState } from './stored-formats';

export type KindedEntry = RecordEntry<RecordKind> & { kind: RecordKind };

/** Returns the records that are not deleted, newest first. */
export function listLiveRecords<Value extends RecordHeader>(
  entries: ReadonlyMap<string, Entry<Value | Tombstone>>,
): Value[] {
  return Array.from(entries.values(), (entry) => getLiveRecord(entry))
    .filter((record) => record !== undefined)
    .sort((first, second) => compareText(getRecordTimestamp(second), getRecordTimestamp(first)));
}

/** The `pending` entries are the sync queue. */
export function listEntriesByStatus(
  entries: EntryMaps,
  status: SyncState['status'],
  kinds: readonly RecordKind[] = RECORD_KINDS,
): KindedEntry[] {
  return kinds.flatMap((kind) =>
    [...entries[kind].values()].filter((entry) => entry.sync.status === status).map((entry) => ({ ...entry, kind })),
  );
}

/** Compares by code unit. `localeCompare` is far slower on Hermes, where it calls the platform's collator. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
