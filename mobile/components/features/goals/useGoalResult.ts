import { gradeGoal, type GoalResult, type GoalTest, type GradedCircuit } from '@blinkbench/engine/grading';
import { scheduleTask } from '@blinkbench/mobile/src/lib/task-scheduler';
import { useEffect, useEffectEvent, useState } from 'react';

const EDIT_DEBOUNCE_MS = 250;

interface GoalState {
  /** The latest result, which is of an earlier circuit while `isGrading`. */
  result: GoalResult | undefined;
  isGrading: boolean;
}

/** Grades `circuit` in time slices whenever it or `tests` changes identity. */
export function useGoalResult(
  tests: readonly GoalTest[],
  circuit: GradedCircuit,
  onResult?: (result: GoalResult) => void,
): GoalState {
  const [grade, setGrade] = useState<{ tests: readonly GoalTest[]; circuit: GradedCircuit; result: GoalResult }>();
  const handleResult = useEffectEvent((result: GoalResult) => onResult?.(result));
  useEffect(() => {
    function storeResult(result: GoalResult): void {
      setGrade({ tests, circuit, result });
      handleResult(result);
    }
    return scheduleTask(gradeGoal(tests, circuit), storeResult, EDIT_DEBOUNCE_MS);
  }, [tests, circuit]);
  return { result: grade?.result, isGrading: grade?.circuit !== circuit || grade.tests !== tests };
}
