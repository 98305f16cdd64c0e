import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { TestResult } from '@blinkbench/engine/grading';

/** Returns the first diagnostic of any failed test. A wiring test has none, but a later test's run names the cause. */
export function findFailureDiagnostic(testResults: TestResult[]): Diagnostic | undefined {
  return testResults.find(({ isPassed, diagnostic }) => !isPassed && diagnostic)?.diagnostic;
}
