import { getPartDefinition, type Component, type Schematic } from '../circuit';
import type { PreparedSimulation } from '../simulation';
import { runTask } from '../task';
import { matchesLevel } from './level';
import { RecordedRun, type Replay } from './recorded-run';
import { formatPartSelector } from './selectors';
import { readSignal, type Sample } from './signal';
import { listLedElements, listOutputNames } from './signal-target';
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

function listSelections(component: Component): { of: string; measure: string }[] {
  const of = formatPartSelector(component);
  const definition = getPartDefinition(component.type);
  return listOutputNames(component.type).flatMap((measure) =>
    definition.outputs[measure].kind === 'numbers'
      ? listLedElements(definition).map(({ fromPin }) => ({ of: `${of}:${fromPin}`, measure }))
      : { of, measure },
  );
}

function formatSample({ value, image }: Sample): Change['value'] {
  return image?.map((cells) => cells.map((cell) => cell || ' ').join('')).join('\n') ?? value;
}

/** Runs a circuit, and records each output that a goal can test. Equal parts give the channels in an equal order. */
export function recordBehavior(schematic: Schematic, prepared: PreparedSimulation, replay: Replay): Channel[] {
  const run = new RecordedRun(prepared, replay);
  runTask(run.advanceTo(replay.durationMs));
  const window = { fromMs: 0, toMs: replay.durationMs };
  const source = { schematic, trace: run.trace, fullCurrentsMa: new Map<string, number>() };
  const partChannels = schematic.components.flatMap((component) =>
    listSelections(component).map((selection): Channel => {
      const { kind, segments } = readSignal({ ...window, ...selection }, component, source);
      return {
        selection,
        changes: segments.map((segment) => ({ atMs: segment.startMs, value: formatSample(segment) })),
        areEqual: (value, other) =>
          typeof value === 'number' && typeof other === 'number'
            ? matchesLevel(kind, { value }, other)
            : value === other,
      };
    }),
  );
  const textChannels = (['serial', 'bluetooth'] as const).map((port): Channel => ({
    selection: { port },
    changes: listPrintedLines(run.trace[port], window).map(({ atMs, text }) => ({ atMs, value: text })),
    areEqual: (first, second) => first === second,
  }));
  return [...partChannels, ...textChannels];
}
