import { z } from 'zod';
import { timestampSchema } from './primitives';

const MAX_WORK_ID_LENGTH = 200;

/** A learner's work on one lesson step, challenge or game level, or the competition attempt. */
export const workSchema = z.object({
  id: z
    .string()
    .max(MAX_WORK_ID_LENGTH)
    .regex(/^[a-z-]+\/.+$/, 'Expected COLLECTION/ID'),
  /** Only the collection's own schema in the app interprets it. Null once the work was reset. */
  value: z.unknown().default(null),
  updatedAt: timestampSchema,
});
export type Work = z.infer<typeof workSchema>;
