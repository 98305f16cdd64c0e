import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  appendToTitle,
  getRecordContent,
  getRecordId,
  getRecordTimestamp,
  getVersionKey,
  hasKnownBase,
  includesVersion,
  isTombstone,
  mergeVersionVectors,
  type RecordKind,
  type VersionedRecord,
} from '@blinkbench/contracts/records';

interface WriteResolution {
  /** The version to store under the record's id. */
  record: VersionedRecord;
  /** The losing version under an id of its own. It is stored first, unless that id is in use. */
  conflictCopy?: VersionedRecord;
}

/** Decides what a write of `incoming` stores. Returns undefined if `stored` stays as it is. */
export function resolveWrite(
  kind: RecordKind,
  stored: VersionedRecord | undefined,
  incoming: VersionedRecord,
  locale: string,
): WriteResolution | undefined {
  if (!stored) return { record: incoming };
  if (kind === 'submissions') return undefined;
  const isNewer = getRecordTimestamp(incoming) > getRecordTimestamp(stored);
  // A client that states no base keeps its own losing edit.
  if (!isNewer && (includesVersion(stored, incoming) || !hasKnownBase(incoming))) return undefined;
  if (!stored.versionVector && !incoming.versionVector) return { record: incoming };
  if (includesVersion(incoming, stored)) return { record: incoming };
  // Only the app can interpret work, so it merges the two versions and writes again.
  if (kind === 'work' && hasKnownBase(incoming)) return undefined;

  const [retained, superseded] = isNewer ? [incoming, stored] : [stored, incoming];
  const record = { ...retained, versionVector: mergeVersionVectors([retained, superseded]) };
  // Clients that state no base are assumed to have read each other's versions, and whatever they delete.
  const isPresumedSuperseded = !hasKnownBase(incoming) && (isTombstone(incoming) || !hasKnownBase(stored));
  const hasOwnContent =
    !isTombstone(superseded) && !isDeepStrictEqual(getRecordContent(superseded), getRecordContent(retained));
  if (kind === 'work' || isPresumedSuperseded || !hasOwnContent) return { record };
  return { record, conflictCopy: createConflictCopy(kind, superseded, locale) };
}

/** The id is a UUID of version 8 derived from the losing version, so that one version never gets two copies. */
function createConflictCopy(kind: RecordKind, superseded: VersionedRecord, locale: string): VersionedRecord {
  const id = hash('sha256', getVersionKey(superseded)).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
  const titleKey = kind === 'circuits' ? 'title' : 'name';
  const suffix = locale.startsWith('es') ? ' (copia)' : ' (copy)';
  const title = appendToTitle(String(getRecordContent(superseded)[titleKey]), suffix);
  return { ...superseded, id, [titleKey]: title, conflictOf: getRecordId(superseded) };
}

/** Returns a tombstone as `{ id, updatedAt, deleted }`, for a client that does not use version vectors. */
export function omitTombstoneVector(record: VersionedRecord): VersionedRecord {
  return isTombstone(record) ? { ...record, versionVector: undefined } : record;
}
