import type { RecordKind } from '@blinkbench/contracts/records';
import { z } from 'zod';
import { getEntrySection, type Section, type StorageAddress } from './storage-keys';
import { extractDocumentText, parseDocument, parseEntry, type RecordEntry } from './stored-formats';
import { isWorkPath } from './work-rules';

export type EntryMaps = { [Kind in RecordKind]: ReadonlyMap<string, RecordEntry<Kind>> };

export interface PartitionState {
  entries: EntryMaps;
  /** Serialised documents by `collection/id`. The collection's schema parses one when it is read. */
  documents: ReadonlyMap<string, string>;
  /** `section/id` of each stored value that this version cannot read. Such values stay in storage. */
  unreadablePaths: ReadonlySet<string>;
}

/** Maps a document to its next value. Undefined represents a document that does not exist. */
export type DocumentUpdate<Value> = (value: Value | undefined) => Value | undefined;

/** A document as this instance of the app has edited it: `value` is `baseText` with `updates` applied. */
export interface WorkingCopy<Value> {
  baseText: string | null;
  updates: DocumentUpdate<Value>[];
  value: Value | undefined;
}

/** A key's value, or null if the key was removed. */
export interface StoredValue extends StorageAddress {
  text: string | null;
}

export const EMPTY_PARTITION_STATE: PartitionState = {
  entries: { progress: new Map(), circuits: new Map(), submissions: new Map(), layouts: new Map(), work: new Map() },
  documents: new Map(),
  unreadablePaths: new Set(),
};

const anyValueSchema = z.unknown();

/** Returns `state` with `values` parsed into it. A section that `values` does not touch keeps its identity. */
export function applyStoredValues(state: PartitionState, values: StoredValue[]): PartitionState {
  const unreadablePaths = new Set(state.unreadablePaths);

  /** `parse` returns undefined for an unreadable value, and null for one that counts as removed. */
  function updateSection<Value>(
    section: Section,
    current: ReadonlyMap<string, Value>,
    parse: (id: string, text: string) => Value | null | undefined,
    hasId: (id: string) => boolean = () => true,
  ): ReadonlyMap<string, Value> {
    const sectionValues = values.filter((value) => value.section === section && hasId(value.id));
    if (sectionValues.length === 0) return current;
    const updated = new Map(current);
    for (const { id, text } of sectionValues) {
      const parsed = text === null ? null : parse(id, text);
      if (parsed === undefined || parsed === null) updated.delete(id);
      else updated.set(id, parsed);
      if (parsed === undefined) unreadablePaths.add(`${section}/${id}`);
      else unreadablePaths.delete(`${section}/${id}`);
    }
    return updated;
  }

  function updateEntries<Kind extends RecordKind>(kind: Kind): ReadonlyMap<string, RecordEntry<Kind>> {
    return updateSection(
      getEntrySection(kind),
      state.entries[kind],
      (id, text) => parseEntry(kind, id, text),
      kind === 'work' ? isWorkPath : undefined,
    );
  }

  return {
    entries: {
      progress: updateEntries('progress'),
      circuits: updateEntries('circuits'),
      submissions: updateEntries('submissions'),
      layouts: updateEntries('layouts'),
      work: updateEntries('work'),
    },
    documents: updateSection('documents', state.documents, (path, storedText) => {
      const text = extractDocumentText(path, storedText);
      return text !== null && parseDocument(anyValueSchema, text) === undefined ? undefined : text;
    }),
    unreadablePaths,
  };
}
