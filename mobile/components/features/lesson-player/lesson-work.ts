import { isCircuitStep, type CircuitStep, type Step } from '@blinkbench/contracts/content';
import { circuitContentSchema, type CircuitContent, type Progress } from '@blinkbench/contracts/records';
import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { extendCircuit, isContinuation } from './starter-circuit';
import { getStepSolution } from './step-solution';

export const stepWorkSchema = z.object({
  isPassed: z.boolean().default(false),
  hintCount: z.int().default(0),
  failureCount: z.int().default(0),
  /** The answer to a quiz, a C exercise or a circuit step. Absent until the learner changes it. */
  optionIndex: z.int().optional(),
  order: z.array(z.int()).optional(),
  value: z.number().optional(),
  source: z.string().optional(),
  circuit: circuitContentSchema.optional(),
});
export type StepWork = z.infer<typeof stepWorkSchema>;

export const lessonPositionSchema = z.object({
  stepId: z.string(),
  /** The furthest step reached when `stepId` was opened. */
  reachedIndex: z.int(),
  /** Set after a restart of the lesson, in which stored progress unlocks no step. */
  isReplay: z.boolean().optional(),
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
  if (position && positionIndex >= 0 && (position.isReplay || position.reachedIndex >= progressIndex)) {
    return positionIndex;
  }
  return Math.min(progressIndex, steps.length - 1);
}

type WorkLookup = (stepId: string) => StepWork | undefined;

/** Returns the circuit that `step` shows until it is edited. A step that continues a circuit keeps the learner's. */
export function findOpeningCircuit(
  previousSteps: Step[],
  step: CircuitStep,
  getWork: WorkLookup,
): CircuitContent | undefined {
  const previousStep = previousSteps.findLast(isCircuitStep);
  if (!previousStep || !isContinuation(step, previousStep)) return step.starter;
  const circuit = findInheritedCircuit(previousSteps, getWork);
  if (!circuit || !step.starter) return circuit;
  const { solution } = previousStep;
  const { program } = isEqual(step.starter.program, solution.program) ? circuit : step.starter;
  return extendCircuit(circuit, solution, { ...step.starter, program });
}

/**
 * Returns the circuit that `steps` end with, which is the learner's own whether or not it passes. The reference
 * solution substitutes for a step that has no work. Undefined when none of them has a circuit.
 */
export function findInheritedCircuit(steps: Step[], getWork: WorkLookup): CircuitContent | undefined {
  const step = steps.findLast(isCircuitStep);
  if (!step) return undefined;
  const work = getWork(step.id);
  if (work?.circuit) return work.circuit;
  const circuit = findOpeningCircuit(steps.slice(0, steps.indexOf(step)), step, getWork) ?? step.solution;
  if (work?.isPassed) return circuit;
  const { schematic, program = circuit.program } = getStepSolution(step, circuit);
  return { ...circuit, ...schematic, program };
}
