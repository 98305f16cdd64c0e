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
import { buildQuiz, quizSourceSchema } from './quiz-source';

const figure = figureSourceSchema.optional();

const stepSourceSchema = z.discriminatedUnion('type', [
  z.strictObject({ ...infoStepSchema.shape, figure }),
  z.strictObject({ ...quizStepSchema.shape, ...quizSourceSchema.shape, figure }),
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
  if (source.type === 'info') return { ...source, figure };
  if (source.type === 'quiz') return buildQuiz({ ...source, figure }, location, context);
  if (source.type === 'cExercise') return buildExercise({ ...source, figure }, location, context);
  const { wrong: _wrong, right: _right, accept: _accept, ...fields } = source;
  const circuits = buildGradedCircuits(source, currentCircuit, location, context);
  verifyGradedTask({ ...circuits, tests: source.goal, allowedParts: source.allowedParts }, location, context);
  return { ...fields, figure, solution: circuits.solution, starter: source.starter && circuits.starter };
}

function isReadingStep(step: Step): boolean {
  if (step.type !== 'quiz') return step.type === 'info';
  return !step.isPrediction && step.options?.every(({ point, line }) => !point && !line) === true;
}

function listStepSequenceProblems(steps: Step[], location: FieldLocation): string[] {
  const message = 'Two reading steps follow each other. Put a task between them, or a quiz to tap, order or run';
  return steps.flatMap((step, index) =>
    index > 0 && isReadingStep(step) && isReadingStep(steps[index - 1])
      ? location.getChild('steps', index).formatProblem(message)
      : [],
  );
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
  context.addVerification(id, () => listStepSequenceProblems(steps, location));
  const exerciseCount = steps.filter(({ type }) => type === 'cExercise').length;
  return {
    lesson: { id, courseId, order, title, outcome, steps },
    summary: { id, order, title, stepCount: steps.length, exerciseCount, teaches },
  };
}
