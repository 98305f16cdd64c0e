export { describeCheck, type Check, type CheckDescription } from './check';
export { gradeExercise, type CaseResult, type Exercise, type ExerciseResult } from './exercise-grader';
export type * from './goal';
export { gradeGoal, type GoalResult } from './goal-grader';
export { isPartSelector, isPinSelector } from './selectors';
export { runTask, type Task } from './task';
export type { GradedCircuit, Replay, TestResult } from './test-runner';
