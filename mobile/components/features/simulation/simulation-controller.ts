import { findComponent, type Schematic } from '@blinkbench/engine/circuit';
import {
  PinVoltageHistory,
  prepareSimulation,
  type Breakpoint,
  type PartState,
  type PlotPoint,
  type ProbeReading,
  type ProbeTarget,
  type Program,
  type SerialLine,
  type Simulation,
  type SimulationEvent,
  type SimulationFrame,
} from '@blinkbench/engine/simulation';
import { toggleElement } from '@blinkbench/mobile/src/lib/arrays';
import { createStore } from 'zustand/vanilla';

import { moveBreakpoints } from './breakpoints';
import { ButtonPresses } from './button-presses';
import { startRunLoop } from './run-loop';
import { INITIAL_SIMULATION_STATE, selectIsStepping, type SimulationState } from './simulation-state';

/** Text changes no faster than this while running: nobody reads faster, and laying text out is slow. */
const READOUT_INTERVAL_MS = 100;
export const SLOW_MOTION_STEP_MS = 1200;

export interface RunnableCircuit extends Schematic {
  program: Program;
}

/** Inputs that replace the learner's own. The run pauses after `durationMs`. */
export interface ReplayScript {
  events: readonly SimulationEvent[];
  durationMs: number;
}

interface ActiveRun {
  simulation: Simulation;
  endMs: number;
  /** The frame's serial lines when they were last published, and the index of the first that was not cleared. */
  publishedLines: readonly SerialLine[];
  firstLineIndex: number;
  nextReadoutMs: number;
  presses: ButtonPresses;
  pinHistory: PinVoltageHistory;
}

type RunPhase = Pick<SimulationState, 'status' | 'isAtBreakpoint'>;

function runStatement(simulation: Simulation): void {
  // The first step of a run only reaches its first statement.
  if (simulation.timeMs === 0 && simulation.getFrame().line === null) simulation.step();
  simulation.step();
}

function takeReadout(run: ActiveRun, { timeMs, line, serialLines }: SimulationFrame): Partial<SimulationState> {
  run.nextReadoutMs = performance.now() + READOUT_INTERVAL_MS;
  const readout: Partial<SimulationState> = {
    clockMs: timeMs,
    line,
    globalVariables: run.simulation.readValues().variables.filter(({ scope }) => scope === 'global'),
  };
  if (serialLines === run.publishedLines) return readout;
  run.publishedLines = serialLines;
  if (serialLines.at(0)?.index === 0) readout.firstLineText = serialLines[0].text;
  return { ...readout, serialLines: serialLines.filter((line) => line.index >= run.firstLineIndex) };
}

/**
 * Owns the live run of one circuit, and publishes it in `store`. It also has the shapes that the canvas and the block
 * views subscribe to, so that a frame re-renders only the parts and blocks that changed.
 */
export class SimulationController {
  readonly store = createStore(() => INITIAL_SIMULATION_STATE);

  private activeRun: ActiveRun | null = null;
  private cancelLoop: (() => void) | null = null;
  private isSuspended = false;
  /** The program that the breakpoints refer to. */
  private program: Program | null = null;
  /** Sensor and potentiometer values by component id, which carry over to the next run. */
  private readonly inputValues = new Map<string, number>();

  readonly subscribe = (listener: () => void): (() => void) => this.store.subscribe(listener);

  readonly getPartState = (componentId: string): PartState | undefined =>
    this.store.getState().frame?.parts[componentId];

  readonly getBlockId = (): string | null => {
    const { steppedStatement, frame } = this.store.getState();
    return (steppedStatement ?? frame)?.blockId ?? null;
  };

  readonly setInput = (componentId: string, value: number): void => {
    const run = this.activeRun;
    if (!run) return;
    if (this.getPartState(componentId)?.type === 'pushButton') {
      run.presses.setPressed(componentId, value > 0, selectIsStepping(this.store.getState()));
    } else {
      this.inputValues.set(componentId, value);
      run.simulation.setInput({ componentId, value });
    }
    this.publishFrame(run);
  };

