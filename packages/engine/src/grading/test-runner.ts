import { buildNetlist, type Netlist, type Schematic } from '../circuit';
import { isErrorDiagnostic, type Diagnostic } from '../diagnostics';
import { bindRoles, type SceneSetup } from '../scenes';
import { prepareSimulation, type PreparedSimulation, type Program, type SimulationEvent } from '../simulation';
import { getBoundComponent, listTestSelectors, type Binding } from './bindings';
import { createGradingMessage, type Check } from './check';
import { checkCode, listAuthoredLines } from './code-check';
import { checkConnection } from './connection-check';
import { checkExpectation } from './expectation-check';
import { findFailureCause, isDisqualifying } from './failure-cause';
import type { BehaviorTest, Expectation, GoalTest, SafetyTest, ScriptedInput } from './goal';
import { checkAllowedParts, checkPart, checkPartCount } from './part-check';
import { RecordedRun, type Replay } from './recorded-run';
import { repeatExpectations, repeatInputs } from './rounds';
import { getTestScene } from './test-scene';
import type { Task } from '../task';

export interface GradedCircuit extends Schematic {
  program: Program;
  scene?: SceneSetup;
}

export interface TestResult {
  isPassed: boolean;
  checks: Check[];
  /** For a failed test, the diagnostic that most likely explains it. */
  diagnostic?: Diagnostic;
  replay?: Replay;
}

export interface GradingOptions {
  /** The circuit's prepared simulation, if the caller already has it. */
  prepared?: PreparedSimulation;
  /** Stops at the first failure, so that only the verdict is complete. */
  isFailFast?: boolean;
}

/** Longer than the 5 s loop limit, so that a program which a live run would stop does not pass. */
const MIN_RUN_MS = 5200;

/** Lets a line that starts at the end of a window finish printing. */
const RUN_MARGIN_MS = 100;

function createEvent(input: ScriptedInput, binding: Binding): SimulationEvent {
  if ('serial' in input) return { atMs: input.atMs, serial: `${input.serial}\n` };
  if ('scene' in input) return { atMs: input.atMs, sceneInput: input.input, value: input.value };
  const { part, ...fields } = input;
  return { componentId: getBoundComponent(binding, part).id, ...fields };
}

function getRunDurationMs({ durationMs }: Replay): number {
  return Math.max(MIN_RUN_MS, durationMs + RUN_MARGIN_MS);
}

/** Checking the start of a long `stays` window first ends most failing runs early. */
function splitLongWindow(expectation: Expectation): Expectation[] {
  const { fromMs, toMs } = expectation;
  if (!('stays' in expectation) || toMs - fromMs < 2 * MIN_RUN_MS) return [expectation];
  return [...splitLongWindow({ ...expectation, toMs: (fromMs + toMs) / 2 }), expectation];
}

function findProblem(diagnostics: readonly Diagnostic[]): Diagnostic | undefined {
  return diagnostics.find(isErrorDiagnostic) ?? diagnostics.find(({ severity }) => severity === 'warning');
}

function checkProblem(problem: Diagnostic | undefined): Check {
  return {
    isPassed: !problem,
    subject: createGradingMessage('subject.circuit'),
    expected: createGradingMessage('expected.noProblem'),
    observed: createGradingMessage(`observed.problem.${problem?.severity ?? 'none'}`),
  };
}

function summarizeChecks(checks: Check[]): TestResult {
  return { isPassed: checks.every((check) => check.isPassed), checks };
}

/** Runs tests on one circuit. It compiles at most once, and tests with equal inputs share a run. */
export class TestRunner {
  readonly netlist: Netlist;
  private readonly circuit: GradedCircuit;
  private readonly runsByScript = new Map<string, RecordedRun>();
  private readonly fullCurrentsMa = new Map<string, number>();
  private readonly isFailFast: boolean;
  private prepared: PreparedSimulation | undefined;

  constructor(circuit: GradedCircuit, { prepared, isFailFast = false }: GradingOptions) {
    this.prepared = prepared;
    this.isFailFast = isFailFast;
    this.circuit = circuit;
    this.netlist = buildNetlist(circuit);
  }

  get runCount(): number {
    return this.runsByScript.size;
  }

