import type { Schematic } from '../circuit';
import type { PreparedSimulation } from '../simulation';
import { runTask } from '../task';
import { matchesLevel } from './level';
import { RecordedRun, type Replay } from './recorded-run';
import { formatPartSelector } from './selectors';
import { hasSignal, readSignal } from './signal';
import { listPrintedLines } from './text-comparison';

export interface Change {
  atMs: number;
  value: number | string;
}

/** Everything that one output did in a run. */
export interface Channel {
  /** The fields with which an expectation selects this output. */
  selection: Record<string, string | number>;
  changes: Change[];
  /** Compares two values within the tolerance that a goal has. */
  areEqual(first: Change['value'], second: Change['value']): boolean;
}

/** Runs a circuit, and records each output that a goal can test. Equal parts give the channels in an equal order. */
export function recordBehavior(schematic: Schematic, prepared: PreparedSimulation, replay: Replay): Channel[] {
  const run = new RecordedRun(prepared, replay.events);
  runTask(run.advanceTo(replay.durationMs));
  const window = { fromMs: 0, toMs: replay.durationMs };
  const source = { schematic, trace: run.trace, fullCurrentsMa: new Map<string, number>() };
  const partChannels = schematic.components.filter(hasSignal).map((component): Channel => {
    const selection = { of: formatPartSelector(component) };
    const { kind, segments } = readSignal({ ...window, ...selection, measure: 'currentMa' }, component, source);
    return {
      selection,
      changes: segments.map(({ startMs, value }) => ({ atMs: startMs, value })),
      areEqual: (first, second) => matchesLevel(kind, Number(first), Number(second)),
    };
  });
  const textChannels = (['serial', 'bluetooth'] as const).map((port): Channel => ({
    selection: { port },
    changes: listPrintedLines(run.trace[port], window).map(({ atMs, text }) => ({ atMs, value: text })),
    areEqual: (first, second) => first === second,
  }));
  return [...partChannels, ...textChannels];
}
