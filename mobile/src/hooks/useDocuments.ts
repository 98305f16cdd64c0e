import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  getDocumentPath,
  parseStoredDocument,
  type DocumentCollection,
} from '@blinkbench/mobile/src/services/documents.service';
import { usePartitionState } from './useRecords';

export function useDocument<Value>(collection: DocumentCollection<Value>, id: string): Value | undefined {
  const path = getDocumentPath(collection, id);
  const text = usePartitionState((state) => state.documents.get(path));
  return useMemo(
    () => (text === undefined ? undefined : parseStoredDocument(collection, path, text)),
    [collection, path, text],
  );
}

export function useDocuments<Value>(collection: DocumentCollection<Value>): { id: string; value: Value }[] {
  const prefix = getDocumentPath(collection, '');
  const textByPath = usePartitionState(
    useShallow((state) => Object.fromEntries([...state.documents].filter(([path]) => path.startsWith(prefix)))),
  );
  return useMemo(
    () =>
      Object.entries(textByPath).flatMap(([path, text]) => {
        const value = parseStoredDocument(collection, path, text);
        return value === undefined ? [] : [{ id: path.slice(prefix.length), value }];
      }),
    [collection, prefix, textByPath],
  );
}
