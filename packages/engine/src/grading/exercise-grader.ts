import { compileHosted, HostedRun } from '../c';
import { isErrorDiagnostic, type Diagnostic } from '../diagnostics';
import type { Check } from './check';
import { checkCode } from './code-check';
import type { CodeRequirements } from './goal';
import type { Task } from '../task';

export interface ExerciseCase {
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
  /** The error that stopped the program. */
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

export function* gradeExercise(exercise: Exercise, source: string): Task<ExerciseResult> {
  const { program, diagnostics: compileDiagnostics } = compileHosted(source);
  if (!program) return { isPassed: false, compileDiagnostics, caseResults: [], codeChecks: [] };

  const caseResults: CaseResult[] = [];
  for (const exerciseCase of [exercise, ...(exercise.moreCases ?? [])]) {
    const { input } = exerciseCase;
    const run = new HostedRun(program, input ?? '');
    while (run.resume(STATEMENTS_PER_SLICE) === 'running') yield;
    const diagnostic = run.diagnostics.find(isErrorDiagnostic);
    const expectedOutput = normalizeOutput(exerciseCase.expectedOutput);
    const actualOutput = normalizeOutput(run.output);
    const isPassed = !diagnostic && actualOutput === expectedOutput;
    caseResults.push({ isPassed, input, expectedOutput, actualOutput, diagnostic });
    if (diagnostic) break;
  }
  const codeChecks = checkCode(exercise, source.split('\n'));
  const isPassed = [...caseResults, ...codeChecks].every((result) => result.isPassed);
  return { isPassed, compileDiagnostics, caseResults, codeChecks };
}
