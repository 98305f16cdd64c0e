import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { editDocument } from '@blinkbench/mobile/src/services/documents.service';
import { z } from 'zod';

const preferencesSchema = z.object({
  /** The id of a preset or of a saved layout. */
  layoutId: z.string().optional(),
  /** The same, for a simulated rover. */
  roverLayoutId: z.string().optional(),
  lastDevice: z.object({ id: z.string(), name: z.string().nullable() }).optional(),
});
type ControlPreferences = z.infer<typeof preferencesSchema>;

// A device id is valid only on the phone that scanned it, so the preferences do not sync.
export const CONTROL_PREFERENCES = { name: 'control', schema: preferencesSchema };
const DOCUMENT_ID = 'preferences';

export function useControlPreferences(): ControlPreferences {
  return useDocument(CONTROL_PREFERENCES, DOCUMENT_ID) ?? {};
}

export function updateControlPreferences(changes: ControlPreferences): void {
  editDocument(CONTROL_PREFERENCES, DOCUMENT_ID, (preferences) => ({ ...preferences, ...changes }));
}
