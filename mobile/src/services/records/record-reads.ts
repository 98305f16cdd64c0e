import { getRecordTimestamp, type RecordHeader, type Tombstone } from '@blinkbench/contracts/records';
import { getLiveRecord, type Entry } from './stored-formats';

/** Returns the records that are not deleted, newest first. */
export function listLiveRecords<Value extends RecordHeader>(
  entries: ReadonlyMap<string, Entry<Value | Tombstone>>,
): Value[] {
  return Array.from(entries.values(), (entry) => getLiveRecord(entry))
    .filter((record) => record !== undefined)
    .sort((first, second) => compareText(getRecordTimestamp(second), getRecordTimestamp(first)));
}

/** Compares by code unit. `localeCompare` is far slower on Hermes, where it calls the platform's collator. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
