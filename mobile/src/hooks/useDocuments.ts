import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getDocumentReference, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import {
  parseDocumentText,
  readDocument,
  subscribeToDocument,
  type DocumentChange,
  type DocumentReference,
} from '@blinkbench/mobile/src/services/records/documents';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { usePartitionState } from './useRecords';

function useDocumentReference<Value>(collection: DocumentCollection<Value>, id: string): DocumentReference<Value> {
  const partition = useSessionStore((session) => session.partition);
  return getDocumentReference(collection, id, partition);
}

/** Returns the document, and follows its changes in this browser tab and in others. */
export function useDocument<Value>(collection: DocumentCollection<Value>, id: string): Value | undefined {
  const reference = useDocumentReference(collection, id);
  const subscribe = (listener: () => void): (() => void) => subscribeToDocument(reference, listener);
  return useSyncExternalStore(subscribe, () => readDocument(reference));
}

/**
 * Counts the changes that other browser tabs make to the document, or to its `field`. An editor that reads its value
 * only once takes this as its `key`, so that its next edit starts from the other tab's version.
 */
export function useExternalRevision<Value>(
  collection: DocumentCollection<Value>,
  id: string,
  field?: keyof Value,
): number {
  const reference = useDocumentReference(collection, id);
  const [revision, setRevision] = useState(0);
  const handleChange = useEffectEvent(({ value, previousValue, isExternal }: DocumentChange<Value>) => {
    if (!isExternal) return;
    const isEqual = field ? isDeepEqual(value?.[field], previousValue?.[field]) : isDeepEqual(value, previousValue);
    if (!isEqual) setRevision((previousRevision) => previousRevision + 1);
  });
  useEffect(() => subscribeToDocument(reference, (change) => handleChange(change)), [reference]);
  return revision;
}

/** Lists the collection as it is in storage, without the edits whose write is still deferred. */
export function useDocuments<Value>(collection: DocumentCollection<Value>): { id: string; value: Value }[] {
  const { partition, path: prefix } = useDocumentReference(collection, '');
  const textByPath = usePartitionState(
    useShallow((state) => Object.fromEntries([...state.documents].filter(([path]) => path.startsWith(prefix)))),
  );
  return Object.entries(textByPath).flatMap(([path, text]) => {
    const value = parseDocumentText({ partition, schema: collection.schema, path }, text);
    return value === undefined ? [] : [{ id: path.slice(prefix.length), value }];
  });
}
