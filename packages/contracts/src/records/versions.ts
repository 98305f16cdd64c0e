import { z } from 'zod';
import { timestampSchema, uuidSchema } from './primitives';
import { getRecordId, getRecordTimestamp, type RecordHeader } from './record-kind';

const MAX_WRITER_COUNT = 100;
/** Represents every client that sends no vector, so the versions of those clients are ordered by timestamp alone. */
const ANONYMOUS_WRITER_ID = 'anonymous';

/** By writer id, the `updatedAt` of that writer's latest edit that a version accounts for. */
const versionVectorSchema = z
  .record(z.string().regex(/^(?:[0-9a-f]{1,32}|anonymous)$/), timestampSchema)
  .refine((vector) => Object.keys(vector).length <= MAX_WRITER_COUNT, {
    error: `Expected at most ${MAX_WRITER_COUNT} writers`,
  });
export type VersionVector = z.infer<typeof versionVectorSchema>;

export const versionFieldsSchema = z.object({
  versionVector: versionVectorSchema.optional(),
  /** On a conflict copy that has not been edited, the id of the record that it was a version of. */
  conflictOf: uuidSchema.optional(),
});
export type VersionFields = z.infer<typeof versionFieldsSchema>;
export type VersionedRecord = RecordHeader & VersionFields;

const METADATA_KEYS = new Set(['id', 'ownerId', 'userId', 'updatedAt', 'deleted', 'versionVector', 'conflictOf']);

/** Returns every field, known to this release or not, except those that identify the record and its version. */
export function getRecordContent(record: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !METADATA_KEYS.has(key)));
}

/** Returns whether the client that made this version stated which versions it started from. */
export function hasKnownBase(record: VersionedRecord): boolean {
  return Object.entries(record.versionVector ?? {}).some(
    ([writerId, timestamp]) => writerId !== ANONYMOUS_WRITER_ID && timestamp === getRecordTimestamp(record),
  );
}

function getVersionVector(record: VersionedRecord): VersionVector {
  return {
    ...record.versionVector,
    ...(!hasKnownBase(record) && { [ANONYMOUS_WRITER_ID]: getRecordTimestamp(record) }),
  };
}

/** Returns whether `other` is the same version as `record`, or one that `record` supersedes. */
export function includesVersion(record: VersionedRecord, other: VersionedRecord): boolean {
  const vector = getVersionVector(record);
  return Object.entries(getVersionVector(other)).every(
    ([writerId, timestamp]) => timestamp <= (vector[writerId] ?? ''),
  );
}

/** Past `MAX_WRITER_COUNT` the oldest writers are dropped, which can cause a redundant copy but no loss. */
export function mergeVersionVectors(records: VersionedRecord[]): VersionVector {
  const compareTimes = (first: [string, string], second: [string, string]): number =>
    Date.parse(first[1]) - Date.parse(second[1]);
  const edits = records.flatMap((record) => Object.entries(getVersionVector(record)));
  return Object.fromEntries([...new Map(edits.sort(compareTimes))].sort(compareTimes).slice(-MAX_WRITER_COUNT));
}

/** Returns text that is equal for two records only if they are the same version of the same record. */
export function getVersionKey(record: VersionedRecord): string {
  return `${getRecordId(record)} ${Object.entries(getVersionVector(record)).sort().join()}`;
}

/** 32-bit FNV-1a. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return hash;
}

/** Combines the versions of `records` by XOR, so their order does not matter. */
export function computeChecksum(records: VersionedRecord[]): number {
  return records.reduce((checksum, record) => checksum ^ hashText(getVersionKey(record)), 0);
}
