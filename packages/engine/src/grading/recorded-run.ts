import type { Diagnostic } from '../diagnostics';
import type { SceneSetup } from '../scenes';
import {
  createTraceRecorder,
  type PreparedSimulation,
  type Simulation,
  type SimulationEvent,
  type Trace,
} from '../simulation';
import type { Task } from '../task';

/** Half a second below the loop limit, so that a program which pauses regularly runs no longer. */
const MAX_EXTENSION_MS = 4500;

/** The inputs of a test, applied to the learner's own parts. */
export interface Replay {
  events: SimulationEvent[];
  durationMs: number;
  scene?: SceneSetup;
}

/** A run with scripted inputs, simulated only as far as it has been asked for. A blocked run has an empty trace. */
export class RecordedRun {
  readonly trace: Trace;
  private readonly prepared: PreparedSimulation;
  private readonly simulation: Simulation | undefined;

  constructor(prepared: PreparedSimulation, { events, scene }: Replay) {
    const { trace, observer } = createTraceRecorder();
    this.trace = trace;
    this.prepared = prepared;
    this.simulation = prepared.status === 'ready' ? prepared.start({ events, scene, observer }) : undefined;
  }

  get diagnostics(): readonly Diagnostic[] {
    return (this.simulation?.getFrame() ?? this.prepared).diagnostics;
  }

  *advanceTo(targetMs: number): Task<void> {
    if (!this.simulation || this.simulation.timeMs >= targetMs) return;
    while (this.simulation.advanceSlice(targetMs) === 'yielded') yield;
  }

  /** Also runs to the loop timeout of a program that has stopped pausing, as it may after a wait in `setup`. */
  *finishAt(targetMs: number): Task<void> {
    yield* this.advanceTo(targetMs);
    const deadlineMs = this.simulation?.loopDeadlineMs ?? Infinity;
    if (deadlineMs < targetMs + MAX_EXTENSION_MS) yield* this.advanceTo(deadlineMs + 1);
  }
}
