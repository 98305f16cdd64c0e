import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getDocumentPath, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { parseDocument } from '@blinkbench/mobile/src/services/records/stored-formats';
import { usePartitionState } from './useRecords';

export function useDocument<Value>(collection: DocumentCollection<Value>, id: string): Value | undefined {
  const text = usePartitionState((state) => state.documents.get(getDocumentPath(collection, id)));
  return useMemo(() => (text === undefined ? undefined : parseDocument(collection.schema, text)), [collection, text]);
}

export function useDocuments<Value>(collection: DocumentCollection<Value>): { id: string; value: Value }[] {
  const prefix = getDocumentPath(collection, '');
  const textByPath = usePartitionState(
    useShallow((state) => Object.fromEntries([...state.documents].filter(([path]) => path.startsWith(prefix)))),
  );
  return useMemo(
    () =>
      Object.entries(textByPath).flatMap(([path, text]) => {
        const value = parseDocument(collection.schema, text);
        return value === undefined ? [] : [{ id: path.slice(prefix.length), value }];
      }),
    [collection, prefix, textByPath],
  );
}