  readProbe(target: ProbeTarget): ProbeReading | undefined {
    return this.activeRun?.simulation.probe(target);
  }

  listPinVoltages(pinName: string, startMs: number, endMs: number): PlotPoint[] {
    return this.activeRun?.pinHistory.listPoints(pinName, startMs, endMs) ?? [];
  }

  /** Checks and compiles `circuit`, and publishes its diagnostics. */
  prepareRun(circuit: RunnableCircuit): ReturnType<typeof prepareSimulation> {
    const prepared = prepareSimulation(circuit);
    this.store.setState({ diagnostics: prepared.diagnostics, isBlocked: prepared.status === 'blocked' });
    return prepared;
  }

  /** Starts `circuit` unless a problem blocks it, or resumes a paused run. */
  run(circuit: RunnableCircuit): void {
    const run = this.activeRun ?? this.startRun(circuit);
    if (run) this.publishFrame(run, { status: 'running', isAtBreakpoint: false });
  }

  replay(circuit: RunnableCircuit, script: ReplayScript): void {
    this.stop();
    const run = this.startRun(circuit, script);
    if (run) this.publishFrame(run, { status: 'running', isAtBreakpoint: false });
  }

  /** Pauses a running circuit. Otherwise runs one block or statement. */
  step(circuit: RunnableCircuit): void {
    const run = this.activeRun ?? this.startRun(circuit);
    if (!run) return;
    if (this.store.getState().status === 'running') run.simulation.pause();
    else runStatement(run.simulation);
    this.publishFrame(run, { status: 'paused', isAtBreakpoint: false });
  }

  stepBack(): void {
    const run = this.activeRun;
    if (!run) return;
    if (run.simulation.stepBack()) run.presses.adoptRestoredPresses();
    // A cleared line that is printed again shows again.
    run.firstLineIndex = Math.min(run.firstLineIndex, (run.simulation.getFrame().serialLines.at(-1)?.index ?? -1) + 1);
    this.publishFrame(run, { status: 'paused', isAtBreakpoint: false });
  }

  setBreakpoints(breakpoints: readonly Breakpoint[]): void {
    this.store.setState({ breakpoints });
    this.activeRun?.simulation.setBreakpoints(breakpoints);
  }

  toggleBreakpoint(position: Breakpoint, program: Program): void {
    this.program = program;
    const breakpoint = this.resolveBreakpoint(position);
    if (breakpoint !== undefined) this.setBreakpoints(toggleElement(this.store.getState().breakpoints, breakpoint));
  }

  /** Returns the first statement at or after `position`. Statements are known only during a run. */
  resolveBreakpoint(position: Breakpoint): Breakpoint | undefined {
    return this.activeRun ? this.activeRun.simulation.resolveBreakpoint(position) : position;
  }

  setSlowMotion(isSlowMotion: boolean): void {
    this.store.setState({ isSlowMotion });
    this.stopLoop();
    if (this.activeRun) this.publishFrame(this.activeRun);
  }

  stop(): void {
    if (this.activeRun) this.publishFrame(this.activeRun, { status: 'stopped', isAtBreakpoint: false });
  }

  /** Stops after an edit, drops the stale diagnostics, and carries the breakpoints over to `program`. */
  reset(program: Program): void {
    this.stop();
    const { breakpoints } = this.store.getState();
    if (this.program && breakpoints.length > 0)
      this.setBreakpoints(moveBreakpoints(breakpoints, this.program, program));
    this.program = program;
    if (this.store.getState().diagnostics.length > 0) this.store.setState({ diagnostics: [] });
  }

