import type { z } from 'zod';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { parseCachedDocument } from './records/document-cache';
import { parseBeforeSave } from './records/save-error';
import { serializeDocument } from './records/stored-formats';

/**
 * A named set of values that belong to the current user but never sync, such as drafts. They move with the guest merge
 * and are deleted with the account. `name` is part of the storage key: it has no slash, and never changes.
 */
export interface DocumentCollection<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export function getDocumentPath(collection: DocumentCollection<unknown>, id: string): string {
  return `${collection.name}/${id}`;
}

/** Parses the current user's document at `path`. One that the collection's schema refuses is reported as unreadable. */
export function parseStoredDocument<Value>(
  collection: DocumentCollection<Value>,
  path: string,
  text: string,
): Value | undefined {
  const value = parseCachedDocument(collection.schema, path, text);
  if (value === undefined) void useSessionStore.getState().partition.markDocumentUnreadable(path, text);
  return value;
}

export function getDocument<Value>(collection: DocumentCollection<Value>, id: string): Value | undefined {
  const path = getDocumentPath(collection, id);
  const text = useSessionStore.getState().partition.store.getState().documents.get(path);
  return text === undefined ? undefined : parseStoredDocument(collection, path, text);
}

/** Rejects with a SaveError if `value` could not be stored. */
export async function saveDocument<Value>(
  collection: DocumentCollection<Value>,
  id: string,
  value: NoInfer<Value>,
): Promise<void> {
  await writeDocument(collection, id, serializeDocument(parseBeforeSave(collection.schema, value)));
}

export function deleteDocument(collection: DocumentCollection<unknown>, id: string): Promise<void> {
  return writeDocument(collection, id, null);
}

function writeDocument(collection: DocumentCollection<unknown>, id: string, text: string | null): Promise<void> {
  const { partition } = useSessionStore.getState();
  const path = getDocumentPath(collection, id);
  return partition.runTransaction((transaction) => transaction.writeDocument(collection.schema, path, text));
}
