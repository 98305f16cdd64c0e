import type { BlockProgram } from '@blinkbench/engine/blocks';
import { PART_TYPES } from '@blinkbench/engine/validation';
import { z } from 'zod';
import { blockProgramSchema, circuitContentSchema } from '../records';
import { codeRequirementsShape, goalSchema } from './goal';
import { quizShape } from './quiz';

/** The width of every diagram's viewBox. */
export const DIAGRAM_WIDTH = 320;

const caption = z.string().optional();

export const figureSchema = z.discriminatedUnion('kind', [
  // Drawn by the app's canvas, and run by the engine when `isLive` is set.
  z.object({
    kind: z.literal('circuit'),
    caption,
    circuit: circuitContentSchema,
    isLive: z.boolean(),
    showsProgram: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('diagram'), caption, svg: z.string(), aspectRatio: z.number().positive() }),
  z.object({ kind: z.literal('blocks'), caption, program: blockProgramSchema }),
  // A C program with `main`, and its standard input.
  z.object({ kind: z.literal('code'), caption, source: z.string(), input: z.string().optional() }),
  // The parts and wires needed to build `circuit` for real.
  z.object({ kind: z.literal('partsList'), caption, circuit: circuitContentSchema }),
]);
export type Figure = z.infer<typeof figureSchema>;

/** Returns the blocks or the C source in `figure`, which is empty if it has no program. */
export function getFigureListing(figure: Figure | undefined): BlockProgram | string {
  if (figure?.kind === 'circuit') return figure.circuit.program.source ?? figure.circuit.program.blocks ?? '';
  if (figure?.kind === 'blocks') return figure.program;
  return figure?.kind === 'code' ? figure.source : '';
}

const stepShape = {
  /** Unique in its lesson. The learner's work is stored under it, so it outlives added and removed steps. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: z.string().min(1),
  /** Markdown. */
  body: z.string().min(1),
  figure: figureSchema.optional(),
};
const hints = z.array(z.string()).min(1);

export const infoStepSchema = z.object({ ...stepShape, type: z.literal('info') });
export type InfoStep = z.infer<typeof infoStepSchema>;

export const quizStepSchema = z.object({ ...stepShape, type: z.literal('quiz'), ...quizShape });
export type QuizStep = z.infer<typeof quizStepSchema>;

export const circuitStepSchema = z.object({
  ...stepShape,
  type: z.enum(['build', 'blocks']),
  goal: goalSchema,
  hints,
  /** The headline shown when the goal is met. */
  success: z.string().min(1),
  allowedParts: z.array(z.enum(PART_TYPES)).optional(),
  /** Whether the editor offers to connect parts and to tidy. By default a `blocks` step does, and a `build` step not. */
  hasWiringHelp: z.boolean().optional(),
  /** When absent, the step continues with the learner's circuit from the previous build or blocks step. */
  starter: circuitContentSchema.optional(),
  solution: circuitContentSchema,
});
export type CircuitStep = z.infer<typeof circuitStepSchema>;

const exerciseCaseShape = { input: z.string().optional(), expectedOutput: z.string() };

const furtherCaseSchema = z.strictObject({
  ...exerciseCaseShape,
  values: z.record(z.string().regex(/^[A-Za-z_]\w*$/), z.number()).optional(),
  main: z.string().optional(),
});

export const exerciseStepSchema = z.object({
  ...stepShape,
  ...exerciseCaseShape,
  ...codeRequirementsShape,
  type: z.literal('cExercise'),
  moreCases: z.array(furtherCaseSchema).optional(),
  hints,
  example: z.object({ ...exerciseCaseShape, source: z.string() }),
  starter: z.string(),
  solution: z.string(),
});
export type ExerciseStep = z.infer<typeof exerciseStepSchema>;

export const stepSchema = z.discriminatedUnion('type', [
  infoStepSchema,
  quizStepSchema,
  circuitStepSchema,
  exerciseStepSchema,
]);
export type Step = z.infer<typeof stepSchema>;

export function isCircuitStep(step: Step): step is CircuitStep {
  return step.type === 'build' || step.type === 'blocks';
}
