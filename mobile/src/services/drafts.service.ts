import { circuitContentSchema, timestampSchema, type CircuitContent } from '@blinkbench/contracts/records';
import { z } from 'zod';

import { deleteDocument, getDocument, saveDocument, type DocumentCollection } from './documents.service';
import { createWriteContext, deleteCircuit, getRecord, saveCircuit } from './records.service';

const draftSchema = z.object({
  content: circuitContentSchema,
  /** `updatedAt` of the saved circuit that the draft started from, if there is one. */
  baseUpdatedAt: timestampSchema.optional(),
  editedAt: timestampSchema,
});

/** Unsaved edits, under the id that the circuit has or will have once it is saved. */
export const DRAFTS: DocumentCollection<z.infer<typeof draftSchema>> = { name: 'circuit-drafts', schema: draftSchema };

export function saveDraft(
  circuitId: string,
  content: CircuitContent,
  baseUpdatedAt: string | undefined,
): Promise<void> {
  return saveDocument(DRAFTS, circuitId, { content, baseUpdatedAt, editedAt: new Date().toISOString() });
}

/** Keeps `content` as the draft of a new circuit, and tells the user. */
export async function saveConflictDraft(content: CircuitContent): Promise<void> {
  const { createId, formatCopyTitle, onConflictCopy } = createWriteContext();
  const copy = { ...content, title: formatCopyTitle(content.title) };
  await saveDraft(createId(), copy, undefined);
  onConflictCopy(copy);
}

/** Renames the saved circuit and its draft, whichever exist. The draft's other changes stay unsaved. */
export async function renameCircuit(circuitId: string, title: string): Promise<void> {
  const circuit = getRecord('circuits', circuitId);
  const renamedCircuit = circuit && (await saveCircuit({ ...circuit, title }, { baseUpdatedAt: circuit.updatedAt }));
  const draft = getDocument(DRAFTS, circuitId);
  if (!draft) return;
  const baseUpdatedAt = draft.baseUpdatedAt === circuit?.updatedAt ? renamedCircuit?.updatedAt : draft.baseUpdatedAt;
  await saveDocument(DRAFTS, circuitId, { ...draft, content: { ...draft.content, title }, baseUpdatedAt });
}

/** Deletes the draft. Resolves to a function that restores it. */
export async function discardDraft(circuitId: string): Promise<() => Promise<void>> {
  const draft = getDocument(DRAFTS, circuitId);
  await deleteDocument(DRAFTS, circuitId);
  return async () => {
    if (draft) await saveDocument(DRAFTS, circuitId, draft);
  };
}

/** Deletes the saved circuit and its draft. Resolves to a function that restores both. */
export async function deleteCircuitAndDraft(circuitId: string): Promise<() => Promise<void>> {
  const circuit = getRecord('circuits', circuitId);
  const draft = getDocument(DRAFTS, circuitId);
  await deleteCircuit(circuitId);
  await deleteDocument(DRAFTS, circuitId);
  return async () => {
    const restoredCircuit = circuit && (await saveCircuit(circuit));
    if (draft) await saveDraft(circuitId, draft.content, restoredCircuit?.updatedAt);
  };
}
