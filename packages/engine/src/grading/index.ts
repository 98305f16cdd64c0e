export { describeCheck, type Check } from './check';
export { gradeExercise, type Exercise, type ExerciseResult } from './exercise-grader';
export type * from './goal';
export { gradeGoal, type GoalResult } from './goal-grader';
export { runTask, type Task } from '../task';
export type { GradedCircuit, TestResult } from './test-runner';
