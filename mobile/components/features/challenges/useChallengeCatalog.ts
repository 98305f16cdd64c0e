import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { useChallenges } from '@blinkbench/mobile/src/hooks/useChallenges';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';

import { indexBestScores, type BestScores } from './challenge-scores';

export function useCircuitChallenges(set: 'practice' | 'competition'): CircuitChallenge[] {
  const { items } = useChallenges();
  return items
    .filter((challenge) => challenge.kind === 'challenge')
    .filter(({ isCompetition }) => isCompetition === (set === 'competition'));
}

/** Returns the best scores of one competition attempt, or by default those from outside the competition. */
export function useBestScores(attemptStartedAt: string | null = null): BestScores {
  const submissions = useRecords('submissions');
  return indexBestScores(submissions.filter((submission) => submission.attemptStartedAt === attemptStartedAt));
}
