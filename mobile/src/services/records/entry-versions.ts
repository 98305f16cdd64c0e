import {
  getRecordTimestamp,
  hashText,
  hasKnownBase,
  mergeVersionVectors,
  type RecordHeader,
  type VersionedRecord,
} from '@blinkbench/contracts/records';
import { PENDING, type Entry } from './stored-formats';

/** What stamping a version needs from the platform. */
export interface VersionContext {
  getTimeMs(): number;
  createId(): string;
}

const WRITER_ID_LENGTH = 12;

/** Returns the current time, or 1 ms after `previous` if a wrong clock stamped that in the future. */
export function createTimestamp(context: Pick<VersionContext, 'getTimeMs'>, previous?: RecordHeader): string {
  const earliestMs = previous ? Date.parse(getRecordTimestamp(previous)) + 1 : 0;
  return new Date(Math.max(context.getTimeMs(), earliestMs)).toISOString();
}

/** Returns whether `entry` is an unsynced change with no version vector, as releases up to 0.2.0 stored them. */
export function hasUnknownBase({ record, sync }: Entry): boolean {
  return sync.status !== 'synced' && !hasKnownBase(record);
}

/** Returns a change of unknown base as a version that started from no other. Each call gives the same version. */
export function createRootEntry(record: VersionedRecord): Entry {
  const timestamp = getRecordTimestamp(record);
  const writerId = (hashText(JSON.stringify(record)) >>> 0).toString(16);
  return { record: { ...record, versionVector: { [writerId]: timestamp } }, sync: PENDING };
}

/** Returns the pending entry of `record`, with a version vector that descends from `previous`. */
export function createEditedEntry<Value extends RecordHeader>(
  context: VersionContext,
  record: Value,
  previous?: Entry,
): Entry<Value> {
  const writerId = previous?.writerId ?? context.createId().slice(-WRITER_ID_LENGTH);
  const edit: VersionedRecord = { ...record, versionVector: { [writerId]: getRecordTimestamp(record) } };
  const versionVector = mergeVersionVectors(previous && !hasUnknownBase(previous) ? [previous.record, edit] : [edit]);
  return { record: { ...record, versionVector }, sync: PENDING, writerId };
}
