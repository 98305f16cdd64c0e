import { judgeCircuitMutants } from './circuit-mutation';
import { judgeExerciseMutants } from './exercise-mutation';
import type { MutantVerdict, MutationTask } from './mutation-task';

export function judgeMutants(task: MutationTask): MutantVerdict[] {
  return 'exercise' in task ? judgeExerciseMutants(task.exercise) : judgeCircuitMutants(task);
}
