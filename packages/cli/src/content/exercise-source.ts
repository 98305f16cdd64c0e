import type { ExerciseStep } from '@blinkbench/contracts/content';
import type { BuildContext } from './build-context';
import type { FieldLocation } from './content-error';
import { verifyExercise } from './exercise-verification';

/** Wraps bare statements in a `main` function. A source that has its own is returned unchanged. */
function expandProgram(source: string): string {
  if (/\bmain\s*\(/.test(source)) return source;
  const body = source.replace(/\n$/, '').replace(/^/gm, '  ');
  return `#include <stdio.h>\n\nint main(void) {\n${body}\n  return 0;\n}\n`;
}

export function buildExercise(
  { wrong, ...source }: ExerciseStep & { wrong: string[] },
  location: FieldLocation,
  context: BuildContext,
): ExerciseStep {
  const step = {
    ...source,
    example: { ...source.example, source: expandProgram(source.example.source) },
    starter: expandProgram(source.starter),
    solution: expandProgram(source.solution),
  };
  verifyExercise(step, wrong.map(expandProgram), location, context);
  return step;
}
