import { z } from 'zod';
import { timestampSchema, uuidSchema } from './primitives';

export const MAX_SCORE = 100;
export const MAX_STAR_COUNT = 3;

export const submissionSchema = z.object({
  id: uuidSchema,
  challengeId: uuidSchema,
  circuitId: uuidSchema.nullable().default(null),
  passed: z.boolean(),
  score: z.int().min(0).max(MAX_SCORE),
  /** Stars earned in a game level; null for any other challenge. */
  starCount: z.int().min(0).max(MAX_STAR_COUNT).nullable().default(null),
  /** The start of the competition attempt that the submission belongs to; null outside the competition. */
  attemptStartedAt: timestampSchema.nullable().default(null),
  submittedAt: timestampSchema,
});
export type Submission = z.infer<typeof submissionSchema>;
