import { compileHosted, HostedRun } from '../c';
import type { Diagnostic } from '../diagnostics';
import { createGradingMessage, type Check } from './check';
import { checkCode } from './code-check';
import { applyVariant, isVariableAssigned, type ExerciseVariant } from './exercise-variant';
import { isDisqualifying } from './failure-cause';
import type { CodeRequirements } from './goal';
import type { Task } from '../task';

export interface ExerciseCase extends ExerciseVariant {
  /** Standard input. */
  input?: string;
  expectedOutput: string;
}

/** The exercise's own `input` and `expectedOutput` are its first case. */
export interface Exercise extends ExerciseCase, CodeRequirements {
  moreCases?: ExerciseCase[];
}

export interface CaseResult extends ExerciseCase {
  isPassed: boolean;
  /** Normalised, as `expectedOutput` is. */
  actualOutput: string;
  /** The error that stopped the program, or its read of an uninitialized variable. */
  diagnostic?: Diagnostic;
}

export interface ExerciseResult {
  isPassed: boolean;
  compileDiagnostics: Diagnostic[];
  /** In order, up to the first case that an error stopped. Empty after a compile error. */
  caseResults: CaseResult[];
  codeChecks: Check[];
}

const STATEMENTS_PER_SLICE = 20_000;

/** Removes whitespace at line ends and final newlines. Letter case and other spacing count. */
function normalizeOutput(output: string): string {
  return output
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .trimEnd();
}

function checkVariable(source: string, name: string): Check {
  const isPassed = isVariableAssigned(source, name);
  return {
    isPassed,
    subject: createGradingMessage('subject.program'),
    expected: createGradingMessage('expected.variable', { name }),
    observed: createGradingMessage(isPassed ? 'observed.uses' : 'observed.avoids'),
  };
}

/** `compilation` is that of `source`, and is used unless the case changes the source. */
export function* runExerciseCase(
  { input, values, main, expectedOutput }: ExerciseCase,
  source: string,
  compilation: ReturnType<typeof compileHosted>,
): Task<CaseResult> {
  const { program, diagnostics } = values || main ? compileHosted(applyVariant(source, { values, main })) : compilation;
  const run = program && new HostedRun(program, input);
  while (run?.resume(STATEMENTS_PER_SLICE) === 'running') yield;
  const error = [...(run?.diagnostics ?? []), ...diagnostics, ...(run?.warnings ?? [])].find(isDisqualifying);
  const isInSource = (error?.line ?? 0) <= source.split('\n').length;
  const diagnostic = error && (isInSource ? error : { ...error, line: undefined, column: undefined });
  const outputs = { expectedOutput: normalizeOutput(expectedOutput), actualOutput: normalizeOutput(run?.output ?? '') };
  const isPassed = !diagnostic && outputs.actualOutput === outputs.expectedOutput;
  return { isPassed, input, values, main, ...outputs, diagnostic };
}

export function* gradeExercise(exercise: Exercise, source: string): Task<ExerciseResult> {
  const compilation = compileHosted(source);
  const compileDiagnostics = compilation.diagnostics;
  if (!compilation.program) return { isPassed: false, compileDiagnostics, caseResults: [], codeChecks: [] };

  const cases = [exercise, ...(exercise.moreCases ?? [])];
  const variableNames = new Set(cases.flatMap(({ values = {} }) => Object.keys(values)));
  const variableChecks = [...variableNames].map((name) => checkVariable(source, name));
  const hasVariables = variableChecks.every(({ isPassed }) => isPassed);
  const caseResults: CaseResult[] = [];
  for (const exerciseCase of cases.filter(({ values }) => hasVariables || !values)) {
    const caseResult = yield* runExerciseCase(exerciseCase, source, compilation);
    caseResults.push(caseResult);
    if (caseResult.diagnostic) break;
  }
  const codeChecks = [...variableChecks, ...checkCode(exercise, source.split('\n'))];
  const isPassed = [...caseResults, ...codeChecks].every((result) => result.isPassed);
  return { isPassed, compileDiagnostics, caseResults, codeChecks };
}

/** Returns the normalised output of `source`, which is empty if it does not compile. */
export function* runSource(source: string, input: string | undefined): Task<string> {
  return (yield* runExerciseCase({ input, expectedOutput: '' }, source, compileHosted(source))).actualOutput;
}
