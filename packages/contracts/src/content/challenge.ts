import { PART_TYPES } from '@blinkbench/engine/circuit';
import { z } from 'zod';
import { circuitContentSchema, timestampSchema, uuidSchema } from '../records';
import { goalSchema } from './goal';

export const challengeShape = {
  id: uuidSchema,
  order: z.int(),
  title: z.string().min(1),
  /** The goal, in Markdown. */
  body: z.string().min(1),
  startsAt: timestampSchema.nullable().default(null),
  endsAt: timestampSchema.nullable().default(null),
};

export const circuitChallengeSchema = z.object({
  ...challengeShape,
  kind: z.literal('challenge'),
  task: z.enum(['build', 'code', 'fault']),
  difficulty: z.enum(['easy', 'medium', 'hard']),
  isCompetition: z.boolean(),
  allowedParts: z.array(z.enum(PART_TYPES)).min(1),
  tests: goalSchema,
  starter: circuitContentSchema,
});
export type CircuitChallenge = z.infer<typeof circuitChallengeSchema>;

export const challengeSchema = z.discriminatedUnion('kind', [circuitChallengeSchema]);
export type Challenge = z.infer<typeof challengeSchema>;

export function isChallengeOpen({ startsAt, endsAt }: Pick<Challenge, 'startsAt' | 'endsAt'>, atMs: number): boolean {
  return (startsAt === null || Date.parse(startsAt) <= atMs) && (endsAt === null || atMs <= Date.parse(endsAt));
}
