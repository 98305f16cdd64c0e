import type { ExerciseStep } from '@blinkbench/contracts/content';
import { describeCheck, gradeExercise, runTask, type Exercise } from '@blinkbench/engine/grading';
import { translateMessage } from '../messages';
import type { BuildContext } from './build-context';
import type { FieldLocation } from './content-error';

/** Lists why `source` is not a clean solution: its compiler diagnostics, failed cases and unmet requirements. */
function listProblems(exercise: Exercise, source: string, location: FieldLocation): string[] {
  const { compileDiagnostics, caseResults, codeChecks } = runTask(gradeExercise(exercise, source));
  return [
    ...compileDiagnostics.map((diagnostic) => `Line ${diagnostic.line}: ${translateMessage(diagnostic)}`),
    ...caseResults
      .filter((result) => !result.isPassed)
      .map(({ diagnostic, expectedOutput, actualOutput }) =>
        diagnostic
          ? translateMessage(diagnostic)
          : `Expected the output ${JSON.stringify(expectedOutput)}, received ${JSON.stringify(actualOutput)}`,
      ),
    ...codeChecks.filter((check) => !check.isPassed).map((check) => describeCheck(check, translateMessage).failure),
  ].map((message) => location.formatProblem(message));
}

/** Proves that the example, the solution and each right source pass, and that the starter and each wrong source fail. */
export function verifyExercise(
  step: ExerciseStep,
  { wrong, right }: Record<'wrong' | 'right', string[]>,
  location: FieldLocation,
  context: BuildContext,
): void {
  const failingSources = [['starter', step.starter], ...wrong.map((source, index) => [`wrong[${index}]`, source])];
  context.addVerification([step, wrong, right], () => {
    const expectedOutputs = new Set([step, ...(step.moreCases ?? [])].map(({ expectedOutput }) => expectedOutput));
    const isAnswerPrintable = step.input !== undefined && expectedOutputs.size < 2;
    return [
      ...listProblems(step.example, step.example.source, location.getChild('example')),
      ...listProblems(step, step.solution, location.getChild('solution')),
      ...right.flatMap((source, index) => listProblems(step, source, location.getChild('right', index))),
      ...failingSources
        .filter(([, source]) => runTask(gradeExercise(step, source)).isPassed)
        .map(([name]) => location.formatProblem(`${name} passes, but must fail`)),
      ...(isAnswerPrintable
        ? [location.getChild('moreCases').formatProblem('An exercise with input needs a case with another output')]
        : []),
    ];
  });
}
