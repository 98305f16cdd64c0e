import { circuitContentSchema, timestampSchema, type CircuitContent } from '@blinkbench/contracts/records';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { z } from 'zod';

import { deleteDocument, getDocument, saveDocument, type DocumentCollection } from './documents.service';
import { createWriteContext, getRecord, saveCircuit } from './records.service';
import type { PartitionState } from './records/partition-state';

const draftSchema = z.object({
  content: circuitContentSchema,
  /** `updatedAt` of the saved circuit that the draft started from, if there is one. */
  baseUpdatedAt: timestampSchema.optional(),
  editedAt: timestampSchema,
});

/** Unsaved edits, under the id that the circuit has or will have once it is saved. */
export const DRAFTS: DocumentCollection<z.infer<typeof draftSchema>> = { name: 'circuit-drafts', schema: draftSchema };

export function listDraftIds({ documents }: PartitionState): string[] {
  const prefix = `${DRAFTS.name}/`;
  return [...documents.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}

/** Returns the title of each draft and saved circuit, by circuit id. */
export function listCircuitTitles(): Map<string, string> {
  const state = useSessionStore.getState().partition.store.getState();
  return new Map(
    [...listDraftIds(state), ...state.entries.circuits.keys()].flatMap((id) => {
      const content = getDocument(DRAFTS, id)?.content ?? getRecord('circuits', id);
      return content ? [[id, content.title] as const] : [];
    }),
  );
}

export function saveDraft(
  circuitId: string,
  content: CircuitContent,
  baseUpdatedAt: string | undefined,
): Promise<void> {
  return saveDocument(DRAFTS, circuitId, { content, baseUpdatedAt, editedAt: new Date().toISOString() });
}

/** Keeps `content` as the draft of a new circuit, and notifies the user. */
export async function saveConflictDraft(content: CircuitContent): Promise<void> {
  const { createId, formatCopyTitle, onConflictCopy } = createWriteContext();
  const copy = { ...content, title: formatCopyTitle(content.title) };
  await saveDraft(createId(), copy, undefined);
  onConflictCopy({ kind: 'circuits', title: copy.title });
}

export type CircuitDetails = Partial<Pick<CircuitContent, 'title' | 'note'>>;

/** Updates the saved circuit and its draft, whichever exist. The draft's other changes stay unsaved. */
export async function updateCircuitDetails(circuitId: string, details: CircuitDetails): Promise<void> {
  const circuit = getRecord('circuits', circuitId);
  const updatedCircuit =
    circuit && (await saveCircuit({ ...circuit, ...details }, { baseUpdatedAt: circuit.updatedAt }));
  const draft = getDocument(DRAFTS, circuitId);
  if (!draft) return;
  const baseUpdatedAt = draft.baseUpdatedAt === circuit?.updatedAt ? updatedCircuit?.updatedAt : draft.baseUpdatedAt;
  await saveDocument(DRAFTS, circuitId, { ...draft, content: { ...draft.content, ...details }, baseUpdatedAt });
}

export function discardDraft(circuitId: string): Promise<void> {
  return deleteDocument(DRAFTS, circuitId);
}
