import { useCourses } from '@blinkbench/mobile/src/hooks/useCatalog';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';

import { computeAchievements, type Achievements } from './achievements';

export function useAchievements(): Achievements {
  const progress = useRecords('progress');
  const submissions = useRecords('submissions');
  const courses = useCourses().items;
  const challenges = useChallenges().items;
  return computeAchievements({ progress, submissions }, { courses, challenges });
}
