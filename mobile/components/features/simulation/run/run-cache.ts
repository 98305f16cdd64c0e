import { findComponent, type Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { runTask, type Task } from '@blinkbench/engine/grading';
import { listSceneSensors, type SceneSetup } from '@blinkbench/engine/scenes';
import {
  compileCircuitProgram,
  prepareSimulation,
  type Program,
  type ProgramCompilation,
} from '@blinkbench/engine/simulation';
import isDeepEqual from 'fast-deep-equal';

import type { InputChange } from './button-presses';
import { LiveRun, type ReplayScript, type RunOptions } from './live-run';

export interface RunnableCircuit extends Schematic {
  program: Program;
  scene?: SceneSetup;
}

interface PreparedRun {
  diagnostics: readonly Diagnostic[];
  /** Null if an error in `diagnostics` blocks it. */
  run: LiveRun | null;
}

interface Preparation {
  circuit: RunnableCircuit;
  prepared: ReturnType<typeof prepareSimulation>;
  /** A run that has not started, and the options with which it was built. */
  prebuilt?: { run: LiveRun; options: RunOptions };
}

interface SharedCompilation {
  program: Program;
  task: Task<ProgramCompilation>;
  step?: IteratorResult<void, ProgramCompilation>;
}

/** Returns the device's wall-clock time, encoded as if its time zone were UTC. */
function getLocalTimeMs(): number {
  const now = new Date();
  return now.getTime() - now.getTimezoneOffset() * 60_000;
}

function isSameInput(first: InputChange, second: Partial<InputChange>): boolean {
  return first.componentId === second.componentId && first.input === second.input;
}

/** Keeps the latest compilation, circuit check and unstarted run, so that Run waits for none of them. */
export class RunCache {
  /** The positions of sliders, knobs and switches, which carry over to the next run. */
  private savedInputs: InputChange[] = [];
  private compilation: SharedCompilation | null = null;
  private preparation: Preparation | null = null;

  /** Callers with the same `program` advance one shared task. */
  *compileInSteps(program: Program, circuit?: RunnableCircuit): Task<ProgramCompilation> {
    if (this.compilation?.program !== program) {
      this.compilation = { program, task: compileCircuitProgram(program, circuit) };
    }
    const { compilation } = this;
    while (!compilation.step?.done) {
      compilation.step = compilation.task.next();
      yield;
    }
    return compilation.step.value;
  }

  saveInput(change: InputChange): void {
    this.savedInputs = [...this.savedInputs.filter((saved) => !isSameInput(saved, change)), change];
  }

  /** Drops the saved inputs of removed components, whose ids a new component may get. */
  pruneInputs(schematic: Schematic): void {
    this.savedInputs = this.savedInputs.filter(({ componentId }) => findComponent(schematic, componentId));
  }

  /** Creates a run from the cached preparation, which it consumes. */
  takeRun(circuit: RunnableCircuit, script?: ReplayScript, eepromBytes?: readonly number[]): PreparedRun {
    const { prepared, prebuilt } = this.getPreparation(circuit);
    this.preparation = null;
    if (prepared.status === 'blocked') return { diagnostics: prepared.diagnostics, run: null };
    const options = script ?? this.createRunOptions(circuit, eepromBytes);
    const isPrebuilt = prebuilt && isDeepEqual(prebuilt.options, options);
    return { diagnostics: prepared.diagnostics, run: isPrebuilt ? prebuilt.run : new LiveRun(prepared.start, options) };
  }

  *prepareInSteps(circuit: RunnableCircuit, eepromBytes: readonly number[]): Task<void> {
    yield* this.compileInSteps(circuit.program, circuit);
    const preparation = this.getPreparation(circuit);
    yield;
    if (preparation.prepared.status === 'blocked' || preparation !== this.preparation) return;
    const options = this.createRunOptions(circuit, eepromBytes);
    preparation.prebuilt = { run: new LiveRun(preparation.prepared.start, options), options };
  }

  private createRunOptions(circuit: RunnableCircuit, eepromBytes?: readonly number[]): RunOptions {
    this.pruneInputs(circuit);
    const { scene, components } = circuit;
    const sceneSensors = scene ? listSceneSensors(scene, circuit) : [];
    const events = this.savedInputs
      .filter((change) => !sceneSensors.some((sensor) => isSameInput(change, sensor)))
      .map((change) => ({ ...change, atMs: 0 }));
    // Only a clock module reads the time, which outdates a prebuilt run.
    const localTimeMs = components.some(({ type }) => type === 'realTimeClock') ? getLocalTimeMs() : undefined;
    return { events, scene, durationMs: Infinity, localTimeMs, eepromBytes };
  }

  private getPreparation(circuit: RunnableCircuit): Preparation {
    if (this.preparation?.circuit !== circuit) {
      const compilation = runTask(this.compileInSteps(circuit.program, circuit));
      // The problem panel tells one run's diagnostics from another's by their identity.
      const diagnostics = compilation.diagnostics.map((diagnostic) => ({ ...diagnostic }));
      this.preparation = { circuit, prepared: prepareSimulation(circuit, { ...compilation, diagnostics }) };
    }
    return this.preparation;
  }
}
