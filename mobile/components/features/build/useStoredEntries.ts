import { useDocuments } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { DRAFTS } from '@blinkbench/mobile/src/services/drafts.service';

import { sortEntries, type StoredEntry } from './list-entries';

interface StoredEntries {
  /** Newest first. */
  drafts: StoredEntry[];
  savedCircuits: StoredEntry[];
}

export function useStoredEntries(): StoredEntries {
  const circuits = useRecords('circuits');
  const drafts = useDocuments(DRAFTS);

  return {
    drafts: sortEntries(
      drafts.map(({ id, value }) => ({
        kind: 'draft',
        id,
        content: value.content,
        changedAt: value.editedAt,
      })),
      'newest',
    ),
    savedCircuits: circuits.map((circuit) => {
      const draft = drafts.find(({ id }) => id === circuit.id)?.value;
      const { id, updatedAt } = circuit;
      return {
        kind: 'saved',
        id,
        content: draft?.content ?? circuit,
        changedAt: updatedAt,
        hasDraft: draft !== undefined,
        isConflictCopy: 'conflictOf' in circuit && circuits.some((original) => original.id === circuit.conflictOf),
      };
    }),
  };
}
