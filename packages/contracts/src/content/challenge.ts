import { findBoardError, GAME_BLOCK_TYPES, PART_TYPES } from '@blinkbench/engine/validation';
import { z } from 'zod';
import { blockProgramSchema, circuitContentSchema, timestampSchema, uuidSchema } from '../records';
import { behaviorTestSchema, goalSchema } from './goal';

const challengeShape = {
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
  /** The markup of a square picture. */
  iconSvg: z.string().optional(),
  allowedParts: z.array(z.enum(PART_TYPES)).min(1),
  tests: goalSchema,
  starter: circuitContentSchema,
});
export type CircuitChallenge = z.infer<typeof circuitChallengeSchema>;

export const GAME_WORLDS = ['sequencing', 'loops', 'conditions', 'rover'] as const;
export type GameWorld = (typeof GAME_WORLDS)[number];

const MAX_BOARD_COUNT = 3;

export const boardSchema = z.object({ rows: z.array(z.string()) }).superRefine((board, context) => {
  const message = findBoardError(board);
  if (message) context.addIssue({ code: 'custom', message });
});

const starLimitsSchema = z
  .object({ threeStars: z.int().positive(), twoStars: z.int(), oneStar: z.int() })
  .refine(
    ({ threeStars, twoStars, oneStar }) => threeStars < twoStars && twoStars < oneStar,
    'Expected threeStars < twoStars < oneStar',
  );

export const gameLevelSchema = z.object({
  ...challengeShape,
  kind: z.literal('game'),
  world: z.enum(GAME_WORLDS).exclude(['rover']),
  hints: z.array(z.string().min(1)).min(1),
  /** The available block types, in the order of the tray. */
  allowedParts: z.array(z.enum(GAME_BLOCK_TYPES)).min(1),
  /** The boards that one program must win. */
  tests: z.array(boardSchema).min(1).max(MAX_BOARD_COUNT),
  blockLimits: starLimitsSchema,
  starter: blockProgramSchema,
});
export type GameLevel = z.infer<typeof gameLevelSchema>;

export const missionSchema = z.object({
  ...challengeShape,
  kind: z.literal('mission'),
  world: z.literal('rover'),
  hints: z.array(z.string().min(1)).min(1),
  allowedParts: z.array(z.enum(PART_TYPES)).min(1),
  /** One for each arena. */
  tests: z.array(behaviorTestSchema).min(1).max(MAX_BOARD_COUNT),
  /** For the slowest arena. */
  timeLimitsMs: starLimitsSchema,
  starter: circuitContentSchema,
});
export type Mission = z.infer<typeof missionSchema>;

export const challengeSchema = z.discriminatedUnion('kind', [circuitChallengeSchema, gameLevelSchema, missionSchema]);
export type Challenge = z.infer<typeof challengeSchema>;
