import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { saveSubmission } from '@blinkbench/mobile/src/services/records.service';
import { hasSameContent } from '@blinkbench/mobile/src/services/records/record-writes';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { useState } from 'react';

import { gradeChallenge, type ChallengeResult } from '../challenge-grader';
import { runSubmissionTask } from './submission-task';

export interface SubmissionState {
  /** The result of the last submission of this visit. */
  result: ChallengeResult | undefined;
  /** False once the circuit differs from the one that `result` graded. */
  isResultCurrent: boolean;
  isGrading: boolean;
  submitCircuit: () => void;
}

export function useSubmission(
  challenge: CircuitChallenge,
  circuit: CircuitContent,
  attemptStartedAt: string | null,
): SubmissionState {
  const { t } = useTranslation('challenges');
  const [submission, setSubmission] = useState<{ circuit: CircuitContent; result?: ChallengeResult }>();

  function submitCircuit(): void {
    // The press counts, even if the window closes or the learner leaves the screen before grading ends.
    const submittedAt = new Date().toISOString();
    setSubmission({ circuit });
    runSubmissionTask(gradeChallenge(challenge, circuit, t('allowedPartsTest')), (result) => {
      setSubmission((latest) => (latest?.circuit === circuit ? { circuit, result } : latest));
      const { isPassed: passed, score } = result;
      saveSubmission({ challengeId: challenge.id, passed, score, attemptStartedAt, submittedAt }).catch(showSaveError);
    });
  }

  return {
    result: submission?.result,
    isResultCurrent: submission !== undefined && hasSameContent(submission.circuit, circuit),
    isGrading: submission !== undefined && submission.result === undefined,
    submitCircuit,
  };
}
