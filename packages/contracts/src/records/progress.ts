import { z } from 'zod';
import { timestampSchema, uuidSchema } from './primitives';

/** In ascending order of completion. */
const PROGRESS_STATUSES = ['notStarted', 'inProgress', 'done'] as const;
const MAX_STEP_INDEX = 1000;

export const progressSchema = z.object({
  lessonId: uuidSchema,
  stepIndex: z.int().min(0).max(MAX_STEP_INDEX),
  status: z.enum(PROGRESS_STATUSES),
  updatedAt: timestampSchema,
});
export type Progress = z.infer<typeof progressSchema>;

/** Returns whether `progress` is further through its lesson than `other`. */
export function isFurtherProgress(progress: Progress, other: Progress): boolean {
  const statusDifference = PROGRESS_STATUSES.indexOf(progress.status) - PROGRESS_STATUSES.indexOf(other.status);
  return statusDifference === 0 ? progress.stepIndex > other.stepIndex : statusDifference > 0;
}
