import { findPartInput, getPartDefinition, type Component, type Schematic } from '@blinkbench/engine/circuit';
import type { Replay } from '@blinkbench/engine/grading';

/** Longer than one round of any pattern that a learner is asked to watch. */
const MIN_ROUND_MS = 8000;
const SWEEP_STEP_MS = 2000;
/** Below 2, so that a value lies between a threshold and its double or half. */
const MAX_SWEEP_RATIO = 1.8;

function repeatReplay({ events, durationMs, scene }: Replay): Replay {
  const roundMs = Math.max(durationMs, MIN_ROUND_MS);
  return {
    events: [...events, ...events.map((event) => ({ ...event, atMs: event.atMs + roundMs }))],
    durationMs: 2 * roundMs,
    scene,
  };
}

/** Lists `values` with others that fill their wide gaps, going up and then down again. */
function listSweepValues(values: number[], step: number): number[] {
  const sortedValues = [...new Set(values)].sort((left, right) => left - right);
  const getNextValue = (value: number): number => Number(Math.max(value * MAX_SWEEP_RATIO, 5 * step).toPrecision(2));
  const risingValues: number[] = [];
  for (const [index, start] of sortedValues.entries()) {
    risingValues.push(start);
    for (let value = getNextValue(start); value < sortedValues[index + 1]; value = getNextValue(value)) {
      risingValues.push(value);
    }
  }
  return [...risingValues, ...risingValues.slice(0, -1).reverse()];
}

function listSweeps({ id: componentId, type }: Component, replays: Replay[]): Replay[] {
  const partEvents = replays
    .flatMap(({ events }) => events)
    .flatMap((event) => ('componentId' in event && event.componentId === componentId ? event : []));
  return Object.entries(getPartDefinition(type).inputs).flatMap(([input, definition]) => {
    if (!('step' in definition)) return [];
    const testedValues = partEvents
      .filter((event) => findPartInput(type, event.input)?.name === input)
      .map(({ value }) => Number(value));
    const values = listSweepValues([definition.min, definition.max, ...testedValues], definition.step);
    return {
      events: values.map((value, index) => ({ atMs: index * SWEEP_STEP_MS, componentId, input, value })),
      durationMs: values.length * SWEEP_STEP_MS,
    };
  });
}

/** Lists the runs that compare a mutant with the solution: each test twice in a row, and each input over its range. */
export function listProbes(schematic: Schematic, replays: Replay[]): Replay[] {
  const probes = [...replays.map(repeatReplay), ...schematic.components.flatMap((part) => listSweeps(part, replays))];
  return [...new Map(probes.map((probe) => [JSON.stringify(probe), probe])).values()];
}
