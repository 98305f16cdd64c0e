import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { MAX_SCORE } from '@blinkbench/contracts/records';
import { useCircuitChallenges } from '@blinkbench/mobile/components/features/challenges';
import { useClockValue } from '@blinkbench/mobile/src/hooks/useClockValue';
import { useDocument } from '@blinkbench/mobile/src/hooks/useDocuments';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { editDocument, saveDocument, type DocumentCollection } from '@blinkbench/mobile/src/services/documents.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { useEffect } from 'react';

import {
  attemptSchema,
  computeAttemptResult,
  findPersonalBest,
  getRemainingMs,
  type Attempt,
  type AttemptResult,
} from './attempt';

const ATTEMPTS: DocumentCollection<Attempt> = { name: 'competition-attempts', schema: attemptSchema };
const LATEST_ATTEMPT_ID = 'latest';

export interface Competition {
  tasks: CircuitChallenge[];
  maxScore: number;
  /** The latest attempt on any device, and its result so far. */
  attempt: Attempt | undefined;
  result: AttemptResult | undefined;
  isRunning: boolean;
  /** From the submissions of every device, omitting the attempt that is running. */
  personalBest: AttemptResult | undefined;
  startAttempt: () => void;
  finishAttempt: () => void;
}

function saveAttempt(attempt: Attempt): void {
  saveDocument(ATTEMPTS, LATEST_ATTEMPT_ID, attempt).catch(showSaveError);
}

export function useCompetition(): Competition {
  const tasks = useCircuitChallenges('competition');
  const attempt = useDocument(ATTEMPTS, LATEST_ATTEMPT_ID);
  const isRunning = useClockValue((nowMs) => attempt !== undefined && getRemainingMs(attempt, nowMs) > 0);
  const submissions = useRecords('submissions').filter(({ challengeId }) => tasks.some(({ id }) => id === challengeId));

  // Storing the expiry keeps the attempt closed if the clock is set back.
  const expiredStartedAt = attempt && !attempt.isFinished && !isRunning ? attempt.startedAt : undefined;
  useEffect(() => {
    if (expiredStartedAt === undefined) return;
    editDocument(ATTEMPTS, LATEST_ATTEMPT_ID, (latest) =>
      latest?.startedAt === expiredStartedAt ? { ...latest, isFinished: true } : latest,
    );
  }, [expiredStartedAt]);

  return {
    tasks,
    maxScore: tasks.length * MAX_SCORE,
    attempt,
    result: attempt && computeAttemptResult(attempt.startedAt, submissions),
    isRunning,
    personalBest: findPersonalBest(
      submissions.filter(({ attemptStartedAt }) => !isRunning || attemptStartedAt !== attempt?.startedAt),
    ),
    startAttempt: () => saveAttempt({ startedAt: new Date().toISOString(), isFinished: false }),
    finishAttempt: () => attempt && saveAttempt({ ...attempt, isFinished: true }),
  };
}
