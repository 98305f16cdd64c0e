import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { Submission } from '@blinkbench/contracts/records';
import { expect, it } from 'vitest';

import { countPassedChallenges, findNextChallenge, indexBestScores } from './challenge-scores';

const NOW_MS = Date.parse('2027-01-07T00:00:00Z');
const challenges = [
  { id: 'failed', startsAt: null, endsAt: null },
  { id: 'passed', startsAt: null, endsAt: null },
  { id: 'closed', startsAt: null, endsAt: '2026-01-01T00:00:00.000Z' },
  { id: 'untried', startsAt: null, endsAt: null },
] as CircuitChallenge[];
const bestScores = indexBestScores([
  { challengeId: 'passed', score: 100 },
  { challengeId: 'passed', score: 25 },
  { challengeId: 'failed', score: 0 },
] as Submission[]);

it('keeps the best score, a zero included', () => {
  expect(Object.fromEntries(bestScores)).toEqual({ passed: 100, failed: 0 });
  expect(countPassedChallenges(challenges, bestScores)).toBe(1);
});

it.each([
  [undefined, 'failed'],
  ['failed', 'untried'],
  ['untried', 'failed'],
])('after %s, the next open challenge to pass is %s', (currentId, expectedId) => {
  expect(findNextChallenge(challenges, bestScores, NOW_MS, currentId)?.id).toBe(expectedId);
});

it('never offers the current challenge as the next', () => {
  expect(findNextChallenge(challenges.slice(0, 3), bestScores, NOW_MS, 'failed')).toBeUndefined();
});