  /** Holds virtual time while the run is not visible. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.updateLoop();
  }

  sendSerialLine(text: string): void {
    this.activeRun?.simulation.setInput({ serial: `${text}\n` });
  }

  sendBluetoothLine(componentId: string, line: string): void {
    this.activeRun?.simulation.setInput({ componentId, value: line });
  }

  clearSerialLines(): void {
    const lastLine = this.activeRun?.publishedLines.at(-1);
    // An unfinished line shows again when it grows: a program may never print a line ending.
    if (this.activeRun && lastLine) this.activeRun.firstLineIndex = lastLine.index + (lastLine.isComplete ? 1 : 0);
    this.store.setState({ serialLines: [] });
  }

  private startRun(circuit: RunnableCircuit, script?: ReplayScript): ActiveRun | null {
    const prepared = this.prepareRun(circuit);
    this.program = circuit.program;
    this.store.setState({ serialLines: [], firstLineText: '' });
    if (prepared.status === 'blocked') return null;
    const events =
      script?.events ??
      [...this.inputValues]
        .filter(([componentId]) => findComponent(circuit, componentId))
        .map(([componentId, value]) => ({ atMs: 0, componentId, value }));
    const pinHistory = new PinVoltageHistory();
    const simulation = prepared.start({
      events,
      isReversible: true,
      observer: { onPinVoltage: pinHistory.recordVoltage },
    });
    this.activeRun = {
      simulation,
      endMs: script?.durationMs ?? Infinity,
      publishedLines: [],
      firstLineIndex: 0,
      nextReadoutMs: 0,
      presses: new ButtonPresses(simulation),
      pinHistory,
    };
    const breakpoints = this.store.getState().breakpoints.flatMap((position) => this.resolveBreakpoint(position) ?? []);
    this.setBreakpoints([...new Set(breakpoints)]);
    return this.activeRun;
  }

  private publishFrame(run: ActiveRun, phase: RunPhase = this.store.getState()): void {
    const { isSlowMotion } = this.store.getState();
    run.presses.releaseDueButtons();
    if (isSlowMotion) run.simulation.pause();
    const frame = run.simulation.getFrame();
    const status = frame.isStopped ? 'stopped' : phase.status;
    const isAtFullSpeed = status === 'running' && !isSlowMotion;
    const hasStepped = status !== 'stopped' && !isAtFullSpeed && !phase.isAtBreakpoint;
    if (status === 'stopped') this.activeRun = null;
    this.store.setState({
      status,
      frame: status === 'stopped' ? null : frame,
      steppedStatement: hasStepped ? (frame.debug?.lastStep ?? null) : null,
      isAtBreakpoint: phase.isAtBreakpoint,
      diagnostics: frame.diagnostics,
      ...((!isAtFullSpeed || performance.now() >= run.nextReadoutMs) && takeReadout(run, frame)),
    });
    this.updateLoop();
  }

  private stopLoop(): void {
    this.cancelLoop?.();
    this.cancelLoop = null;
  }

  /** Starts or cancels the run loop to match the status. */
  private updateLoop(): void {
    const run = this.activeRun;
    const { status, isSlowMotion } = this.store.getState();
    if (!run || this.isSuspended || status !== 'running') return this.stopLoop();
    this.cancelLoop ??= isSlowMotion
      ? this.startSlowMotion(run)
      : startRunLoop(run.simulation, run.endMs, (result) => this.publishAdvance(run, result === 'breakpoint'));
  }

  private startSlowMotion(run: ActiveRun): () => void {
    const timer = setInterval(() => {
      runStatement(run.simulation);
      const { blockId, line } = run.simulation.getFrame();
      this.publishAdvance(run, this.store.getState().breakpoints.includes(blockId ?? line ?? 0));
    }, SLOW_MOTION_STEP_MS);
    return () => clearInterval(timer);
  }

  private publishAdvance(run: ActiveRun, isAtBreakpoint: boolean): void {
    const isAtEnd = run.simulation.timeMs >= run.endMs;
    if (isAtEnd) run.endMs = Infinity;
    if (isAtEnd || isAtBreakpoint) run.simulation.pause();
    this.publishFrame(run, { status: isAtEnd || isAtBreakpoint ? 'paused' : 'running', isAtBreakpoint });
  }
}
