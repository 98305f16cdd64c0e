import type { CircuitContent } from '@blinkbench/contracts/records';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { buildCircuit, circuitSourceSchema } from './circuit-source';
import type { GradedTask } from './circuit-verification';
import type { FieldLocation } from './content-error';

export const gradedCircuitsSourceSchema = z.object({
  starter: circuitSourceSchema.optional(),
  solution: circuitSourceSchema,
  wrong: z.array(circuitSourceSchema).min(1),
});

/** Builds the starter from `baseCircuit`, the solution from the starter, and each wrong circuit from the solution. */
export function buildGradedCircuits(
  source: z.infer<typeof gradedCircuitsSourceSchema>,
  baseCircuit: CircuitContent,
  location: FieldLocation,
  context: BuildContext,
): Pick<GradedTask, 'solution' | 'failingCircuits'> & { starter: CircuitContent } {
  const starter = source.starter
    ? buildCircuit(source.starter, baseCircuit, location.getChild('starter'), context)
    : baseCircuit;
  const solution = buildCircuit(source.solution, starter, location.getChild('solution'), context);
  const wrongEntries = source.wrong.map((wrongSource, index): [string, CircuitContent] => [
    `wrong[${index}]`,
    buildCircuit(wrongSource, solution, location.getChild('wrong', index), context),
  ]);
  return { starter, solution, failingCircuits: { starter, ...Object.fromEntries(wrongEntries) } };
}
