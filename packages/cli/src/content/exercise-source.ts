import type { ExerciseStep } from '@blinkbench/contracts/content';
import { z } from 'zod';
import type { BuildContext } from './build-context';
import type { FieldLocation } from './content-error';
import { verifyExercise } from './exercise-verification';
import { acceptShape } from './mutation/mutation-task';

export const exerciseAnswersSchema = z.object({
  wrong: z.array(z.string()).min(1),
  right: z.array(z.string()).default([]),
  ...acceptShape,
});

/** Wraps bare statements in a `main` function. A source that has its own, or `setup`, is returned unchanged. */
export function expandProgram(source: string): string {
  if (/\b(main|setup)\s*\(/.test(source)) return source;
  const body = source.replace(/\n$/, '').replace(/^/gm, '  ');
  return `#include <stdio.h>\n\nint main(void) {\n${body}\n  return 0;\n}\n`;
}

export function buildExercise(
  { wrong, right, accept, ...source }: ExerciseStep & z.infer<typeof exerciseAnswersSchema>,
  location: FieldLocation,
  context: BuildContext,
): ExerciseStep {
  const step = {
    ...source,
    example: { ...source.example, source: expandProgram(source.example.source) },
    starter: expandProgram(source.starter),
    solution: expandProgram(source.solution),
  };
  verifyExercise(step, { wrong: wrong.map(expandProgram), right: right.map(expandProgram) }, location, context);
  context.addMutationTask({ location: location.formatProblem(''), exercise: step, accept });
  return step;
}
