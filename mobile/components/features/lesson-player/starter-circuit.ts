import type { CircuitStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { gradeGoal, type Task } from '@blinkbench/engine/grading';
import isEqual from 'fast-deep-equal';

/** The circuit that a step opens with, or the task that chooses it by grading. */
export type StarterChoice =
  { circuit: CircuitContent; task?: undefined } | { circuit?: undefined; task: Task<CircuitContent> };

function hasSameSchematic(first: CircuitContent, second: CircuitContent): boolean {
  return isEqual(first.components, second.components) && isEqual(first.wires, second.wires);
}

function* applyWiringIfSolvable(
  { solution, goal }: CircuitStep,
  starter: CircuitContent,
  { components, wires }: CircuitContent,
): Task<CircuitContent> {
  const { isPassed } = yield* gradeGoal(goal, { ...solution, components, wires });
  return isPassed ? { ...starter, components, wires } : starter;
}

/**
 * A starter that only replaces the program of `previousStep` keeps the parts and wires of `carriedCircuit`, provided
 * that the step's reference program meets the goal on them.
 */
export function chooseStarterCircuit(
  step: CircuitStep,
  previousStep: CircuitStep | undefined,
  carriedCircuit: CircuitContent,
): StarterChoice {
  const { starter, solution } = step;
  if (!starter) return { circuit: carriedCircuit };
  const isProgramOnly =
    previousStep && hasSameSchematic(starter, previousStep.solution) && hasSameSchematic(starter, solution);
  if (!isProgramOnly || hasSameSchematic(starter, carriedCircuit)) return { circuit: starter };
  return { task: applyWiringIfSolvable(step, starter, carriedCircuit) };
}
