export { recordBehavior, type Change, type Channel } from './behavior-record';
export { describeCheck, type AppliedInput, type Check, type PatternBar, type PatternComparison } from './check';
export { getColorName } from './display-image';
export {
  gradeExercise,
  runExerciseCase,
  runSource,
  type Exercise,
  type ExerciseCase,
  type ExerciseResult,
} from './exercise-grader';
export type * from './goal';
export { gradeGoal, type GoalResult } from './goal-grader';
export { gradeMission, type MissionResult } from './mission-grader';
export { areDurationsEqual } from './quantity';
export type { Replay } from './recorded-run';
export { runTask, type Task } from '../task';
export type { GradedCircuit, TestResult } from './test-runner';
export * from './program-lines';
