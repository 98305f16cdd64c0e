import { circuitChallengeSchema, type CircuitChallenge } from '@blinkbench/contracts/content';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { createEmptyCircuit } from './circuit-source';
import { verifyGradedTask } from './circuit-verification';
import { FieldLocation } from './content-error';
import { getFileOrder } from './content-reader';
import { readSvg } from './figure-source';
import { buildGradedCircuits, gradedCircuitsSourceSchema } from './graded-circuits';

const challengeSourceSchema = z.strictObject({
  ...circuitChallengeSchema.omit({ kind: true, order: true, isCompetition: true, iconSvg: true }).shape,
  ...gradedCircuitsSourceSchema.shape,
  icon: z.string().optional(),
});

/** Reads a challenge. The result omits its solution and other answers, which only `content:check` uses. */
export function readCircuitChallenge(path: string, isCompetition: boolean, context: BuildContext): CircuitChallenge {
  const location = new FieldLocation(path);
  const source = context.reader.readYaml(path, challengeSourceSchema, context.locale);
  const { solution: _solution, wrong: _wrong, right: _right, accept: _accept, icon, ...fields } = source;
  const emptyCircuit = createEmptyCircuit(source.title);
  const circuits = buildGradedCircuits(source, emptyCircuit, location, context);
  const { tests, allowedParts } = source;
  const failingCircuits = { ...circuits.failingCircuits, 'An empty circuit': emptyCircuit };
  verifyGradedTask({ ...circuits, tests, allowedParts, failingCircuits }, location, context);
  const iconSvg = icon && readSvg(`icons/${icon}.svg`, location.getChild('icon'), context);
  return { ...fields, kind: 'challenge', order: getFileOrder(path), isCompetition, iconSvg, starter: circuits.starter };
}
