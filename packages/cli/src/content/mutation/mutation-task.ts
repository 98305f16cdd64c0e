import type { ExerciseStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import type { GoalTest } from '@blinkbench/engine/grading';
import { z } from 'zod';

/** By reason, the names of the mutants that are right answers. */
export const acceptShape = { accept: z.record(z.string().min(1), z.array(z.string()).min(1)).optional() };

interface TaskSource {
  /** The file and field, as a problem names them. */
  location: string;
  accept: Record<string, string[]> | undefined;
}

export interface CircuitMutationTask extends TaskSource {
  tests: GoalTest[];
  starter: CircuitContent;
  solution: CircuitContent;
}

export interface ExerciseMutationTask extends TaskSource {
  exercise: ExerciseStep;
}

/** Plain data, since it is sent to a worker process. */
export type MutationTask = CircuitMutationTask | ExerciseMutationTask;

export interface MutantVerdict {
  name: string;
  isPassed: boolean;
  /** Set if the mutant passes although it behaves differently: how it differs, and which test would detect it. */
  advice?: string;
}
