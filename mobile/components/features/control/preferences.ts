import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { getDocument, saveDocument } from '@blinkbench/mobile/src/services/documents.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { z } from 'zod';

const preferencesSchema = z.object({
  /** The id of a preset or of a saved layout. */
  layoutId: z.string().optional(),
  lastDevice: z.object({ id: z.string(), name: z.string().nullable() }).optional(),
});
type ControlPreferences = z.infer<typeof preferencesSchema>;

// A device id is valid only on the phone that scanned it, so the preferences do not sync.
const COLLECTION = { name: 'control', schema: preferencesSchema };
const DOCUMENT_ID = 'preferences';

export function useControlPreferences(): ControlPreferences {
  return useDocument(COLLECTION, DOCUMENT_ID) ?? {};
}

export function updateControlPreferences(changes: ControlPreferences): void {
  saveDocument(COLLECTION, DOCUMENT_ID, { ...getDocument(COLLECTION, DOCUMENT_ID), ...changes }).catch(showSaveError);
}
