import { CircuitProbe } from '../circuit';
import { US_PER_MS } from './core/clock';
import { reuseElementsIfEqual, reuseIfDeepEqual, reuseIfEqual, reuseNestedIfEqual } from './core/identity';
import { ALL_PINS } from './core/pins';
import { getSourceLocation, locateLine } from './core/run-context';
import type { RunPlan } from './core/run-plan';
import { findBreakpointLine } from './debugger/breakpoint-line';
import { readProgramValues } from './debugger/inspection';
import { readProbe, reportPinVoltages } from './debugger/probe';
import { listReceivers } from './debugger/serial-input';
import { SPAN_DURATION_US, StepHistory } from './debugger/step-history';
import { createStepReport, observeBoard } from './debugger/step-report';
import type { DebugState, PartState, ProgramValues, StepReport, SimulationFrame } from './frame';
import type { DeviceUse } from './monitors/device-monitor';
import { convertToClockTime, Scheduler, type SchedulerStatus } from './scheduler';
import type {
  AdvanceResult,
  Breakpoint,
  LocatedPinUse,
  ProbeReading,
  ProbeTarget,
  Simulation,
  SimulationInput,
  SimulationOptions,
} from './types';

/** Virtual time measures work: a busy program executes a bounded number of operations in this time. */
const SLICE_US = 2 * US_PER_MS;
/** A block takes far less work than typed code does in the same virtual time. */
const BLOCK_SLICE_US = 20 * US_PER_MS;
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
    const { context } = this.scheduler.board;
    this.circuitProbe = new CircuitProbe(context.electrical.solver);
    if (!context.observer.onPinVoltage) return;
    context.electrical.subscribe(ALL_PINS, (changedMask) => reportPinVoltages(context, changedMask));
    reportPinVoltages(context, ALL_PINS);
  }

  get loopDeadlineMs(): number {
    return this.scheduler.board.watchdog.deadlineUs / US_PER_MS;
  }

  get timeMs(): number {
    return this.scheduler.timeUs / US_PER_MS;
  }

  advanceSlice(targetMs: number): AdvanceResult {
    const targetUs = convertToClockTime(targetMs);
    const endUs = this.history ? Math.min(targetUs, this.scheduler.timeUs + SPAN_DURATION_US) : targetUs;
    const status = this.runAtFullSpeed(endUs, this.plan.generatedSketch ? BLOCK_SLICE_US : SLICE_US);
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
    if (!this.history?.restorePreviousStep()) return false;
    reportPinVoltages(this.scheduler.board.context, ALL_PINS);
    return true;
  }

  resolveBreakpoint(breakpoint: Breakpoint): Breakpoint | undefined {
    const { blockId, file, line } = locateLine(this.plan, findBreakpointLine(this.plan, breakpoint));
    return blockId ?? (file && line ? { file, line } : line);
  }

  setBreakpoints(breakpoints: readonly Breakpoint[]): void {
    this.scheduler.board.machine.setBreakpoints(
      breakpoints.map((breakpoint) => findBreakpointLine(this.plan, breakpoint)),
    );
  }

  setInput(input: SimulationInput): void {
    const { diagnostics, clock } = this.scheduler.board.context;
    if (diagnostics.hasError) return;
    this.history?.closeSpan();
    this.scheduler.applyInput(input);
    clock.fireDueTimers();
    // One byte takes as long as hundreds of steps, so text that is sent to a paused run arrives at once.
    if (this.isPaused) for (const receiver of listReceivers(this.scheduler.board)) receiver.fillBuffer();
  }

  getFrame(): SimulationFrame {
    const { context } = this.scheduler.board;
    const { scene } = this.scheduler;
    const isStopped = context.diagnostics.hasError;
    if (isStopped) this.pause();
    const { file, line = null, blockId = null } = this.scheduler.isIdle ? {} : getSourceLocation(context);
    this.previousFrame = reuseIfEqual(this.previousFrame, {
      timeMs: this.timeMs,
      isStopped,
      line,
      file,
      blockId,
      parts: this.getPartStates(),
      scene: scene && reuseIfEqual(this.previousFrame?.scene, scene.getState()),
      diagnostics: context.diagnostics.diagnostics,
      serialLines: context.serialLog.getLines(),
      bluetoothLines: context.bluetoothLog.getLines(),
      debug: this.isPaused ? this.getDebugState() : null,
    });
    return this.previousFrame;
  }

  readValues(): ProgramValues {
    return readProgramValues(this.scheduler.board);
  }

  listPinUses(): LocatedPinUse[] {
    return this.scheduler.board.pinUsage.listPinUses();
  }

  readEeprom(): number[] {
    return this.scheduler.board.eeprom.copyBytes();
  }

  listDeviceUses(): readonly DeviceUse[] {
    return this.scheduler.board.devices.uses;
  }

  probe(target: ProbeTarget): ProbeReading {
    return readProbe(this.scheduler.board.context, this.circuitProbe, target);
  }

  private runAtFullSpeed(targetUs: number, workLimitUs?: number): SchedulerStatus {
    this.isPaused = false;
    this.history?.continueSpan();
    const status = this.scheduler.runUntil(targetUs, false, workLimitUs);
    if (status === 'breakpoint') this.pause();
    return status;
  }

  private getPartStates(): Readonly<Record<string, PartState>> {
    const previousParts = this.previousFrame?.parts;
    const parts: Record<string, PartState> = {};
    for (const peripheral of this.scheduler.peripherals) {
      const state = peripheral.getState(this.isPaused);
      parts[peripheral.componentId] = reuseNestedIfEqual(previousParts?.[peripheral.componentId], state);
    }
    return reuseIfEqual(previousParts, parts);
  }

  private getDebugState(): DebugState {
    const previousState = this.previousFrame?.debug;
    const { variables, pins } = this.readValues();
    return reuseIfEqual(previousState, {
      variables: reuseElementsIfEqual(previousState?.variables, variables),
      pins: reuseElementsIfEqual(previousState?.pins, pins),
      canStepBack: this.history?.hasSteps ?? false,
      lastStep: reuseIfDeepEqual(previousState?.lastStep ?? null, this.reportLastStep()),
    });
  }

  private reportLastStep(): StepReport | null {
    const { board, isAtStep, isIdle } = this.scheduler;
    if (board.context.diagnostics.hasError) return null;
    const before = this.history?.inspectPreviousStep(() => observeBoard(this.scheduler));
    return before ? createStepReport({ board, before, after: observeBoard(this.scheduler) }, isAtStep || isIdle) : null;
  }
}
