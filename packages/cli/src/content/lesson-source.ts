import {
  circuitStepSchema,
  exerciseStepSchema,
  infoStepSchema,
  isCircuitStep,
  lessonSchema,
  lessonSummarySchema,
  quizStepSchema,
  type Lesson,
  type LessonSummary,
  type Step,
} from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import { createEmptyCircuit } from './circuit-source';
import { verifyGradedTask } from './circuit-verification';
import type { FieldLocation } from './content-error';
import { buildExercise, exerciseAnswersSchema } from './exercise-source';
import { buildFigure, figureSourceSchema } from './figure-source';
import { buildGradedCircuits, gradedCircuitsSourceSchema } from './graded-circuits';

const figure = figureSourceSchema.optional();

const stepSourceSchema = z.discriminatedUnion('type', [
  z.strictObject({ ...infoStepSchema.shape, figure }),
  z.strictObject({ ...quizStepSchema.shape, figure }),
  z.strictObject({ ...circuitStepSchema.shape, ...gradedCircuitsSourceSchema.shape, figure }),
  z.strictObject({ ...exerciseStepSchema.shape, ...exerciseAnswersSchema.shape, figure }),
]);

export const lessonSourceSchema = z.strictObject({
  ...lessonSchema.pick({ id: true, title: true, outcome: true }).shape,
  teaches: lessonSummarySchema.shape.teaches,
  steps: z
    .array(stepSourceSchema)
    .min(1)
    .refine((steps) => new Set(steps.map(({ id }) => id)).size === steps.length, 'Expected distinct step ids'),
});

export interface BuiltLesson {
  lesson: Lesson;
  summary: LessonSummary;
}

function buildStep(
  source: z.infer<typeof stepSourceSchema>,
  currentCircuit: CircuitContent,
  location: FieldLocation,
  context: BuildContext,
): Step {
  const figure = source.figure && buildFigure(source.figure, currentCircuit, location.getChild('figure'), context);
  if (source.type === 'info' || source.type === 'quiz') return { ...source, figure };
  if (source.type === 'cExercise') return buildExercise({ ...source, figure }, location, context);
  const { wrong: _wrong, right: _right, accept: _accept, ...fields } = source;
  const circuits = buildGradedCircuits(source, currentCircuit, location, context);
  verifyGradedTask({ ...circuits, tests: source.goal, allowedParts: source.allowedParts }, location, context);
  return { ...fields, figure, solution: circuits.solution, starter: source.starter && circuits.starter };
}

export function buildLesson(
  source: z.infer<typeof lessonSourceSchema> & Pick<Lesson, 'courseId' | 'order'>,
  location: FieldLocation,
  context: BuildContext,
): BuiltLesson {
  const { id, courseId, order, title, outcome, teaches } = source;
  const steps: Step[] = [];
  let previousSolution: CircuitContent | undefined;
  for (const [index, stepSource] of source.steps.entries()) {
    const currentCircuit = previousSolution ?? createEmptyCircuit(title);
    const step = buildStep(stepSource, currentCircuit, location.getChild('steps', index), context);
    if (isCircuitStep(step)) {
      if (!previousSolution) step.starter ??= currentCircuit;
      previousSolution = step.solution;
    }
    steps.push(step);
  }
  const exerciseCount = steps.filter(({ type }) => type === 'cExercise').length;
  return {
    lesson: { id, courseId, order, title, outcome, steps },
    summary: { id, order, title, stepCount: steps.length, exerciseCount, teaches },
  };
}
