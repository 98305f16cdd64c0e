import type { Schematic } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import type { Task } from '@blinkbench/engine/grading';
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

/** Keeps the latest compilation and one run that has not started, so that Run need not wait for either. */
export class RunCache {
  /** Sensor and potentiometer values by component id, which carry over to the next run. */
  readonly inputValues = new Map<string, number>();
  private compiled: { program: Program; compilation: ProgramCompilation } | null = null;
  private prepared: (PreparedRun & { circuit: RunnableCircuit }) | null = null;

  getCompilation(program: Program): ProgramCompilation {
    if (this.compiled?.program !== program) this.compiled = { program, compilation: compileCircuitProgram(program) };
    return this.compiled.compilation;
  }

  /** Returns a run for the caller to start, and forgets it. */
  takeRun(circuit: RunnableCircuit, script?: ReplayScript): PreparedRun {
    const preparedRun = script ? this.createRun(circuit, script) : this.getRun(circuit);
    this.prepared = null;
    return preparedRun;
  }

  *prepareInSteps(circuit: RunnableCircuit): Task<void> {
    this.getCompilation(circuit.program);
    yield;
    this.getRun(circuit);
  }

  private getRun(circuit: RunnableCircuit): PreparedRun {
    if (this.prepared?.circuit !== circuit) this.prepared = { circuit, ...this.createRun(circuit) };
    return this.prepared;
  }

  private createRun(circuit: RunnableCircuit, script?: ReplayScript): PreparedRun {
    const compilation = this.getCompilation(circuit.program);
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
