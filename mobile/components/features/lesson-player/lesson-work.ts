import { isCircuitStep, type Step } from '@blinkbench/contracts/content';
import { circuitContentSchema, type CircuitContent, type Progress } from '@blinkbench/contracts/records';
import { z } from 'zod';

export const stepWorkSchema = z.object({
  isPassed: z.boolean().default(false),
  hintCount: z.int().default(0),
  failureCount: z.int().default(0),
  /** The answer to a quiz, a C exercise or a circuit step. Absent until the learner changes it. */
  optionIndex: z.int().optional(),
  source: z.string().optional(),
  circuit: circuitContentSchema.optional(),
});
export type StepWork = z.infer<typeof stepWorkSchema>;

export const lessonPositionSchema = z.object({
  stepId: z.string(),
  /** The furthest step reached when `stepId` was opened. */
  reachedIndex: z.int(),
});
export type LessonPosition = z.infer<typeof lessonPositionSchema>;

/** Returns the step that was open on this device, unless another device has since gone further. */
export function findResumeIndex(
  steps: Step[],
  progress: Progress | undefined,
  position: LessonPosition | undefined,
): number {
  const progressIndex = progress?.status === 'inProgress' ? progress.stepIndex : 0;
  const positionIndex = steps.findIndex(({ id }) => id === position?.stepId);
  if (position && positionIndex >= 0 && position.reachedIndex >= progressIndex) return positionIndex;
  return Math.min(progressIndex, steps.length - 1);
}

/**
 * Returns the circuit that `steps` end with: the learner's own where it passed on this device, and otherwise the
 * reference solution. Undefined when none of them has a circuit.
 */
export function findCarriedCircuit(
  steps: Step[],
  getWork: (stepId: string) => StepWork | undefined,
): CircuitContent | undefined {
  let circuit: CircuitContent | undefined;
  for (const step of steps.filter(isCircuitStep)) {
    const work = getWork(step.id);
    circuit = work?.isPassed ? (work.circuit ?? step.starter ?? circuit) : step.solution;
  }
  return circuit;
}
