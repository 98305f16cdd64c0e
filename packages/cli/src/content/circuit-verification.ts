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
  context.addVerification(task, () => {
    const safetyTests = tests.flatMap((test): GoalTest[] =>
      test.type === 'behavior' ? [{ type: 'safety', inputs: test.inputs }] : [],
    );
    const partsTests: GoalTest[] = allowedParts ? [{ type: 'allowedParts', partTypes: allowedParts }] : [];
    const solutionProblems = listFailures([...tests, ...partsTests, ...safetyTests, { type: 'safety' }], solution);
    const passingNames = Object.keys(failingCircuits).filter(
      (name) => listFailures(tests, failingCircuits[name]).length === 0,
    );
    return [
      ...solutionProblems.map((message) => location.getChild('solution').formatProblem(message)),
      ...Object.entries(passingCircuits).flatMap(([name, circuit]) =>
        listFailures([...tests, ...partsTests], circuit).map((message) =>
          location.formatProblem(`${name} must pass. ${message}`),
        ),
      ),
      ...passingNames.map((name) => location.formatProblem(`${name} passes every test, but must fail`)),
    ];
  });
}
