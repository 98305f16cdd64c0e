import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';

import { listWorldProgress, type WorldProgress } from './game-progress';

export function useWorldProgress(): WorldProgress[] {
  const challenges = useChallenges().items;
  const submissions = useRecords('submissions');
  return listWorldProgress(challenges, submissions);
}
