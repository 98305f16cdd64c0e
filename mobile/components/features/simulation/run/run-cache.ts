import type { Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { runTask, type Task } from '@blinkbench/engine/grading';
import {
  compileCircuitProgram,
  prepareSimulation,
  type Program,
  type ProgramCompilation,
} from '@blinkbench/engine/simulation';

import { LiveRun, type ReplayScript } from './live-run';

export interface RunnableCircuit extends Schematic {
  program: Program;
}

interface PreparedRun {
  diagnostics: readonly Diagnostic[];
  /** Null if an error in `diagnostics` blocks it. */
  run: LiveRun | null;
}

interface SharedCompilation {
  program: Program;
  task: Task<ProgramCompilation>;
  step?: IteratorResult<void, ProgramCompilation>;
}

/** Keeps the latest compilation and one run that has not started, so that Run need not wait for either. */
export class RunCache {
  /** Sensor and potentiometer values by component id, which carry over to the next run. */
  readonly inputValues = new Map<string, number>();
  private compilation: SharedCompilation | null = null;
  private prepared: (PreparedRun & { circuit: RunnableCircuit }) | null = null;

  /** Callers with the same `program` advance one shared task. */
  *compileInSteps(program: Program): Task<ProgramCompilation> {
    if (this.compilation?.program !== program) this.compilation = { program, task: compileCircuitProgram(program) };
    const { compilation } = this;
    while (!compilation.step?.done) {
      compilation.step = compilation.task.next();
      yield;
    }
    return compilation.step.value;
  }

  /** Returns a run for the caller to start, and forgets it. */
  takeRun(circuit: RunnableCircuit, script?: ReplayScript): PreparedRun {
    const preparedRun = script ? this.createRun(circuit, script) : this.getRun(circuit);
    this.prepared = null;
    return preparedRun;
  }

  *prepareInSteps(circuit: RunnableCircuit): Task<void> {
    yield* this.compileInSteps(circuit.program);
    this.getRun(circuit);
  }

  private getRun(circuit: RunnableCircuit): PreparedRun {
    if (this.prepared?.circuit !== circuit) this.prepared = { circuit, ...this.createRun(circuit) };
    return this.prepared;
  }

  private createRun(circuit: RunnableCircuit, script?: ReplayScript): PreparedRun {
    const compilation = runTask(this.compileInSteps(circuit.program));
    // The problem panel tells one run's diagnostics from another's by their identity.
    const diagnostics = compilation.diagnostics.map((diagnostic) => ({ ...diagnostic }));
    const prepared = prepareSimulation(circuit, { ...compilation, diagnostics });
    if (prepared.status === 'blocked') return { diagnostics: prepared.diagnostics, run: null };
    const events = circuit.components.flatMap(({ id: componentId }) => {
      const value = this.inputValues.get(componentId);
      return value === undefined ? [] : { atMs: 0, componentId, value };
    });
    const run = new LiveRun(prepared.start, script ?? { events, durationMs: Infinity });
    return { diagnostics: prepared.diagnostics, run };
  }
}
