import { circuitContentSchema, getCircuitContent, timestampSchema, type Circuit } from '@blinkbench/contracts/records';
import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import {
  deleteDocument,
  getDocument,
  getDocumentReference,
  saveDocument,
  type DocumentCollection,
} from './documents.service';
import { discardDraft, DRAFTS, saveDraft } from './drafts.service';
import { EEPROMS } from './eeprom.service';
import { deleteCircuit, getRecord, saveCircuit } from './records.service';
import { readDocument, writeDocument } from './records/documents';
import type { Partition } from './records/partition';

export const RETENTION_DAYS = 30;

const deletedCircuitSchema = z.object({
  circuitId: z.string(),
  deletedAt: timestampSchema,
  /** Absent if only a draft was discarded. */
  saved: circuitContentSchema.optional(),
  draft: DRAFTS.schema.optional(),
  eepromBytes: EEPROMS.schema.optional(),
});
type DeletedCircuit = z.infer<typeof deletedCircuitSchema>;

export const DELETED_CIRCUITS: DocumentCollection<DeletedCircuit> = {
  name: 'deleted-circuits',
  schema: deletedCircuitSchema,
};

export interface Deletion {
  id: string;
  value: DeletedCircuit;
}

export function countRemainingDays({ value }: Deletion, nowMs: number): number {
  return RETENTION_DAYS - Math.max(0, Math.floor((nowMs - Date.parse(value.deletedAt)) / millisecondsInDay));
}

/**
 * Moves the draft, and the saved circuit if `scope` is `saved`, to `DELETED_CIRCUITS`. `isKept` is false if they did
 * not fit.
 */
export async function deleteToRecent(
  circuitId: string,
  scope: 'draft' | 'saved',
): Promise<Deletion & { isKept: boolean }> {
  const circuit = scope === 'saved' ? getRecord('circuits', circuitId) : undefined;
  const id = randomUUID();
  const value = {
    circuitId,
    deletedAt: new Date().toISOString(),
    saved: circuit && getCircuitContent(circuit),
    draft: getDocument(DRAFTS, circuitId),
    eepromBytes: circuit && getDocument(EEPROMS, circuitId),
  };
  const storeDeletion = (): Promise<boolean> =>
    saveDocument(DELETED_CIRCUITS, id, value).then(
      () => true,
      () => false,
    );
  const isKept = await storeDeletion();
  if (circuit) await deleteCircuit(circuitId);
  await discardDraft(circuitId);
  if (value.eepromBytes) await deleteDocument(EEPROMS, circuitId);
  // On a full device, the deletion may have made the space.
  return { id, value, isKept: isKept || (await storeDeletion()) };
}

/** Keeps a circuit that another device deleted, if there is space. */
export async function keepDeletedCircuit(partition: Partition, circuit: Circuit): Promise<void> {
  const eeprom = getDocumentReference(EEPROMS, circuit.id, partition);
  const value = {
    circuitId: circuit.id,
    deletedAt: new Date().toISOString(),
    saved: getCircuitContent(circuit),
    eepromBytes: readDocument(eeprom),
  };
  await Promise.allSettled([
    writeDocument(getDocumentReference(DELETED_CIRCUITS, randomUUID(), partition), value),
    writeDocument(eeprom, undefined),
  ]);
}

/** A saved circuit returns under the deletion's id, so its tombstone cannot outrank it and a second call adds nothing. */
export async function restoreDeletion({
  id,
  value: { circuitId, saved, draft, eepromBytes },
}: Deletion): Promise<void> {
  const circuit = saved && (await saveCircuit({ ...saved, id }));
  if (draft && (circuit || getDocument(DRAFTS, circuitId))) await saveDraft(id, draft.content, circuit?.updatedAt);
  else if (draft) await saveDocument(DRAFTS, circuitId, draft);
  if (eepromBytes) await saveDocument(EEPROMS, id, eepromBytes);
  await deleteDocument(DELETED_CIRCUITS, id);
}

export async function eraseDeletions(deletions: Deletion[]): Promise<void> {
  await Promise.all(deletions.map(({ id }) => deleteDocument(DELETED_CIRCUITS, id)));
}
