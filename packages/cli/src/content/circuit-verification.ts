import type { TitledGoalTest } from '@blinkbench/contracts/content';
import type { CircuitContent } from '@blinkbench/contracts/records';
import type { PartType } from '@blinkbench/engine/circuit';
import { describeCheck, gradeGoal, runTask, type GoalTest, type TestResult } from '@blinkbench/engine/grading';
import { translateMessage } from '../messages';
import type { BuildContext } from './build-context';
import type { FieldLocation } from './content-error';
import type { CircuitMutationTask } from './mutation/mutation-task';

export interface GradedTask extends Omit<CircuitMutationTask, 'location'> {
  tests: TitledGoalTest[];
  allowedParts?: PartType[];
  /** By field name. */
  passingCircuits: Record<string, CircuitContent>;
  failingCircuits: Record<string, CircuitContent>;
}

function describeFailure({ checks, diagnostic }: TestResult): string {
  const failures = checks
    .filter((check) => !check.isPassed)
    .map((check) => describeCheck(check, translateMessage).failure);
  return [...failures, ...(diagnostic ? [`[${diagnostic.code}] ${translateMessage(diagnostic)}`] : [])].join(' ');
}

export function listFailures(tests: GoalTest[], circuit: CircuitContent): string[] {
  const { testResults } = runTask(gradeGoal(tests, circuit));
  return testResults.filter((result) => !result.isPassed).map(describeFailure);
}

export function verifyLiveCircuit(circuit: CircuitContent, location: FieldLocation, context: BuildContext): void {
  context.addVerification(circuit, () => {
    const [{ diagnostic }] = runTask(gradeGoal([{ type: 'safety' }], circuit)).testResults;
    if (diagnostic?.severity !== 'error') return [];
    return [location.formatProblem(`A live figure must run, or set isLive: false. ${translateMessage(diagnostic)}`)];
  });
}

/** Proves that the solution passes with no warning under any test's inputs, and that each other circuit gets its verdict. */
export function verifyGradedTask(task: GradedTask, location: FieldLocation, context: BuildContext): void {
  const { tests, allowedParts, starter, solution, accept, passingCircuits, failingCircuits } = task;
  context.addMutationTask({ location: location.formatProblem(''), tests, starter, solution, accept });
  const safetyTests = tests.flatMap((test): GoalTest[] =>
    test.type === 'behavior' ? [{ type: 'safety', inputs: test.inputs }] : [],
  );
  const answerTests: GoalTest[] = allowedParts ? [...tests, { type: 'allowedParts', partTypes: allowedParts }] : tests;
  // Each circuit is a verification of its own, so that one which is the same in every language is graded once.
  context.addVerification({ answerTests, solution }, () =>
    listFailures([...answerTests, ...safetyTests, { type: 'safety' }], solution).map((message) =>
      location.getChild('solution').formatProblem(message),
    ),
  );
  for (const [name, passingCircuit] of Object.entries(passingCircuits)) {
    context.addVerification({ answerTests, passingCircuit }, () =>
      listFailures(answerTests, passingCircuit).map((message) =>
        location.formatProblem(`${name} must pass. ${message}`),
      ),
    );
  }
  for (const [name, failingCircuit] of Object.entries(failingCircuits)) {
    context.addVerification({ tests, failingCircuit }, () => {
      const { isPassed } = runTask(gradeGoal(tests, failingCircuit, { isFailFast: true }));
      return isPassed ? [location.formatProblem(`${name} passes every test, but must fail`)] : [];
    });
  }
}
