import { listBindings, listTestSelectors } from './bindings';
import type { GoalTest } from './goal';
import type { Task } from '../task';
import { TestRunner, type GradedCircuit, type GradingOptions, type TestResult } from './test-runner';

export interface GoalResult {
  isPassed: boolean;
  /** The share of tests that hold, from 0 to 100. */
  score: number;
  /** One per test, in order. */
  testResults: TestResult[];
}

/** Bounds the search over bindings when the learner has many equal input parts. */
const MAX_RUN_COUNT = 100;

function countPassedTests(testResults: TestResult[]): number {
  return testResults.filter(({ isPassed }) => isPassed).length;
}

/** Grades `circuit` under the assignment of its parts to the goal's selectors that passes the most tests. */
export function* gradeGoal(
  tests: readonly GoalTest[],
  circuit: GradedCircuit,
  options: GradingOptions = {},
): Task<GoalResult> {
  const runner = new TestRunner(circuit, options);
  const selectorsByTest = tests.map(listTestSelectors);
  const resultsByKey = new Map<string, TestResult>();
  let bestResults: TestResult[] = [];
  for (const binding of listBindings(tests, circuit, runner.netlist)) {
    const testResults: TestResult[] = [];
    for (const [testIndex, test] of tests.entries()) {
      const key = JSON.stringify([testIndex, selectorsByTest[testIndex].map((selector) => binding.get(selector)?.id)]);
      const testResult = resultsByKey.get(key) ?? (yield* runner.runTest(test, binding));
      resultsByKey.set(key, testResult);
      testResults.push(testResult);
      if (options.isFailFast && !testResult.isPassed) break;
      yield;
    }
    if (bestResults.length === 0 || countPassedTests(testResults) > countPassedTests(bestResults)) {
      bestResults = testResults;
    }
    if (countPassedTests(bestResults) === tests.length || runner.runCount >= MAX_RUN_COUNT) break;
  }
  const passedCount = countPassedTests(bestResults);
  return {
    isPassed: passedCount === tests.length,
    score: Math.floor((100 * passedCount) / tests.length),
    testResults: bestResults,
  };
}
