import type { z } from 'zod';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { deferWrite } from './deferred-writes';
import {
  applyDocumentUpdate,
  readDocument,
  writeDocument,
  writeDocumentUpdates,
  type DocumentReference,
} from './records/documents';
import type { DocumentUpdate } from './records/partition-state';
import { showSaveError } from './records/show-save-error';
import { isStorageFullError, writeWithRetry } from './write-retries';

/**
 * A named set of values that belong to the current user. They stay on the device, unless `records/work-rules.ts` lists
 * the collection. `name` is part of the storage key: it has no slash, and never changes.
 */
export interface DocumentCollection<Value> {
  name: string;
  schema: z.ZodType<Value>;
}

export function getDocumentReference<Value>(
  { name, schema }: DocumentCollection<Value>,
  id: string,
  partition = useSessionStore.getState().partition,
): DocumentReference<Value> {
  return { partition, schema, path: `${name}/${id}` };
}

export function getDocument<Value>(collection: DocumentCollection<Value>, id: string): Value | undefined {
  return readDocument(getDocumentReference(collection, id));
}

export function listDocuments<Value>(collection: DocumentCollection<Value>): Value[] {
  const { partition, path: prefix } = getDocumentReference(collection, '');
  return [...partition.store.getState().documents.keys()]
    .filter((path) => path.startsWith(prefix))
    .flatMap((path) => getDocument(collection, path.slice(prefix.length)) ?? []);
}

/**
 * Changes a document that is open in an editor. `getDocument` and `useDocument` return the result at once, the write is
 * deferred, and a failure shows a toast and is retried. `update` must be pure, since it runs again if another browser
 * tab or device writes first.
 */
export function editDocument<Value>(
  collection: DocumentCollection<Value>,
  id: string,
  update: DocumentUpdate<NoInfer<Value>>,
): void {
  const reference = getDocumentReference(collection, id);
  applyDocumentUpdate(reference, update);
  const key = `${reference.partition.ownerId}/${reference.path}`;
  deferWrite(key, () => writeWithRetry(key, () => writeDocumentUpdates(reference)).catch(reportFailedEdit));
}

function reportFailedEdit(error: unknown): void {
  if (isStorageFullError(error)) showToast({ tone: 'danger', message: i18n.t('account:waitingForSpace') });
  else showSaveError(error);
}

/** Rejects with a SaveError if `value` could not be stored. */
export function saveDocument<Value>(
  collection: DocumentCollection<Value>,
  id: string,
  value: NoInfer<Value>,
): Promise<void> {
  return writeDocument(getDocumentReference(collection, id), value);
}

export function deleteDocument(collection: DocumentCollection<unknown>, id: string): Promise<void> {
  return writeDocument(getDocumentReference(collection, id), undefined);
}
