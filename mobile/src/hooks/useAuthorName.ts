import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { editDocument } from '@blinkbench/mobile/src/services/documents.service';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';
import { z } from 'zod';

export const GUEST_PROFILE = { name: 'guest-profile', schema: z.string() };
const DOCUMENT_ID = 'name';

/** The name on reports: the account's, or the one that a guest has set. */
export function useAuthorName(): string | undefined {
  const displayName = useSessionStore((session) => session.user?.displayName);
  const guestName = useDocument(GUEST_PROFILE, DOCUMENT_ID);
  return displayName ?? (guestName || undefined);
}

export function saveGuestName(name: string): void {
  editDocument(GUEST_PROFILE, DOCUMENT_ID, () => name);
}
