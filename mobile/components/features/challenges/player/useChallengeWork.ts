import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { circuitContentSchema, timestampSchema, type CircuitContent } from '@blinkbench/contracts/records';
import {
  deleteDocument,
  getDocument,
  saveDocument,
  type DocumentCollection,
} from '@blinkbench/mobile/src/services/documents.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { useState } from 'react';
import { z } from 'zod';

const workSchema = z.object({ circuit: circuitContentSchema, attemptStartedAt: timestampSchema.nullable() });

/** A document's id is its challenge's. */
const CHALLENGE_WORK: DocumentCollection<z.infer<typeof workSchema>> = { name: 'challenge-work', schema: workSchema };

export interface ChallengeWork {
  circuit: CircuitContent;
  isEdited: boolean;
  editCircuit: (changes: Partial<CircuitContent>) => void;
  resetCircuit: () => void;
}

/** Holds the learner's circuit, and stores each edit at once. Work from another competition attempt is not loaded. */
export function useChallengeWork({ id, starter }: CircuitChallenge, attemptStartedAt: string | null): ChallengeWork {
  const [editedCircuit, setEditedCircuit] = useState(() => {
    const work = getDocument(CHALLENGE_WORK, id);
    return work?.attemptStartedAt === attemptStartedAt ? work.circuit : undefined;
  });

  return {
    circuit: editedCircuit ?? starter,
    isEdited: editedCircuit !== undefined,
    editCircuit: (changes) => {
      const circuit = { ...starter, ...changes };
      setEditedCircuit(circuit);
      saveDocument(CHALLENGE_WORK, id, { circuit, attemptStartedAt }).catch(showSaveError);
    },
    resetCircuit: () => {
      setEditedCircuit(undefined);
      deleteDocument(CHALLENGE_WORK, id).catch(showSaveError);
    },
  };
}
