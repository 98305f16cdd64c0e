import type { ExerciseStep } from '@blinkbench/contracts/content';
import { compileHosted } from '@blinkbench/engine/c';
import { gradeExercise, runExerciseCase, runTask, type ExerciseCase } from '@blinkbench/engine/grading';
import { quoteCString } from '@blinkbench/engine/utilities';
import { disambiguateNames, type Mutant } from './mutant';
import type { MutantVerdict } from './mutation-task';
import { listSourceMutants } from './source-mutants';
import { formatInline } from './yaml-snippet';

/** A mutant that bypasses the task. It is wrong even where its output is right, so it has its `advice` already. */
type ExerciseMutant = Mutant<string> & Pick<MutantVerdict, 'advice'>;

const INTEGER_PATTERN = /(?<![\w.])-?\d+(?![\w.])/g;
const PRINTF_PATTERN = /\bprintf\(.*\);/g;
const FUNCTION_PATTERN = /^\w[\w *]*?(\w+)\([^)]*\)\s*\{[^]*?^\}/gm;

/** Keeps the solution's declarations and keywords, so that only a further case can fail it. */
function listLiteralOutputMutants({ solution, expectedOutput, input }: ExerciseStep): ExerciseMutant[] {
  if (input === undefined && !/",/.test(solution)) return [];
  const answer = solution
    .replace(PRINTF_PATTERN, ';')
    .replace(/\bmain\s*\([^)]*\)\s*\{/, (header) => `${header} printf("%s", ${quoteCString(expectedOutput)});`);
  const advice = `Add to moreCases a case with other ${input === undefined ? 'values' : 'input'} and another output`;
  return [{ name: 'literal output', answer, advice }];
}

/** Leaves a function that the task is about as the starter has it, or empty, and does its work elsewhere. */
function listBypassMutants({ solution, starter }: ExerciseStep): ExerciseMutant[] {
  return [...solution.matchAll(FUNCTION_PATTERN)]
    .filter(([definition, name]) => name !== 'main' && !starter.includes(definition))
    .map(([definition, name]) => ({
      name: `bypass ${name}`,
      answer: `${solution.replaceAll(`${name}(`, `other_${name}(`)}\n${definition.split('{')[0]}{}`,
      advice: `Add to moreCases a case whose main calls ${name}`,
    }));
}

function listIntegers(text: string): number[] {
  return text.match(INTEGER_PATTERN)?.map(Number) ?? [];
}

/** Varies each number of each case over the boundaries that the constants of `sources` suggest. */
function listProbeCases(exercise: ExerciseStep, sources: string[]): ExerciseCase[] {
  const inputs = [exercise, ...(exercise.moreCases ?? [])].flatMap(({ input }) => input ?? []);
  const inputValues = listIntegers(inputs.join(' '));
  const minValue = Math.min(0, ...inputValues);
  const values = listIntegers(sources.join(' '))
    .flatMap((value) => [value, value - 1, value + 1])
    .filter((value) => value >= minValue);
  const probeInputs = inputs.flatMap((input) =>
    [...input.matchAll(INTEGER_PATTERN)].flatMap(({ 0: digits, index }) =>
      [...new Set([...values, ...inputValues])].map(
        (value) => input.slice(0, index) + value + input.slice(index + digits.length),
      ),
    ),
  );
  return [...new Set(probeInputs)].map((input) => ({ input, expectedOutput: '' }));
}

function findMissingCase(exercise: ExerciseStep, source: string): string | undefined {
  const { solution } = exercise;
  const [solutionCompilation, compilation] = [solution, source].map((source) => compileHosted(source));
  for (const probe of listProbeCases(exercise, [solution, source])) {
    const { actualOutput, diagnostic } = runTask(runExerciseCase(probe, solution, solutionCompilation));
    // An input that stops the solution is outside the task.
    if (diagnostic) continue;
    const missingCase = { ...probe, expectedOutput: actualOutput };
    if (!runTask(runExerciseCase(missingCase, source, compilation)).isPassed) {
      return `Add to moreCases ${formatInline(missingCase)}`;
    }
  }
  return undefined;
}

export function evaluateExerciseMutants(exercise: ExerciseStep): MutantVerdict[] {
  const mutants = disambiguateNames<ExerciseMutant>([
    ...listSourceMutants(exercise.solution, { isExact: true }),
    ...listLiteralOutputMutants(exercise),
    ...listBypassMutants(exercise),
  ]);
  return mutants.flatMap(({ name, answer, advice }) => {
    const { isPassed, caseResults } = runTask(gradeExercise(exercise, answer));
    // A mutant that does not compile tests no case, and is not counted.
    if (caseResults.length === 0) return [];
    return { name, isPassed, advice: isPassed ? (advice ?? findMissingCase(exercise, answer)) : undefined };
  });
}
