import { isChallengeOpen, type CircuitChallenge } from '@blinkbench/contracts/content';
import { MAX_SCORE, type Submission } from '@blinkbench/contracts/records';

/** By challenge id. A challenge with no submission has no entry. */
export type BestScores = ReadonlyMap<string, number>;

export function indexBestScores(submissions: Submission[]): BestScores {
  const bestScores = new Map<string, number>();
  for (const { challengeId, score } of submissions) {
    bestScores.set(challengeId, Math.max(score, bestScores.get(challengeId) ?? 0));
  }
  return bestScores;
}

export function countPassedChallenges(challenges: CircuitChallenge[], bestScores: BestScores): number {
  return challenges.filter(({ id }) => bestScores.get(id) === MAX_SCORE).length;
}

/** Returns the first open challenge after `currentId` that has not been passed, wrapping around at the end. */
export function findNextChallenge(
  challenges: CircuitChallenge[],
  bestScores: BestScores,
  nowMs: number,
  currentId?: string,
): CircuitChallenge | undefined {
  const startIndex = challenges.findIndex(({ id }) => id === currentId) + 1;
  return [...challenges.slice(startIndex), ...challenges].find(
    (challenge) =>
      challenge.id !== currentId && bestScores.get(challenge.id) !== MAX_SCORE && isChallengeOpen(challenge, nowMs),
  );
}
