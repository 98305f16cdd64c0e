import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { circuitContentSchema, timestampSchema, type CircuitContent } from '@blinkbench/contracts/records';
import { useDocument, useExternalRevision } from '@blinkbench/mobile/src/hooks/useDocuments';
import { editDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { z } from 'zod';

const workSchema = z.object({ circuit: circuitContentSchema, attemptStartedAt: timestampSchema.nullable() });

/** A document's id is its challenge's. */
const CHALLENGE_WORK: DocumentCollection<z.infer<typeof workSchema>> = { name: 'challenge-work', schema: workSchema };

export interface ChallengeWork {
  circuit: CircuitContent;
  isEdited: boolean;
  /** Increments when another browser tab changes `circuit`. */
  externalRevision: number;
  editCircuit: (changes: Partial<CircuitContent>) => void;
  resetCircuit: () => void;
}

/** Follows and edits the learner's stored circuit. Work from another competition attempt is ignored. */
export function useChallengeWork(
  { id, starter }: Pick<CircuitChallenge, 'id' | 'starter'>,
  attemptStartedAt: string | null,
): ChallengeWork {
  const work = useDocument(CHALLENGE_WORK, id);
  const editedCircuit = work?.attemptStartedAt === attemptStartedAt ? work.circuit : undefined;

  return {
    circuit: editedCircuit ?? starter,
    isEdited: editedCircuit !== undefined,
    externalRevision: useExternalRevision(CHALLENGE_WORK, id),
    editCircuit: (changes) =>
      editDocument(CHALLENGE_WORK, id, () => ({ circuit: { ...starter, ...changes }, attemptStartedAt })),
    resetCircuit: () => editDocument(CHALLENGE_WORK, id, () => undefined),
  };
}
