import type { CircuitContent } from '@blinkbench/contracts/records';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { buildCircuit, circuitSourceSchema } from './circuit-source';
import type { GradedTask } from './circuit-verification';
import type { FieldLocation } from './content-error';
import { acceptShape } from './mutation/mutation-task';

export const gradedCircuitsSourceSchema = z.object({
  starter: circuitSourceSchema.optional(),
  solution: circuitSourceSchema,
  wrong: z.array(circuitSourceSchema).min(1),
  right: z.array(circuitSourceSchema).default([]),
  ...acceptShape,
});

/** Builds the starter from `baseCircuit`, the solution from the starter, and each other answer from the solution. */
export function buildGradedCircuits(
  source: z.infer<typeof gradedCircuitsSourceSchema>,
  baseCircuit: CircuitContent,
  location: FieldLocation,
  context: BuildContext,
): Omit<GradedTask, 'tests' | 'allowedParts'> {
  const starter = source.starter
    ? buildCircuit(source.starter, baseCircuit, location.getChild('starter'), context)
    : baseCircuit;
  const solution = buildCircuit(source.solution, starter, location.getChild('solution'), context);
  const buildAnswers = (fieldName: 'right' | 'wrong'): Record<string, CircuitContent> =>
    Object.fromEntries(
      source[fieldName].map((answerSource, index) => [
        `${fieldName}[${index}]`,
        buildCircuit(answerSource, solution, location.getChild(fieldName, index), context),
      ]),
    );
  return {
    starter,
    solution,
    accept: source.accept,
    passingCircuits: buildAnswers('right'),
    failingCircuits: { starter, ...buildAnswers('wrong') },
  };
}
