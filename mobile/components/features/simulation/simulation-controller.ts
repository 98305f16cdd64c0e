import { findComponent, type Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import {
  prepareSimulation,
  type PartState,
  type Program,
  type SerialLine,
  type Simulation,
  type SimulationEvent,
  type SimulationFrame,
} from '@blinkbench/engine/simulation';
import { createStore } from 'zustand/vanilla';

import { startRunLoop } from './run-loop';

/** Text changes no faster than this while running: nobody reads faster, and laying text out is slow. */
const READOUT_INTERVAL_MS = 100;

/** A tap can start and end within one frame. A button stays down at least this long, as under a real finger. */
const MIN_PRESS_DURATION_MS = 80;

export type RunStatus = 'stopped' | 'running' | 'paused';

export interface RunnableCircuit extends Schematic {
  program: Program;
}

/** Inputs that replace the learner's own. The run pauses after `durationMs`. */
export interface ReplayScript {
  events: readonly SimulationEvent[];
  durationMs: number;
}

export interface SimulationState {
  status: RunStatus;
  /** Null while stopped. */
  frame: SimulationFrame | null;
  /** The statement that the last Step ran. Null unless the run is paused after a step. */
  steppedStatement: Pick<SimulationFrame, 'blockId' | 'line'> | null;
  clockMs: number;
  /** These two outlast the run that produced them. */
  serialLines: readonly SerialLine[];
  diagnostics: readonly Diagnostic[];
}

interface ActiveRun {
  simulation: Simulation;
  endMs: number;
  /** The frame's serial lines when they were last published, and the index of the first that was not cleared. */
  publishedLines: readonly SerialLine[];
  firstLineIndex: number;
  nextReadoutMs: number;
  /** The buttons that are down, by component id. `releaseMs` is the earliest virtual time for their release. */
  presses: Map<string, { releaseMs: number; isHeld: boolean }>;
}

function releaseButtons({ presses, simulation }: ActiveRun): void {
  presses.forEach(({ releaseMs, isHeld }, componentId) => {
    if (isHeld || simulation.timeMs < releaseMs) return;
    presses.delete(componentId);
    simulation.setInput({ componentId, value: 0 });
  });
}

/**
 * Owns the live run of one circuit, and publishes it in `store`. It also has the shapes that the canvas and the block
 * views subscribe to, so that a frame re-renders only the parts and blocks that changed.
 */
export class SimulationController {
  readonly store = createStore<SimulationState>(() => ({
    status: 'stopped',
    frame: null,
    steppedStatement: null,
    clockMs: 0,
    serialLines: [],
    diagnostics: [],
  }));

  private activeRun: ActiveRun | null = null;
  private cancelLoop: (() => void) | null = null;
  private isSuspended = false;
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
    const press = run.presses.get(componentId);
    if (this.getPartState(componentId)?.type !== 'pushButton') this.inputValues.set(componentId, value);
    else if (value > 0)
      run.presses.set(componentId, { releaseMs: run.simulation.timeMs + MIN_PRESS_DURATION_MS, isHeld: true });
    if (press && value === 0) press.isHeld = false;
    else run.simulation.setInput({ componentId, value });
    this.publishFrame(run);
  };

  /** Starts `circuit` unless a problem blocks it, or resumes a paused run. */
  run(circuit: RunnableCircuit): void {
    const run = this.activeRun ?? this.startRun(circuit);
    if (run) this.publishFrame(run, 'running');
  }

  replay(circuit: RunnableCircuit, script: ReplayScript): void {
    this.stop();
    const run = this.startRun(circuit, script);
    if (run) this.publishFrame(run, 'running');
  }

  /** Pauses a running circuit. Otherwise runs one block or statement. */
  step(circuit: RunnableCircuit): void {
    const run = this.activeRun ?? this.startRun(circuit);
    if (!run) return;
    const { simulation } = run;
    const { status } = this.store.getState();
    simulation.pause();
    if (status !== 'running') {
      // A new run stands before its first statement.
      if (status === 'stopped' && simulation.getFrame().line === null) simulation.step();
      const { blockId, line } = simulation.getFrame();
      simulation.step();
      this.store.setState({ steppedStatement: { blockId, line } });
    }
    this.publishFrame(run, 'paused');
  }

  stop(): void {
    if (this.activeRun) this.publishFrame(this.activeRun, 'stopped');
  }

  /** Stops, and drops the diagnostics, which an edit has made stale. */
  reset(): void {
    this.stop();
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
    const prepared = prepareSimulation(circuit);
    this.store.setState({ diagnostics: prepared.diagnostics, serialLines: [] });
    if (prepared.status === 'blocked') return null;
    const events =
      script?.events ??
      [...this.inputValues]
        .filter(([componentId]) => findComponent(circuit, componentId))
        .map(([componentId, value]) => ({ atMs: 0, componentId, value }));
    this.activeRun = {
      simulation: prepared.start({ events }),
      endMs: script?.durationMs ?? Infinity,
      publishedLines: [],
      firstLineIndex: 0,
      nextReadoutMs: 0,
      presses: new Map(),
    };
    return this.activeRun;
  }

  private publishFrame(run: ActiveRun, requestedStatus = this.store.getState().status): void {
    releaseButtons(run);
    const frame = run.simulation.getFrame();
    const status = frame.isStopped ? 'stopped' : requestedStatus;
    const changes: Partial<SimulationState> = {
      status,
      frame: status === 'stopped' ? null : frame,
      diagnostics: frame.diagnostics,
    };
    if (status !== 'paused') changes.steppedStatement = null;
    if (status !== 'running' || performance.now() >= run.nextReadoutMs) {
      run.nextReadoutMs = performance.now() + READOUT_INTERVAL_MS;
      changes.clockMs = frame.timeMs;
      if (frame.serialLines !== run.publishedLines) {
        run.publishedLines = frame.serialLines;
        changes.serialLines = frame.serialLines.filter((line) => line.index >= run.firstLineIndex);
      }
    }
    if (status === 'stopped') this.activeRun = null;
    this.store.setState(changes);
    this.updateLoop();
  }

  /** Starts or cancels the run loop to match the status. */
  private updateLoop(): void {
    const run = this.activeRun;
    if (!run || this.isSuspended || this.store.getState().status !== 'running') {
      this.cancelLoop?.();
      this.cancelLoop = null;
      return;
    }
    this.cancelLoop ??= startRunLoop(run.simulation, run.endMs, (hasEnded) => {
      if (hasEnded) {
        run.endMs = Infinity;
        run.simulation.pause();
      }
      this.publishFrame(run, hasEnded ? 'paused' : 'running');
    });
  }
}
