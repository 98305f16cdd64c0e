import {
  getComponentDefinition,
  type InputDefinition,
  type InputValue,
  type PinUse,
  type Schematic,
} from '../../circuit';
import type { Diagnostic } from '../../diagnostics';
import type { Task } from '../../task';
import { prepareSimulation, type ProgramCompilation } from '../prepare-simulation';
import type { Program } from '../program';
import type { SimulationEvent } from '../types';

const SWEEP_STEP_MS = 150;
const TRIAL_DURATION_MS = 4900;
/** Bounds the work for a program that never waits, whose trial then ends early. */
const MAX_SLICE_COUNT = 150;

export interface TrialResult {
  diagnostics: readonly Diagnostic[];
  /** Undefined if the run is blocked. */
  pinUses?: PinUse[];
}

function listSweepValues(input: InputDefinition): InputValue[] {
  switch (input.kind) {
    case 'range':
      return [input.max, input.min, input.defaultValue];
    case 'button':
    case 'toggle':
      return [1 - input.defaultValue, input.defaultValue];
    case 'key':
      return [...input.keys, input.defaultValue];
    case 'steps':
      return [2, -1];
    case 'command':
      return Object.values(input.commands).slice(0, 1);
    case 'text':
      return [];
  }
}

/** Returns events that take each input of each part through its extremes, one after another. */
export function createInputSweep({ components }: Schematic, stepMs = SWEEP_STEP_MS): SimulationEvent[] {
  return components
    .flatMap((component) =>
      Object.entries(getComponentDefinition(component).inputs).flatMap(([input, definition]) =>
        listSweepValues(definition).map((value) => ({ componentId: component.id, input, value })),
      ),
    )
    .map((event, index) => ({ ...event, atMs: (index + 1) * stepMs }));
}

/** Runs `circuit` briefly while its inputs are swept. */
export function* runTrial(
  circuit: Schematic & { program: Program },
  compilation: ProgramCompilation,
): Task<TrialResult> {
  const prepared = prepareSimulation(circuit, compilation);
  if (prepared.status === 'blocked') return prepared;
  const simulation = prepared.start({ events: createInputSweep(circuit) });
  for (let count = 0; count < MAX_SLICE_COUNT && simulation.advanceSlice(TRIAL_DURATION_MS) === 'yielded'; count++) {
    yield;
  }
  return { diagnostics: simulation.getFrame().diagnostics, pinUses: simulation.listPinUses() };
}
