import { useActivity } from '@blinkbench/mobile/src/hooks/useActivity';
import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useAchievementsStore, type AchievementRecords } from '@blinkbench/mobile/src/stores/achievements.store';
import { useSessionStore } from '@blinkbench/mobile/src/stores/session.store';

import { computeAchievements, type Achievements } from './achievements';
import { listBadges, type BadgeState } from './badges';

/** `records` defaults to the current user's. */
export function useAchievements(records?: AchievementRecords): Achievements {
  const progress = useRecords('progress');
  const submissions = useRecords('submissions');
  const { activeDays, today } = useActivity();
  const courses = useCourses().items;
  const challenges = useChallenges().items;
  return computeAchievements(records ?? { progress, submissions, activeDays }, { courses, challenges }, today);
}

/** Returns the badges that were earned since the user's first pass after launch or sign-in. */
export function useNewBadges(): BadgeState[] {
  const partition = useSessionStore((session) => session.partition);
  const baseline = useAchievementsStore((state) =>
    state.baseline?.partition === partition ? state.baseline : undefined,
  );
  const baselineTotals = useAchievements(baseline).totals;
  return listBadges(useAchievements().totals).filter(
    ({ isEarned, totalName, targetCount }) => isEarned && baselineTotals[totalName] < targetCount,
  );
}
