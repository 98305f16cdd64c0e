import { timestampSchema, type Submission } from '@blinkbench/contracts/records';
import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';

export const TIME_LIMIT_HOURS = 2;
const TIME_LIMIT_MS = TIME_LIMIT_HOURS * millisecondsInHour;

export const attemptSchema = z.object({
  startedAt: timestampSchema,
  /** True once the learner has ended the attempt, or a device has seen its time run out. */
  isFinished: z.boolean(),
});
export type Attempt = z.infer<typeof attemptSchema>;

export interface AttemptResult {
  startedAt: string;
  /** The best score by task id. A task with no submission has no entry. */
  bestScores: Map<string, number>;
  totalScore: number;
  /** From the start to the last submission that raised `totalScore`. */
  elapsedMs: number;
}

/** Derived from the wall clock, so that time passes while the app is closed. */
export function getRemainingMs({ startedAt, isFinished }: Attempt, nowMs: number): number {
  const elapsedMs = Math.max(0, nowMs - Date.parse(startedAt));
  return isFinished ? 0 : Math.max(0, TIME_LIMIT_MS - elapsedMs);
}

/** Formats a duration under ten hours as H:MM:SS, rounded up. */
export function formatDuration(durationMs: number): string {
  const roundedMs = Math.ceil(durationMs / millisecondsInSecond) * millisecondsInSecond;
  return new Date(roundedMs).toISOString().slice('1970-01-01T0'.length, -'.000Z'.length);
}

/** Ignores a submission past the time limit, which a tap can make between a resume and the clock's next poll. */
export function computeAttemptResult(startedAt: string, submissions: Submission[]): AttemptResult {
  const result: AttemptResult = { startedAt, bestScores: new Map(), totalScore: 0, elapsedMs: 0 };
  const oldestFirst = submissions
    .filter(({ attemptStartedAt }) => attemptStartedAt === startedAt)
    .filter(({ submittedAt }) => Date.parse(submittedAt) - Date.parse(startedAt) <= TIME_LIMIT_MS)
    .sort((first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt));
  for (const { challengeId, score, submittedAt } of oldestFirst) {
    const previousScore = result.bestScores.get(challengeId) ?? 0;
    result.bestScores.set(challengeId, Math.max(previousScore, score));
    if (score <= previousScore) continue;
    result.totalScore += score - previousScore;
    result.elapsedMs = Math.max(0, Date.parse(submittedAt) - Date.parse(startedAt));
  }
  return result;
}

/** Returns the attempt with the highest total, and of equal totals the fastest. Undefined until one has scored. */
export function findPersonalBest(submissions: Submission[]): AttemptResult | undefined {
  const startTimes = new Set(submissions.flatMap(({ attemptStartedAt }) => attemptStartedAt ?? []));
  return [...startTimes]
    .map((startedAt) => computeAttemptResult(startedAt, submissions))
    .filter(({ totalScore }) => totalScore > 0)
    .sort((first, second) => second.totalScore - first.totalScore || first.elapsedMs - second.elapsedMs)
    .at(0);
}
