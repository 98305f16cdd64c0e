import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { gradeExercise, type Exercise, type ExerciseResult } from '@blinkbench/engine/grading';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useEffectEvent, useState } from 'react';

interface ExerciseCheck {
  /** It outlives edits, so that the learner can read it while fixing the code. */
  result: ExerciseResult | undefined;
  /** True if `source` has changed since `result` was graded. */
  isStale: boolean;
  /** The result's diagnostics, while their lines still match `source`. */
  diagnostics: Diagnostic[];
  isChecking: boolean;
  startCheck: () => void;
}

/** Returns the compile and runtime diagnostics, errors first. */
export function listDiagnostics({ compileDiagnostics, caseResults }: ExerciseResult): Diagnostic[] {
  return [...new Set([...compileDiagnostics, ...caseResults.flatMap(({ diagnostic }) => diagnostic ?? [])])].sort(
    (left, right) => Number(isErrorDiagnostic(right)) - Number(isErrorDiagnostic(left)),
  );
}

/** Grades `source` in time slices on request. An edit cancels a running check. */
export function useExerciseCheck(
  exercise: Exercise,
  source: string,
  onGraded: (isPassed: boolean) => void,
): ExerciseCheck {
  const [check, setCheck] = useState<{ source: string; result?: ExerciseResult }>();
  const isCurrent = check?.source === source;
  const currentResult = isCurrent ? check.result : undefined;
  const isChecking = isCurrent && !check.result;

  const handleResult = useEffectEvent((result: ExerciseResult) => {
    setCheck({ source, result });
    onGraded(result.isPassed);
  });
  useEffect(
    () => (isChecking ? scheduleTask(gradeExercise(exercise, source), (result) => handleResult(result)) : undefined),
    [isChecking, exercise, source],
  );

  return {
    result: isCurrent || !check?.result?.isPassed ? check?.result : undefined,
    isStale: !isCurrent,
    diagnostics: currentResult ? listDiagnostics(currentResult) : [],
    isChecking,
    startCheck: () => setCheck({ source }),
  };
}
