import {
  RECORD_SCHEMAS,
  isTombstone,
  parseJson,
  tombstoneSchema,
  type RecordByKind,
  type RecordHeader,
  type RecordKind,
  type Tombstone,
} from '@blinkbench/contracts/records';
import { z } from 'zod';

const STORAGE_FORMAT_VERSION = 1;

const syncStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('synced') }),
  // Progress that came from the guest is compared with the server's by how far it is, not by its timestamp.
  z.object({ status: z.literal('pending'), isFromGuest: z.boolean().optional() }),
  z.object({ status: z.literal('failed'), errorCode: z.string(), field: z.string().optional() }),
]);
export type SyncState = z.infer<typeof syncStateSchema>;

export const PENDING: SyncState = { status: 'pending' };
export const SYNCED: SyncState = { status: 'synced' };

export interface Entry<Value extends RecordHeader = RecordHeader> {
  record: Value;
  sync: SyncState;
}
export type RecordEntry<Kind extends RecordKind> = Entry<RecordByKind[Kind] | Tombstone>;

const formatVersionSchema = z.literal(STORAGE_FORMAT_VERSION);
const entrySchema = z.object({ formatVersion: formatVersionSchema, record: z.looseObject({}), sync: syncStateSchema });
const documentSchema = z.object({ formatVersion: formatVersionSchema, value: z.unknown() });

export function serializeEntry({ record, sync }: Entry): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, record, sync });
}

/** Returns undefined if `record` is neither a valid record of `kind` nor a tombstone. */
function parseRecord<Kind extends RecordKind>(kind: Kind, record: object): RecordByKind[Kind] | Tombstone | undefined {
  return isTombstone(record) ? tombstoneSchema.safeParse(record).data : RECORD_SCHEMAS[kind].safeParse(record).data;
}

/** Returns undefined if `text` is corrupt or was written in a newer format. */
export function parseEntry<Kind extends RecordKind>(kind: Kind, text: string): RecordEntry<Kind> | undefined {
  const entry = entrySchema.safeParse(parseJson(text)).data;
  const record = entry && parseRecord(kind, entry.record);
  return entry && record && { record, sync: entry.sync };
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
