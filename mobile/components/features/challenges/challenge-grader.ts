import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { gradeGoal, type GradedCircuit, type Task, type TestResult } from '@blinkbench/engine/grading';

export interface ChallengeTestResult extends TestResult {
  /** Starts at 1. */
  testNumber: number;
  title: string;
}

export interface ChallengeResult {
  isPassed: boolean;
  score: number;
  testResults: ChallengeTestResult[];
}

/** A circuit with a part outside `allowedParts` scores 0, and gets one failed test named `allowedPartsTitle`. */
export function* gradeChallenge(
  { tests, allowedParts }: CircuitChallenge,
  circuit: GradedCircuit,
  allowedPartsTitle: string,
): Task<ChallengeResult> {
  const partsResult = yield* gradeGoal([{ type: 'allowedParts', partTypes: allowedParts }], circuit);
  const result = partsResult.isPassed ? yield* gradeGoal(tests, circuit) : partsResult;
  const testResults = result.testResults.map((testResult, index) => ({
    ...testResult,
    testNumber: index + 1,
    title: partsResult.isPassed ? tests[index].title : allowedPartsTitle,
  }));
  return { ...result, testResults };
}
