import type { CircuitStep } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import type { Schematic } from '@blinkbench/engine/circuit';

/** The parts of a reference solution that are shown, and that replace the learner's when it is used. */
export interface StepSolution {
  schematic?: Schematic;
  program?: CircuitContent['program'];
}

function getProgramText({ program: { source, blocks, generatedC } }: CircuitContent): string {
  return source ?? (blocks?.roots.length ? generatedC : '');
}

/** A blocks step never replaces the wiring, and a build step replaces the program only if the learner's differs. */
export function getStepSolution({ type, solution }: CircuitStep, circuit: CircuitContent): StepSolution {
  const { components, wires, program } = solution;
  if (type === 'blocks') return { program };
  return { schematic: { components, wires }, ...(getProgramText(circuit) !== getProgramText(solution) && { program }) };
}
