import {
  RECORD_SCHEMAS,
  getRecordContent,
  hasAllKeys,
  isTombstone,
  parseJson,
  tombstoneSchema,
  versionFieldsSchema,
  type RecordByKind,
  type RecordHeader,
  type RecordKind,
  type Tombstone,
  type VersionFields,
} from '@blinkbench/contracts/records';
import { z } from 'zod';
import { isWorkPath } from './work-rules';

const STORAGE_FORMAT_VERSION = 1;

const syncStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('synced') }),
  z.object({ status: z.literal('pending') }),
  z.object({ status: z.literal('failed'), errorCode: z.string(), field: z.string().optional() }),
]);
export type SyncState = z.infer<typeof syncStateSchema>;

export const PENDING: SyncState = { status: 'pending' };
export const SYNCED: SyncState = { status: 'synced' };

export interface Entry<Value extends RecordHeader = RecordHeader> {
  record: Value & VersionFields;
  sync: SyncState;
  /** This device's key in the record's version vector. It ends with the entry, so an edit never claims a lost version. */
  writerId?: string;
}
export type RecordEntry<Kind extends RecordKind> = Entry<RecordByKind[Kind] | Tombstone>;

const formatVersionSchema = z.literal(STORAGE_FORMAT_VERSION);
const entrySchema = z.object({
  formatVersion: formatVersionSchema,
  record: z.looseObject({}),
  sync: syncStateSchema,
  writerId: z.string().optional(),
});
const documentSchema = z.object({ formatVersion: formatVersionSchema, value: z.unknown() });

export function serializeEntry({ record, sync, writerId }: Entry): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, record, sync, writerId });
}

/** Returns undefined if `record` is invalid, or has a field of a newer app, which an edit here would drop. */
function parseRecord<Kind extends RecordKind>(kind: Kind, record: object): RecordByKind[Kind] | Tombstone | undefined {
  if (isTombstone(record)) return tombstoneSchema.safeParse(record).data;
  const parsed = RECORD_SCHEMAS[kind].safeParse(record).data;
  return hasAllKeys(parsed, getRecordContent(record)) ? parsed : undefined;
}

/** Releases up to 0.2.0 stored work as a plain document, with no timestamp. */
function convertDocumentToEntry(id: string, json: unknown): z.infer<typeof entrySchema> | undefined {
  const document = isWorkPath(id) ? documentSchema.safeParse(json).data : undefined;
  if (document?.value === undefined) return undefined;
  return { ...document, record: { id, value: document.value, updatedAt: new Date(0).toISOString() }, sync: PENDING };
}

/** Returns undefined if `text` is corrupt or was written in a newer format. */
export function parseEntry<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  text: string,
): RecordEntry<Kind> | undefined {
  const json = parseJson(text);
  const entry = entrySchema.safeParse(json).data ?? convertDocumentToEntry(id, json);
  const record = entry && parseRecord(kind, entry.record);
  const versionFields = versionFieldsSchema.safeParse(entry?.record).data;
  return entry && record && { record: { ...record, ...versionFields }, sync: entry.sync, writerId: entry.writerId };
}

/** Returns the document in the stored `text` without the sync state of a `work` entry, or null if that work was reset. */
export function extractDocumentText(path: string, text: string | null): string | null {
  const work = text !== null && isWorkPath(path) && getLiveRecord(parseEntry('work', path, text));
  if (!work) return text;
  return work.value === null ? null : serializeDocument(work.value);
}

export function serializeDocument(value: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value });
}

/** Returns undefined if `text` is corrupt, was written in a newer format or does not match `schema`. */
export function parseDocument<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  const document = documentSchema.safeParse(parseJson(text)).data;
  return document && schema.safeParse(document.value).data;
}

/** Returns the entry's record, or undefined for a tombstone. */
export function getLiveRecord<Value extends RecordHeader>(entry?: Entry<Value | Tombstone>): Value | undefined {
  return entry && !isTombstone(entry.record) ? entry.record : undefined;
}
