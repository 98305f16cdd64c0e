import type { Progress, Submission } from '@blinkbench/contracts/records';
import { create } from 'zustand';
import type { ActiveDay } from '@blinkbench/mobile/src/services/activity.service';
import type { Partition } from '@blinkbench/mobile/src/services/records/partition';

export interface AchievementRecords {
  progress: Progress[];
  submissions: Submission[];
  activeDays: ActiveDay[];
}

interface AchievementsState {
  /** The records before the user's first pass since launch or sign-in. A badge that they do not earn is new. */
  baseline?: AchievementRecords & { partition: Partition };
  /** The badges that a result has already named. */
  announcedBadgeIds: string[];
  celebratedBadgeIds: string[];
}

export const useAchievementsStore = create<AchievementsState>(() => ({
  announcedBadgeIds: [],
  celebratedBadgeIds: [],
}));
