import type { z } from 'zod';
import { parseCachedDocument } from './document-cache';
import type { Partition } from './partition';
import type { DocumentUpdate, WorkingCopy } from './partition-state';
import { parseBeforeSave } from './save-error';
import { extractDocumentText, serializeDocument } from './stored-formats';

/** One document of one partition. `path` is `COLLECTION/ID`. */
export interface DocumentReference<Value> {
  partition: Partition;
  schema: z.ZodType<Value>;
  path: string;
}

/** Parses `text`. A document that the schema refuses is reported as unreadable. */
export function parseDocumentText<Value>(
  { partition, schema, path }: DocumentReference<Value>,
  text: string | null,
): Value | undefined {
  if (text === null) return undefined;
  const value = parseCachedDocument(schema, path, text);
  if (value === undefined) void partition.markDocumentUnreadable(path, text);
  return value;
}

/** Returns the document with the updates that are not written yet. The value keeps its identity until it changes. */
export function readDocument<Value>(reference: DocumentReference<Value>): Value | undefined {
  const workingCopy = getWorkingCopy(reference);
  return workingCopy ? workingCopy.value : parseDocumentText(reference, getLoadedText(reference));
}

/** Replaces the document and its unwritten updates with `value`, or deletes it if `value` is undefined. */
export async function writeDocument<Value>(
  reference: DocumentReference<Value>,
  value: Value | undefined,
): Promise<void> {
  const { partition, schema, path } = reference;
  const text = serializeValue(schema, value);
  const replacedCopy = getWorkingCopy(reference);
  await partition.runTransaction(async (transaction) => {
    await transaction.writeDocument(schema, path, text);
    if (replacedCopy && replacedCopy === getWorkingCopy(reference)) setWorkingCopy(reference, undefined);
  });
}

/** Applies `update` in memory. `writeDocumentUpdates` stores it. */
export function applyDocumentUpdate<Value>(reference: DocumentReference<Value>, update: DocumentUpdate<Value>): void {
  const { baseText, updates } = getWorkingCopy(reference) ?? { baseText: getLoadedText(reference), updates: [] };
  setWorkingCopy(reference, { baseText, updates: [...updates, update], value: update(readDocument(reference)) });
}

/**
 * Stores the unwritten updates. If another browser tab has written the document meanwhile, they are applied again to its
 * version. After a failure they stay in memory for the next call.
 */
export function writeDocumentUpdates<Value>(reference: DocumentReference<Value>): Promise<void> {
  const { partition, schema, path } = reference;
  return partition.runTransaction(async (transaction) => {
    const workingCopy = getWorkingCopy(reference);
    if (!workingCopy?.updates.length) return;
    const storedText = extractDocumentText(path, await transaction.readText({ section: 'documents', id: path }));
    const isStale = storedText !== workingCopy.baseText;
    const value = isStale
      ? applyUpdates(parseDocumentText(reference, storedText), workingCopy.updates)
      : workingCopy.value;
    const text = serializeValue(schema, value);
    await transaction.writeDocument(schema, path, text);

    const latestCopy = getWorkingCopy(reference) ?? workingCopy;
    const updates = latestCopy.updates.slice(workingCopy.updates.length);
    setWorkingCopy(reference, {
      baseText: text,
      updates,
      value: isStale ? applyUpdates(value, updates) : latestCopy.value,
    });
  });
}

export interface DocumentChange<Value> {
  value: Value | undefined;
  previousValue: Value | undefined;
  /** False if the change is an `applyDocumentUpdate` of this instance of the app. */
  isExternal: boolean;
}

/** Calls `listener` after each change of what `readDocument` returns. Returns the function that unsubscribes. */
export function subscribeToDocument<Value>(
  reference: DocumentReference<Value>,
  listener: (change: DocumentChange<Value>) => void,
): () => void {
  const { partition, path } = reference;
  let value = readDocument(reference);
  function notifyIfChanged(isExternal: boolean): void {
    const previousValue = value;
    value = readDocument(reference);
    if (value !== previousValue) listener({ value, previousValue, isExternal });
  }
  const unsubscribeFromStorage = partition.store.subscribe(() => notifyIfChanged(true));
  const unsubscribeFromUpdates = partition.workingCopies.subscribe((copies, previousCopies) =>
    notifyIfChanged((copies[path]?.updates.length ?? 0) <= (previousCopies[path]?.updates.length ?? 0)),
  );
  return () => {
    unsubscribeFromStorage();
    unsubscribeFromUpdates();
  };
}

function getLoadedText({ partition, path }: DocumentReference<unknown>): string | null {
  return partition.store.getState().documents.get(path) ?? null;
}

/** A working copy with no unwritten updates is valid only until the stored text changes. */
function getWorkingCopy<Value>(reference: DocumentReference<Value>): WorkingCopy<Value> | undefined {
  const copy = reference.partition.workingCopies.getState()[reference.path] as WorkingCopy<Value> | undefined;
  return copy && (copy.updates.length > 0 || copy.baseText === getLoadedText(reference)) ? copy : undefined;
}

function setWorkingCopy<Value>(reference: DocumentReference<Value>, copy: WorkingCopy<Value> | undefined): void {
  reference.partition.workingCopies.setState({ [reference.path]: copy as WorkingCopy<unknown> | undefined });
}

function applyUpdates<Value>(value: Value | undefined, updates: DocumentUpdate<Value>[]): Value | undefined {
  return updates.reduce((result, update) => update(result), value);
}

function serializeValue<Value>(schema: z.ZodType<Value>, value: Value | undefined): string | null {
  return value === undefined ? null : serializeDocument(parseBeforeSave(schema, value));
}
