import { buildNetlist, type Netlist, type Schematic } from '../circuit';
import { isErrorDiagnostic, type Diagnostic } from '../diagnostics';
import {
  createTraceRecorder,
  prepareSimulation,
  type PreparedSimulation,
  type Program,
  type SimulationEvent,
  type Trace,
} from '../simulation';
import { getBoundComponent, listTestSelectors, type Binding } from './bindings';
import { createGradingMessage, type Check } from './check';
import { checkCode, listAuthoredLines } from './code-check';
import { checkConnection } from './connection-check';
import { checkExpectation } from './expectation-check';
import type { BehaviorTest, GoalTest, SafetyTest, ScriptedInput } from './goal';
import { checkAllowedParts, checkPart, checkPartCount } from './part-check';
import type { Task } from '../task';

export interface GradedCircuit extends Schematic {
  program: Program;
}

/** The inputs of a test, applied to the learner's own parts. */
export interface Replay {
  events: SimulationEvent[];
  durationMs: number;
}

export interface TestResult {
  isPassed: boolean;
  checks: Check[];
  /** For a failed test, the diagnostic that most likely explains it. */
  diagnostic?: Diagnostic;
  replay?: Replay;
}

interface RecordedRun {
  trace: Trace;
  diagnostics: readonly Diagnostic[];
}

/** Longer than the 5 s loop limit, so that a program which a live run would stop does not pass. */
const MIN_RUN_MS = 5200;

/** Lets a line that starts at the end of a window finish printing. */
const RUN_MARGIN_MS = 100;

function createEvent(input: ScriptedInput, binding: Binding): SimulationEvent {
  if ('serial' in input) return { atMs: input.atMs, serial: `${input.serial}\n` };
  return { atMs: input.atMs, componentId: getBoundComponent(binding, input.part).id, value: input.value };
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
  private prepared: PreparedSimulation | undefined;

  constructor(circuit: GradedCircuit) {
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
    return yield* this.runSimulatedTest(test, binding);
  }

  private *runSimulatedTest(test: BehaviorTest | SafetyTest, binding: Binding): Task<TestResult> {
    const { inputs = [] } = test;
    const expectations = test.type === 'behavior' ? test.expect : [];
    const events = inputs.map((input) => createEvent(input, binding));
    const scriptEndMs = Math.max(0, ...inputs.map(({ atMs }) => atMs), ...expectations.map(({ toMs }) => toMs));
    const durationMs = Math.max(MIN_RUN_MS, scriptEndMs + RUN_MARGIN_MS);
    const { trace, diagnostics } = yield* this.recordRun({ events, durationMs });

    const problem = findProblem(diagnostics);
    const run = { schematic: this.circuit, binding, inputs, expectations, trace, fullCurrentsMa: this.fullCurrentsMa };
    const result = summarizeChecks(
      test.type === 'safety' || problem?.severity === 'error'
        ? [checkProblem(problem)]
        : expectations.map((expectation) => checkExpectation(expectation, run)),
    );
    const replay = { events, durationMs: test.type === 'behavior' ? scriptEndMs : durationMs };
    return { ...result, diagnostic: result.isPassed ? undefined : problem, replay };
  }

  private *recordRun(script: Replay): Task<RecordedRun> {
    const scriptKey = JSON.stringify(script);
    const cachedRun = this.runsByScript.get(scriptKey);
    if (cachedRun) return cachedRun;

    this.prepared ??= prepareSimulation(this.circuit);
    const { trace, observer } = createTraceRecorder();
    if (this.prepared.status === 'blocked') return { trace, diagnostics: this.prepared.diagnostics };
    const simulation = this.prepared.start({ events: script.events, observer });
    while (simulation.advanceSlice(script.durationMs) === 'yielded') yield;
    const run = { trace, diagnostics: simulation.getFrame().diagnostics };
    this.runsByScript.set(scriptKey, run);
    return run;
  }
}
