import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { TestResult } from '@blinkbench/engine/grading';

/** Returns the diagnostic of the first failed test that ran the circuit. A wiring test before it has none of its own. */
export function findFailureDiagnostic(testResults: TestResult[]): Diagnostic | undefined {
  return testResults.find(({ isPassed, replay }) => !isPassed && replay)?.diagnostic;
}
