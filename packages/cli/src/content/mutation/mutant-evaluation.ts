import { evaluateCircuitMutants } from './circuit-mutation';
import { evaluateExerciseMutants } from './exercise-mutation';
import type { MutantVerdict, MutationTask } from './mutation-task';

export function evaluateMutants(task: MutationTask): MutantVerdict[] {
  return 'exercise' in task ? evaluateExerciseMutants(task.exercise) : evaluateCircuitMutants(task);
}
