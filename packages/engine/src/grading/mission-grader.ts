import { getStarCount, type StarLimits } from '../robot/level';
import type { Task } from '../task';
import type { BehaviorTest } from './goal';
import { gradeGoal, type GoalResult } from './goal-grader';
import type { GradedCircuit } from './test-runner';

export interface MissionResult extends GoalResult {
  /** When the rover reached its goal, in the arena where that took longest. */
  slowestMs: number;
  /** 0 unless every arena is passed. */
  starCount: number;
}

/** Grades `circuit` in each arena, which is one of `tests`. */
export function* gradeMission(
  { tests, timeLimitsMs }: { tests: BehaviorTest[]; timeLimitsMs: StarLimits },
  circuit: GradedCircuit,
): Task<MissionResult> {
  const result = yield* gradeGoal(tests, circuit);
  const slowestMs = Math.max(
    0,
    ...result.testResults.flatMap(({ checks }) => checks.map(({ reachedAtMs = 0 }) => reachedAtMs)),
  );
  return { ...result, slowestMs, starCount: result.isPassed ? getStarCount(timeLimitsMs, slowestMs) : 0 };
}
