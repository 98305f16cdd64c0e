import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { editDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { useAchievementsStore } from '@blinkbench/mobile/src/stores/achievements.store';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { listBadges, type BadgeState } from './badges';
import { useAchievements, useNewBadges } from './useAchievements';

/** The ids of the badges whose dialog has not been dismissed on this device. */
const PENDING_BADGES: DocumentCollection<string[]> = { name: 'pending-badges', schema: z.array(z.string()) };
const DOCUMENT_ID = 'ids';

/** Returns the earned badges that await their dialog, and stores their ids so that a restart skips none. */
export function usePendingBadges(): BadgeState[] {
  const celebratedIds = useAchievementsStore((state) => state.celebratedBadgeIds);
  const storedIds = useDocument(PENDING_BADGES, DOCUMENT_ID) ?? [];
  const newIds = useNewBadges().flatMap(({ id }) => (celebratedIds.includes(id) ? [] : id));
  const unstoredId = newIds.find((id) => !storedIds.includes(id));
  useEffect(() => {
    if (unstoredId) editDocument(PENDING_BADGES, DOCUMENT_ID, (ids = []) => [...new Set([...ids, unstoredId])]);
  }, [unstoredId]);
  return listBadges(useAchievements().totals).filter(
    ({ id, isEarned }) => isEarned && (storedIds.includes(id) || newIds.includes(id)),
  );
}

function getAnnouncedIds(): string[] {
  return useAchievementsStore.getState().announcedBadgeIds;
}

function markAnnounced(badges: BadgeState[]): void {
  useAchievementsStore.setState({ announcedBadgeIds: badges.map(({ id }) => id) });
}

/** Returns the pending badges that no earlier result has named, and marks them as announced. */
export function useUnannouncedBadges(): BadgeState[] {
  const badges = usePendingBadges();
  const [earlierIds] = useState(getAnnouncedIds);
  useEffect(() => markAnnounced(badges), [badges]);
  return badges.filter(({ id }) => !earlierIds.includes(id));
}

export function markCelebrated(badgeId: string): void {
  useAchievementsStore.setState((state) => ({ celebratedBadgeIds: [...state.celebratedBadgeIds, badgeId] }));
  editDocument(PENDING_BADGES, DOCUMENT_ID, (ids = []) => ids.filter((id) => id !== badgeId));
}
