import { CircuitProbe } from '../circuit';
import { US_PER_MS } from './core/clock';
import { reuseElementsIfEqual, reuseIfEqual } from './core/identity';
import { getSourceLocation } from './core/run-context';
import type { RunPlan } from './core/run-plan';
import { listPinStates, listVariableStates } from './debugger/inspection';
import { readProbe } from './debugger/probe';
import { StepHistory } from './debugger/step-history';
import type { DebugState, PartState, SimulationFrame } from './frame';
import { convertToClockTime, Scheduler, type SchedulerStatus } from './scheduler';
import type {
  AdvanceResult,
  Breakpoints,
  ProbeReading,
  ProbeTarget,
  Simulation,
  SimulationInput,
  SimulationOptions,
} from './types';

/** Virtual time measures work: a busy program executes a bounded number of operations in this time. */
const SLICE_US = 2 * US_PER_MS;
/** A slice goes on through this many stretches in which the program only waits. */
const MAX_WAITING_STRETCH_COUNT = 100;
/** A step that finds no next statement, as in an idle run or a `wait until` block, ends after this long. */
const STEP_TIMEOUT_US = 1200 * US_PER_MS;

export class SimulationRun implements Simulation {
  private readonly scheduler: Scheduler;
  private readonly history: StepHistory | null;
  private readonly circuitProbe: CircuitProbe;
  private isPaused = false;
  private previousFrame: SimulationFrame | null = null;

  constructor(
    private readonly plan: RunPlan,
    options: SimulationOptions,
  ) {
    this.scheduler = new Scheduler(plan, options);
    this.history = options.isReversible ? new StepHistory(this.scheduler) : null;
    this.circuitProbe = new CircuitProbe(this.scheduler.board.context.electrical.solver);
  }

  get timeMs(): number {
    return this.scheduler.timeUs / US_PER_MS;
  }

  advanceSlice(targetMs: number): AdvanceResult {
    const targetUs = convertToClockTime(targetMs);
    let status: SchedulerStatus;
    let stretchCount = 0;
    do {
      status = this.runAtFullSpeed(Math.min(targetUs, this.scheduler.timeUs + SLICE_US));
    } while (status === 'waiting' && this.scheduler.timeUs < targetUs && ++stretchCount < MAX_WAITING_STRETCH_COUNT);
    if (status === 'stopped' || status === 'breakpoint') return status;
    return this.scheduler.timeUs < targetUs ? 'yielded' : 'reached';
  }

  advanceTo(targetMs: number): Exclude<AdvanceResult, 'yielded'> {
    if (!this.history) {
      const status = this.runAtFullSpeed(convertToClockTime(targetMs));
      return status === 'stopped' || status === 'breakpoint' ? status : 'reached';
    }
    for (;;) {
      const result = this.advanceSlice(targetMs);
      if (result !== 'yielded') return result;
    }
  }

  pause(): void {
    this.isPaused = true;
    this.history?.closeSpan();
  }

  step(): void {
    const { scheduler } = this;
    const { context, watchdog } = scheduler.board;
    this.pause();
    if (context.diagnostics.hasError) return;
    if (scheduler.isAtStep) this.history?.recordStep();
    const status = scheduler.runUntil(scheduler.timeUs + STEP_TIMEOUT_US, true);
    if (status === 'waiting') scheduler.runUntil(watchdog.pauseEndUs + SLICE_US, true);
  }

  stepBack(): boolean {
    this.pause();
    return this.history?.restorePreviousStep() ?? false;
  }

  setBreakpoints({ lines = [], blockIds = [] }: Breakpoints): void {
    const blockIdByLine = this.plan.generatedSketch?.sourceMap.blockIdByLine ?? [];
    const blockLines = blockIds.map((blockId) => blockIdByLine.indexOf(blockId));
    this.scheduler.board.machine.setBreakpoints([...lines, ...blockLines]);
  }

  setInput(input: SimulationInput): void {
    const { diagnostics, clock } = this.scheduler.board.context;
    if (diagnostics.hasError) return;
    this.history?.closeSpan();
    this.scheduler.applyInput(input);
    clock.fireDueTimers();
  }

  getFrame(): SimulationFrame {
    const { context } = this.scheduler.board;
    const isStopped = context.diagnostics.hasError;
    if (isStopped) this.pause();
    const { line = null, blockId = null } = this.scheduler.isIdle ? {} : getSourceLocation(context);
    this.previousFrame = reuseIfEqual(this.previousFrame, {
      timeMs: this.timeMs,
      isStopped,
      line,
      blockId,
      parts: this.getPartStates(),
      diagnostics: context.diagnostics.diagnostics,
      serialLines: context.serialLog.getLines(),
      bluetoothLines: context.bluetoothLog.getLines(),
      debug: this.isPaused ? this.getDebugState() : null,
    });
    return this.previousFrame;
  }

  probe(target: ProbeTarget): ProbeReading {
    return readProbe(this.scheduler.board.context, this.circuitProbe, target);
  }

  private runAtFullSpeed(targetUs: number): SchedulerStatus {
    this.isPaused = false;
    this.history?.continueSpan();
    const status = this.scheduler.runUntil(targetUs);
    if (status === 'breakpoint') this.pause();
    return status;
  }

  private getPartStates(): Readonly<Record<string, PartState>> {
    const previousParts = this.previousFrame?.parts;
    const parts: Record<string, PartState> = {};
    for (const peripheral of this.scheduler.peripherals) {
      const state = this.isPaused ? peripheral.instantState : peripheral.state;
      parts[peripheral.componentId] = reuseIfEqual(previousParts?.[peripheral.componentId], state);
    }
    return reuseIfEqual(previousParts, parts);
  }

  private getDebugState(): DebugState {
    const { board } = this.scheduler;
    const previousState = this.previousFrame?.debug;
    return reuseIfEqual(previousState, {
      variables: reuseElementsIfEqual(previousState?.variables, listVariableStates(board)),
      pins: reuseElementsIfEqual(previousState?.pins, listPinStates(board)),
      canStepBack: this.history?.hasSteps ?? false,
    });
  }
}