  *runTest(test: GoalTest, binding: Binding): Task<TestResult> {
    const { circuit, netlist } = this;
    const unboundSelector = listTestSelectors(test).find((selector) => !binding.has(selector));
    if (unboundSelector) return summarizeChecks([{ ...checkPartCount(circuit, unboundSelector), isPassed: false }]);
    if (test.type === 'part') return summarizeChecks(checkPart(test, circuit, netlist));
    if (test.type === 'allowedParts') return summarizeChecks([checkAllowedParts(test, circuit)]);
    if (test.type === 'connection') return summarizeChecks([checkConnection(test, binding, netlist)]);
    if (test.type === 'code') return summarizeChecks(checkCode(test, listAuthoredLines(circuit.program)));
    if (test.type === 'safety') return yield* this.runSafetyTest(test, binding);

    const result = yield* this.runBehaviorTest(test, test.expect, binding);
    for (const translation of result.isPassed ? [] : (test.translations ?? [])) {
      const translatedResult = yield* this.runBehaviorTest(test, translation, binding);
      if (translatedResult.isPassed) return translatedResult;
    }
    return result;
  }

  private *runSafetyTest({ inputs = [] }: SafetyTest, binding: Binding): Task<TestResult> {
    const events = inputs.map((input) => createEvent(input, binding));
    const durationMs = getRunDurationMs({ events, durationMs: Math.max(0, ...inputs.map(({ atMs }) => atMs)) });
    const replay = { events, durationMs, scene: getTestScene({ inputs }, this.circuit.scene) };
    const run = this.getRun(replay);
    yield* run.finishAt(durationMs);
    const diagnostic = findProblem(run.diagnostics);
    return { ...summarizeChecks([checkProblem(diagnostic)]), diagnostic, replay };
  }

  private *runBehaviorTest(test: BehaviorTest, firstRound: Expectation[], binding: Binding): Task<TestResult> {
    const { circuit: schematic, fullCurrentsMa } = this;
    const inputs = repeatInputs(test.inputs ?? [], test);
    const expectations = repeatExpectations(firstRound, test);
    const replay = {
      events: inputs.map((input) => createEvent(input, binding)),
      durationMs: Math.max(...inputs.map(({ atMs }) => atMs), ...expectations.map(({ toMs }) => toMs)),
      scene: getTestScene(test, schematic.scene),
    };
    const durationMs = getRunDurationMs(replay);
    const run = this.getRun({ ...replay, durationMs });
    const observedRun = { schematic, binding, inputs, expectations, trace: run.trace, fullCurrentsMa };
    for (const expectation of this.isFailFast ? expectations.flatMap(splitLongWindow) : []) {
      yield* run.advanceTo(expectation.toMs + RUN_MARGIN_MS);
      const check = checkExpectation(expectation, observedRun);
      if (!check.isPassed) return summarizeChecks([check]);
    }

    yield* run.finishAt(durationMs);
    const { diagnostics } = run;
    // A loop may pause only because of the inputs, and then a live run with no input stops.
    const error = diagnostics.find(isDisqualifying) ?? (inputs.length > 0 && (yield* this.findIdleError()));
    if (error) return { ...summarizeChecks([checkProblem(error)]), diagnostic: error, replay };
    const result = summarizeChecks(expectations.map((expectation) => checkExpectation(expectation, observedRun)));
    if (result.isPassed) return { ...result, replay };

    const failedExpectation = expectations[result.checks.findIndex(({ isPassed }) => !isPassed)];
    const selectors = listTestSelectors({ ...test, expect: [failedExpectation] });
    const sceneParts = replay.scene ? bindRoles(replay.scene, schematic).values() : [];
    const scope = {
      components: [...selectors.map((selector) => getBoundComponent(binding, selector)), ...sceneParts],
      hasSerial: 'port' in failedExpectation || inputs.some((input) => 'serial' in input),
    };
    return { ...result, diagnostic: findFailureCause(diagnostics, scope, schematic), replay };
  }

  private *findIdleError(): Task<Diagnostic | undefined> {
    const run = this.getRun({ events: [], durationMs: MIN_RUN_MS });
    yield* run.finishAt(MIN_RUN_MS);
    return run.diagnostics.find(isErrorDiagnostic);
  }

  private getRun(script: Replay): RecordedRun {
    const scriptKey = JSON.stringify(script);
    this.prepared ??= prepareSimulation(this.circuit);
    const run = this.runsByScript.get(scriptKey) ?? new RecordedRun(this.prepared, script);
    this.runsByScript.set(scriptKey, run);
    return run;
  }
}
