import { z } from 'zod';
import { lessonSummarySchema } from '../catalog';
import { uuidSchema } from '../records';
import { stepSchema } from './step';

export const lessonSchema = z.object({
  ...lessonSummarySchema.pick({ id: true, order: true, title: true }).shape,
  courseId: uuidSchema,
  /** What the learner can do afterwards, shown on completion. */
  outcome: z.string().min(1),
  steps: z.array(stepSchema).min(1),
});
export type Lesson = z.infer<typeof lessonSchema>;
