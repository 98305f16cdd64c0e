import type { CircuitStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { gradeGoal, runTask } from '@blinkbench/engine/grading';
import isEqual from 'fast-deep-equal';

function hasSameSchematic(first: CircuitContent, second: CircuitContent): boolean {
  return isEqual(first.components, second.components) && isEqual(first.wires, second.wires);
}

/**
 * Returns the circuit that `step` opens with. A starter that only replaces the program of `previousStep` keeps the
 * parts and wires of `carriedCircuit`, provided that the step's reference program meets the goal on them.
 */
export function chooseStarterCircuit(
  { starter, solution, goal }: CircuitStep,
  previousStep: CircuitStep | undefined,
  carriedCircuit: CircuitContent,
): CircuitContent {
  if (!starter) return carriedCircuit;
  const isProgramOnly =
    previousStep && hasSameSchematic(starter, previousStep.solution) && hasSameSchematic(starter, solution);
  if (!isProgramOnly || hasSameSchematic(starter, carriedCircuit)) return starter;
  const { components, wires } = carriedCircuit;
  const { isPassed } = runTask(gradeGoal(goal, { ...solution, components, wires }));
  return isPassed ? { ...starter, components, wires } : starter;
}
