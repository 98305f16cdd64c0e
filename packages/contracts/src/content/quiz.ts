import { z } from 'zod';
import { goalSchema } from './goal';

export const quizOptionSchema = z.object({
  /** The row in a list of options, or the accessible name of `point`. */
  text: z.string().min(1).optional(),
  explanation: z.string().min(1),
  isCorrect: z.boolean().default(false),
  /** Where the option is tapped on the figure, in canvas units or those of the diagram's viewBox. */
  point: z.tuple([z.number(), z.number()]).optional(),
  /** The line of the figure's program that is tapped. Beside such options, one with no line represents all others. */
  line: z.int().min(1).optional(),
});
export type QuizOption = z.infer<typeof quizOptionSchema>;

export const quizOrderingSchema = z.object({
  /** The opening order of the figure's movable statements, which are numbered from 1. */
  start: z.array(z.int().min(1)),
  /** Grades a circuit figure. A code figure must print what it prints in its written order. */
  goal: goalSchema.optional(),
  explanation: z.string().min(1),
});
export type QuizOrdering = z.infer<typeof quizOrderingSchema>;

/** A slider for the last number of the block on `line` of a circuit figure. */
export const quizTuningSchema = z.object({
  line: z.int().min(1),
  label: z.string().min(1),
  start: z.int(),
  min: z.int(),
  max: z.int(),
  step: z.int().min(1),
  goal: goalSchema,
  explanation: z.string().min(1),
});
export type QuizTuning = z.infer<typeof quizTuningSchema>;

/** A quiz has one of `options`, `ordering` and `tuning`. */
export const quizShape = {
  options: z
    .array(quizOptionSchema)
    .min(2)
    .refine((options) => options.filter((option) => option.isCorrect).length === 1, 'Expected one correct option')
    .optional(),
  /** The figure runs after the learner has chosen, and only then is the choice marked. */
  isPrediction: z.boolean().optional(),
  ordering: quizOrderingSchema.optional(),
  tuning: quizTuningSchema.optional(),
};
