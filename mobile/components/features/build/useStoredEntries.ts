import { useDocuments } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { DRAFTS } from '@blinkbench/mobile/src/services/drafts.service';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { sortEntries, type StoredEntry } from './list-entries';

interface StoredEntries {
  /** Newest first. */
  drafts: StoredEntry[];
  savedCircuits: StoredEntry[];
}

/** Returns the user's drafts and circuits. They hold still while the screen is covered, so that edits redraw no thumbnail. */
export function useStoredEntries(): StoredEntries {
  const circuits = useRecords('circuits');
  const drafts = useDocuments(DRAFTS);
  const isFocused = useIsFocused();
  const [snapshot, setSnapshot] = useState({ circuits, drafts });
  if (isFocused && (snapshot.circuits !== circuits || snapshot.drafts !== drafts)) setSnapshot({ circuits, drafts });

  return useMemo(
    () => ({
      drafts: sortEntries(
        snapshot.drafts.map(({ id, value }) => ({
          kind: 'draft',
          id,
          content: value.content,
          changedAt: value.editedAt,
        })),
        'newest',
      ),
      savedCircuits: snapshot.circuits.map((circuit) => ({
        kind: 'saved',
        id: circuit.id,
        content: circuit,
        changedAt: circuit.updatedAt,
      })),
    }),
    [snapshot],
  );
}
